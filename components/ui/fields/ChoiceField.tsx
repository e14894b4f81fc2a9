import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { useSheet } from '@/hooks/useSheet';

import { Button } from '../Button';
import { Icon } from '../Icon';
import type { Option } from '../option';
import { Text } from '../Text';
import { getFieldBoxClasses } from './field-box';
import { FieldFrame } from './FieldFrame';
import { SelectBox } from './SelectBox';
import { type FieldProps, useField } from './useField';

type ChoiceValue = string | number;

interface ChoiceProps {
  label: string;
  options: readonly Option<ChoiceValue>[];
  value: ChoiceValue;
  onChange: (value: ChoiceValue) => void;
}

/** iOS: the picker is a wheel, shown in a sheet. */
function WheelChoice({ label, options, value, onChange }: ChoiceProps) {
  const { colors } = useTheme();
  const { closeSheet } = useSheet();
  const [pendingValue, setPendingValue] = useState(value);

  function confirmValue() {
    closeSheet();
    onChange(pendingValue);
  }

  return (
    <>
      <Picker
        accessibilityLabel={label}
        selectedValue={pendingValue}
        onValueChange={setPendingValue}
        itemStyle={{ color: colors.foreground }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
      <Button label="Done" onPress={confirmValue} />
    </>
  );
}

/** Android: the picker opens its own dialog, and receives presses through the box that covers it. */
function DialogChoice({
  label,
  options,
  value,
  onChange,
  text,
  isInvalid,
}: ChoiceProps & { text: string; isInvalid: boolean }) {
  return (
    <View>
      <Picker
        accessibilityLabel={`${label}, ${text}`}
        prompt={label}
        selectedValue={value}
        onValueChange={(_value, index) => onChange(options[index]?.value ?? value)}
        style={{ position: 'absolute', top: 1, right: 6, bottom: 1, left: 6, borderRadius: 16 }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
      <View
        aria-hidden
        style={{ pointerEvents: 'none' }}
        className={getFieldBoxClasses({ state: isInvalid ? 'invalid' : 'idle' })}
      >
        <Text numberOfLines={2} className="flex-1" style={{ fontSize: 16 }}>
          {text}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </View>
    </View>
  );
}

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** shortLabel replaces label in the closed box. */
  options: readonly (Option<ChoiceValue> & { shortLabel?: string })[];
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frameProps
}: ChoiceFieldProps<Values>) {
  const { value, onChange, error, containerRef } = useField<ChoiceValue, Values>(control, name);
  const { showSheet } = useSheet();
  const { label } = frameProps;
  const selectedOption = options.find((option) => option.value === value);
  const boxProps = {
    text: selectedOption?.shortLabel ?? selectedOption?.label ?? String(value),
    isInvalid: Boolean(error),
  };
  const choiceProps = { label, options, value, onChange };

  return (
    <FieldFrame ref={containerRef} errorMessage={error?.message} {...frameProps}>
      {Platform.OS === 'ios' ? (
        <SelectBox
          label={label}
          {...boxProps}
          onPress={() => showSheet({ title: label, content: <WheelChoice {...choiceProps} /> })}
        />
      ) : (
        <DialogChoice {...choiceProps} {...boxProps} />
      )}
    </FieldFrame>
  );
}
