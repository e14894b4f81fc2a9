import { BackupContentsCard } from '@/components/backup/BackupContentsCard';
import { BackupExportButtons } from '@/components/backup/BackupExportButtons';
import { BackupFilesCard } from '@/components/backup/BackupFilesCard';
import { BackupStatusCard } from '@/components/backup/BackupStatusCard';
import { MissingPhotosBanner } from '@/components/backup/MissingPhotosBanner';
import { RestoreCard } from '@/components/backup/RestoreCard';
import { ScrollScreen } from '@/components/ui/Screen';
import { useBackupExport } from '@/hooks/backup/useBackupExport';

export function BackupScreen() {
  const backupExport = useBackupExport();

  return (
    <ScrollScreen title="Backup" footer={<BackupExportButtons backupExport={backupExport} />}>
      <BackupStatusCard />
      <MissingPhotosBanner months={backupExport.missingMonths} />
      <RestoreCard />
      <BackupFilesCard backupExport={backupExport} />
      <BackupContentsCard />
    </ScrollScreen>
  );
}
