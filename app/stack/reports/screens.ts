import { ReceivablesScreen } from './receivables-screen';
import { ReportEntriesScreen } from './report-entries-screen';
import { ReportsScreen } from './reports-screen';

export const reportScreens = {
  Receivables: ReceivablesScreen,
  ReportEntries: ReportEntriesScreen,
  Reports: ReportsScreen,
};
