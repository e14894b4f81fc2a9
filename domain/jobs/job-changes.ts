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

/** Replaces jobs by id in one pass. Returns document itself when changedJobs is empty. */
export function replaceJobs(document: BusinessDocument, changedJobs: Job[]): BusinessDocument {
  if (changedJobs.length === 0) return document;
  const changedJobsById = new Map(changedJobs.map((job) => [job.id, job]));
  return { ...document, jobs: document.jobs.map((job) => changedJobsById.get(job.id) ?? job) };
}

/** Returns document itself when job already has these values. */
export function updateJob(
  document: BusinessDocument,
  job: Job,
  fields: Partial<Job>,
): BusinessDocument {
  const changes = getChangedFields(job, fields);
  if (Object.keys(changes).length === 0) return document;
  return { ...document, jobs: upsertRecord(document.jobs, { ...job, ...changes }) };
}
