interface StackRoutes {
  Backup: undefined;
  BackupImport: undefined;
  Recovery: undefined;
}
