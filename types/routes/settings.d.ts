interface StackRoutes {
  Setup: undefined;
  Settings: undefined;
  ProfileSettings: undefined;
  BillingSettings: undefined;
  NumberingSettings: undefined;
  About: undefined;
}
