import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import { formatLineDetail } from '@/domain/pricing/line-text';
import type { LineItem } from '@/domain/schemas/fields';
import { calculateLineAmount } from '@/domain/totals';

/** Unlike Row, it shows the whole description, which a customer may be reading before signing. */
export function LineRow({ line }: { line: LineItem }) {
  const formatter = useFormatter();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="row">{line.description}</Text>
        <Text variant="detail">{formatLineDetail(line, formatter)}</Text>
      </View>
      <Text variant="strong" isTabular className="max-w-[60%]">
        {formatter.formatAmount(calculateLineAmount(line))}
      </Text>
    </View>
  );
}
