import type { Period } from '@/domain/reports/period';
import type { Report } from '@/domain/reports/report';

export interface ReportCardProps {
  report: Report;
  period: Period;
}
