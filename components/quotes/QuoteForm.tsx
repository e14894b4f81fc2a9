import { CustomerField } from '@/components/customers/CustomerField';
import { PricingEditor } from '@/components/pricing/PricingEditor';
import { PricingFooterTotals } from '@/components/pricing/PricingFooterTotals';
import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/fields/DateField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { getQuoteStatus } from '@/domain/quotes/quote-status';
import type { Quote } from '@/domain/schemas/quote';
import { useQuoteEditor } from '@/hooks/quotes/useQuoteEditor';

import { QUOTE_STATUS_BADGES } from './quote-status-badges';
import { QuoteFooter } from './QuoteFooter';
import { QuoteMenuButton } from './QuoteMenuButton';
import { SignatureCard } from './SignatureCard';

interface QuoteFormProps {
  quoteId: string;
  /** Undefined until a new quote is saved. */
  quote: Quote | undefined;
  customerId: string | undefined;
}

export function QuoteForm({ quoteId, quote, customerId }: QuoteFormProps) {
  const editor = useQuoteEditor(quoteId, customerId);
  const today = useToday();
  const { formatShortDate } = useFormatter();
  const { form } = editor;
  const { control } = form;
  const status = quote ? getQuoteStatus(quote, today) : 'draft';

  return (
    <FormScreen
      form={form}
      title={quote ? `Quote ${quote.number}` : 'New quote'}
      headerActions={<QuoteMenuButton quote={quote} status={status} editor={editor} />}
      footer={
        <>
          <PricingFooterTotals control={control} />
          <QuoteFooter editor={editor} status={status} />
        </>
      }
    >
      {quote && status === 'expired' && (
        <Banner
          icon="clock"
          title={`Was valid until ${formatShortDate(quote.validUntil, today)}`}
          detail="Extend it before the customer accepts."
        />
      )}
      <CustomerField
        control={control}
        name="customerId"
        badge={QUOTE_STATUS_BADGES[status]}
        onCustomerChange={editor.applyCustomerTax}
      />
      {quote?.signature && <SignatureCard signature={quote.signature} />}
      <PricingEditor form={form} />
      <TextField
        control={control}
        name="address"
        label="Pickup address"
        kind="address"
        placeholder="Same as the customer’s"
      />
      <DateField control={control} name="validUntil" label="Valid until" />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        kind="notes"
        hint="Printed on the quote."
      />
      {!quote?.signature && status !== 'expired' && (
        <CardRow
          leading={<IconCircle icon="edit-3" />}
          title="Get a signature"
          detail="The customer accepts on your phone"
          onPress={editor.openSignature}
        />
      )}
    </FormScreen>
  );
}
