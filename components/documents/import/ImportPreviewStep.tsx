import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { formatCount, formatInteger } from '@/domain/formatter';
import type { MappedFile } from '@/hooks/documents/useCustomerImport';
import type { ImportPreview } from '@/lib/csv/import/import-preview';

import { IMPORT_TITLE } from './import-labels';
import { ImportFileCard } from './ImportFileCard';
import { ImportPreviewRow, type PreviewEntry } from './ImportPreviewRow';

type ListName = keyof ImportPreview;

const EMPTY_HINTS: Record<ListName, string> = {
  newCustomers: 'This file has no new customers.',
  duplicates: 'No duplicates in this file.',
  skippedRows: 'No rows were skipped.',
};

interface ImportPreviewStepProps {
  file: MappedFile;
  preview: ImportPreview;
  onPickFile: () => unknown;
  onEditMapping: (file: MappedFile) => void;
  onImport: (preview: ImportPreview) => unknown;
}

export function ImportPreviewStep({
  file,
  preview,
  onPickFile,
  onEditMapping,
  onImport,
}: ImportPreviewStepProps) {
  const [listName, setListName] = useState<ListName>('newCustomers');
  const newCount = preview.newCustomers.length;
  const options = [
    { value: 'newCustomers', label: `${formatInteger(newCount)} new` },
    { value: 'duplicates', label: formatCount(preview.duplicates.length, 'duplicate') },
    { value: 'skippedRows', label: `${formatInteger(preview.skippedRows.length)} skipped` },
  ] as const;

  return (
    <Screen
      title={IMPORT_TITLE}
      footer={
        <Button
          label={
            newCount > 0 ? `Import ${formatCount(newCount, 'customer')}` : 'Nothing new to import'
          }
          isDisabled={newCount === 0}
          onPress={() => onImport(preview)}
        />
      }
    >
      <RecordList<PreviewEntry>
        data={preview[listName]}
        renderItem={({ item }) => <ImportPreviewRow entry={item} />}
        ListHeaderComponent={
          <View className="gap-3">
            <ImportFileCard
              file={file}
              onPickFile={onPickFile}
              onEditMapping={() => onEditMapping(file)}
            />
            <SegmentedControl options={options} value={listName} onChange={setListName} />
          </View>
        }
        ListEmptyComponent={
          <Text color="muted" className="py-8 text-center">
            {EMPTY_HINTS[listName]}
          </Text>
        }
      />
    </Screen>
  );
}
