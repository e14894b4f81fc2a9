import { Chip, ChipRow } from '@/components/ui/Chip';
import { useFormatter } from '@/context/FormatterProvider';
import { findExtraLine } from '@/domain/pricing/line-edits';
import type { LineItem } from '@/domain/schemas/fields';
import type { Extra } from '@/domain/schemas/price-list';

interface ExtraChipsProps {
  lines: LineItem[];
  extras: Extra[];
  onSelect: (extra: Extra) => void;
}

export function ExtraChips({ lines, extras, onSelect }: ExtraChipsProps) {
  const { formatDecimal } = useFormatter();

  return (
    <ChipRow>
      {extras.map((extra) => {
        const line = findExtraLine(lines, extra);
        const label = line ? `${extra.name} × ${formatDecimal(line.qty)}` : extra.name;
        return (
          <Chip
            key={extra.id}
            label={label}
            accessibilityLabel={line ? `${label}, add another` : `Add ${label}`}
            icon={line ? undefined : 'plus'}
            isSelected={line !== undefined}
            onPress={() => onSelect(extra)}
          />
        );
      })}
    </ChipRow>
  );
}
