import { Pressable } from 'react-native';

import { Icon } from './Icon';

/** The bottom padding with which scrolled content clears the button. */
export const ADD_BUTTON_CLEARANCE = 92;

interface AddButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

export function AddButton({ accessibilityLabel, onPress }: AddButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="absolute bottom-5 right-5 h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
      style={{ boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' }}
    >
      <Icon name="plus" color="on-primary" size={26} />
    </Pressable>
  );
}
