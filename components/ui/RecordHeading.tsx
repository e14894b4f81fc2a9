import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_SHORT_NAME_LENGTH = 28;

interface RecordHeadingProps {
  leading: ReactNode;
  name: string;
  /** Empty strings are skipped. */
  details?: string[];
  trailing?: ReactNode;
}

/** The top of a detail screen's first card. It shows the whole name, in smaller type when long. */
export function RecordHeading({ leading, name, details = [], trailing }: RecordHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant={name.length > MAX_SHORT_NAME_LENGTH ? 'strong' : 'header'} role="heading">
          {name}
        </Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="detail" selectable>
            {detail}
          </Text>
        ))}
      </View>
      {trailing}
    </View>
  );
}
