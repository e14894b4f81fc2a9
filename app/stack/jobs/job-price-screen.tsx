import { JobPriceForm } from '@/components/jobs/form/JobPriceForm';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { findRecord } from '@/domain/records';
import { useDocumentValue } from '@/hooks/useDocument';

export function JobPriceScreen({ route }: StackScreenProps<'JobPrice'>) {
  const job = useDocumentValue(({ jobs }) => findRecord(jobs, route.params.jobId));
  if (!job) return <MissingRecordScreen recordName="Job" />;
  return <JobPriceForm job={job} nextStep={route.params.nextStep} />;
}
