import { useStore } from 'zustand';

import { BackupPreview } from '@/components/backup/BackupPreview';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { ScrollScreen } from '@/components/ui/Screen';
import { StatusHeader } from '@/components/ui/StatusHeader';
import { useAppStore } from '@/context/StoreProvider';
import { useBackupImport } from '@/hooks/backup/useBackupImport';

const TITLE = 'Import a backup';

export function BackupImportScreen() {
  const currentDocument = useStore(useAppStore(), (state) => state.document);
  const { backup, failureCause, progress, chooseFiles, importBackup } = useBackupImport();
  const progressCard = progress && <ProgressCard {...progress} />;

  if (backup) {
    const recordsLabel = currentDocument ? 'Replace all data' : 'Restore this backup';
    const buttons = (
      <>
        <Button
          label={backup.records ? recordsLabel : 'Import photos'}
          onPress={() => importBackup(backup)}
        />
        <Button label="Choose other files" variant="secondary" onPress={chooseFiles} />
      </>
    );
    return (
      <ScrollScreen title={TITLE} footer={progressCard ?? buttons}>
        <BackupPreview backup={backup} currentDocument={currentDocument} />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      title={TITLE}
      footer={
        progressCard ?? <Button label="Choose backup files" icon="folder" onPress={chooseFiles} />
      }
    >
      {failureCause ? (
        <StatusHeader
          icon="file-minus"
          tone="danger"
          title="Backup file not recognised"
          message={failureCause}
        />
      ) : (
        <StatusHeader
          icon="download"
          tone="success"
          title="Bring back your data"
          message="You’ll see what’s in the backup before anything is replaced."
        />
      )}
      <Card>
        {failureCause ? <IconLine icon="shield" text="Nothing on this phone has changed." /> : null}
        <IconLine
          icon="file-text"
          text="Choose the file whose name starts with “Clearload-backup”."
        />
        <IconLine
          icon="image"
          text="If you also have “Clearload-photos” files, choose them with it or import them later."
        />
      </Card>
    </ScrollScreen>
  );
}
