import type { Alert } from '@/domain/alerts/alerts';

import { useAppNavigation } from '../useAppNavigation';

/** Returns a function that opens the screen that resolves an alert, or the list of its records. */
export function useOpenAlert() {
  const navigation = useAppNavigation();

  return function openAlert(alert: Alert) {
    if (alert.kind === 'backupDue') return navigation.navigate('Backup');
    const [record] = alert.records;
    if (!record || alert.records.length > 1) {
      if (alert.kind === 'uninvoicedJobs') return navigation.navigate('UninvoicedJobs');
      return navigation.navigate('AlertRecords', { kind: alert.kind });
    }
    if ('truck' in record) return navigation.navigate('TruckForm', { truckId: record.truck.id });

    switch (alert.kind) {
      case 'overdueInvoices':
      case 'unsentInvoices':
        return navigation.navigate('InvoiceDetail', { invoiceId: record.id });
      case 'uninvoicedJobs':
      case 'unfinishedJobs':
        return navigation.navigate('JobDetail', { jobId: record.id });
      case 'unassignedJobs':
        return navigation.navigate('JobForm', { jobId: record.id });
      case 'expiringQuotes':
        return navigation.navigate('QuoteEditor', { quoteId: record.id });
    }
  };
}
