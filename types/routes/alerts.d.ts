import type { RecordAlertKind } from '@/domain/alerts/alerts';

declare global {
  interface StackRoutes {
    Alerts: undefined;
    AlertRecords: { kind: Exclude<RecordAlertKind, 'uninvoicedJobs'> };
  }
}
