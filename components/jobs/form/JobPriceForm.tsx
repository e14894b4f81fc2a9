import { PricingEditor } from '@/components/pricing/PricingEditor';
import { PricingFooterTotals } from '@/components/pricing/PricingFooterTotals';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { saveJobPricing } from '@/domain/jobs/job-pricing';
import { pricingSchema } from '@/domain/schemas/fields';
import type { Job } from '@/domain/schemas/job';
import { type InvoicingStep, useInvoiceJob } from '@/hooks/billing/useInvoiceJob';
import { PRICING_ERROR_FIELDS } from '@/hooks/pricing/pricing-error-fields';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useRecordForm } from '@/hooks/useRecordForm';

const NEXT_STEP_LABELS = { invoice: 'Save and create invoice', payment: 'Save and take payment' };

const invoiceablePricingSchema = pricingSchema.extend({
  lines: pricingSchema.shape.lines.min(1, 'Choose a load size or add a line.'),
});

interface JobPriceFormProps {
  job: Job;
  nextStep: InvoicingStep | undefined;
}

export function JobPriceForm({ job, nextStep }: JobPriceFormProps) {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const invoiceJob = useInvoiceJob();
  const form = useRecordForm({
    schema: nextStep ? invoiceablePricingSchema : pricingSchema,
    defaultValues: { lines: job.lines, discount: job.discount, taxRatePct: job.taxRatePct },
    errorFields: PRICING_ERROR_FIELDS,
  });
  useFormDraft(form, 'job');

  function closeForm() {
    navigation.goBack();
    return nextStep && invoiceJob(job.id, nextStep);
  }

  const savePrice = () =>
    form.submit((pricing) => commit(saveJobPricing, { jobId: job.id, ...pricing }), {
      successMessage: 'Price saved',
      onSaved: closeForm,
    });

  return (
    <FormScreen
      form={form}
      title="Job price"
      footer={
        <>
          <PricingFooterTotals control={form.control} />
          <Button
            label={nextStep ? NEXT_STEP_LABELS[nextStep] : 'Save price'}
            onPress={savePrice}
          />
        </>
      }
    >
      <PricingEditor form={form} />
    </FormScreen>
  );
}
