import { ProfileFields } from '@/components/profile/ProfileFields';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { isCurrencyLocked } from '@/domain/profile/profile-rules';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useDocumentValue } from '@/hooks/useDocument';

export function ProfileSettingsScreen() {
  const { form, saveProfile } = useProfileForm();
  const lockedCurrency = useDocumentValue((document) =>
    isCurrencyLocked(document) ? document.profile.currency : undefined,
  );

  return (
    <FormScreen
      form={form}
      title="Business profile"
      footer={<Button label="Save" onPress={saveProfile} />}
    >
      <ProfileFields
        control={form.control}
        lockedCurrency={lockedCurrency}
        logoFailureMessage="That photo couldn’t be used. Check photo access in your phone’s settings, or try another."
      />
    </FormScreen>
  );
}
