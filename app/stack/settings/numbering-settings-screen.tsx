import { NextNumberField } from '@/components/profile/NextNumberField';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { QUOTE_PREFIX } from '@/domain/numbering';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useDocumentValue } from '@/hooks/useDocument';

export function NumberingSettingsScreen() {
  const { form, saveProfile } = useProfileForm();
  const invoicePrefix = useDocumentValue(({ profile }) => profile.invoicePrefix);

  return (
    <FormScreen
      form={form}
      title="Numbering"
      footer={<Button label="Save" onPress={saveProfile} />}
    >
      <Text color="muted">
        Raise a number to carry on from your old books. Numbers can’t go back down, so none is used
        twice.
      </Text>
      <NextNumberField
        control={form.control}
        name="nextInvoiceNo"
        label="Next invoice number"
        prefix={invoicePrefix}
      />
      <NextNumberField
        control={form.control}
        name="nextQuoteNo"
        label="Next quote number"
        prefix={QUOTE_PREFIX}
      />
    </FormScreen>
  );
}
