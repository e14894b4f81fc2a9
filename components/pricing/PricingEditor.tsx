import { Columns } from '@/components/ui/Columns';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { TaxRateField } from '@/components/ui/fields/TaxRateField';
import type { Pricing } from '@/domain/schemas/fields';
import type { RecordForm } from '@/hooks/useRecordForm';

import { LinesField } from './LinesField';

/** The editor of lines, discount and taxRatePct that quotes, jobs and invoices share. */
export function PricingEditor<Values extends Pricing>(props: { form: RecordForm<Values> }) {
  // RecordForm is invariant in its values, although only the fields of Pricing are accessed.
  const form = props.form as unknown as RecordForm<Pricing>;

  return (
    <>
      <LinesField form={form} />
      <Columns>
        <MoneyField control={form.control} name="discount" label="Discount" emptyValue={0} />
        <TaxRateField control={form.control} name="taxRatePct" />
      </Columns>
    </>
  );
}
