import { JobFeeForm } from '@/components/jobs/form/JobFeeForm';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useRecord } from '@/hooks/useRecord';

export function JobFeeScreen({ route }: StackScreenProps<'JobFee'>) {
  const job = useRecord('jobs', route.params.jobId);
  if (!job) return <MissingRecordScreen recordName="Job" />;
  return <JobFeeForm job={job} kind={route.params.kind} />;
}
