import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import type { ReportFigure } from '@/domain/reports/figures';
import type { Period } from '@/domain/reports/period';
import type { ReportSection } from '@/domain/reports/report';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';
import type { ColorName } from '@/theme';

import { formatSectionValue, getFigureLabel } from './section-formats';

export interface FigureRowProps {
  period: Period;
  section: ReportSection;
  figure: ReportFigure;
  detail?: string;
  isTotal?: boolean;
  bar?: { fraction: number; color: ColorName };
}

/** A figure that opens its entries. */
export function FigureRow({ period, section, figure, detail, isTotal, bar }: FigureRowProps) {
  const navigation = useAppNavigation();
  const label = useDocumentValue((document) => getFigureLabel(document, section, figure.key));
  const valueText = formatSectionValue(section, figure.value, useFormatter());
  const isEmphasized = isTotal || bar !== undefined;

  return (
    <Pressable
      role="button"
      aria-label={[label, detail, valueText].filter(Boolean).join(' ')}
      onPress={() =>
        navigation.navigate('ReportEntries', { period, section, figureKey: figure.key })
      }
      className="min-h-11 justify-center gap-1.5 py-1.5 active:opacity-60"
    >
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="min-w-[45%] flex-1 flex-row items-baseline gap-2">
          <Text
            variant={isEmphasized ? 'row' : 'body'}
            color={isEmphasized ? 'foreground' : 'muted'}
            numberOfLines={2}
            className="shrink"
          >
            {label}
          </Text>
          {detail ? (
            <Text variant="detail" className="shrink-0">
              {detail}
            </Text>
          ) : null}
        </View>
        <View className="-mr-1.5 flex-row items-center gap-1">
          <Text variant={isEmphasized ? 'strong' : 'body'} isTabular>
            {valueText}
          </Text>
          <Icon name="chevron-right" color="muted" size={14} />
        </View>
      </View>
      {bar && (
        <View aria-hidden>
          <ProgressBar accessibilityLabel={label} {...bar} />
        </View>
      )}
    </Pressable>
  );
}
