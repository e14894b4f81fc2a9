import type { JobPhoto } from '@/domain/schemas/job';

export const PHOTO_STAGES: JobPhoto['stage'][] = ['before', 'after'];

export const PHOTO_STAGE_LABELS: Record<JobPhoto['stage'], string> = {
  before: 'Before',
  after: 'After',
};
