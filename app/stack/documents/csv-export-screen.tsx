import { useState } from 'react';

import { CsvExportRow } from '@/components/documents/CsvExportRow';
import { PeriodSelector } from '@/components/reports/PeriodSelector';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/Divider';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { createPeriod, createPeriodFromRange } from '@/domain/reports/period';
import { useCsvExport } from '@/hooks/documents/useCsvExport';
import { useDocument } from '@/hooks/useDocument';
import { listCsvExports } from '@/lib/csv/csv-export';

export function CsvExportScreen({ route }: StackScreenProps<'CsvExport'>) {
  const initialRange = route.params.range;
  const document = useDocument();
  const today = useToday();
  const { progress, shareExport, saveExports } = useCsvExport();
  const [period, setPeriod] = useState(() =>
    initialRange ? createPeriodFromRange(initialRange) : createPeriod('year', today),
  );
  const csvExports = listCsvExports({ document, range: period.range, today });
  const nonEmptyExports = csvExports.filter(({ table }) => table.rowCount > 0);

  return (
    <ScrollScreen
      title="Export spreadsheets"
      footer={
        <>
          {progress !== null && <ProgressBar fraction={progress} accessibilityLabel="Exporting" />}
          <Button
            label="Save all to a folder"
            icon="folder"
            isDisabled={nonEmptyExports.length === 0}
            onPress={() => saveExports(nonEmptyExports)}
          />
        </>
      }
    >
      <PeriodSelector period={period} onChange={setPeriod} />
      <Card>
        <DividedRows>
          {csvExports.map((csvExport) => (
            <CsvExportRow key={csvExport.kind} csvExport={csvExport} onShare={shareExport} />
          ))}
        </DividedRows>
      </Card>
      <Text variant="detail" className="px-1">
        Tap a list to send it to your accountant. The files open in Excel, Numbers and Google
        Sheets, and their totals match Reports.
      </Text>
    </ScrollScreen>
  );
}
