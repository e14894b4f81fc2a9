import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/Divider';
import type { LineItem } from '@/domain/schemas/fields';

import { LineRow } from './LineRow';

interface LineListProps {
  lines: LineItem[];
  onEditLine: (index: number) => void;
  onAddLine: () => void;
  /** Omitted until there is a first load. */
  onAddLoad?: () => void;
}

export function LineList({ lines, onEditLine, onAddLine, onAddLoad }: LineListProps) {
  const buttonProps = { variant: 'link', size: 'small', icon: 'plus' } as const;

  return (
    <Card className="py-3">
      <DividedRows>
        {lines.map((line, index) => (
          <Pressable
            key={index}
            role="button"
            accessibilityHint="Edits or removes this line"
            onPress={() => onEditLine(index)}
            className="active:opacity-60"
          >
            <LineRow line={line} />
          </Pressable>
        ))}
        <View className="-my-2 flex-row flex-wrap justify-between gap-x-4">
          <Button label="Add line" onPress={onAddLine} {...buttonProps} />
          {onAddLoad && <Button label="Add load" onPress={onAddLoad} {...buttonProps} />}
        </View>
      </DividedRows>
    </Card>
  );
}
