import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';
import type { ColorName } from '@/theme';

import { Text } from './Text';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;

export interface BarDatum {
  key: string;
  label: string;
  value: number;
  /** The short form of value, shown above the bar. */
  valueLabel?: string;
  isHighlighted?: boolean;
}

function Bar({ height, color, opacity }: { height: number; color: ColorName; opacity: number }) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const barProps = useAnimatedProps(() => ({
    y: height * (1 - progress.get()),
    height: height * progress.get(),
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: 450 }));
  }, [progress]);

  return (
    <Svg width="100%" height={height}>
      <AnimatedRect
        x="15%"
        width="70%"
        rx={6}
        fill={colors[color]}
        opacity={opacity}
        animatedProps={barProps}
      />
    </Svg>
  );
}

interface BarChartProps {
  bars: BarDatum[];
  /** The text equivalent of the whole chart. */
  accessibilityLabel: string;
}

/** A negative value is drawn by its magnitude, in the danger color. */
export function BarChart({ bars, accessibilityLabel }: BarChartProps) {
  const maxMagnitude = Math.max(1, ...bars.map(({ value }) => Math.abs(value)));

  return (
    <View accessible role="img" aria-label={accessibilityLabel} className="flex-row items-end">
      {bars.map(({ key, label, value, valueLabel, isHighlighted }) => (
        <View key={key} className="flex-1 items-center gap-1">
          <Text
            variant={isHighlighted ? 'badge' : 'caption'}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {valueLabel}
          </Text>
          <Bar
            height={Math.max(MIN_BAR_HEIGHT, (Math.abs(value) / maxMagnitude) * MAX_BAR_HEIGHT)}
            color={value < 0 ? 'danger' : 'brand'}
            opacity={isHighlighted ? 1 : 0.4}
          />
          <Text variant="caption" numberOfLines={1} allowFontScaling={false}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
