import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import { formatCount, joinDetails } from '@/domain/formatter';
import { useLastBackupAt } from '@/hooks/backup/useLastBackupAt';
import { useDocument } from '@/hooks/useDocument';
import { formatInstant } from '@/lib/backup/backup-text';

export function BackupStatusCard() {
  const { customers, jobs, invoices } = useDocument();
  const lastBackupAt = useLastBackupAt();
  const formatter = useFormatter();

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconCircle
          icon={lastBackupAt ? 'shield' : 'shield-off'}
          tone={lastBackupAt ? 'success' : 'warning'}
          size={48}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="section" role="heading">
            {lastBackupAt ? 'Last backup' : 'No backup yet'}
          </Text>
          <Text color="muted">
            {lastBackupAt ? formatInstant(lastBackupAt, formatter) : 'Export one today.'}
          </Text>
        </View>
      </View>
      <Text>
        This phone holds the only copy of your books. Keep a backup somewhere else, such as a cloud
        drive or your computer.
      </Text>
      <Text variant="detail">
        {joinDetails(
          formatCount(customers.length, 'customer'),
          formatCount(jobs.length, 'job'),
          formatCount(invoices.length, 'invoice'),
        )}
      </Text>
    </Card>
  );
}
