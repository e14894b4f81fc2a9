import { ReminderSettingsScreen } from './reminder-settings-screen';

export const reminderScreens = { ReminderSettings: ReminderSettingsScreen };
