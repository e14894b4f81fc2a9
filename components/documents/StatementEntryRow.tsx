import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { PAYMENT_METHOD_LABELS } from '@/domain/billing/payment-methods';
import { STATEMENT_ENTRY_LABELS, type StatementEntry } from '@/domain/customers/statement';
import { joinDetails } from '@/domain/formatter';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export const StatementEntryRow = memo(function StatementEntryRow({
  entry,
}: {
  entry: StatementEntry;
}) {
  const navigation = useAppNavigation();
  const { formatAmount, formatShortDate } = useFormatter();
  const today = useToday();
  const { kind, date, invoice, method, amount, balance } = entry;

  return (
    <Card
      className="gap-0.5 py-3.5"
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="row" className="flex-1">
          {STATEMENT_ENTRY_LABELS[kind]}
        </Text>
        <Text variant="strong" isTabular color={amount < 0 ? 'success' : 'foreground'}>
          {formatAmount(amount)}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="detail">
          {joinDetails(
            formatShortDate(date, today),
            invoice.number,
            method && PAYMENT_METHOD_LABELS[method],
          )}
        </Text>
        <Text variant="detail" isTabular className="grow text-right">
          Balance {formatAmount(balance)}
        </Text>
      </View>
    </Card>
  );
});
