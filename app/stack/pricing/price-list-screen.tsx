import { LoadGauge } from '@/components/pricing/LoadGauge';
import { PriceEntryRow } from '@/components/pricing/PriceEntryRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DividedRows } from '@/components/ui/Divider';
import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import { getLoadDescription } from '@/domain/pricing/load-lines';
import { estimateVolumeYd3, getFullLoadYd3 } from '@/domain/pricing/load-volume';
import { acceptSuggestedPrices } from '@/domain/pricing/price-list-rules';
import { getPriceList, usesSuggestedPrices } from '@/domain/pricing/suggested-price-list';
import { DEFAULT_UNIT } from '@/domain/pricing/units';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentValue } from '@/hooks/useDocument';
import { useFeedback } from '@/hooks/useFeedback';

export function PriceListScreen() {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const { runAction } = useFeedback();
  const { formatDecimal } = useFormatter();
  const { loadSteps, extras } = useDocumentValue(getPriceList);
  const fullLoadYd3 = useDocumentValue(getFullLoadYd3);
  const isSuggested = useDocumentValue(usesSuggestedPrices);

  const editStep = (stepId?: string) => navigation.navigate('LoadStepForm', { stepId });
  const editExtra = (extraId?: string) => navigation.navigate('ExtraForm', { extraId });
  const acceptPrices = () =>
    runAction(() => commit(acceptSuggestedPrices, null), { successMessage: 'Price book saved' });

  return (
    <ScrollScreen
      title="Price book"
      footer={isSuggested && <Button label="Use these prices" onPress={acceptPrices} />}
    >
      {isSuggested && (
        <Banner
          tone="info"
          icon="tag"
          title="Typical US prices"
          detail="Use them as they are, or tap any to change it."
        />
      )}
      <CardRow
        leading={<IconCircle icon="truck" />}
        title="Full load"
        detail="How much one truck holds"
        value={`${formatDecimal(fullLoadYd3)} yd³`}
        onPress={() => navigation.navigate('FullLoadForm')}
      />
      <SectionCard
        title="Load sizes"
        action={{ label: 'Add', accessibilityLabel: 'Add load size', onPress: () => editStep() }}
      >
        <DividedRows>
          {loadSteps.length === 0 && <Text color="muted">Add the parts of a truck you sell.</Text>}
          {loadSteps.map((step) => (
            <PriceEntryRow
              key={step.id}
              leading={<LoadGauge fraction={step.fraction} />}
              title={getLoadDescription(step)}
              detail={`About ${formatDecimal(estimateVolumeYd3(step.fraction, fullLoadYd3))} yd³`}
              price={step.price}
              onPress={() => editStep(step.id)}
            />
          ))}
        </DividedRows>
      </SectionCard>
      <SectionCard
        title="Extras"
        action={{ label: 'Add', accessibilityLabel: 'Add extra', onPress: () => editExtra() }}
      >
        <DividedRows>
          {extras.length === 0 && <Text color="muted">Add what you charge on top of a load.</Text>}
          {extras.map(({ id, name, unit, price }) => (
            <PriceEntryRow
              key={id}
              title={name}
              detail={unit === DEFAULT_UNIT || unit === '' ? 'Each' : `Per ${unit}`}
              price={price}
              onPress={() => editExtra(id)}
            />
          ))}
        </DividedRows>
      </SectionCard>
      <Text variant="detail" className="text-center">
        Changing a price never changes an existing quote, job or invoice.
      </Text>
    </ScrollScreen>
  );
}
