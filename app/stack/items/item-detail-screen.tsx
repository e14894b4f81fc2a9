import { View } from 'react-native';

import { ItemSummaryCard } from '@/components/items/ItemSummaryCard';
import { JobRow } from '@/components/jobs/JobRow';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { MenuButton, type MenuItems } from '@/components/ui/Menu';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { StoredImage } from '@/components/ui/StoredImage';
import { isSellableFate } from '@/domain/items/item-rules';
import type { HaulItem } from '@/domain/schemas/haul-item';
import { useItemActions } from '@/hooks/items/useItemActions';
import { useRecord } from '@/hooks/useRecord';

function ItemDetail({ item }: { item: HaulItem }) {
  const job = useRecord('jobs', item.jobId);
  const { openForm, openSaleForm, markUnsold, requestDeletion } = useItemActions(item);
  const hasSaleAction = item.sold || isSellableFate(item.fate);

  const menuItems: MenuItems = [
    item.sold && { label: 'Mark as unsold', icon: 'rotate-ccw', onPress: markUnsold },
    { label: 'Delete item', icon: 'trash-2', isDestructive: true, onPress: requestDeletion },
  ];
  const footer = (
    <Columns>
      <Button
        label="Edit item"
        variant={hasSaleAction ? 'secondary' : 'primary'}
        onPress={openForm}
      />
      {hasSaleAction && (
        <Button label={item.sold ? 'Edit sale' : 'Mark as sold'} onPress={openSaleForm} />
      )}
    </Columns>
  );

  return (
    <ScrollScreen
      title="Item"
      headerActions={<MenuButton title={item.description} items={menuItems} />}
      footer={footer}
    >
      {item.photoUri !== null && (
        <View className="overflow-hidden rounded-2xl bg-track">
          <StoredImage
            imageName={item.photoUri}
            accessibilityLabel={`Photo of ${item.description}`}
            contentFit="contain"
            style={{ width: '100%', height: 260 }}
          />
        </View>
      )}
      <ItemSummaryCard item={item} />
      {job && (
        <SectionCard title="Hauled from">
          <JobRow job={job} variant="summary" isCard={false} />
        </SectionCard>
      )}
    </ScrollScreen>
  );
}

export function ItemDetailScreen({ route }: StackScreenProps<'ItemDetail'>) {
  const item = useRecord('haulItems', route.params.itemId);
  if (!item) return <MissingRecordScreen recordName="Item" />;
  return <ItemDetail item={item} />;
}
