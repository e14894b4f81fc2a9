import type { Identified } from './records';
import { parseReminderId, type ReminderTarget } from './reminder-id';
import type { BusinessDocument } from './schemas/document';

/** Maps a reminder's id to the id of its scheduled notification. */
export type NotificationIds = ReadonlyMap<string, string>;

function assignNotificationIds<
  Field extends string,
  Item extends Identified & Record<Field, string | null>,
>(
  records: Item[],
  field: Field,
  kind: ReminderTarget['kind'],
  notificationIds: NotificationIds,
): Item[] {
  const idsByRecordId = new Map<string, string>();
  for (const [reminderId, notificationId] of notificationIds) {
    const target = parseReminderId(reminderId);
    if (target?.kind === kind) idsByRecordId.set(target.recordId, notificationId);
  }
  const getId = (record: Item) => idsByRecordId.get(record.id) ?? null;
  const isCurrent = (record: Item) => record[field] === getId(record);

  if (records.every(isCurrent)) return records;
  return records.map((record) =>
    isCurrent(record) ? record : { ...record, [field]: getId(record) },
  );
}

/** Sets the notification id of every job and invoice, to null where none is scheduled. */
export function setNotificationIds(
  document: BusinessDocument,
  ids: NotificationIds,
): BusinessDocument {
  const jobs = assignNotificationIds(document.jobs, 'notificationId', 'pickup', ids);
  const invoices = assignNotificationIds(
    document.invoices,
    'reminderNotificationId',
    'overdue',
    ids,
  );
  const isUnchanged = jobs === document.jobs && invoices === document.invoices;
  return isUnchanged ? document : { ...document, jobs, invoices };
}
