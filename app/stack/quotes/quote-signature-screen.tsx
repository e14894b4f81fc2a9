import { useEffect } from 'react';
import { View } from 'react-native';

import { PricingSummary } from '@/components/pricing/PricingSummary';
import { SignatureField } from '@/components/quotes/SignatureField';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { TextField } from '@/components/ui/fields/TextField';
import { Figure } from '@/components/ui/Figure';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import type { Quote } from '@/domain/schemas/quote';
import { calculateTotals } from '@/domain/totals';
import { useSignatureForm } from '@/hooks/quotes/useSignatureForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';
import { useRecord } from '@/hooks/useRecord';

function SignatureForm({ quote }: { quote: Quote }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { formatAmount, formatDate } = useFormatter();
  const terms = useDocumentValue(({ profile }) => profile.quoteTerms);
  const { form, submitSignature } = useSignatureForm(quote);

  // On iOS a rightward stroke would otherwise start the back gesture.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  // The pad is in the footer, because a scroll view captures vertical strokes. FormScreen is not
  // used, because it would raise that footer with the keyboard and cover the name field.
  return (
    <ScrollScreen
      title={`Sign ${quote.number}`}
      footer={
        <>
          <SignatureField control={form.control} name="base64" label="Sign here" />
          <Button label="Accept quote" icon="check" onPress={submitSignature} />
        </>
      }
    >
      <DiscardGuard form={form} />
      <View>
        <Figure value={formatAmount(calculateTotals(quote).total)} />
        <Text color="muted">
          {`By signing on ${formatDate(today)}, you accept this price${terms && ' and the terms below'}.`}
        </Text>
      </View>
      <TextField control={form.control} name="name" label="Signed by" kind="name" isRequired />
      {terms !== '' && (
        <SectionCard title="Terms">
          <Text color="muted">{terms}</Text>
        </SectionCard>
      )}
      <PricingSummary pricing={quote} />
    </ScrollScreen>
  );
}

export function QuoteSignatureScreen({ route }: StackScreenProps<'QuoteSignature'>) {
  const quote = useRecord('quotes', route.params.quoteId);
  if (!quote) return <MissingRecordScreen recordName="Quote" />;
  return <SignatureForm quote={quote} />;
}
