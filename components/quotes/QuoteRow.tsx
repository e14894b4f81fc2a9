import { memo } from 'react';

import { CardRow } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { toDateString } from '@/domain/dates';
import { joinDetails } from '@/domain/formatter';
import { summarizeLines } from '@/domain/pricing/line-text';
import { getQuoteStatus } from '@/domain/quotes/quote-status';
import type { Quote } from '@/domain/schemas/quote';
import { calculateTotals } from '@/domain/totals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCustomerName } from '@/hooks/useRecord';

import { QUOTE_STATUS_BADGES } from './quote-status-badges';

interface QuoteRowProps {
  quote: Quote;
  /** False on a customer's own screen, where the row is titled by its lines. */
  showsCustomer?: boolean;
}

export const QuoteRow = memo(function QuoteRow({ quote, showsCustomer = true }: QuoteRowProps) {
  const navigation = useAppNavigation();
  const { formatAmount, formatShortDate } = useFormatter();
  const today = useToday();
  const customerName = useCustomerName(quote.customerId);
  const status = getQuoteStatus(quote, today);
  const dateText =
    status === 'sent'
      ? `until ${formatShortDate(quote.validUntil, today)}`
      : formatShortDate(toDateString(new Date(quote.createdAt)), today);

  return (
    <CardRow
      title={(showsCustomer ? customerName : summarizeLines(quote.lines)) || 'No price yet'}
      detail={joinDetails(quote.number, dateText)}
      value={formatAmount(calculateTotals(quote).total)}
      badge={QUOTE_STATUS_BADGES[status]}
      onPress={() => navigation.push('QuoteEditor', { quoteId: quote.id })}
    />
  );
});
