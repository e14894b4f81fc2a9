import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { formatCount, formatInteger } from '@/domain/formatter';
import { calculateDiversion } from '@/domain/reports/diversion';

import { FigureBars } from './FigureBars';
import type { ReportCardProps } from './report-card-props';

export function DiversionCard({ report, period }: ReportCardProps) {
  const { itemCount, divertedCount, divertedPercent } = calculateDiversion(report.itemsByFate);
  if (itemCount === 0) return null;

  return (
    <Card>
      <Row
        leading={<IconCircle icon="refresh-cw" />}
        title={`${divertedPercent}% kept out of landfill`}
        detail={`${formatInteger(divertedCount)} of ${formatCount(itemCount, 'item')}`}
      />
      <FigureBars
        period={period}
        section="itemsByFate"
        figures={report.itemsByFate}
        getColor={({ key }) => (key === 'disposal' ? 'muted' : 'brand')}
      />
    </Card>
  );
}
