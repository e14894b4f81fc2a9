import { InvoiceRow } from '@/components/billing/InvoiceRow';
import { JobRow } from '@/components/jobs/JobRow';
import { QuoteRow } from '@/components/quotes/QuoteRow';
import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import type { AlertRecord, RecordAlertKind } from '@/domain/alerts/alerts';
import { formatRenewal } from '@/domain/fleet/fleet-text';
import type { TruckRenewal } from '@/domain/fleet/truck-renewals';
import { useAppNavigation } from '@/hooks/useAppNavigation';

function RenewalRow({ renewal }: { renewal: TruckRenewal }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const formatter = useFormatter();

  return (
    <CardRow
      leading={<IconCircle icon="truck" tone={renewal.dueDate < today ? 'danger' : 'warning'} />}
      title={renewal.truck.name}
      detail={formatRenewal(renewal, today, formatter)}
      onPress={() => navigation.navigate('TruckForm', { truckId: renewal.truck.id })}
    />
  );
}

export function AlertRecordRow({ record, kind }: { record: AlertRecord; kind: RecordAlertKind }) {
  if ('truck' in record) return <RenewalRow renewal={record} />;
  if ('start' in record) {
    const targetRoute = kind === 'unassignedJobs' ? 'JobForm' : 'JobDetail';
    return <JobRow job={record} variant="summary" targetRoute={targetRoute} />;
  }
  return 'validUntil' in record ? <QuoteRow quote={record} /> : <InvoiceRow invoice={record} />;
}
