import { memo } from 'react';

import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow } from '@/components/ui/Row';
import { StoredImage } from '@/components/ui/StoredImage';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { joinDetails } from '@/domain/formatter';
import { formatItemTitle } from '@/domain/items/item-text';
import type { HaulItem } from '@/domain/schemas/haul-item';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useRecord';

import { getItemBadge, ITEM_FATE_STYLES } from './item-badge';

const THUMBNAIL_STYLE = { width: 40, height: 40, borderRadius: 10 };

export const ItemRow = memo(function ItemRow({ item }: { item: HaulItem }) {
  const navigation = useAppNavigation();
  const { formatAmount, formatRelativeDate } = useFormatter();
  const today = useToday();
  const job = useRecord('jobs', item.jobId);
  const customer = useRecord('customers', job?.customerId);
  const feeText = item.disposalFee ? `${formatAmount(item.disposalFee)} fee` : null;

  return (
    <CardRow
      leading={
        item.photoUri ? (
          <StoredImage
            imageName={item.photoUri}
            accessibilityLabel="Photo"
            style={THUMBNAIL_STYLE}
          />
        ) : (
          <IconCircle {...ITEM_FATE_STYLES[item.fate]} />
        )
      }
      title={formatItemTitle(item)}
      detail={joinDetails(job && formatRelativeDate(job.start, today), customer?.name, feeText)}
      value={item.sold ? formatAmount(item.salePrice ?? 0) : undefined}
      badge={getItemBadge(item)}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
    />
  );
});
