import { DividedRows } from '@/components/ui/Divider';
import { SectionCard } from '@/components/ui/SectionCard';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { AlertRow } from './AlertRow';

const VISIBLE_ALERT_COUNT = 3;

/** The most urgent alerts. Renders nothing when there are none. */
export function AlertsCard() {
  const navigation = useAppNavigation();
  const alerts = useAlerts();
  if (alerts.length === 0) return null;

  const label = alerts.length > VISIBLE_ALERT_COUNT ? `View all ${alerts.length}` : 'View all';
  return (
    <SectionCard
      title="Needs attention"
      action={{ label, onPress: () => navigation.navigate('Alerts') }}
    >
      <DividedRows>
        {alerts.slice(0, VISIBLE_ALERT_COUNT).map((alert) => (
          <AlertRow key={alert.kind} alert={alert} />
        ))}
      </DividedRows>
    </SectionCard>
  );
}
