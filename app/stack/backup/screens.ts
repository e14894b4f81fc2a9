import { BackupImportScreen } from './backup-import-screen';
import { BackupScreen } from './backup-screen';

export const backupScreens = { Backup: BackupScreen, BackupImport: BackupImportScreen };
