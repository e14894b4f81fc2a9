import { upsertRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Job } from '../schemas/job';

/** Returns the entries of fields whose value differs from that of job. */
export function getChangedFields(job: Job, fields: Partial<Job>): Partial<Job> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(job[name as keyof Job]),
  );
  return Object.fromEntries(changedEntries);
}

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
  const changes = getChangedFields(job, fields);
  return replaceJobs(document, Object.keys(changes).length > 0 ? [{ ...job, ...changes }] : []);
}
