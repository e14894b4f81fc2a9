export interface ReminderTarget {
  kind: 'pickup' | 'overdue';
  /** The id of the job or the invoice. */
  recordId: string;
}

export function createReminderId({ kind, recordId }: ReminderTarget): string {
  return `${kind}:${recordId}`;
}

export function parseReminderId(id: string): ReminderTarget | null {
  const [kind, ...recordIdParts] = id.split(':');
  if (kind !== 'pickup' && kind !== 'overdue') return null;
  return { kind, recordId: recordIdParts.join(':') };
}
