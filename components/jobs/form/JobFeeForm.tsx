import { useState } from 'react';
import * as z from 'zod';

import { CustomerCard } from '@/components/customers/CustomerCard';
import { Button } from '@/components/ui/Button';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { FormScreen } from '@/components/ui/FormScreen';
import {
  chargeJobFee,
  FEE_DESCRIPTIONS,
  type FeeKind,
  suggestFeeAmount,
  undoJobFee,
} from '@/domain/jobs/job-fees';
import { positiveAmountSchema } from '@/domain/schemas/fields';
import type { Job } from '@/domain/schemas/job';
import { useInvoiceJob } from '@/hooks/billing/useInvoiceJob';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentGetter } from '@/hooks/useDocument';
import { useFeedback } from '@/hooks/useFeedback';
import { useRecordForm } from '@/hooks/useRecordForm';

import { FeeSummary } from './FeeSummary';

const feeSchema = z.object({ amount: positiveAmountSchema });

const FEE_TEXTS = {
  trip: {
    hint: 'The job is completed with this fee in place of its price.',
    action: 'Charge trip fee',
  },
  cancellation: {
    hint: 'The job is completed and invoiced with this fee in place of its price.',
    action: 'Charge and invoice',
  },
};

export function JobFeeForm({ job, kind }: { job: Job; kind: FeeKind }) {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const getDocument = useDocumentGetter();
  const invoiceJob = useInvoiceJob();
  const { showSuccess } = useFeedback();
  const [suggestedAmount] = useState(() => suggestFeeAmount(getDocument(), job, kind));
  const form = useRecordForm({
    schema: feeSchema,
    defaultValues: { amount: suggestedAmount },
    errorFields: { totalTooLarge: 'amount' },
  });

  async function closeForm() {
    navigation.goBack();
    if (kind === 'cancellation') await invoiceJob(job.id, 'invoice');
    else showSuccess('Trip fee charged', () => commit(undoJobFee, job));
  }

  const chargeFee = () =>
    form.submit(({ amount }) => commit(chargeJobFee, { jobId: job.id, kind, amount }), {
      onSaved: closeForm,
    });

  return (
    <FormScreen
      form={form}
      title={FEE_DESCRIPTIONS[kind]}
      footer={<Button label={FEE_TEXTS[kind].action} onPress={chargeFee} />}
    >
      <CustomerCard customerId={job.customerId} detail={job.address} />
      <MoneyField
        control={form.control}
        name="amount"
        label="Fee"
        hint={FEE_TEXTS[kind].hint}
        isLarge
        autoFocus={suggestedAmount === undefined}
      />
      <FeeSummary control={form.control} job={job} kind={kind} />
    </FormScreen>
  );
}
