import type { ColorName } from '@/theme';

import { Card } from './Card';
import { Figure } from './Figure';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  color?: ColorName;
  onPress?: () => void;
}

export function StatTile({ label, value, color, onPress }: StatTileProps) {
  return (
    <Card
      className="grow justify-between gap-1 py-3.5"
      onPress={onPress}
      accessibilityLabel={`${label} ${value}`}
    >
      <Text variant="detail">{label}</Text>
      <Figure variant="title" value={value} color={color} />
    </Card>
  );
}
