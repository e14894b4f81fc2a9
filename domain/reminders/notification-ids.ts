import { memoizeByIdentity } from '../memoize';
import { findRecord, type Identified, replaceRecords } from '../records';
import type { BusinessDocument } from '../schemas/document';
import { parseReminderId, type ReminderTarget } from './reminder-id';

/** Maps a reminder's id to the id of its scheduled notification. */
export type NotificationIds = ReadonlyMap<string, string>;

/** The result runs after every commit, so it visits only the records that have or need an id. */
function createIdAssigner<Field extends string>(field: Field, kind: ReminderTarget['kind']) {
  type Notifiable = Identified & Record<Field, string | null>;
  const getAssignedRecords = memoizeByIdentity((records: readonly Notifiable[]) =>
    records.filter((record) => record[field] !== null),
  );

  return <Item extends Notifiable>(records: Item[], notificationIds: NotificationIds): Item[] => {
    const assignedRecords = getAssignedRecords(records) as Item[];
    const nextIds = new Map<Item, string | null>(assignedRecords.map((record) => [record, null]));
    for (const [reminderId, notificationId] of notificationIds) {
      const target = parseReminderId(reminderId);
      if (target?.kind !== kind) continue;
      const record =
        findRecord(assignedRecords, target.recordId) ?? findRecord(records, target.recordId);
      if (record) nextIds.set(record, notificationId);
    }
    return replaceRecords(
      records,
      [...nextIds.keys()].filter((record) => record[field] !== nextIds.get(record)),
      (record) => ({ ...record, [field]: nextIds.get(record) }),
    );
  };
}

const assignJobIds = createIdAssigner('notificationId', 'pickup');
const assignInvoiceIds = createIdAssigner('reminderNotificationId', 'overdue');

/** Sets the notification id of every job and invoice, to null where none is scheduled. */
export function setNotificationIds(
  document: BusinessDocument,
  ids: NotificationIds,
): BusinessDocument {
  const jobs = assignJobIds(document.jobs, ids);
  const invoices = assignInvoiceIds(document.invoices, ids);
  const isUnchanged = jobs === document.jobs && invoices === document.invoices;
  return isUnchanged ? document : { ...document, jobs, invoices };
}
