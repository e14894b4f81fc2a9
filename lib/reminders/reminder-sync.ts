import type { Formatter } from '@/domain/formatter';
import { planReminders } from '@/domain/reminder-plan';
import { type NotificationIds, setNotificationIds } from '@/domain/reminders/notification-ids';
import type { Rule } from '@/domain/rule';
import type { BusinessDocument } from '@/domain/schemas/document';
import type { Services } from '@/services/services';

import { createTaskQueue } from '../task-queue';
import { getPermissionStore, refreshPermission } from './reminder-permission';
import { createReminderScheduler } from './reminder-scheduler';

interface DocumentStore {
  getState(): {
    document: BusinessDocument | null;
    commit<Input>(rule: Rule<Input>, input: Input): Promise<unknown>;
  };
  subscribe(listener: () => void): () => void;
}

/** Synchronizes the phone's reminders with the document. Returns the function that stops it. */
export function startReminderSync(store: DocumentStore, services: Services, formatter: Formatter) {
  const scheduler = createReminderScheduler(services);
  const enqueueTask = createTaskQueue();
  let isQueued = false;
  let isStopped = false;
  let shouldRescheduleAll = false;
  /** The last document that needs no reconciliation: one already seen, or one written here. */
  let handledDocument = store.getState().document;

  const storeNotificationIds: Rule<NotificationIds> = (document, ids) => {
    handledDocument = setNotificationIds(document, ids);
    return handledDocument;
  };

  async function reconcileReminders() {
    const reschedulesAll = shouldRescheduleAll;
    isQueued = false;
    shouldRescheduleAll = false;
    const { document, commit } = store.getState();
    if (!document || isStopped) return;

    const plan = planReminders(document, services.clock.getNow(), formatter);
    const permission = await refreshPermission(services, { shouldAsk: plan.length > 0 });
    const allowedPlan = permission === 'granted' ? plan : [];
    const ids = await scheduler.applyPlan(allowedPlan, document, { reschedulesAll });
    if (isStopped) return;
    await commit(storeNotificationIds, ids);
  }

  function requestReconciliation() {
    if (isQueued) return;
    isQueued = true;
    // A failure is not reported, because the next minute's reconciliation retries.
    enqueueTask(reconcileReminders).catch(() => undefined);
  }

  const unsubscribers = [
    store.subscribe(() => {
      const { document } = store.getState();
      if (document !== handledDocument) requestReconciliation();
      handledDocument = document;
    }),
    // Later reminders enter the plan as earlier ones pass, and a new time zone moves them all.
    services.clock.subscribeToMinutes(requestReconciliation),
    services.lifecycle.subscribe((state) => {
      if (state !== 'foreground') return;
      // Android makes an alarm exact only if that was allowed when the alarm was set.
      shouldRescheduleAll = true;
      requestReconciliation();
    }),
    getPermissionStore(services).subscribe((permission, previousPermission) => {
      if (permission === 'granted' && previousPermission !== null) requestReconciliation();
    }),
  ];
  requestReconciliation();

  return () => {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
