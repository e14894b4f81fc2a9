import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/context/services-context';
import { useReminderPermission } from '@/hooks/reminders/useReminderPermission';

/** Renders nothing unless notifications are denied. */
export function ReminderBanner() {
  const { links } = useServices();
  if (useReminderPermission() !== 'denied') return null;

  return (
    <Banner
      icon="bell-off"
      title="Reminders are off"
      action={{ label: 'Open settings', onPress: () => links.openSystemSettings() }}
    />
  );
}
