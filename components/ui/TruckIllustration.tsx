import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const CARGO = { x: 7, y: 7, width: 188, height: 66 };
const QUARTER_POSITIONS = [1, 2, 3].map((quarter) => CARGO.x + (CARGO.width * quarter) / 4);
const WHEEL_POSITIONS = [46, 82, 234];

/** A box truck that fills from the cab backward. fillFraction is from 0 to 1. */
export function TruckIllustration({ fillFraction = 0 }: { fillFraction?: number }) {
  const { colors } = useTheme();
  const fillWidth = useSharedValue(fillFraction * CARGO.width);
  const fillProps = useAnimatedProps(() => ({
    x: CARGO.x + CARGO.width - fillWidth.get(),
    width: fillWidth.get(),
  }));

  useEffect(() => {
    fillWidth.set(withTiming(fillFraction * CARGO.width, { duration: 350 }));
  }, [fillWidth, fillFraction]);

  return (
    <View aria-hidden className="aspect-[272/106] w-full max-w-[272px] self-center">
      <Svg width="100%" height="100%" viewBox="0 0 272 106">
        <Rect
          x={2}
          y={2}
          width={198}
          height={76}
          rx={8}
          fill={colors.background}
          stroke={colors.foreground}
          strokeWidth={2.5}
        />
        <AnimatedRect
          y={CARGO.y}
          height={CARGO.height}
          rx={4}
          fill={colors.brand}
          animatedProps={fillProps}
        />
        {QUARTER_POSITIONS.map((x) => (
          <Line
            key={x}
            x1={x}
            x2={x}
            y1={8}
            y2={73}
            stroke={colors.border}
            strokeWidth={1.5}
            strokeDasharray="3 4"
          />
        ))}
        <Path
          d="M205 24h36a10 10 0 0 1 8 4l17 24a16 16 0 0 1 3 9v17a7 7 0 0 1-7 7H5a3.5 3.5 0 0 1 0-7h200z"
          fill={colors.foreground}
        />
        <Path d="M220 33h19a4 4 0 0 1 3 2l12 18h-34z" fill={colors.background} />
        {WHEEL_POSITIONS.map((x) => (
          <G key={x}>
            <Circle
              cx={x}
              cy={88}
              r={15}
              fill={colors.foreground}
              stroke={colors.card}
              strokeWidth={3.5}
            />
            <Circle cx={x} cy={88} r={5} fill={colors.card} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
