import type { Control } from 'react-hook-form';

import { Columns } from '@/components/ui/Columns';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { DateField } from '@/components/ui/fields/DateField';
import { TimeField } from '@/components/ui/fields/TimeField';
import type { JobInput } from '@/domain/jobs/job-input';

import { getArrivalWindowOptions, getDurationOptions } from './job-options';

interface JobTimeFieldsProps {
  control: Control<JobInput>;
  /** Added to the options, since a stored job can have any number of minutes. */
  storedMinutes: Pick<JobInput, 'durationMin' | 'arrivalWindowMin'>;
}

export function JobTimeFields({ control, storedMinutes }: JobTimeFieldsProps) {
  return (
    <>
      <Columns>
        <DateField control={control} name="date" label="Date" />
        <TimeField control={control} name="time" label="Start time" />
      </Columns>
      <Columns>
        <ChoiceField
          control={control}
          name="durationMin"
          label="Duration"
          options={getDurationOptions(storedMinutes.durationMin)}
        />
        <ChoiceField
          control={control}
          name="arrivalWindowMin"
          label="Arrival window"
          options={getArrivalWindowOptions(storedMinutes.arrivalWindowMin)}
        />
      </Columns>
    </>
  );
}
