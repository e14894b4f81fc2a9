import { useState } from 'react';

import { JobForm } from '@/components/jobs/form/JobForm';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useServices } from '@/context/services-context';
import { toDateTimeString } from '@/domain/dates';
import { toJobInput } from '@/domain/jobs/job-input';
import { getNewJobInput } from '@/domain/jobs/new-job-input';
import { useDocumentGetter } from '@/hooks/useDocument';
import { useRecord } from '@/hooks/useRecord';
import { useRecordId } from '@/hooks/useRecordId';

export function JobFormScreen({ route }: StackScreenProps<'JobForm'>) {
  const { jobId } = route.params;
  const { clock } = useServices();
  const getDocument = useDocumentGetter();
  const id = useRecordId(jobId);
  const job = useRecord('jobs', jobId);
  const [initialInput] = useState(() =>
    job
      ? toJobInput(job)
      : getNewJobInput(getDocument(), id, route.params, toDateTimeString(clock.getNow())),
  );

  if (jobId && !job) return <MissingRecordScreen recordName="Job" />;
  return <JobForm job={job} initialInput={initialInput} />;
}
