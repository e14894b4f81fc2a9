import { PricingEditor } from '@/components/pricing/PricingEditor';
import { PricingFooterTotals } from '@/components/pricing/PricingFooterTotals';
import { REMINDER_LEAD_OPTIONS } from '@/components/reminders/reminder-lead-options';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { type JobInput, jobInputSchema, toJobInput } from '@/domain/jobs/job-input';
import { isJobCustomerLocked } from '@/domain/jobs/job-locks';
import { isJobActive } from '@/domain/jobs/job-status';
import type { Job } from '@/domain/schemas/job';
import { PRICING_ERROR_FIELDS } from '@/hooks/pricing/pricing-error-fields';
import { useDocumentValue } from '@/hooks/useDocument';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useFormRebase } from '@/hooks/useFormRebase';
import { useRecordForm } from '@/hooks/useRecordForm';

import { JobCustomerFields } from './JobCustomerFields';
import { JobResourceFields } from './JobResourceFields';
import { JobTimeFields } from './JobTimeFields';
import { LiveConflictBanners } from './LiveConflictBanners';
import { RepeatFields } from './RepeatFields';
import { useJobSubmit } from './useJobSubmit';

interface JobFormProps {
  /** Undefined for a new job. */
  job: Job | undefined;
  initialInput: JobInput;
}

export function JobForm({ job, initialInput }: JobFormProps) {
  const form = useRecordForm({
    schema: jobInputSchema,
    defaultValues: initialInput,
    errorFields: { ...PRICING_ERROR_FIELDS, jobCustomerLocked: 'customerId' },
  });
  useFormDraft(form, 'job');
  useFormRebase(form, job, toJobInput);
  const submitJob = useJobSubmit(form, job);
  const isCustomerLocked = useDocumentValue((document) =>
    job ? isJobCustomerLocked(document, job) : initialInput.quoteId !== null,
  );
  const { control } = form;
  const isActive = !job || isJobActive(job);
  const isInvoiced = Boolean(job?.invoiceId);

  return (
    <FormScreen
      form={form}
      title={job ? 'Edit job' : 'New job'}
      footer={
        <>
          {isActive && <LiveConflictBanners control={control} />}
          {!isInvoiced && <PricingFooterTotals control={control} />}
          <Button label="Save job" onPress={submitJob} />
        </>
      }
    >
      <JobCustomerFields
        form={form}
        lockedCustomerId={isCustomerLocked ? initialInput.customerId : null}
      />
      <JobTimeFields control={control} storedMinutes={job ?? initialInput} />
      <JobResourceFields form={form} />
      <TextField
        control={control}
        name="notes"
        label="Notes for the crew"
        kind="notes"
        placeholder="What’s going, gate codes, parking"
        hint="The customer never sees these."
      />
      {isInvoiced ? (
        <Banner tone="info" icon="lock" title="The price and PO number are now on the invoice" />
      ) : (
        <>
          <PricingEditor form={form} />
          <TextField control={control} name="poNumber" label="PO number" kind="code" />
        </>
      )}
      {isActive && (
        <ChoiceField
          control={control}
          name="reminderLeadMin"
          label="Reminder"
          options={REMINDER_LEAD_OPTIONS}
        />
      )}
      {!job?.seriesId && <RepeatFields control={control} />}
    </FormScreen>
  );
}
