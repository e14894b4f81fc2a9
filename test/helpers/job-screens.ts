import { createCustomer, createDocument, createJob } from './factories';
import { renderApp } from './render-app';
import { openTab, tap } from './screen-actions';

/** Opens the job of Mar 23 from its customer, whose history lists jobs of every status. */
export async function openJobDetail() {
  await openTab('Customers');
  await tap(/Dana Whitfield/);
  await tap(/^Mar 23/);
}

/** Launches the app with one customer and one job, and opens that job. */
export async function renderJobDetail(jobOverrides = {}, documentOverrides = {}) {
  const document = createDocument({
    customers: [createCustomer()],
    jobs: [createJob(jobOverrides)],
    ...documentOverrides,
  });
  const app = await renderApp({ document });
  await openJobDetail();
  return { ...app, readSavedJobs: async () => (await app.readSavedDocument()).jobs };
}
