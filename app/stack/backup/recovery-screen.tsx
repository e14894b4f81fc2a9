import { Button } from '@/components/ui/Button';
import { DividedRows } from '@/components/ui/Divider';
import { IconCircle } from '@/components/ui/IconCircle';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { StatusHeader } from '@/components/ui/StatusHeader';
import { useFormatter } from '@/context/FormatterProvider';
import { hasErrorCode } from '@/domain/errors/domain-error';
import { useRecovery } from '@/hooks/backup/useRecovery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatInstant } from '@/lib/backup/backup-text';
import { describeError } from '@/lib/error-messages/describe-error';

export function RecoveryScreen() {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const {
    loadError,
    sources,
    progress,
    retryLoad,
    restorePreviousDocument,
    restoreSnapshot,
    startOver,
  } = useRecovery();
  const previousDocument = sources?.previousDocument;
  const message = hasErrorCode(loadError, 'newerVersion')
    ? describeError(loadError, formatter)
    : 'Nothing has been changed or erased. Try again first. Restarting your phone or freeing some space can help.';

  return (
    <ScrollScreen
      footer={
        progress ? (
          <ProgressCard {...progress} />
        ) : (
          <Button label="Try again" icon="refresh-cw" onPress={retryLoad} />
        )
      }
    >
      <StatusHeader icon="database" title="Your data couldn’t be opened" message={message} />
      {sources && !progress && (
        <SectionCard title="Other ways to continue">
          <DividedRows>
            {previousDocument && (
              <Row
                title="Use the previous save"
                detail="Everything but your last change"
                leading={<IconCircle icon="rotate-ccw" />}
                onPress={() => restorePreviousDocument(previousDocument)}
              />
            )}
            {sources.snapshots.map((snapshot, index) => (
              <Row
                key={snapshot.id}
                title={index === 0 ? 'Use the daily copy' : 'Use an older daily copy'}
                detail={formatInstant(snapshot.createdAt, formatter)}
                leading={<IconCircle icon="clock" />}
                onPress={() => restoreSnapshot(snapshot)}
              />
            ))}
            <Row
              title="Import a backup"
              detail="From a file you exported"
              leading={<IconCircle icon="download" />}
              onPress={() => navigation.navigate('BackupImport')}
            />
            <Row
              title="Start over"
              titleColor="danger"
              detail="Set up with no records"
              leading={<IconCircle icon="trash-2" tone="danger" />}
              onPress={startOver}
            />
          </DividedRows>
        </SectionCard>
      )}
    </ScrollScreen>
  );
}
