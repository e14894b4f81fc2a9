import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { formatCount, formatInteger } from '@/domain/formatter';
import { summarizeQuoteOutcomes } from '@/domain/reports/quote-outcomes';

import { FigureBars } from './FigureBars';
import type { ReportCardProps } from './report-card-props';

export function QuoteOutcomesCard({ report, period }: ReportCardProps) {
  const { wonCount, quoteCount, wonPercent } = summarizeQuoteOutcomes(report.quoteOutcomes);
  if (quoteCount === 0) return null;

  return (
    <Card>
      <Row
        leading={<IconCircle icon="clipboard" tone="info" />}
        title={`${wonPercent}% of quotes won`}
        detail={`${formatInteger(wonCount)} of ${formatCount(quoteCount, 'quote')}`}
      />
      <FigureBars
        period={period}
        section="quoteOutcomes"
        figures={report.quoteOutcomes}
        getColor={({ key }) => (key === 'won' ? 'brand' : 'muted')}
      />
    </Card>
  );
}
