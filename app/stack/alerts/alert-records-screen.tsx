import { AlertRecordRow } from '@/components/alerts/AlertRecordRow';
import { NoAlertsState } from '@/components/alerts/NoAlertsState';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { AlertRecord } from '@/domain/alerts/alerts';
import { useAlerts } from '@/hooks/alerts/useAlerts';

const KIND_TEXTS: Record<StackParamList['AlertRecords']['kind'], { title: string; hint: string }> =
  {
    overdueInvoices: {
      title: 'Overdue invoices',
      hint: 'Open an invoice to send a reminder or record a payment.',
    },
    unsentInvoices: { title: 'Invoices not sent', hint: 'Open an invoice to send it.' },
    unfinishedJobs: {
      title: 'Jobs not finished',
      hint: 'Open a job to complete, move or cancel it.',
    },
    unassignedJobs: {
      title: 'No truck or crew',
      hint: 'Open a job to choose its truck and crew.',
    },
    expiringQuotes: {
      title: 'Quotes expiring',
      hint: 'Open a quote to send it again or give it a new date.',
    },
    truckRenewals: {
      title: 'Truck renewals',
      hint: 'Once you’ve renewed, open the truck and set the new date.',
    },
  };

export function AlertRecordsScreen({ route }: StackScreenProps<'AlertRecords'>) {
  const { kind } = route.params;
  const alert = useAlerts().find((candidate) => candidate.kind === kind);
  const records: AlertRecord[] = alert && 'records' in alert ? alert.records : [];
  const { title, hint } = KIND_TEXTS[kind];

  return (
    <Screen title={title}>
      <RecordList
        data={records}
        keyExtractor={(record) =>
          'truck' in record ? `${record.truck.id}:${record.kind}` : record.id
        }
        renderItem={({ item }) => <AlertRecordRow record={item} kind={kind} />}
        ListHeaderComponent={alert && <Text color="muted">{hint}</Text>}
        ListEmptyComponent={NoAlertsState}
      />
    </Screen>
  );
}
