import { ConvertedQuoteDetail } from '@/components/quotes/ConvertedQuoteDetail';
import { QuoteForm } from '@/components/quotes/QuoteForm';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useRecord } from '@/hooks/useRecord';
import { useRecordId } from '@/hooks/useRecordId';

export function QuoteEditorScreen({ route: { params } }: StackScreenProps<'QuoteEditor'>) {
  const quoteId = useRecordId(params.quoteId);
  const quote = useRecord('quotes', quoteId);

  if (params.quoteId && !quote) return <MissingRecordScreen recordName="Quote" />;
  if (quote?.status === 'converted') return <ConvertedQuoteDetail quote={quote} />;
  return <QuoteForm quoteId={quoteId} quote={quote} customerId={params.customerId} />;
}
