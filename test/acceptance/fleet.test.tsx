import { screen } from '@testing-library/react-native';

import { createCrewMember, createDocument, createJob, createTruck } from '@/test/helpers/factories';
import { renderJobDetail } from '@/test/helpers/job-screens';
import { renderApp } from '@/test/helpers/render-app';
import { createScheduleDocument } from '@/test/helpers/schedule-screens';
import { pressControl, pressMenuItem, typeText } from '@/test/helpers/screen-actions';

async function renderTeam(document = createScheduleDocument()) {
  const app = await renderApp({ document });
  await pressControl('Team & Trucks');
  return app;
}

async function renderNewJobForm(documentOverrides = {}) {
  const app = await renderApp({
    document: createScheduleDocument({ jobs: [], ...documentOverrides }),
  });
  await pressControl('New job');
  await pressControl('Dana Whitfield');
  return app;
}

test('adds the first crew member from the empty state', async () => {
  await renderTeam(createDocument());

  await pressControl('Add a crew member');
  await typeText('Name', 'Jess');
  await typeText('Role', 'Driver');
  await typeText('Phone', '555 0100');
  await pressControl('Save crew member');

  expect(screen.getByRole('button', { name: 'Jess' })).toHaveTextContent(/Driver · 555 0100/);
});

test('adds a truck with its plate, capacity and renewal date', async () => {
  const { pickDateTime, readSavedDocument } = await renderTeam(createDocument());
  await pressControl('Trucks');

  await pressControl('Add a truck');
  await typeText('Name', 'Big Green');
  await typeText('Plate', '7HX 204');
  await typeText('Capacity', '12,5');
  await pickDateTime('Registration due', new Date(2027, 8, 1, 12));
  await pressControl('Save truck');

  expect((await readSavedDocument()).trucks).toMatchObject([
    {
      name: 'Big Green',
      plate: '7HX 204',
      capacityYd3: 12.5,
      registrationDueDate: '2027-09-01',
      active: true,
    },
  ]);
});

test('requires a name', async () => {
  await renderTeam();

  await pressControl('New crew member');
  await pressControl('Save crew member');

  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
});

test('edits a crew member', async () => {
  await renderTeam();
  await pressControl('Marcus');

  await pressControl('Edit crew member');
  await typeText('Name', 'Marcus Hill');
  await pressControl('Save crew member');

  expect(screen.getByRole('heading', { name: 'Marcus Hill' })).toBeOnTheScreen();
});

test('deactivating a truck lists its upcoming jobs and can be declined', async () => {
  const { services, readSavedDocument } = await renderTeam();
  await pressControl('Trucks');
  await pressControl('Truck 1');
  services.dialogs.queueAnswer(false);

  await pressMenuItem('Deactivate');

  expect(services.dialogs.confirmations[0].message).toMatch(
    /2 upcoming jobs.*\n\nToday, 10:30\sAM · Dana Whitfield\nMar 25, 8:00\sAM · Sam Ito$/,
  );
  expect((await readSavedDocument()).trucks[0].active).toBe(true);
});

test('deactivates a crew member without upcoming jobs with no confirmation', async () => {
  const { services } = await renderTeam(
    createScheduleDocument({ jobs: [createJob({ crewIds: ['crew-1'], status: 'completed' })] }),
  );
  await pressControl('Marcus');

  await pressMenuItem('Deactivate');
  await pressControl('Back');

  expect(services.dialogs.confirmations).toEqual([]);
  expect(screen.getByRole('button', { name: 'Marcus' })).toHaveTextContent(/Inactive/);
});

test('reactivates a crew member', async () => {
  const { readSavedDocument } = await renderTeam(
    createDocument({ crewMembers: [createCrewMember({ active: false })] }),
  );
  await pressControl('Marcus');

  await pressControl('Reactivate');

  expect((await readSavedDocument()).crewMembers[0].active).toBe(true);
});

test('a new job offers only active trucks and crew members', async () => {
  await renderNewJobForm({
    trucks: [createTruck({ active: false })],
    crewMembers: [createCrewMember({ active: false })],
  });

  expect(screen.queryByRole('checkbox', { name: /Truck 1|Marcus/ })).toBeNull();
});

test('an inactive truck stays selectable on the job that has it', async () => {
  await renderJobDetail({ truckId: 'truck-1' }, { trucks: [createTruck({ active: false })] });
  await pressMenuItem(/^Edit/);

  await pressControl('Truck 1 (inactive)');

  expect(screen.getByRole('checkbox', { name: 'Truck 1 (inactive)' })).not.toBeChecked();
});

test('a truck and a crew member added inside the job form are assigned, and the form is kept', async () => {
  const { readSavedDocument } = await renderNewJobForm();
  await typeText('Notes for the crew', 'Side gate');
  await pressControl('Marcus');

  await pressControl('New truck');
  await typeText('Name', 'Trailer');
  await pressControl('Save truck');
  await pressControl('New crew member');
  await typeText('Name', 'Jess');
  await pressControl('Save crew member');
  await pressControl('Save job');

  const { jobs, trucks, crewMembers } = await readSavedDocument();
  expect(jobs).toMatchObject([
    { notes: 'Side gate', truckId: trucks[2].id, crewIds: ['crew-1', crewMembers[2].id] },
  ]);
});

test('the job form collapses a large fleet until Show all is tapped', async () => {
  const trucks = Array.from({ length: 20 }, (_, index) =>
    createTruck({ id: `truck-${index + 1}`, name: `Truck ${index + 1}` }),
  );
  await renderNewJobForm({ trucks });
  expect(screen.getAllByRole('checkbox', { name: /^Truck / })).toHaveLength(8);

  await pressControl('Show all 20');

  expect(screen.getAllByRole('checkbox', { name: /^Truck / })).toHaveLength(20);
});
