import { SectionCard } from '@/components/ui/SectionCard';
import { TruckIllustration } from '@/components/ui/TruckIllustration';
import { useFormatter } from '@/context/FormatterProvider';
import { joinDetails } from '@/domain/formatter';
import { summarizeLoads } from '@/domain/pricing/load-lines';
import { estimateVolumeYd3, getFullLoadYd3 } from '@/domain/pricing/load-volume';
import type { LineItem } from '@/domain/schemas/fields';
import type { LoadStep } from '@/domain/schemas/price-list';
import { useDocumentValue } from '@/hooks/useDocument';

import { LoadStepChips } from './LoadStepChips';

interface LoadPickerProps {
  lines: LineItem[];
  steps: LoadStep[];
  onSelect: (step: LoadStep) => void;
}

export function LoadPicker({ lines, steps, onSelect }: LoadPickerProps) {
  const { formatDecimal } = useFormatter();
  const fullLoadYd3 = useDocumentValue(getFullLoadYd3);
  const { lastStep, loadCount, totalFraction } = summarizeLoads(lines, steps);
  const detail = lastStep
    ? joinDetails(
        loadCount > 1 ? `${loadCount} loads` : `${lastStep.label} load`,
        `about ${formatDecimal(estimateVolumeYd3(totalFraction, fullLoadYd3))} yd³`,
      )
    : `Full load is ${formatDecimal(fullLoadYd3)} yd³`;

  return (
    <SectionCard title="Load size" detail={detail}>
      <TruckIllustration fillFraction={lastStep?.fraction} />
      <LoadStepChips steps={steps} selectedStep={lastStep} onSelect={onSelect} />
    </SectionCard>
  );
}
