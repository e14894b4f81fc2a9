import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { formatCount } from '@/domain/formatter';
import { summarizeSentQuotes } from '@/domain/quotes/quote-list';
import type { Quote } from '@/domain/schemas/quote';

export function SentQuotesSummary({ quotes }: { quotes: readonly Quote[] }) {
  const { formatAmount } = useFormatter();
  const today = useToday();
  const { quoteCount, total } = summarizeSentQuotes(quotes, today);
  if (quoteCount === 0) return null;

  return (
    <View>
      <Text variant="detail">{`${formatCount(quoteCount, 'quote')} waiting for an answer`}</Text>
      <Figure value={formatAmount(total)} />
    </View>
  );
}
