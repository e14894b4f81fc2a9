import { type Control, useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { useFormatter } from '@/context/FormatterProvider';
import { getPlannedDates, type JobInput } from '@/domain/jobs/job-input';

import { REPEAT_OPTIONS, VISIT_COUNT_OPTIONS } from './job-options';

export function RepeatFields({ control }: { control: Control<JobInput> }) {
  const { formatDate } = useFormatter();
  const [date, repeat, visitCount] = useWatch({ control, name: ['date', 'repeat', 'visitCount'] });
  const lastDate = getPlannedDates({ date, repeat, visitCount }).at(-1) ?? date;

  return (
    <>
      <ChoiceField control={control} name="repeat" label="Repeat" options={REPEAT_OPTIONS} />
      {repeat !== 'none' && (
        <ChoiceField
          control={control}
          name="visitCount"
          label="Number of visits"
          options={VISIT_COUNT_OPTIONS}
          hint={`The last visit is on ${formatDate(lastDate)}.`}
        />
      )}
    </>
  );
}
