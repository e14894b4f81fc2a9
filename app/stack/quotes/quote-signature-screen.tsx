import * as z from 'zod';

import { PricingSummary } from '@/components/pricing/PricingSummary';
import { SignatureField } from '@/components/quotes/SignatureField';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { DomainError } from '@/domain/errors/domain-error';
import { signQuote } from '@/domain/quotes/quote-signature';
import { findRecord } from '@/domain/records';
import { type Quote, signatureSchema } from '@/domain/schemas/quote';
import { calculateTotals } from '@/domain/totals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentValue } from '@/hooks/useDocument';
import { useRecordForm } from '@/hooks/useRecordForm';
import { saveImage } from '@/lib/images/save-image';

const formSchema = signatureSchema.pick({ name: true }).extend({ base64: z.string().min(1) });

function SignatureForm({ quote }: { quote: Quote }) {
  const navigation = useAppNavigation();
  const services = useServices();
  const commit = useCommit();
  const today = useToday();
  const { formatAmount, formatDate } = useFormatter();
  const terms = useDocumentValue(({ profile }) => profile.quoteTerms);
  const customer = useDocumentValue(({ customers }) => findRecord(customers, quote.customerId));
  const form = useRecordForm({
    schema: formSchema,
    defaultValues: { name: customer?.name ?? '', base64: '' },
  });

  async function saveSignature({ name, base64 }: z.infer<typeof formSchema>) {
    const imageUri = await saveImage(services, { base64, extension: 'png' }).catch((cause) => {
      throw new DomainError('saveFailed', 'saveImage rejected the signature', {}, { cause });
    });
    await commit(signQuote, { quoteId: quote.id, name, imageUri });
  }

  const submitSignature = () =>
    form.submit(saveSignature, {
      successMessage: 'Signed and accepted',
      onSaved: () => navigation.goBack(),
    });

  return (
    <FormScreen
      form={form}
      title={`Sign ${quote.number}`}
      footer={
        // The pad is outside the scroll view, which would otherwise capture vertical strokes.
        <>
          <SignatureField control={form.control} name="base64" label="Sign here" />
          <Button label="Accept quote" icon="check" onPress={submitSignature} />
        </>
      }
    >
      <Text variant="section">
        {`By signing on ${formatDate(today)}, you accept this quote for ${formatAmount(calculateTotals(quote).total)}${terms ? ' and the terms below' : ''}.`}
      </Text>
      <TextField control={form.control} name="name" label="Signed by" kind="name" isRequired />
      <PricingSummary pricing={quote} />
      {terms !== '' && (
        <SectionCard title="Terms">
          <Text color="muted">{terms}</Text>
        </SectionCard>
      )}
    </FormScreen>
  );
}

export function QuoteSignatureScreen({ route }: StackScreenProps<'QuoteSignature'>) {
  const quote = useDocumentValue(({ quotes }) => findRecord(quotes, route.params.quoteId));
  return quote ? <SignatureForm quote={quote} /> : <MissingRecordScreen recordName="Quote" />;
}
