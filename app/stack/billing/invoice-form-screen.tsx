import { InvoiceForm } from '@/components/billing/InvoiceForm';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useRecord } from '@/hooks/useRecord';

export function InvoiceFormScreen({ route }: StackScreenProps<'InvoiceForm'>) {
  const invoice = useRecord('invoices', route.params.invoiceId);
  if (!invoice) return <MissingRecordScreen recordName="Invoice" />;
  return <InvoiceForm invoice={invoice} />;
}
