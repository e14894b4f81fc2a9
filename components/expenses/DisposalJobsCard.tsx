import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Divider } from '@/components/ui/Divider';
import { SwitchField } from '@/components/ui/fields/SwitchField';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import { listCandidateJobs, sumItemFees } from '@/domain/expenses/disposal-jobs';
import { type ExpenseInput, getSelectedJobIds } from '@/domain/expenses/expense-input';
import { formatCount } from '@/domain/formatter';
import { useDocument } from '@/hooks/useDocument';
import type { RecordForm } from '@/hooks/useRecordForm';

import { DisposalJobRow } from './DisposalJobRow';
import { ShareFields } from './ShareFields';

const EARLIER_DAY_STEP = 3;

export function DisposalJobsCard({ form }: { form: RecordForm<ExpenseInput> }) {
  const { control } = form;
  const document = useDocument();
  const { formatAmount } = useFormatter();
  const [earlierDayCount, setEarlierDayCount] = useState(0);
  const [id, date, truckId, jobIds] = useWatch({
    control,
    name: ['id', 'date', 'truckId', 'jobIds'],
  });
  const trip = { id, date, truckId };
  const selectedIds = getSelectedJobIds(document, { ...trip, jobIds });
  const jobs = listCandidateJobs(document, trip, { selectedIds, earlierDayCount });
  const itemFees = sumItemFees(document, selectedIds);
  const searchedDays =
    earlierDayCount === 0
      ? 'this day'
      : `this day or the ${formatCount(earlierDayCount, 'day')} before`;

  function toggleJob(jobId: string) {
    const nextIds = selectedIds.includes(jobId)
      ? selectedIds.filter((selectedId) => selectedId !== jobId)
      : [...selectedIds, jobId];
    const nextJobs = jobs.filter((job) => nextIds.includes(job.id));
    form.changeValues({ shareAmounts: [], jobIds: nextJobs.map((job) => job.id) });
  }

  return (
    <SectionCard
      title="Jobs on this run"
      action={{
        label: 'Earlier',
        accessibilityLabel: 'Show earlier jobs',
        onPress: () => setEarlierDayCount(earlierDayCount + EARLIER_DAY_STEP),
      }}
    >
      {jobs.length === 0 && <Text color="muted">No jobs on {searchedDays}.</Text>}
      {jobs.map((job) => (
        <DisposalJobRow
          key={job.id}
          job={job}
          isSelected={selectedIds.includes(job.id)}
          onToggle={() => toggleJob(job.id)}
        />
      ))}
      {selectedIds.length > 1 && (
        <>
          <Divider />
          <ShareFields form={form} jobIds={selectedIds} />
        </>
      )}
      {itemFees > 0 && (
        <>
          <Divider />
          <SwitchField
            control={control}
            name="includesItemFees"
            label="Ticket includes item fees"
            hint={`These jobs’ items have ${formatAmount(itemFees)} in disposal fees. Included fees aren’t counted twice.`}
          />
        </>
      )}
    </SectionCard>
  );
}
