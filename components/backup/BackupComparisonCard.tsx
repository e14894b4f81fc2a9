import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { formatInteger } from '@/domain/formatter';
import type { CollectionName } from '@/domain/backup/collections';
import type { BusinessDocument } from '@/domain/schemas/document';

const COMPARED_COLLECTIONS: [CollectionName, string][] = [
  ['customers', 'Customers'],
  ['quotes', 'Quotes'],
  ['jobs', 'Jobs'],
  ['invoices', 'Invoices'],
  ['payments', 'Payments'],
  ['haulItems', 'Items'],
  ['expenses', 'Expenses'],
];

interface CountRowProps {
  label: string;
  backupCount: number;
  currentCount?: number;
}

function CountRow({ label, backupCount, currentCount }: CountRowProps) {
  const hasCurrentCount = currentCount !== undefined;
  const currentText = hasCurrentCount ? `, ${currentCount} on this phone` : '';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${backupCount} in the backup${currentText}`}
      className="flex-row items-center gap-2"
    >
      <Text className="flex-1">{label}</Text>
      {hasCurrentCount && (
        <Text color="muted" isTabular className="flex-1 text-right">
          {formatInteger(currentCount)}
        </Text>
      )}
      <Text
        variant="strong"
        color={backupCount < (currentCount ?? 0) ? 'warning' : 'foreground'}
        isTabular
        className="flex-1 text-right"
      >
        {formatInteger(backupCount)}
      </Text>
    </View>
  );
}

interface BackupComparisonCardProps {
  backupDocument: BusinessDocument;
  currentDocument: BusinessDocument | null;
}

export function BackupComparisonCard({
  backupDocument,
  currentDocument,
}: BackupComparisonCardProps) {
  return (
    <Card>
      <DividedRows>
        <View aria-hidden className="flex-row items-end gap-2">
          <View className="flex-1" />
          {currentDocument && (
            <Text variant="label" className="flex-1 text-right">
              This phone
            </Text>
          )}
          <Text variant="label" className="flex-1 text-right">
            Backup
          </Text>
        </View>
        {COMPARED_COLLECTIONS.map(([name, label]) => (
          <CountRow
            key={name}
            label={label}
            backupCount={backupDocument[name].length}
            currentCount={currentDocument?.[name].length}
          />
        ))}
      </DividedRows>
    </Card>
  );
}
