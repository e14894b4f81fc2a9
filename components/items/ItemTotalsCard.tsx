import { Card } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/context/FormatterProvider';
import { calculateItemTotals } from '@/domain/items/item-log';
import type { HaulItem } from '@/domain/schemas/haul-item';

export function ItemTotalsCard({ items }: { items: readonly HaulItem[] }) {
  const { formatAmount } = useFormatter();
  const { quantity, sales, disposalFees } = calculateItemTotals(items);

  return (
    <Card className="gap-2">
      <ValueRow label="Items" value={String(quantity)} />
      <ValueRow label="Disposal fees" value={formatAmount(disposalFees)} />
      <ValueRow label="Sales" value={formatAmount(sales)} isTotal />
    </Card>
  );
}
