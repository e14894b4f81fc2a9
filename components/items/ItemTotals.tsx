import { View } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import { formatCount } from '@/domain/formatter';
import { calculateItemTotals } from '@/domain/items/item-log';
import type { HaulItem } from '@/domain/schemas/haul-item';

export function ItemTotals({ items }: { items: readonly HaulItem[] }) {
  const { formatAmount } = useFormatter();
  const { quantity, sales, disposalFees } = calculateItemTotals(items);

  return (
    <View className="gap-4">
      <Columns>
        <StatTile label="Sales" value={formatAmount(sales)} />
        <StatTile label="Disposal fees" value={formatAmount(disposalFees)} />
      </Columns>
      <Text variant="label" role="heading">
        {formatCount(quantity, 'item')}
      </Text>
    </View>
  );
}
