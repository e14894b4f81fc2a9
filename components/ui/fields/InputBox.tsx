import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Icon, type IconName } from '../Icon';
import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { getFieldBoxClasses } from './field-box';

// For either hint, iOS adds a button above a number pad, which has no return key.
const DONE_KEY_PROPS: InputProps = { enterKeyHint: 'done' };
const NEXT_KEY_PROPS: InputProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export interface InputBoxProps extends InputProps {
  isInvalid: boolean;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** Makes the return key focus the next input. By default it closes the keyboard. */
  hasNextInput?: boolean;
}

export function InputBox({
  isInvalid,
  icon,
  prefix,
  suffix,
  hasNextInput,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validState = isFocused ? 'focused' : 'idle';
  const returnKeyProps = hasNextInput ? NEXT_KEY_PROPS : DONE_KEY_PROPS;

  return (
    <View className={getFieldBoxClasses({ state: isInvalid ? 'invalid' : validState })}>
      {icon && <Icon name={icon} color="link" size={18} />}
      {prefix ? (
        <Text
          aria-hidden
          variant={inputProps.isLarge ? 'title' : 'body'}
          color="muted"
          className="-mr-1.5"
        >
          {prefix}
        </Text>
      ) : null}
      <Input
        {...(!inputProps.multiline && returnKeyProps)}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {suffix ? <Text color="muted">{suffix}</Text> : null}
    </View>
  );
}
