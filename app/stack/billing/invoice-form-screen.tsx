import { InvoiceForm } from '@/components/billing/InvoiceForm';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { findRecord } from '@/domain/records';
import { useDocumentValue } from '@/hooks/useDocument';

export function InvoiceFormScreen({ route }: StackScreenProps<'InvoiceForm'>) {
  const invoice = useDocumentValue(({ invoices }) => findRecord(invoices, route.params.invoiceId));
  return invoice ? <InvoiceForm invoice={invoice} /> : <MissingRecordScreen recordName="Invoice" />;
}
