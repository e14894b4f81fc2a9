import { Columns } from '@/components/ui/Columns';
import { Divider } from '@/components/ui/Divider';
import { SectionCard } from '@/components/ui/SectionCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePhotoPicker } from '@/components/ui/usePhotoPicker';
import { MAX_PHOTOS_PER_JOB } from '@/constants/limits';
import { assertPhotoCapacity, saveJobPhoto, setJobPrintsPhotos } from '@/domain/jobs/job-photos';
import type { Job, JobPhoto } from '@/domain/schemas/job';
import { useCommit } from '@/hooks/useCommit';
import { useFeedback } from '@/hooks/useFeedback';

import { PHOTO_STAGES } from './photo-stages';
import { PhotoStrip } from './PhotoStrip';

export function JobPhotosCard({ job }: { job: Job }) {
  const commit = useCommit();
  const { runAction } = useFeedback();
  const pickPhoto = usePhotoPicker();

  async function addPhoto(stage: JobPhoto['stage']) {
    // The limit is checked before the camera opens, so that no photo is taken and then rejected.
    assertPhotoCapacity(job);
    await pickPhoto({
      title: `Add ${stage} photo`,
      onPick: (imageUri) =>
        runAction(() => commit(saveJobPhoto, { jobId: job.id, photo: { imageUri, stage } }), {
          successMessage: 'Photo added',
        }),
    });
  }

  const photoStrips = PHOTO_STAGES.map((stage) => (
    <PhotoStrip
      key={stage}
      job={job}
      stage={stage}
      onAdd={() => runAction(() => addPhoto(stage))}
    />
  ));

  if (job.photos.length === 0) {
    return (
      <SectionCard title="Photos">
        <Columns>{photoStrips}</Columns>
      </SectionCard>
    );
  }
  return (
    <SectionCard title="Photos" detail={`${job.photos.length} of ${MAX_PHOTOS_PER_JOB}`}>
      {photoStrips}
      <Divider />
      <SwitchRow
        label="Print on invoice"
        value={job.printsPhotos}
        onChange={(printsPhotos) =>
          runAction(() => commit(setJobPrintsPhotos, { jobId: job.id, printsPhotos }))
        }
      />
    </SectionCard>
  );
}
