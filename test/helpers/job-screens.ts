import { createJob } from './factories';
import { renderWithCustomer } from './render-app';
import { openTab, pressControl } from './screen-actions';

/** Opens the job of Mar 23 from its customer, whose history lists jobs of every status. */
export async function openJobDetail() {
  await openTab('Customers');
  await pressControl(/Dana Whitfield/);
  await pressControl(/^Mar 23/);
}

/** Launches the app with one customer and one job, and opens that job. */
export async function renderJobDetail(jobOverrides = {}, documentOverrides = {}) {
  const app = await renderWithCustomer({ jobs: [createJob(jobOverrides)], ...documentOverrides });
  await openJobDetail();
  return { ...app, readSavedJobs: async () => (await app.readSavedDocument()).jobs };
}
