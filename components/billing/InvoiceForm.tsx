import { CustomerField } from '@/components/customers/CustomerField';
import { PricingEditor } from '@/components/pricing/PricingEditor';
import { PricingFooterTotals } from '@/components/pricing/PricingFooterTotals';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { DateField } from '@/components/ui/fields/DateField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { useFormatter } from '@/context/FormatterProvider';
import { calculatePaidAmount } from '@/domain/billing/balances';
import { editInvoice, invoiceInputSchema, toInvoiceInput } from '@/domain/billing/edit-invoice';
import { hasInvoicePayments } from '@/domain/billing/invoice-locks';
import { getTaxChanges } from '@/domain/customers/customer-terms';
import type { Customer } from '@/domain/schemas/customer';
import type { Invoice } from '@/domain/schemas/invoice';
import { PRICING_ERROR_FIELDS } from '@/hooks/pricing/pricing-error-fields';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentSnapshot } from '@/hooks/useDocument';
import { useRecordForm } from '@/hooks/useRecordForm';

const ERROR_FIELDS = {
  ...PRICING_ERROR_FIELDS,
  invoiceHasNoLines: 'lines',
  totalBelowPaid: 'lines',
  dateInFuture: 'issueDate',
  dueDateBeforeIssueDate: 'dueDate',
} as const;

export function InvoiceForm({ invoice }: { invoice: Invoice }) {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const document = useDocumentSnapshot();
  const { formatAmount } = useFormatter();
  const hasPayments = hasInvoicePayments(document, invoice);
  const paidAmount = calculatePaidAmount(document, invoice);
  const defaultValues = toInvoiceInput(document, invoice);
  const form = useRecordForm({
    schema: invoiceInputSchema,
    defaultValues,
    errorFields: ERROR_FIELDS,
  });
  const { control } = form;

  function applyCustomer(customer: Customer) {
    form.changeValues({
      billToName: customer.name,
      billToAddress: customer.address,
      ...getTaxChanges(document.profile, form.getValues(), customer),
    });
  }

  const submitForm = () =>
    form.submit((input) => commit(editInvoice, input), {
      successMessage: 'Invoice saved',
      onSaved: () => navigation.goBack(),
    });

  const footer = (
    <>
      <PricingFooterTotals control={control} />
      <Button label="Save invoice" onPress={submitForm} />
    </>
  );
  return (
    <FormScreen form={form} title={`Edit ${invoice.number}`} footer={footer}>
      {hasPayments ? (
        <Banner
          tone="info"
          icon="info"
          title={`${formatAmount(paidAmount)} is already paid`}
          detail="The total can’t go below that, and the customer can’t change."
        />
      ) : (
        <CustomerField control={control} name="customerId" onCustomerChange={applyCustomer} />
      )}
      <PricingEditor form={form} />
      <Columns>
        <DateField control={control} name="issueDate" label="Issue date" />
        <DateField control={control} name="dueDate" label="Due date" />
      </Columns>
      <TextField control={control} name="billToName" label="Bill to" kind="name" isRequired />
      <TextField control={control} name="billToAddress" label="Billing address" kind="address" />
      <TextField control={control} name="poNumber" label="PO number" kind="code" />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        kind="notes"
        hint="Printed on the invoice."
      />
    </FormScreen>
  );
}
