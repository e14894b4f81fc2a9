import { Chip } from './Chip';
import type { IconName } from './Icon';
import { useMenu } from './Menu';
import type { Option } from './option';

interface MenuChipProps<Value> {
  /** The sheet's title, and the start of the chip's accessible name. */
  label: string;
  icon?: IconName;
  /** The first option is the one that applies no filter. */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A filter that shows its current option and offers the others in a sheet. */
export function MenuChip<Value>({ label, icon, options, value, onChange }: MenuChipProps<Value>) {
  const showMenu = useMenu();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;
  const items = options.map((option) => ({
    label: option.label,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));

  return (
    <Chip
      icon={icon}
      trailingIcon="chevron-down"
      label={selectedLabel}
      accessibilityLabel={`${label}, ${selectedLabel}`}
      isSelected={value !== options[0]?.value}
      // Two of these chips share one row.
      maxFontSizeMultiplier={1.2}
      className="max-w-[42%] shrink px-3"
      onPress={() => showMenu(label, items)}
    />
  );
}
