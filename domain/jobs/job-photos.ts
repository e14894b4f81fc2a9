import { MAX_PHOTOS_PER_JOB } from '@/constants/limits';

import { DomainError } from '../errors/domain-error';
import { getRecord } from '../records';
import type { Rule } from '../rule';
import type { Job, JobPhoto } from '../schemas/job';
import { updateJob } from './job-changes';

export function assertPhotoCapacity({ id, photos }: Job): void {
  if (photos.length < MAX_PHOTOS_PER_JOB) return;
  throw new DomainError(
    'tooManyJobPhotos',
    `photoCount (${photos.length}) of job ${id} is at the limit of ${MAX_PHOTOS_PER_JOB}`,
    {},
  );
}

/** Adds photo, or changes the stage of the photo with the same imageUri. */
export const saveJobPhoto: Rule<{ jobId: string; photo: JobPhoto }> = (
  document,
  { jobId, photo },
) => {
  const job = getRecord(document.jobs, jobId);
  const index = job.photos.findIndex(({ imageUri }) => imageUri === photo.imageUri);
  if (index === -1) assertPhotoCapacity(job);
  const photos = job.photos.slice();
  photos[index === -1 ? photos.length : index] = photo;
  return updateJob(document, job, { photos });
};

export const removeJobPhoto: Rule<{ jobId: string; imageUri: string }> = (
  document,
  { jobId, imageUri },
) => {
  const job = getRecord(document.jobs, jobId);
  const photos = job.photos.filter((photo) => photo.imageUri !== imageUri);
  return updateJob(document, job, { photos });
};

export const setJobPrintsPhotos: Rule<{ jobId: string; printsPhotos: boolean }> = (
  document,
  { jobId, printsPhotos },
) => updateJob(document, getRecord(document.jobs, jobId), { printsPhotos });
