import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconCircle } from '@/components/ui/IconCircle';
import { RecordHeading } from '@/components/ui/RecordHeading';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/context/FormatterProvider';
import { ITEM_FATE_LABELS } from '@/domain/items/item-text';
import type { HaulItem } from '@/domain/schemas/haul-item';

import { getItemBadge, ITEM_FATE_STYLES } from './item-badge';

export function ItemSummaryCard({ item }: { item: HaulItem }) {
  const { formatAmount, formatDate } = useFormatter();

  return (
    <Card>
      <RecordHeading
        leading={<IconCircle {...ITEM_FATE_STYLES[item.fate]} size={56} />}
        name={item.description}
        trailing={item.sold && <Badge {...getItemBadge(item)} />}
      />
      <Divider />
      <ValueRow label="Quantity" value={String(item.qty)} />
      <ValueRow label="Where it goes" value={ITEM_FATE_LABELS[item.fate]} />
      {item.disposalFee !== null && (
        <ValueRow label="Disposal fee" value={formatAmount(item.disposalFee)} />
      )}
      {item.sold && item.saleDate !== null && (
        <ValueRow label="Sale date" value={formatDate(item.saleDate)} />
      )}
      {item.sold && (
        <ValueRow label="Sale price" value={formatAmount(item.salePrice ?? 0)} isTotal />
      )}
    </Card>
  );
}
