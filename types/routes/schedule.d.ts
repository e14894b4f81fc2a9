import type { RecordAlertKind } from '@/domain/alerts/alerts';

declare global {
  interface TabRoutes {
    /** Without date, the schedule follows today. */
    Schedule: { date?: string } | undefined;
  }

  interface StackRoutes {
    Team: undefined;
    TruckDetail: { truckId: string };
    TruckForm: { truckId?: string };
    CrewMemberDetail: { crewMemberId: string };
    CrewMemberForm: { crewMemberId?: string };
    Items: undefined;
    ItemDetail: { itemId: string };
    ItemJobPicker: undefined;
    ItemForm: { jobId: string; itemId?: string };
    ItemSaleForm: { itemId: string };
    Alerts: undefined;
    AlertRecords: { kind: Exclude<RecordAlertKind, 'uninvoicedJobs'> };
  }

  interface ScreenResults {
    TruckForm: string;
    CrewMemberForm: string;
  }
}
