import { mergeChanges } from '../record-changes';
import { upsertRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Job } from '../schemas/job';

/** Replaces jobs by id. Returns document itself when changedJobs is empty. */
export function replaceJobs(document: BusinessDocument, changedJobs: Job[]): BusinessDocument {
  if (changedJobs.length === 0) return document;
  return { ...document, jobs: changedJobs.reduce(upsertRecord, document.jobs) };
}

/** Returns document itself when job already has these values. */
export function updateJob(
  document: BusinessDocument,
  job: Job,
  fields: Partial<Job>,
): BusinessDocument {
  const nextJob = mergeChanges(job, fields);
  return nextJob === job ? document : replaceJobs(document, [nextJob]);
}
