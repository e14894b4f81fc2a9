import { JobFeeForm } from '@/components/jobs/form/JobFeeForm';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { findRecord } from '@/domain/records';
import { useDocumentValue } from '@/hooks/useDocument';

export function JobFeeScreen({ route }: StackScreenProps<'JobFee'>) {
  const job = useDocumentValue(({ jobs }) => findRecord(jobs, route.params.jobId));
  if (!job) return <MissingRecordScreen recordName="Job" />;
  return <JobFeeForm job={job} kind={route.params.kind} />;
}
