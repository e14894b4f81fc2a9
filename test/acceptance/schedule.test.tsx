import { screen } from '@testing-library/react-native';

import { renderSchedule } from '@/test/helpers/schedule-screens';
import { openTab, pressControl } from '@/test/helpers/screen-actions';

function getVisibleCustomerNames() {
  return screen
    .queryAllByText(/^(Dana Whitfield|Rita Okafor|Sam Ito)$/)
    .map(({ props }) => props.children);
}

function getStripLabels() {
  return screen
    .getAllByRole('tab', { name: /, \d+ jobs?$/ })
    .map(({ props }) => props.accessibilityLabel);
}

function expectSelectedDay(name) {
  expect(screen.getByRole('tab', { name })).toBeSelected();
}

test('the week strip counts the jobs of each day', async () => {
  await renderSchedule();

  expect(getStripLabels()).toEqual([
    'Sunday, March 21, 0 jobs',
    'Monday, March 22, 0 jobs',
    'Tuesday, March 23, today, 2 jobs',
    'Wednesday, March 24, 0 jobs',
    'Thursday, March 25, 1 job',
    'Friday, March 26, 0 jobs',
    'Saturday, March 27, 0 jobs',
  ]);
});

test('the week starts on the first weekday of the region', async () => {
  await renderSchedule({}, { region: { firstWeekday: 1 } });

  expect(getStripLabels()[0]).toBe('Monday, March 22, 0 jobs');
});

test('selecting a day shows only its jobs', async () => {
  await renderSchedule();

  await pressControl(/^Thursday, March 25/);

  expect(getVisibleCustomerNames()).toEqual(['Sam Ito']);
});

test('the week view groups jobs under their dates', async () => {
  await renderSchedule();

  await pressControl('Week');

  expect(
    screen.getAllByRole('heading', { name: /March/ }).map(({ props }) => props.children),
  ).toEqual(['Today · Tuesday, March 23', 'Thursday, March 25']);
  expect(getVisibleCustomerNames()).toEqual(['Dana Whitfield', 'Rita Okafor', 'Sam Ito']);
});

test('Next week keeps the weekday, and Today returns', async () => {
  await renderSchedule();

  await pressControl('Next week');
  expectSelectedDay(/^Tuesday, March 30/);

  await pressControl('Back to today');
  expectSelectedDay(/^Tuesday, March 23/);
});

test('the month button jumps to a date', async () => {
  const { pickDateTime } = await renderSchedule();

  await pickDateTime('Go to date', new Date(2027, 11, 31, 12));

  expect(screen.getByText('December 2027')).toBeOnTheScreen();
  expectSelectedDay(/^Friday, December 31/);
});

test('the selection follows today past midnight', async () => {
  const { setNow } = await renderSchedule();

  await setNow(new Date(2027, 2, 24, 0, 0));

  expectSelectedDay(/^Wednesday, March 24, today/);
});

test('the Dashboard’s pickups tile selects today', async () => {
  await renderSchedule();
  await pressControl('Next week');

  await openTab('Dashboard');
  await pressControl(/^Today’s pickups/);

  expectSelectedDay(/^Tuesday, March 23/);
});

test.each([
  ['Truck, All trucks', 'Truck 1', ['Dana Whitfield', 'Sam Ito']],
  ['Crew, All crew', 'Teo', ['Rita Okafor', 'Sam Ito']],
])('the filter "%s" set to %s shows %j', async (chipName, optionName, expectedNames) => {
  await renderSchedule();
  await pressControl('Week');

  await pressControl(chipName);
  await pressControl(optionName);

  expect(getVisibleCustomerNames()).toEqual(expectedNames);
});

test('a filter without matches is named and can be cleared', async () => {
  await renderSchedule();
  await pressControl(/^Thursday, March 25/);
  await pressControl('Crew, All crew');
  await pressControl('Marcus');
  expect(screen.getByText('No jobs for Marcus on this day.')).toBeOnTheScreen();

  await pressControl('Clear filters');

  expect(getVisibleCustomerNames()).toEqual(['Sam Ito']);
});

test('the add button books a job on the selected date', async () => {
  await renderSchedule();
  await pressControl(/^Friday, March 26/);

  await pressControl('New job');

  expect(screen.getByRole('button', { name: 'Date, Mar 26' })).toBeOnTheScreen();
});

test('an empty schedule offers to book a job', async () => {
  await renderSchedule({ jobs: [], trucks: [] });

  await pressControl('Book a job');

  expect(screen.getByRole('heading', { name: 'New job' })).toBeOnTheScreen();
});
