import { View } from 'react-native';

import { DividedRows } from '@/components/ui/Divider';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';

import { FigureRow } from './FigureRow';
import type { ReportCardProps } from './report-card-props';
import { SECTION_FORMATS } from './section-formats';

const SECTIONS = ['invoicedSales', 'collectedSales'] as const;

export function SalesTaxCard({ report, period }: ReportCardProps) {
  const hasSales = SECTIONS.some((section) =>
    report[section].some(({ entries }) => entries.length > 0),
  );
  if (!hasSales) return null;

  return (
    <SectionCard title="Sales tax">
      <DividedRows>
        {SECTIONS.map((section) => (
          <View key={section} className="-mb-2 pt-1">
            <Text variant="label">{SECTION_FORMATS[section].title}</Text>
            {report[section]
              .filter(({ key, entries }) => key !== 'untaxed' || entries.length > 0)
              .map((figure) => (
                <FigureRow
                  key={figure.key}
                  period={period}
                  section={section}
                  figure={figure}
                  isTotal={figure.key === 'tax'}
                />
              ))}
          </View>
        ))}
      </DividedRows>
    </SectionCard>
  );
}
