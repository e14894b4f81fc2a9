import { Pressable } from 'react-native';

import { mergeClasses } from '../class-names';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { getFieldBoxClasses } from './field-box';

interface SelectBoxProps {
  label: string;
  /** Undefined shows placeholder. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  hasChevron?: boolean;
  isInvalid?: boolean;
  onPress: () => void;
}

/** A box that shows the current value and opens a picker. Its name is `label, text`. */
export function SelectBox({
  label,
  text,
  placeholder = 'Choose',
  icon,
  hasChevron = true,
  isInvalid = false,
  onPress,
}: SelectBoxProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text ?? placeholder}`}
      onPress={() => onPress()}
      className={mergeClasses(
        getFieldBoxClasses({ state: isInvalid ? 'invalid' : 'idle' }),
        'py-2 active:opacity-70',
      )}
    >
      {icon && <Icon name={icon} color="link" size={18} />}
      <Text
        color={text === undefined ? 'muted' : 'foreground'}
        numberOfLines={2}
        className="flex-1"
        style={{ fontSize: 16 }}
      >
        {text ?? placeholder}
      </Text>
      {hasChevron && <Icon name="chevron-down" color="muted" />}
    </Pressable>
  );
}
