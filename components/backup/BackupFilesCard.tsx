import { DividedRows } from '@/components/ui/Divider';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import type { BackupExport } from '@/hooks/backup/useBackupExport';

import { BackupFileRow } from './BackupFileRow';

/** Renders nothing while the whole backup is one file. */
export function BackupFilesCard({ backupExport }: { backupExport: BackupExport }) {
  const { files, selectedIds, setSelected } = backupExport;
  if (files.length === 1) return null;

  const isEverySelected = selectedIds.length === files.length;
  const toggleAll = () => files.forEach(({ id }) => setSelected(id, !isEverySelected));

  return (
    <SectionCard
      title="Backup files"
      action={{ label: isEverySelected ? 'Clear all' : 'Select all', onPress: toggleAll }}
    >
      <Text variant="detail">
        Your photos are saved in a file for each month. New and changed ones are already selected.
      </Text>
      <DividedRows>
        {files.map((file) => (
          <BackupFileRow key={file.id} file={file} backupExport={backupExport} />
        ))}
      </DividedRows>
    </SectionCard>
  );
}
