import { JobPriceForm } from '@/components/jobs/form/JobPriceForm';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useRecord } from '@/hooks/useRecord';

export function JobPriceScreen({ route }: StackScreenProps<'JobPrice'>) {
  const job = useRecord('jobs', route.params.jobId);
  if (!job) return <MissingRecordScreen recordName="Job" />;
  return <JobPriceForm job={job} nextStep={route.params.nextStep} />;
}
