import { View } from 'react-native';

import type { ReportFigure } from '@/domain/reports/figures';
import type { ColorName } from '@/theme';

import { FigureRow, type FigureRowProps } from './FigureRow';

interface FigureBarsProps extends Pick<FigureRowProps, 'period' | 'section'> {
  figures: readonly ReportFigure[];
  getDetail?: (figure: ReportFigure) => string;
  getColor?: (figure: ReportFigure) => ColorName;
}

function getSignColor({ value }: ReportFigure): ColorName {
  return value < 0 ? 'danger' : 'brand';
}

/** A horizontal bar chart, scaled to the figure of the largest magnitude. */
export function FigureBars({ figures, getDetail, getColor, ...rowProps }: FigureBarsProps) {
  const maxMagnitude = Math.max(1, ...figures.map(({ value }) => Math.abs(value)));
  return (
    <View className="-my-1.5">
      {figures.map((figure) => (
        <FigureRow
          key={figure.key}
          figure={figure}
          detail={getDetail?.(figure)}
          bar={{
            fraction: Math.abs(figure.value) / maxMagnitude,
            color: (getColor ?? getSignColor)(figure),
          }}
          {...rowProps}
        />
      ))}
    </View>
  );
}
