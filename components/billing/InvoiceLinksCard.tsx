import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/Divider';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import type { Invoice } from '@/domain/schemas/invoice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useRecord';

/** Links to the invoice's customer and job. */
export function InvoiceLinksCard({ invoice }: { invoice: Invoice }) {
  const navigation = useAppNavigation();
  const { formatShortDate } = useFormatter();
  const today = useToday();
  const customer = useRecord('customers', invoice.customerId);
  const job = useRecord('jobs', invoice.jobId);

  return (
    <Card className="py-3">
      <DividedRows>
        {customer && (
          <Row
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            detail={customer.phone || customer.email}
            onPress={() => navigation.push('CustomerDetail', { customerId: customer.id })}
          />
        )}
        {job && (
          <Row
            leading={<IconCircle icon="truck" />}
            title={`Job on ${formatShortDate(job.start, today)}`}
            detail={job.address}
            onPress={() => navigation.push('JobDetail', { jobId: job.id })}
          />
        )}
      </DividedRows>
    </Card>
  );
}
