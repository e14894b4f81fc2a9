import type { BadgeProps } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import { ITEM_FATE_LABELS } from '@/domain/items/item-text';
import type { HaulItem, ItemFate } from '@/domain/schemas/haul-item';

export const ITEM_FATE_STYLES: Record<ItemFate, { tone: Tone; icon: IconName }> = {
  resale: { tone: 'success', icon: 'tag' },
  disposal: { tone: 'neutral', icon: 'trash-2' },
  recycle: { tone: 'info', icon: 'refresh-cw' },
  donate: { tone: 'warning', icon: 'heart' },
};

export function getItemBadge({ fate, sold }: HaulItem): BadgeProps {
  return sold
    ? { label: 'Sold', tone: 'success' }
    : { label: ITEM_FATE_LABELS[fate], tone: ITEM_FATE_STYLES[fate].tone };
}
