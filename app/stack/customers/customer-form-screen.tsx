import { DuplicatePhoneWarning } from '@/components/customers/DuplicatePhoneWarning';
import { Button } from '@/components/ui/Button';
import { QuantityField } from '@/components/ui/fields/QuantityField';
import { SwitchField } from '@/components/ui/fields/SwitchField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { SectionCard } from '@/components/ui/SectionCard';
import {
  type CustomerInput,
  customerInputSchema,
  getNewCustomerInput,
  saveCustomer,
} from '@/domain/customers/customer-rules';
import { useJobAddressPrompt } from '@/hooks/customers/useJobAddressPrompt';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentValue } from '@/hooks/useDocument';
import { useRecord } from '@/hooks/useRecord';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecordId } from '@/hooks/useRecordId';
import { useScreenResponse } from '@/hooks/useScreenResult';

export function CustomerFormScreen({ route }: StackScreenProps<'CustomerForm'>) {
  const { customerId, query = '' } = route.params;
  const navigation = useAppNavigation();
  const commit = useCommit();
  const offerAddressChange = useJobAddressPrompt();
  const { isRequested, returnResult } = useScreenResponse('CustomerForm');
  const id = useRecordId(customerId);
  const customer = useRecord('customers', customerId);
  const defaultTermsDays = useDocumentValue(({ profile }) => profile.paymentTermsDays);
  const form = useRecordForm({
    schema: customerInputSchema,
    defaultValues: customer ?? getNewCustomerInput(id, query),
  });
  const { control } = form;

  function closeForm() {
    if (isRequested || customer) returnResult(id);
    else navigation.replace('CustomerDetail', { customerId: id });
  }

  async function saveInput(input: CustomerInput) {
    const previousAddress = customer?.address ?? '';
    await commit(saveCustomer, input);
    await offerAddressChange({ customerId: id, previousAddress, address: input.address });
  }

  const submitForm = () =>
    form.submit(saveInput, { successMessage: 'Customer saved', onSaved: closeForm });

  return (
    <FormScreen
      form={form}
      title={customer ? 'Edit customer' : 'New customer'}
      footer={<Button label="Save customer" onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        kind="name"
        isRequired
        autoFocus={!customer}
        hasNextInput
      />
      <TextField control={control} name="phone" label="Phone" kind="phone" hasNextInput />
      <DuplicatePhoneWarning control={control} />
      <TextField control={control} name="address" label="Address" kind="address" hasNextInput />
      <TextField control={control} name="email" label="Email" kind="email" />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        kind="notes"
        placeholder="Gate codes, pets, best time to call"
      />
      <SectionCard title="Billing">
        <SwitchField
          control={control}
          name="taxExempt"
          label="Tax exempt"
          hint="New quotes and jobs carry no tax."
        />
        <QuantityField
          control={control}
          name="paymentTermsDays"
          label="Payment terms"
          decimalCount={0}
          suffix="days"
          placeholder={String(defaultTermsDays)}
          hint="Leave blank to use your usual terms."
        />
      </SectionCard>
    </FormScreen>
  );
}
