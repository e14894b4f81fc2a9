import { DividedRows } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import { joinDetails } from '@/domain/formatter';
import { getJobItems } from '@/domain/indexes';
import { formatItemTitle } from '@/domain/items/item-text';
import type { HaulItem } from '@/domain/schemas/haul-item';
import type { Job } from '@/domain/schemas/job';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';

import { getItemBadge } from './item-badge';

export function JobItemsCard({ job }: { job: Job }) {
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatter();
  const items = useDocumentValue(({ haulItems }) => getJobItems(haulItems, job.id));
  if (job.status === 'cancelled' && items.length === 0) return null;

  function formatAmounts({ sold, salePrice, disposalFee }: HaulItem) {
    return joinDetails(
      sold && `Sold for ${formatAmount(salePrice ?? 0)}`,
      disposalFee ? `${formatAmount(disposalFee)} disposal fee` : null,
    );
  }

  return (
    <SectionCard
      title="Items hauled"
      action={{
        label: 'Add item',
        onPress: () => navigation.navigate('ItemForm', { jobId: job.id }),
      }}
    >
      {items.length === 0 ? (
        <Text variant="detail">Log what you resell, recycle, donate or dump.</Text>
      ) : (
        <DividedRows>
          {items.map((item) => (
            <Row
              key={item.id}
              title={formatItemTitle(item)}
              detail={formatAmounts(item)}
              badge={getItemBadge(item)}
              onPress={() => navigation.push('ItemDetail', { itemId: item.id })}
            />
          ))}
        </DividedRows>
      )}
    </SectionCard>
  );
}
