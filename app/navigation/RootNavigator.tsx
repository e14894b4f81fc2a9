import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { BackgroundMaintenance } from '@/components/recovery/BackgroundMaintenance';
import { DraftPrompt } from '@/components/recovery/DraftPrompt';
import { ReminderSync } from '@/components/reminders/ReminderSync';
import { useTheme } from '@/context/ThemeProvider';
import type { AppState } from '@/store/app-store';

import { alertScreens } from '../stack/alerts/screens';
import { RecoveryScreen } from '../stack/backup/recovery-screen';
import { backupScreens } from '../stack/backup/screens';
import { billingScreens } from '../stack/billing/screens';
import { customerScreens } from '../stack/customers/screens';
import { documentScreens } from '../stack/documents/screens';
import { expenseScreens } from '../stack/expenses/screens';
import { fleetScreens } from '../stack/fleet/screens';
import { itemScreens } from '../stack/items/screens';
import { jobScreens } from '../stack/jobs/screens';
import { pricingScreens } from '../stack/pricing/screens';
import { quoteScreens } from '../stack/quotes/screens';
import { reminderScreens } from '../stack/reminders/screens';
import { reportScreens } from '../stack/reports/screens';
import { settingsScreens } from '../stack/settings/screens';
import { SetupScreen } from '../stack/settings/setup-screen';
import { MainNavigator } from './MainNavigator';

type LoadedStatus = Exclude<AppState['status'], 'loading'>;
type ScreenTable = { [Name in keyof StackParamList]?: ComponentType<StackScreenProps<Name>> };

/** The first screen of each table is the initial route. */
const SCREENS_BY_STATUS: Record<LoadedStatus, ScreenTable> = {
  firstLaunch: { Setup: SetupScreen, BackupImport: backupScreens.BackupImport },
  recovery: { Recovery: RecoveryScreen, BackupImport: backupScreens.BackupImport },
  ready: {
    Main: MainNavigator,
    ...alertScreens,
    ...backupScreens,
    ...billingScreens,
    ...customerScreens,
    ...documentScreens,
    ...expenseScreens,
    ...fleetScreens,
    ...itemScreens,
    ...jobScreens,
    ...pricingScreens,
    ...quoteScreens,
    ...reminderScreens,
    ...reportScreens,
    ...settingsScreens,
  },
};

const Stack = createNativeStackNavigator();

export function RootNavigator({ status }: { status: LoadedStatus }) {
  const { colors, colorScheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.danger,
    },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS_BY_STATUS[status]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      {status === 'ready' && (
        <>
          <ReminderSync />
          <BackgroundMaintenance />
          <DraftPrompt />
        </>
      )}
    </NavigationContainer>
  );
}
