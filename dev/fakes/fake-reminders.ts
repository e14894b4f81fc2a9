import type { ReminderPermission, Reminders } from '@/services/reminders';
import type { Clock } from '@/services/system';

import type { FakePlatform } from './fake-platform';
import { createListenerSet } from './listener-set';

const MAX_PENDING_COUNTS = { ios: 64, android: 500 };

interface FakeReminder {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

interface FakeReminders extends Reminders {
  permissionStatus: ReminderPermission;
  /** The user's answer to the system prompt, which appears only while 'undetermined'. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  isScheduleFailing: boolean;
  scheduleCallCount: number;
  exactAlarmSettingsOpenCount: number;
  delivered: FakeReminder[];
  /** Returns the pending reminders, soonest first. */
  getPending(): FakeReminder[];
  subscribeToDeliveries(listener: (reminder: FakeReminder) => void): () => void;
  /** Without a subscriber, the tap is kept for the next one, as on a cold start. */
  tapReminder(id: string): void;
}

export function createFakeReminders({
  clock,
  platform = 'ios',
}: {
  clock: Clock;
  platform?: FakePlatform;
}) {
  const pending = new Map<string, FakeReminder>();
  const deliveryListeners = createListenerSet<[FakeReminder]>();
  let tapListener: ((id: string) => void) | null = null;
  let launchTapId: string | null = null;

  const reminders: FakeReminders = {
    permissionStatus: 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    isScheduleFailing: false,
    scheduleCallCount: 0,
    exactAlarmSettingsOpenCount: 0,
    delivered: [],
    getPending: () => [...pending.values()].sort((a, b) => +a.fireAt - +b.fireAt),

    async schedule(id, fireAt, title, body) {
      reminders.scheduleCallCount++;
      if (reminders.isScheduleFailing) throw new Error(`injected failure of schedule(${id})`);
      if (fireAt <= clock.getNow()) return null;
      const isFull = !pending.has(id) && pending.size >= MAX_PENDING_COUNTS[platform];
      if (isFull && platform === 'android') throw new Error('Maximum limit of concurrent alarms');
      pending.set(id, { id, fireAt, title, body });
      // iOS silently keeps the soonest requests.
      const discarded = isFull && reminders.getPending().at(-1);
      if (discarded) pending.delete(discarded.id);
      return id;
    },
    cancel: async (id) => void pending.delete(id),
    listScheduledIds: async () => [...pending.keys()],
    permission: async () => reminders.permissionStatus,
    async requestPermission() {
      if (reminders.permissionStatus === 'undetermined') {
        reminders.promptCount++;
        reminders.permissionStatus = reminders.promptAnswer;
      }
      return reminders.permissionStatus;
    },
    openExactAlarmSettings:
      platform === 'android' ? async () => void reminders.exactAlarmSettingsOpenCount++ : null,

    subscribeToDeliveries: deliveryListeners.subscribe,
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTapId) listener(launchTapId);
      launchTapId = null;
      return () => void (tapListener = null);
    },
    tapReminder(id) {
      if (tapListener) tapListener(id);
      else launchTapId = id;
    },
  };

  clock.subscribeToMinutes(() => {
    for (const reminder of reminders.getPending()) {
      if (reminder.fireAt > clock.getNow()) return;
      pending.delete(reminder.id);
      if (reminders.permissionStatus !== 'granted') continue;
      reminders.delivered.push(reminder);
      deliveryListeners.emit(reminder);
    }
  });

  return reminders;
}
