import { SectionCard } from '@/components/ui/SectionCard';
import type { ReportFigure } from '@/domain/reports/figures';
import type { ReportSection } from '@/domain/reports/report';

import { FigureBars } from './FigureBars';
import type { ReportCardProps } from './report-card-props';
import { SECTION_FORMATS } from './section-formats';

interface BreakdownCardProps extends ReportCardProps {
  section: ReportSection;
  getDetail?: (figure: ReportFigure) => string;
}

/** Charts the figures of section that have entries, largest first, and renders nothing when none has. */
export function BreakdownCard({ report, period, section, getDetail }: BreakdownCardProps) {
  const figures = report[section]
    .filter(({ entries }) => entries.length > 0)
    .sort((left, right) => right.value - left.value);
  if (figures.length === 0) return null;

  return (
    <SectionCard title={SECTION_FORMATS[section].title}>
      <FigureBars period={period} section={section} figures={figures} getDetail={getDetail} />
    </SectionCard>
  );
}
