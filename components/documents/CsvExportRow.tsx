import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { useTheme } from '@/context/ThemeProvider';
import { formatCount, joinDetails } from '@/domain/formatter';
import { useBusyHandler } from '@/hooks/useBusyHandler';
import type { CsvExport, ExportKind } from '@/lib/csv/csv-export';

const KINDS: Record<ExportKind, { title: string; hint: string; icon: IconName }> = {
  invoices: { title: 'Invoices', hint: 'Totals, tax and credits', icon: 'file-text' },
  payments: { title: 'Payments', hint: 'With refunds and tips', icon: 'dollar-sign' },
  expenses: { title: 'Expenses', hint: 'By category and truck', icon: 'credit-card' },
  items: { title: 'Items', hint: 'Disposal fees and resale', icon: 'package' },
  customers: { title: 'Customers', hint: 'Everyone, with balances', icon: 'users' },
};

interface CsvExportRowProps {
  csvExport: CsvExport;
  onShare: (csvExport: CsvExport) => Promise<unknown>;
}

export function CsvExportRow({ csvExport, onShare }: CsvExportRowProps) {
  const { colors } = useTheme();
  const { isBusy, runHandler } = useBusyHandler(() => onShare(csvExport));
  const { title, hint, icon } = KINDS[csvExport.kind];
  const { rowCount } = csvExport.table;
  const countText = formatCount(rowCount, 'row');

  if (rowCount === 0) {
    return (
      <Row
        title={title}
        titleColor="muted"
        detail="Nothing to export"
        leading={<IconCircle icon={icon} tone="neutral" />}
      />
    );
  }
  return (
    <Row
      title={title}
      detail={joinDetails(countText, hint)}
      leading={<IconCircle icon={icon} />}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.link} />
        ) : (
          <Icon name="share" color="link" />
        )
      }
      accessibilityLabel={`Export ${title.toLowerCase()}, ${countText}`}
      onPress={runHandler}
    />
  );
}
