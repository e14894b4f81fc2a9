import { type ComponentType, useState } from 'react';
import { View } from 'react-native';

import { useToday } from '@/context/ClockProvider';
import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/ThemeProvider';
import { getTimePart, toDateString, toDateTimeString, toInstant } from '@/domain/dates';
import { useSheet } from '@/hooks/useSheet';
import type { DateTimeRequest, InlineDateTimePickerProps } from '@/services/device-views';

import { Button } from './Button';

interface InlinePickerProps extends DateTimeRequest {
  PickerView: ComponentType<InlineDateTimePickerProps>;
  onPick: (value: Date) => void;
}

function InlinePicker({ PickerView, mode, value, onPick }: InlinePickerProps) {
  const { colors, colorScheme } = useTheme();
  const { closeSheet } = useSheet();
  const [pendingValue, setPendingValue] = useState(value);

  function confirmValue() {
    closeSheet();
    onPick(pendingValue);
  }

  return (
    <>
      <View className="items-center">
        <PickerView
          mode={mode}
          value={pendingValue}
          onChange={setPendingValue}
          colorScheme={colorScheme}
          accentColor={colors.brand}
        />
      </View>
      <Button label="Done" onPress={confirmValue} />
    </>
  );
}

interface PickRequest {
  title: string;
  value: string;
  onPick: (value: string) => void;
}

/** Opens the platform's picker. Dates are `YYYY-MM-DD` and times are `HH:mm`. */
export function useDateTimePicker() {
  const { dateTimePicker } = useServices().views;
  const { showSheet } = useSheet();
  // January 15 has no daylight saving transition. The year is the current one because Hermes
  // applies a zone's present UTC offset to every year, and the native picker does not.
  const timeReferenceDate = `${useToday().slice(0, 4)}-01-15`;

  function openPicker(title: string, request: DateTimeRequest, onPick: (value: Date) => void) {
    if (dateTimePicker.presentation === 'dialog') {
      void dateTimePicker.open(request).then((value) => value && onPick(value));
    } else {
      showSheet({
        title,
        content: <InlinePicker PickerView={dateTimePicker.View} {...request} onPick={onPick} />,
      });
    }
  }

  return {
    pickDate: ({ title, value, onPick }: PickRequest) =>
      openPicker(title, { mode: 'date', value: toInstant(`${value}T12:00`) }, (picked) =>
        onPick(toDateString(picked)),
      ),
    pickTime: ({ title, value, onPick }: PickRequest) =>
      openPicker(
        title,
        { mode: 'time', value: toInstant(`${timeReferenceDate}T${value}`) },
        (picked) => onPick(getTimePart(toDateTimeString(picked))),
      ),
  };
}
