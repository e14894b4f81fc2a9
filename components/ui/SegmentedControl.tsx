import { Pressable, useWindowDimensions, View } from 'react-native';

import { useServices } from '@/context/services-context';

import { mergeClasses } from './class-names';
import type { Option } from './option';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  const { haptics } = useServices();
  // Four labels fill a narrow screen at the default text size.
  const canWrap = useWindowDimensions().fontScale > 1;

  function selectValue(nextValue: Value) {
    haptics.playFeedback('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="tablist"
      className={mergeClasses(
        'flex-row rounded-2xl bg-track px-1',
        canWrap && 'flex-wrap',
        className,
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            className="min-h-11 shrink grow py-1 active:opacity-70"
          >
            <View
              className={mergeClasses(
                'grow items-center justify-center rounded-xl px-2',
                isSelected ? 'bg-background' : 'bg-track',
              )}
            >
              <Text variant="control" color={isSelected ? 'link' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
