import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';

/** Lays out its children in equal columns, or stacks them when the text size is large. */
export function Columns({ children }: PropsWithChildren) {
  const isStacked = useIsLargeText();
  const columns = Children.toArray(children).filter(isValidElement);

  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
      {columns.map((column) => (
        <View key={column.key} className={isStacked ? '' : 'flex-1'}>
          {column}
        </View>
      ))}
    </View>
  );
}
