import { IconButton } from '@/components/ui/IconButton';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function AlertsButton() {
  const navigation = useAppNavigation();
  const alertCount = useAlerts().length;

  return (
    <IconButton
      icon="bell"
      badgeCount={alertCount}
      accessibilityLabel={`Needs attention, ${alertCount || 'nothing'}`}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
