import { ContactButtons } from '@/components/contact/ContactButtons';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Divider } from '@/components/ui/Divider';
import { IconLine } from '@/components/ui/IconLine';
import { RecordHeading } from '@/components/ui/RecordHeading';
import { StatTile } from '@/components/ui/StatTile';
import { useFormatter } from '@/context/FormatterProvider';
import { calculateCustomerBalance } from '@/domain/billing/balances';
import { calculatePaidToDate, type HistoryKind } from '@/domain/customers/customer-history';
import { formatCount, joinDetails } from '@/domain/formatter';
import type { Customer } from '@/domain/schemas/customer';
import { useDocument } from '@/hooks/useDocument';

function formatBillingTerms({ taxExempt, paymentTermsDays }: Customer): string {
  const termsText = paymentTermsDays !== null && `${formatCount(paymentTermsDays, 'day')} to pay`;
  return joinDetails(taxExempt && 'Tax exempt', termsText);
}

interface CustomerSummaryProps {
  customer: Customer;
  onShowHistory: (kind: HistoryKind) => void;
}

export function CustomerSummary({ customer, onShowHistory }: CustomerSummaryProps) {
  const { id, name, phone, email, address, notes } = customer;
  const document = useDocument();
  const { formatAmount } = useFormatter();
  const balance = calculateCustomerBalance(document, id);
  const billingTerms = formatBillingTerms(customer);

  return (
    <>
      <Card>
        <RecordHeading
          leading={<Avatar name={name} size={56} />}
          name={name}
          details={[phone, email, address]}
        />
        <ContactButtons phone={phone} address={address} />
        {notes || billingTerms ? <Divider /> : null}
        {notes ? <IconLine icon="info" text={notes} /> : null}
        {billingTerms ? <IconLine icon="file-text" text={billingTerms} /> : null}
      </Card>
      <Columns>
        <StatTile
          label="Balance"
          value={formatAmount(balance)}
          color={balance > 0 ? 'danger' : 'foreground'}
          onPress={() => onShowHistory('invoices')}
        />
        <StatTile
          label="Paid to date"
          value={formatAmount(calculatePaidToDate(document, id))}
          onPress={() => onShowHistory('payments')}
        />
      </Columns>
    </>
  );
}
