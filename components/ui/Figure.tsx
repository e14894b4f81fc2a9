import { useState } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { Text } from './Text';

const FONT_SIZES = { hero: 34, title: 24 };
/** The mean width of a character of a formatted amount, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

interface FigureProps {
  value: string;
  variant?: keyof typeof FONT_SIZES;
  color?: ColorName;
}

/** A large amount or count on one line. It shrinks to fit, so that no digit is hidden. */
export function Figure({ value, variant = 'hero', color }: FigureProps) {
  const [width, setWidth] = useState(Infinity);
  const fittingSize = Math.floor(width / (value.length * CHARACTER_WIDTH_RATIO));
  const fontSize = Math.max(12, Math.min(FONT_SIZES[variant], fittingSize));

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}>
      <Text
        variant={variant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize }}
      >
        {value}
      </Text>
    </View>
  );
}
