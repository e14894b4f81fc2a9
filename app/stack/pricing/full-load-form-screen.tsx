import { SavePriceListButton } from '@/components/pricing/SavePriceListButton';
import { QuantityField } from '@/components/ui/fields/QuantityField';
import { FormScreen } from '@/components/ui/FormScreen';
import { TruckIllustration } from '@/components/ui/TruckIllustration';
import { useFormatter } from '@/context/FormatterProvider';
import { getDefaultFullLoadYd3 } from '@/domain/pricing/load-volume';
import { setFullLoadVolume } from '@/domain/pricing/price-list-rules';
import { getPriceList } from '@/domain/pricing/suggested-price-list';
import { priceListSchema } from '@/domain/schemas/price-list';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentValue } from '@/hooks/useDocument';
import { useRecordForm } from '@/hooks/useRecordForm';

const formSchema = priceListSchema.pick({ fullLoadYd3: true });

export function FullLoadFormScreen() {
  const commit = useCommit();
  const { formatDecimal } = useFormatter();
  const { fullLoadYd3 } = useDocumentValue(getPriceList);
  const defaultYd3 = useDocumentValue(({ trucks }) => getDefaultFullLoadYd3(trucks));
  const form = useRecordForm({ schema: formSchema, defaultValues: { fullLoadYd3 } });

  return (
    <FormScreen
      form={form}
      title="Full load"
      footer={
        <SavePriceListButton form={form} onSave={(values) => commit(setFullLoadVolume, values)} />
      }
    >
      <TruckIllustration fillFraction={1} />
      <QuantityField
        control={form.control}
        name="fullLoadYd3"
        label="Cubic yards"
        hint="Leave it blank to use your first truck’s capacity."
        decimalCount={1}
        placeholder={formatDecimal(defaultYd3)}
        suffix="yd³"
        isLarge
        autoFocus
      />
    </FormScreen>
  );
}
