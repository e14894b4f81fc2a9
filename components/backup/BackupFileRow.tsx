import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { toDateString } from '@/domain/dates';
import { formatCount, joinDetails } from '@/domain/formatter';
import type { BackupExport } from '@/hooks/backup/useBackupExport';
import { type BackupFilePlan, isExportDue } from '@/lib/backup/backup-plan';
import { formatMonth } from '@/lib/backup/backup-text';
import { formatByteCount } from '@/lib/byte-count';

export function BackupFileRow({
  file,
  backupExport,
}: {
  file: BackupFilePlan;
  backupExport: BackupExport;
}) {
  const { history, selectedIds, progress, setSelected, shareFile } = backupExport;
  const formatter = useFormatter();
  const today = useToday();
  const isSelected = selectedIds.includes(file.id);

  const partText = file.partNumber > 1 ? `, part ${file.partNumber}` : '';
  const title = file.month ? formatMonth(file.month, formatter) + partText : 'Records';
  const content = file.month
    ? joinDetails(
        formatCount(file.imageNames.length, 'photo'),
        formatByteCount(file.imageByteCount),
      )
    : 'Customers, jobs, invoices and more';
  const exportedAt = history[file.id]?.exportedAt;
  const exportDate =
    exportedAt && formatter.formatShortDate(toDateString(new Date(exportedAt)), today);
  const isChanged = file.month !== null && isExportDue(file, history);
  const status = exportDate
    ? `${isChanged ? 'Changed since' : 'Exported'} ${exportDate}`
    : 'Not exported yet';

  return (
    <View className="flex-row items-center gap-1">
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${title}, ${content}, ${status}`}
        onPress={() => setSelected(file.id, !isSelected)}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <Icon
          name={isSelected ? 'check-square' : 'square'}
          color={isSelected ? 'link' : 'muted'}
          size={22}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="row">{title}</Text>
          <Text variant="detail">{content}</Text>
          <Text variant="detail" color={isChanged || !exportDate ? 'warning' : 'muted'}>
            {status}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="share"
        color="link"
        accessibilityLabel={`Share ${title}`}
        onPress={() => !progress && shareFile(file.id)}
      />
    </View>
  );
}
