import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { useProfileForm } from '@/hooks/profile/useProfileForm';

export function BillingSettingsScreen() {
  const { form, saveProfile } = useProfileForm();
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title="Quotes & invoices"
      footer={<Button label="Save" onPress={saveProfile} />}
    >
      <TextField
        control={control}
        name="paymentInstructions"
        label="How to pay"
        kind="notes"
        placeholder="Pay the crew in cash, or by bank transfer to…"
        hint="Printed on invoices that have a balance."
      />
      <TextField
        control={control}
        name="paymentLink"
        label="Payment link"
        kind="url"
        placeholder="https://"
        hint="Your own link, such as Venmo or PayPal. Customers scan it as a QR code; Clearload takes no payments."
      />
      <TextField
        control={control}
        name="taxId"
        label="Tax ID"
        kind="code"
        hint="Printed under your business name."
      />
      <TextField
        control={control}
        name="quoteTerms"
        label="Quote terms"
        kind="notes"
        placeholder="The final price is confirmed on site."
        hint="Printed on quotes. Customers agree to these when they sign."
      />
    </FormScreen>
  );
}
