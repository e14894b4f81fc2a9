import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Icon, type IconName } from '../Icon';
import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { getFieldBoxClasses } from './field-box';

export interface InputBoxProps extends InputProps {
  isInvalid: boolean;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
}

/** A bordered text input. The return key of a single-line input moves to the next input. */
export function InputBox({
  isInvalid,
  icon,
  prefix,
  suffix,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validState = isFocused ? 'focused' : 'idle';
  const returnKeyProps: InputProps = inputProps.multiline
    ? {}
    : {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      };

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
        {...returnKeyProps}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {suffix ? <Text color="muted">{suffix}</Text> : null}
    </View>
  );
}
