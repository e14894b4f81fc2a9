import { AlertRecordsScreen } from './alert-records-screen';
import { AlertsScreen } from './alerts-screen';

export const alertScreens = { Alerts: AlertsScreen, AlertRecords: AlertRecordsScreen };
