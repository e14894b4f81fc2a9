import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import { joinDetails } from '@/domain/formatter';
import { calculateLiveTotals } from '@/domain/pricing/live-totals';
import type { Pricing } from '@/domain/schemas/fields';

/** The live totals of a form that contains a PricingEditor. */
export function PricingFooterTotals<Values extends Pricing>(props: { control: Control<Values> }) {
  const { formatAmount } = useFormatter();
  // Control is invariant in its values, although only the fields of Pricing are read.
  const control = props.control as unknown as Control<Pricing>;
  const [lines, discount, taxRatePct] = useWatch({
    control,
    name: ['lines', 'discount', 'taxRatePct'],
  });
  const totals = calculateLiveTotals({ lines, discount, taxRatePct });
  const adjustmentText = joinDetails(
    totals.discount > 0 && `Discount ${formatAmount(-totals.discount)}`,
    `Tax\u00a0${formatAmount(totals.tax)}`,
  );

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="detail" maxFontSizeMultiplier={1.3}>
          {`Subtotal ${formatAmount(totals.subtotal)}`}
        </Text>
        <Text
          variant="detail"
          color={totals.isDiscountCapped ? 'danger' : 'muted'}
          maxFontSizeMultiplier={1.3}
        >
          {totals.isDiscountCapped ? 'Discount is more than the subtotal' : adjustmentText}
        </Text>
      </View>
      <View accessible role="group" aria-label={`Total ${formatAmount(totals.total)}`}>
        <Text
          variant={formatAmount(totals.total).length > 10 ? 'section' : 'title'}
          maxFontSizeMultiplier={1.3}
        >
          {formatAmount(totals.total)}
        </Text>
      </View>
    </View>
  );
}
