import { InvoiceRow } from '@/components/billing/InvoiceRow';
import { PaymentRow } from '@/components/billing/PaymentRow';
import { JobRow } from '@/components/jobs/JobRow';
import { QuoteRow } from '@/components/quotes/QuoteRow';
import type { HistoryEntry } from '@/domain/customers/customer-history';

export function CustomerHistoryRow({ entry }: { entry: HistoryEntry }) {
  switch (entry.kind) {
    case 'jobs':
      return <JobRow job={entry.record} variant="history" />;
    case 'payments':
      return <PaymentRow entry={entry.record} variant="history" />;
    case 'invoices':
      return <InvoiceRow invoice={entry.record} showsCustomer={false} />;
    case 'quotes':
      return <QuoteRow quote={entry.record} showsCustomer={false} />;
  }
}
