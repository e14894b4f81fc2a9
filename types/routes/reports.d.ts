import type { Period } from '@/domain/reports/period';
import type { ReportSection } from '@/domain/reports/report';

declare global {
  interface StackRoutes {
    Reports: undefined;
    Receivables: undefined;
    /** The entries of the figure that has figureKey in section. */
    ReportEntries: { period: Period; section: ReportSection; figureKey: string };
  }
}
