import { IconLine } from '@/components/ui/IconLine';
import { SectionCard } from '@/components/ui/SectionCard';
import { useFormatter } from '@/context/FormatterProvider';
import { toDateString } from '@/domain/dates';
import { joinDetails } from '@/domain/formatter';
import type { Invoice } from '@/domain/schemas/invoice';

export function InvoiceDetailsCard({ invoice }: { invoice: Invoice }) {
  const { formatDate } = useFormatter();
  const { issueDate, dueDate, sentAt, poNumber, notes } = invoice;
  const billToText = joinDetails(invoice.billToName, invoice.billToAddress);

  return (
    <SectionCard title="Details">
      <IconLine
        icon="calendar"
        text={`Issued ${formatDate(issueDate)}\nDue ${formatDate(dueDate)}`}
      />
      <IconLine
        icon="send"
        text={sentAt ? `Sent ${formatDate(toDateString(new Date(sentAt)))}` : 'Not sent yet'}
      />
      {billToText ? <IconLine icon="user" text={`Billed to ${billToText}`} /> : null}
      {poNumber ? <IconLine icon="hash" text={`PO number ${poNumber}`} /> : null}
      {invoice.taxExempt && <IconLine icon="percent" text="Tax exempt" />}
      {notes ? <IconLine icon="align-left" text={notes} /> : null}
    </SectionCard>
  );
}
