import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/context/FormatterProvider';
import { type Statement, summarizeStatement } from '@/domain/customers/statement';

interface StatementSummaryProps {
  customerName: string;
  statement: Statement;
}

export function StatementSummary({ customerName, statement }: StatementSummaryProps) {
  const { formatAmount } = useFormatter();
  const { openingBalance, closingBalance, heldDeposit } = statement;
  const { invoicedAmount, settledAmount } = summarizeStatement(statement);

  return (
    <>
      <Card className="gap-2.5">
        <Text variant="section" role="heading">
          {customerName}
        </Text>
        <View
          accessible
          role="group"
          aria-label={`Closing balance ${formatAmount(closingBalance)}`}
        >
          <Text variant="detail">Closing balance</Text>
          <Figure value={formatAmount(closingBalance)} />
        </View>
        <Divider />
        <ValueRow label="Opening balance" value={formatAmount(openingBalance)} />
        <ValueRow label="Invoiced" value={formatAmount(invoicedAmount)} />
        <ValueRow label="Paid or credited" value={formatAmount(settledAmount)} />
      </Card>
      {heldDeposit > 0 && (
        <Banner
          tone="info"
          icon="info"
          title={`${formatAmount(heldDeposit)} deposit held`}
          detail="Not part of the balance until its job is invoiced."
        />
      )}
    </>
  );
}
