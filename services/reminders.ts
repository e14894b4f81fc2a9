export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminders {
  /** Replaces any reminder with the same id. Resolves to null when fireAt is in the past. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<string | null>;
  cancel(id: string): Promise<void>;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  listScheduledIds(): Promise<string[]>;
  /** Reports the id of each tapped reminder, including one that launched the app. */
  subscribeToTaps(listener: (id: string) => void): () => void;
  /** Opens Android's exact alarm setting. Null where the platform has none. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
