import { useStore } from 'zustand';

import { BackupExportButtons } from '@/components/backup/BackupExportButtons';
import { BackupFilesCard } from '@/components/backup/BackupFilesCard';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/Screen';
import { StatusHeader } from '@/components/ui/StatusHeader';
import { useAppStore } from '@/context/StoreProvider';
import { useBackupExport } from '@/hooks/backup/useBackupExport';

function EmergencyExport() {
  const backupExport = useBackupExport();
  return (
    <>
      <BackupExportButtons backupExport={backupExport} />
      <BackupFilesCard backupExport={backupExport} />
    </>
  );
}

/** Rendered outside the navigator, so it has no header. */
export function RenderErrorScreen({ onRetry }: { onRetry: () => void }) {
  const hasDocument = useStore(useAppStore(), (state) => state.document !== null);
  const advice = hasDocument ? ' If this keeps happening, export a backup and update the app.' : '';

  return (
    <ScrollScreen footer={<Button label="Try again" icon="refresh-cw" onPress={onRetry} />}>
      <StatusHeader
        icon="alert-triangle"
        title="Something went wrong"
        message={`Everything you saved is still on this phone.${advice}`}
      />
      {hasDocument && <EmergencyExport />}
    </ScrollScreen>
  );
}
