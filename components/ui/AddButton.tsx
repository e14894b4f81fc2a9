import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { PAGE_PADDING } from '@/theme';

import { useAddButtonStore } from './AddButtonProvider';
import { Icon } from './Icon';

/** The bottom padding with which scrolled content clears the button. */
export const ADD_BUTTON_CLEARANCE = 92;

interface AddButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

export function AddButton({ accessibilityLabel, onPress }: AddButtonProps) {
  const isHidden = useStore(useAddButtonStore(), (state) => state.isHidden);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isHidden ? 0 : 1, { duration: 180 }) }],
  }));

  return (
    <Animated.View
      style={[{ position: 'absolute', right: PAGE_PADDING, bottom: PAGE_PADDING }, scaleStyle]}
    >
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        className="h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
        style={{ boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' }}
      >
        <Icon name="plus" color="on-primary" size={26} />
      </Pressable>
    </Animated.View>
  );
}
