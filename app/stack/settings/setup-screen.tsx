import { View } from 'react-native';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/services-context';
import { useAppStore } from '@/context/StoreProvider';
import { createDefaultProfile, createEmptyDocument } from '@/domain/empty-document';
import { profileSchema } from '@/domain/schemas/profile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordForm } from '@/hooks/useRecordForm';

export function SetupScreen() {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const { region } = useServices();
  const form = useRecordForm({
    schema: profileSchema,
    defaultValues: createDefaultProfile(region.currency),
  });

  const submitForm = () =>
    form.submit((profile) => store.getState().createDocument(createEmptyDocument(profile)));

  return (
    <FormScreen form={form} footer={<Button label="Save" onPress={submitForm} />}>
      <View className="items-start gap-1 pt-4">
        <Text variant="title" role="heading" style={{ fontSize: 28, lineHeight: 34 }}>
          Set up your business
        </Text>
        <Text color="muted">It goes on every quote and invoice, and it stays on this phone.</Text>
        <Button
          variant="link"
          size="small"
          icon="rotate-ccw"
          label="Restore from a backup"
          className="-mb-2"
          onPress={() => navigation.navigate('BackupImport')}
        />
      </View>
      <ProfileFields
        control={form.control}
        logoFailureMessage="Logo skipped — add later in Settings"
      />
    </FormScreen>
  );
}
