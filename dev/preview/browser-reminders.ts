import type { Reminders } from '@/services/reminders';
import type { Clock } from '@/services/system';

import { createFakeReminders } from '../fakes/fake-reminders';
import { isSwitchOn } from './preview-settings';
import { showSystemNotice } from './system-overlays';

/** Shows each due reminder as a banner while the page is open. */
export function createBrowserReminders(clock: Clock): Reminders {
  const reminders = createFakeReminders({ clock });
  reminders.permissionStatus = isSwitchOn('denyNotifications') ? 'denied' : 'granted';

  reminders.subscribeToDeliveries(({ id, title, body }) =>
    showSystemNotice({ title, body, onPress: () => reminders.tapReminder(id) }),
  );
  return reminders;
}
