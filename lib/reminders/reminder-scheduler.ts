import type { PlannedReminder } from '@/domain/reminder-plan';
import type { NotificationIds } from '@/domain/reminders/notification-ids';
import { parseReminderId } from '@/domain/reminders/reminder-id';
import { findReminderTime } from '@/domain/reminders/reminder-times';
import type { BusinessDocument } from '@/domain/schemas/document';
import type { Services } from '@/services/services';

/** Without exact alarms, Android delivers a reminder up to an hour late. */
const MAX_DELIVERY_DELAY_MS = 60 * 60_000;

type ScheduledReminder = PlannedReminder & { notificationId: string };

function isSameReminder(left: PlannedReminder, right: PlannedReminder) {
  return (
    left.fireAt.getTime() === right.fireAt.getTime() &&
    left.title === right.title &&
    left.body === right.body
  );
}

/** Makes the phone's pending notifications match a plan. Calls to applyPlan must not overlap. */
export function createReminderScheduler({
  reminders,
  clock,
}: Pick<Services, 'reminders' | 'clock'>) {
  /** What this process scheduled. The phone reports only ids, so all are rescheduled at launch. */
  const scheduled = new Map<string, ScheduledReminder>();

  /** A reminder leaves the plan when it is due, which is before the phone has shown it. */
  function isAwaitingDelivery(id: string, document: BusinessDocument) {
    const target = parseReminderId(id);
    const fireTime = target && findReminderTime(document, target)?.getTime();
    if (!fireTime) return false;
    const scheduledTime = scheduled.get(id)?.fireAt.getTime() ?? fireTime;
    const delayMs = clock.getNow().getTime() - fireTime;
    return scheduledTime === fireTime && delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
  }

  async function scheduleReminder(reminder: PlannedReminder) {
    const { id, fireAt, title, body } = reminder;
    const notificationId = await reminders.schedule(id, fireAt, title, body).catch(() => null);
    if (notificationId) scheduled.set(id, { ...reminder, notificationId });
    // The notification that it was to replace would fire at the wrong time.
    else await cancelReminder(id);
  }

  async function cancelReminder(id: string) {
    await reminders.cancel(id);
    scheduled.delete(id);
  }

  async function applyPlan(
    plan: PlannedReminder[],
    document: BusinessDocument,
    { reschedulesAll }: { reschedulesAll: boolean },
  ): Promise<NotificationIds> {
    const pendingIds = new Set(await reminders.listScheduledIds());
    const plannedIds = new Set(plan.map(({ id }) => id));

    // Cancelling first keeps the count within the limit of iOS.
    for (const id of new Set([...pendingIds, ...scheduled.keys()])) {
      if (!plannedIds.has(id) && !isAwaitingDelivery(id, document)) await cancelReminder(id);
    }

    const notificationIds = new Map<string, string>();
    for (const reminder of plan) {
      const previous = pendingIds.has(reminder.id) && scheduled.get(reminder.id);
      if (reschedulesAll || !previous || !isSameReminder(previous, reminder)) {
        await scheduleReminder(reminder);
      }
      const notificationId = scheduled.get(reminder.id)?.notificationId;
      if (notificationId) notificationIds.set(reminder.id, notificationId);
    }
    return notificationIds;
  }

  return { applyPlan };
}
