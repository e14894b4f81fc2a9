import { CustomerCard } from '@/components/customers/CustomerCard';
import { PricingSummary } from '@/components/pricing/PricingSummary';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MenuButton, type MenuItems } from '@/components/ui/Menu';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import type { Quote } from '@/domain/schemas/quote';
import { useQuoteActions } from '@/hooks/quotes/useQuoteActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { QUOTE_STATUS_BADGES } from './quote-status-badges';
import { SignatureCard } from './SignatureCard';

/** The read-only screen of a quote that has become a job. */
export function ConvertedQuoteDetail({ quote }: { quote: Quote }) {
  const navigation = useAppNavigation();
  const actions = useQuoteActions(quote.id);
  const { jobId, signature, notes } = quote;
  const title = `Quote ${quote.number}`;
  const menuItems: MenuItems = [
    { label: 'Preview PDF', icon: 'eye', onPress: actions.openPreview },
    { label: 'Send', icon: 'send', onPress: actions.sendPdf },
    { label: 'Duplicate', icon: 'copy', onPress: actions.openDuplicate },
  ];

  return (
    <ScrollScreen
      title={title}
      headerActions={<MenuButton title={title} items={menuItems} />}
      footer={
        jobId && (
          <Button
            label="Open job"
            icon="truck"
            onPress={() => navigation.push('JobDetail', { jobId })}
          />
        )
      }
    >
      <Banner
        tone="success"
        icon="check-circle"
        title="This quote is now a job"
        detail="Change the price on the job."
      />
      <CustomerCard
        customerId={quote.customerId}
        detail={quote.address || undefined}
        badge={QUOTE_STATUS_BADGES.converted}
      />
      <PricingSummary pricing={quote} />
      {signature && <SignatureCard signature={signature} />}
      {notes !== '' && (
        <SectionCard title="Notes">
          <Text>{notes}</Text>
        </SectionCard>
      )}
    </ScrollScreen>
  );
}
