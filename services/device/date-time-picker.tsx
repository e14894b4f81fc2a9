import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimeRequest, InlineDateTimePickerProps } from '../device-views';
import type { Region } from '../region';

function InlinePicker({
  mode,
  value,
  onChange,
  colorScheme,
  accentColor,
}: InlineDateTimePickerProps) {
  return (
    <NativePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      onValueChange={(_event, nextValue) => onChange(nextValue)}
      themeVariant={colorScheme}
      accentColor={accentColor}
    />
  );
}

export function createDateTimePicker({ uses24HourClock }: Region): DateTimePicker {
  if (Platform.OS === 'ios') return { presentation: 'inline', View: InlinePicker };

  const openDialog = (request: DateTimeRequest) =>
    new Promise<Date | null>((resolve) =>
      DateTimePickerAndroid.open({
        ...request,
        is24Hour: uses24HourClock,
        onValueChange: (_event, value) => resolve(value),
        onDismiss: () => resolve(null),
        onError: () => resolve(null),
      }),
    );
  return { presentation: 'dialog', open: openDialog };
}
