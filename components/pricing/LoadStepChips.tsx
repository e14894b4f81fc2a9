import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { getLoadDescription } from '@/domain/pricing/load-lines';
import type { LoadStep } from '@/domain/schemas/price-list';

/** A 44 pt chip and its gap. */
const MIN_COLUMN_WIDTH = 48;
/** The padding of the page and the card on both sides, less the row's negative margin. */
const HORIZONTAL_INSET = 70;

interface LoadStepChipsProps {
  steps: LoadStep[];
  selectedStep: LoadStep | undefined;
  onSelect: (step: LoadStep) => void;
}

/** Steps that do not fit in one row are spread evenly over several. */
export function LoadStepChips({ steps, selectedStep, onSelect }: LoadStepChipsProps) {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  const rowCount = Math.ceil(steps.length / Math.floor((width - HORIZONTAL_INSET) / columnWidth));
  const minWidthPct = Math.floor(100 / Math.ceil(steps.length / rowCount));

  return (
    <View role="radiogroup" aria-label="Load size" className="-m-0.5 flex-row flex-wrap">
      {steps.map((step) => (
        <View
          key={step.id}
          className="max-w-full grow p-0.5"
          style={{ minWidth: `${minWidthPct}%` }}
        >
          <Chip
            role="radio"
            label={step.label}
            accessibilityLabel={getLoadDescription(step)}
            isSelected={step === selectedStep}
            onPress={() => onSelect(step)}
            className="max-w-full px-1.5"
          />
        </View>
      ))}
    </View>
  );
}
