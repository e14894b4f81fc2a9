interface StackRoutes {
  ReminderSettings: undefined;
}
