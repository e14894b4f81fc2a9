import { CrewField } from '@/components/fleet/CrewField';
import { TruckField } from '@/components/fleet/TruckField';
import type { JobInput } from '@/domain/jobs/job-input';
import { suggestCrewIds } from '@/domain/jobs/truck-crew';
import { useDocumentGetter } from '@/hooks/useDocument';
import type { RecordForm } from '@/hooks/useRecordForm';

export function JobResourceFields({ form }: { form: RecordForm<JobInput> }) {
  const getDocument = useDocumentGetter();

  /** A crew is kept unless it is empty or is the suggestion for the previous truck. */
  function applyTruckCrew(truckId: string, previousTruckId: string | null) {
    const { date, crewIds } = form.getValues();
    const previousCrewIds = suggestCrewIds(getDocument(), previousTruckId, date);
    if (crewIds.length > 0 && crewIds.join() !== previousCrewIds.join()) return;
    const truckCrewIds = suggestCrewIds(getDocument(), truckId, date);
    if (truckCrewIds.length > 0) form.changeValue('crewIds', truckCrewIds);
  }

  return (
    <>
      <TruckField control={form.control} name="truckId" onTruckChange={applyTruckCrew} />
      <CrewField control={form.control} name="crewIds" />
    </>
  );
}
