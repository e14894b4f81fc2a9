import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import type { BusinessDocument } from '@/domain/schemas/document';
import { formatCount } from '@/domain/formatter';
import { formatInstant } from '@/lib/backup/backup-text';
import type { InspectedBackup } from '@/lib/backup/inspect-backup';

import { BackupComparisonCard } from './BackupComparisonCard';
import { MissingPhotosBanner } from './MissingPhotosBanner';

interface BackupPreviewProps {
  backup: InspectedBackup;
  currentDocument: BusinessDocument | null;
}

export function BackupPreview({ backup, currentDocument }: BackupPreviewProps) {
  const { records, imageCount, missingMonths } = backup;
  const formatter = useFormatter();

  if (!records) {
    return (
      <>
        <EmptyState
          icon="image"
          title={`${formatCount(imageCount, 'photo')} found`}
          hint="They go back on the records they belong to. Nothing else changes."
        />
        <MissingPhotosBanner months={missingMonths} />
      </>
    );
  }
  return (
    <>
      <CardRow
        title={records.document.profile.name}
        detail={`Backup from ${formatInstant(records.createdAt, formatter)}`}
        leading={<IconCircle icon="archive" />}
      />
      <MissingPhotosBanner months={missingMonths} />
      <BackupComparisonCard backupDocument={records.document} currentDocument={currentDocument} />
      {currentDocument && (
        <Text variant="detail">
          The backup replaces everything on this phone. You can undo this until your next import.
        </Text>
      )}
    </>
  );
}
