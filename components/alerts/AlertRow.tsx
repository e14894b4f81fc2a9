import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow, Row } from '@/components/ui/Row';
import type { Tone } from '@/components/ui/tones';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { formatAlertDetail, formatAlertTitle } from '@/domain/alerts/alert-text';
import type { Alert } from '@/domain/alerts/alerts';
import { useOpenAlert } from '@/hooks/alerts/useOpenAlert';
import { useDocument } from '@/hooks/useDocument';

const ALERT_ICONS: Record<Alert['kind'], { icon: IconName; tone: Tone }> = {
  overdueInvoices: { icon: 'alert-circle', tone: 'danger' },
  uninvoicedJobs: { icon: 'file-plus', tone: 'warning' },
  unsentInvoices: { icon: 'send', tone: 'warning' },
  unfinishedJobs: { icon: 'clock', tone: 'warning' },
  unassignedJobs: { icon: 'users', tone: 'info' },
  expiringQuotes: { icon: 'clipboard', tone: 'info' },
  truckRenewals: { icon: 'truck', tone: 'warning' },
  backupDue: { icon: 'hard-drive', tone: 'danger' },
};

export function AlertRow({ alert, isCard = false }: { alert: Alert; isCard?: boolean }) {
  const document = useDocument();
  const today = useToday();
  const formatter = useFormatter();
  const openAlert = useOpenAlert();
  const Container = isCard ? CardRow : Row;

  return (
    <Container
      leading={<IconCircle {...ALERT_ICONS[alert.kind]} />}
      title={formatAlertTitle(alert)}
      detail={formatAlertDetail(alert, { document, today, formatter })}
      onPress={() => openAlert(alert)}
    />
  );
}
