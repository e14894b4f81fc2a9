import { Button } from '@/components/ui/Button';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { formatCount } from '@/domain/formatter';
import type { BackupExport } from '@/hooks/backup/useBackupExport';

/** The share sheet takes one file, so several files are saved to a directory. */
export function BackupExportButtons({ backupExport }: { backupExport: BackupExport }) {
  const { files, selectedIds, progress, shareFile, saveToDirectory } = backupExport;
  if (progress) return <ProgressCard {...progress} />;

  if (files.length > 1) {
    const label = `Save ${formatCount(selectedIds.length, 'file')} to a folder`;
    return (
      <Button
        label={label}
        icon="folder"
        isDisabled={selectedIds.length === 0}
        onPress={saveToDirectory}
      />
    );
  }
  return (
    <>
      <Button label="Export backup" icon="share" onPress={() => shareFile()} />
      <Button
        label="Save to a folder"
        icon="folder"
        variant="secondary"
        onPress={saveToDirectory}
      />
    </>
  );
}
