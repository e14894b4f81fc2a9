import { AboutScreen } from './about-screen';
import { BillingSettingsScreen } from './billing-settings-screen';
import { NumberingSettingsScreen } from './numbering-settings-screen';
import { ProfileSettingsScreen } from './profile-settings-screen';
import { SettingsScreen } from './settings-screen';

export const settingsScreens = {
  Settings: SettingsScreen,
  ProfileSettings: ProfileSettingsScreen,
  BillingSettings: BillingSettingsScreen,
  NumberingSettings: NumberingSettingsScreen,
  About: AboutScreen,
};
