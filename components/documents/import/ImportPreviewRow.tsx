import { memo } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow } from '@/components/ui/Row';
import { joinDetails } from '@/domain/formatter';
import type { ImportPreview } from '@/lib/csv/import/import-preview';

import { SKIP_REASON_LABELS } from './import-labels';

export type PreviewEntry = ImportPreview[keyof ImportPreview][number];

export const ImportPreviewRow = memo(function ImportPreviewRow({ entry }: { entry: PreviewEntry }) {
  if ('reason' in entry) {
    return (
      <CardRow
        title={`Row ${entry.rowNumber}: ${SKIP_REASON_LABELS[entry.reason]}`}
        detail={entry.excerpt}
        leading={<IconCircle icon="slash" tone="warning" />}
      />
    );
  }
  if ('id' in entry) {
    const { name, phone, email, address } = entry;
    return (
      <CardRow
        title={name}
        detail={[joinDetails(phone, email), address].filter(Boolean).join('\n')}
        leading={<Avatar name={name} />}
      />
    );
  }
  const detail =
    'rowNumber' in entry
      ? `Row ${entry.rowNumber} is combined with row ${entry.firstRowNumber}`
      : joinDetails('Already a customer', entry.phone || entry.email);
  return (
    <CardRow
      title={entry.name}
      detail={detail}
      leading={<IconCircle icon="copy" tone="neutral" />}
    />
  );
});
