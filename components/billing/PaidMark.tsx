import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeProvider';

/** The time that the payment form takes to close. */
const START_DELAY_MS = 300;

/**
 * A check mark that springs in behind an expanding ring when isPaid becomes true. Reanimated
 * skips both animations when the system's reduced motion setting is on.
 */
export function PaidMark({ isPaid }: { isPaid: boolean }) {
  const { colors } = useTheme();
  const markScale = useSharedValue(Number(isPaid));
  const ringProgress = useSharedValue(Number(isPaid));
  const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: markScale.get() }] }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - ringProgress.get()),
    transform: [{ scale: 1.8 * ringProgress.get() }],
  }));

  useEffect(() => {
    markScale.set(
      isPaid ? withDelay(START_DELAY_MS, withSpring(1, { duration: 500, dampingRatio: 0.5 })) : 0,
    );
    ringProgress.set(isPaid ? withDelay(START_DELAY_MS, withTiming(1, { duration: 700 })) : 0);
  }, [isPaid, markScale, ringProgress]);

  if (!isPaid) return null;
  return (
    <View accessible role="img" aria-label="Paid in full" className="h-10 w-10">
      <Animated.View style={[styles.circle, { backgroundColor: colors.brand }, ringStyle]} />
      <Animated.View style={[styles.circle, { backgroundColor: colors.primary }, markStyle]}>
        <Icon name="check" color="on-primary" size={22} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
