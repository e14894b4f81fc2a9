import { InvoiceBalanceCard } from '@/components/billing/InvoiceBalanceCard';
import { InvoiceDetailsCard } from '@/components/billing/InvoiceDetailsCard';
import { InvoiceFooter } from '@/components/billing/InvoiceFooter';
import { InvoiceLinksCard } from '@/components/billing/InvoiceLinksCard';
import { InvoiceMenuButton } from '@/components/billing/InvoiceMenuButton';
import { LedgerRows } from '@/components/billing/LedgerRows';
import { PaymentQrCode } from '@/components/documents/PaymentQrCode';
import { PricingSummary } from '@/components/pricing/PricingSummary';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { isInvoiceOpen } from '@/domain/billing/balances';
import { getInvoiceLedger } from '@/domain/billing/ledger';
import { findRecord } from '@/domain/records';
import { useDocument } from '@/hooks/useDocument';

export function InvoiceDetailScreen({ route }: StackScreenProps<'InvoiceDetail'>) {
  const document = useDocument();
  const invoice = findRecord(document.invoices, route.params.invoiceId);
  if (!invoice) return <MissingRecordScreen recordName="Invoice" />;

  const ledger = getInvoiceLedger(document, invoice);
  return (
    <ScrollScreen
      title={invoice.number}
      headerActions={<InvoiceMenuButton invoice={invoice} />}
      footer={<InvoiceFooter invoice={invoice} />}
    >
      <InvoiceBalanceCard invoice={invoice} />
      <InvoiceLinksCard invoice={invoice} />
      <PricingSummary pricing={invoice} />
      {ledger.payments.length > 0 && (
        <SectionCard title="Payments">
          <LedgerRows ledger={ledger} />
        </SectionCard>
      )}
      {isInvoiceOpen(invoice) && <PaymentQrCode />}
      <InvoiceDetailsCard invoice={invoice} />
    </ScrollScreen>
  );
}
