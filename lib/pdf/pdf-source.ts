import type { DateRange } from '@/domain/dates';

/** Identifies the records that one PDF is rendered from. It is serializable, for route params. */
export type PdfSource =
  | { kind: 'quote'; quoteId: string }
  | { kind: 'invoice'; invoiceId: string }
  // A payment that has a batchId gives one receipt for its whole batch.
  | { kind: 'receipt'; paymentId: string }
  | { kind: 'statement'; customerId: string; range: DateRange }
  // A null truckId selects the jobs that have no truck.
  | { kind: 'truckSchedule'; truckId: string | null; date: string };
