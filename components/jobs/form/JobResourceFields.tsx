import { CrewField } from '@/components/fleet/CrewField';
import { TruckField } from '@/components/fleet/TruckField';
import type { JobInput } from '@/domain/jobs/job-input';
import { getCrewForTruck } from '@/domain/jobs/truck-crew';
import { useDocumentGetter } from '@/hooks/useDocument';
import type { RecordForm } from '@/hooks/useRecordForm';

export function JobResourceFields({ form }: { form: RecordForm<JobInput> }) {
  const getDocument = useDocumentGetter();

  function applyTruckCrew(truckId: string, previousTruckId: string | null) {
    const input = { ...form.getValues(), truckId };
    form.changeValue('crewIds', getCrewForTruck(getDocument(), input, previousTruckId));
  }

  return (
    <>
      <TruckField control={form.control} name="truckId" onTruckChange={applyTruckCrew} />
      <CrewField control={form.control} name="crewIds" />
    </>
  );
}
