import { ConvertedQuote } from '@/components/quotes/ConvertedQuote';
import { QuoteForm } from '@/components/quotes/QuoteForm';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { findRecord } from '@/domain/records';
import { useDocumentValue } from '@/hooks/useDocument';
import { useRecordId } from '@/hooks/useRecordId';

export function QuoteEditorScreen({ route: { params } }: StackScreenProps<'QuoteEditor'>) {
  const quoteId = useRecordId(params.quoteId);
  const quote = useDocumentValue(({ quotes }) => findRecord(quotes, quoteId));

  if (params.quoteId && !quote) return <MissingRecordScreen recordName="Quote" />;
  if (quote?.status === 'converted') return <ConvertedQuote quote={quote} />;
  return <QuoteForm quoteId={quoteId} quote={quote} customerId={params.customerId} />;
}
