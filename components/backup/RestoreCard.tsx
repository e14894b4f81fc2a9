import { DividedRows } from '@/components/ui/Divider';
import { IconCircle } from '@/components/ui/IconCircle';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { Row } from '@/components/ui/Row';
import { SectionCard } from '@/components/ui/SectionCard';
import { useFormatter } from '@/context/FormatterProvider';
import { useAppStore } from '@/context/StoreProvider';
import { useUndoImport } from '@/hooks/backup/useUndoImport';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { formatInstant } from '@/lib/backup/backup-text';

export function RestoreCard() {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const undoCopy = useAsyncValue(useAppStore().getState().findUndoCopy);
  const { progress, confirmAndUndoImport } = useUndoImport();
  if (progress) return <ProgressCard {...progress} />;

  return (
    <SectionCard title="Restore">
      <DividedRows>
        <Row
          title="Import a backup"
          detail="From this phone or another one"
          leading={<IconCircle icon="download" />}
          onPress={() => navigation.navigate('BackupImport')}
        />
        {undoCopy && (
          <Row
            title="Undo the last import"
            detail={`Back to ${formatInstant(undoCopy.createdAt, formatter)}`}
            leading={<IconCircle icon="rotate-ccw" tone="warning" />}
            onPress={() => confirmAndUndoImport(undoCopy)}
          />
        )}
      </DividedRows>
    </SectionCard>
  );
}
