import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { useField } from '@/components/ui/fields/useField';
import { summarizeLoads } from '@/domain/pricing/load-lines';
import { getPriceList, usesSuggestedPrices } from '@/domain/pricing/suggested-price-list';
import type { LineItem, Pricing } from '@/domain/schemas/fields';
import { useLineEditor } from '@/hooks/pricing/useLineEditor';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';
import type { RecordForm } from '@/hooks/useRecordForm';

import { ExtraChips } from './ExtraChips';
import { LineList } from './LineList';
import { LoadPicker } from './LoadPicker';

export function LinesField({ form }: { form: RecordForm<Pricing> }) {
  const navigation = useAppNavigation();
  const {
    value: lines,
    error,
    containerRef,
  } = useField<LineItem[], Pricing>(form.control, 'lines');
  const { loadSteps, extras } = useDocumentValue(getPriceList);
  const isSuggested = useDocumentValue(usesSuggestedPrices);
  const editor = useLineEditor(form);
  const hasLoad = summarizeLoads(lines, loadSteps).loadCount > 0;

  return (
    <View ref={containerRef} collapsable={false} className="gap-3">
      <FieldError message={error?.message} />
      {loadSteps.length > 0 && (
        <LoadPicker lines={lines} steps={loadSteps} onSelect={editor.selectStep} />
      )}
      {extras.length > 0 && (
        <ExtraChips lines={lines} extras={extras} onSelect={editor.selectExtra} />
      )}
      <LineList
        lines={lines}
        onEditLine={editor.editLine}
        onAddLine={editor.addLine}
        onAddLoad={hasLoad ? editor.addLoad : undefined}
      />
      {isSuggested && (
        <Banner
          tone="info"
          icon="tag"
          title="Using typical US prices"
          action={{ label: 'Review', onPress: () => navigation.push('PriceList') }}
        />
      )}
    </View>
  );
}
