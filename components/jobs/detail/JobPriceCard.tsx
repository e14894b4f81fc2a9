import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import { joinDetails } from '@/domain/formatter';
import { getJobPricing } from '@/domain/jobs/job-pricing';
import { summarizeLines } from '@/domain/pricing/line-text';
import type { Job } from '@/domain/schemas/job';
import { calculateTotals } from '@/domain/totals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';
import { useRecord } from '@/hooks/useRecord';

export function JobPriceCard({ job }: { job: Job }) {
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatter();
  const pricing = useDocumentValue((document) => getJobPricing(document, job));
  const quote = useRecord('quotes', job.quoteId);
  const { discount, tax, total } = calculateTotals(pricing);
  const hasLines = pricing.lines.length > 0;
  const editAction = {
    label: hasLines ? 'Edit' : 'Set price',
    accessibilityLabel: hasLines ? 'Edit price' : 'Set price',
    onPress: () => navigation.navigate('JobPrice', { jobId: job.id }),
  };

  return (
    <SectionCard title="Price" action={job.invoiceId === null ? editAction : undefined}>
      {hasLines ? (
        <Row
          title={summarizeLines(pricing.lines)}
          detail={joinDetails(
            discount > 0 && `${formatAmount(discount)} off`,
            tax > 0 && `Includes ${formatAmount(tax)} tax`,
          )}
          value={formatAmount(total)}
        />
      ) : (
        <Text color="muted">Not priced yet. Set it once you’ve seen the load.</Text>
      )}
      {quote && (
        <>
          <Divider />
          <Row
            title={`From quote ${quote.number}`}
            titleColor="link"
            onPress={() => navigation.push('QuoteEditor', { quoteId: quote.id })}
          />
        </>
      )}
    </SectionCard>
  );
}
