import { memo } from 'react';

import { CardRow } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { joinDetails } from '@/domain/formatter';
import type { ReportEntry } from '@/domain/reports/figures';
import type { ReportSection } from '@/domain/reports/report';
import type { BusinessDocument } from '@/domain/schemas/document';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { describeEntry } from './describe-entry';
import { formatSectionValue } from './section-formats';

interface ReportEntryRowProps {
  /** The version that entry was calculated from, in which its record is certain to exist. */
  document: BusinessDocument;
  section: ReportSection;
  entry: ReportEntry;
}

export const ReportEntryRow = memo(function ReportEntryRow({
  document,
  section,
  entry,
}: ReportEntryRowProps) {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { title, detail, openRecord } = describeEntry(document, entry);

  return (
    <CardRow
      title={title}
      detail={joinDetails(formatter.formatShortDate(entry.date, today), detail)}
      value={
        entry.type === 'quote' ? undefined : formatSectionValue(section, entry.value, formatter)
      }
      onPress={() => openRecord(navigation)}
    />
  );
});
