import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/Divider';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/context/services-context';
import { useReminderPermission } from '@/hooks/reminders/useReminderPermission';
import { useFeedback } from '@/hooks/useFeedback';
import { refreshPermission } from '@/lib/reminders/reminder-permission';

const PERMISSION_ROWS = {
  granted: {
    title: 'Reminders are on',
    detail: 'Even when the app is closed',
    leading: <IconCircle icon="bell" />,
  },
  denied: {
    title: 'Reminders are off',
    detail: 'Allow notifications in your phone’s settings',
    leading: <IconCircle icon="bell-off" tone="warning" />,
  },
  undetermined: {
    title: 'Turn on reminders',
    detail: 'Your phone will ask to allow notifications',
    leading: <IconCircle icon="bell" tone="info" />,
  },
};

export function ReminderPermissionCard() {
  const services = useServices();
  const { runAction } = useFeedback();
  const permission = useReminderPermission() ?? 'undetermined';
  const { openExactAlarmSettings } = services.reminders;

  const changePermission = () =>
    permission === 'undetermined'
      ? refreshPermission(services, { shouldAsk: true })
      : services.links.openSystemSettings();

  return (
    <Card>
      <DividedRows>
        <Row {...PERMISSION_ROWS[permission]} onPress={() => runAction(changePermission)} />
        {permission === 'granted' && openExactAlarmSettings && (
          <Row
            title="On-time reminders"
            detail="Allow alarms, or they can be an hour late"
            leading={<IconCircle icon="clock" />}
            onPress={() => runAction(openExactAlarmSettings)}
          />
        )}
      </DividedRows>
    </Card>
  );
}
