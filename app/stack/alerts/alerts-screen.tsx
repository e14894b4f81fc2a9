import { AlertRow } from '@/components/alerts/AlertRow';
import { NoAlertsState } from '@/components/alerts/NoAlertsState';
import { ScrollScreen } from '@/components/ui/Screen';
import { useAlerts } from '@/hooks/alerts/useAlerts';

export function AlertsScreen() {
  const alerts = useAlerts();
  return (
    <ScrollScreen title="Needs attention">
      {alerts.map((alert) => (
        <AlertRow key={alert.kind} alert={alert} isCard />
      ))}
      {alerts.length === 0 && <NoAlertsState />}
    </ScrollScreen>
  );
}
