import { screen } from '@testing-library/react-native';

import { renderSchedule } from '@/test/helpers/schedule-screens';
import { pressControl } from '@/test/helpers/screen-actions';

async function chooseFirstTruck() {
  await pressControl('Share run sheet');
  await pressControl('Truck 1');
}

test('shares one truck’s day as text', async () => {
  const { services } = await renderSchedule();

  await chooseFirstTruck();
  await pressControl('Share as text');

  expect(services.shareSheet.sharedTexts[0].replace(/\u202f/g, ' ').split('\n')).toEqual([
    'Run sheet: Truck 1',
    'Tuesday, March 23',
    '',
    '1. 10:30 AM – 12:30 PM',
    'Dana Whitfield',
    '418 Alder St, Springfield',
    '(555) 010-0111',
    'Crew: Marcus',
    'Load: Junk removal',
    'Notes: Side gate',
  ]);
});

test('shares one truck’s day as a PDF without prices or other trucks’ jobs', async () => {
  const { services } = await renderSchedule();

  await chooseFirstTruck();
  await pressControl('Share as PDF');

  const [{ mimeType, text }] = services.shareSheet.sharedFiles;
  expect(mimeType).toBe('application/pdf');
  expect(text).toContain('Side gate');
  expect(text).not.toMatch(/Rita Okafor|330\.00/);
});

test('skips the choice of truck when only one has jobs', async () => {
  await renderSchedule();
  await pressControl(/^Thursday, March 25/);

  await pressControl('Share run sheet');

  expect(screen.getByRole('heading', { name: 'Run sheet: Truck 1' })).toBeOnTheScreen();
});

test('uses the truck of the filter', async () => {
  await renderSchedule();
  await pressControl('Truck, All trucks');
  await pressControl('Truck 2');

  await pressControl('Share run sheet');

  expect(screen.getByRole('heading', { name: 'Run sheet: Truck 2' })).toBeOnTheScreen();
});

test('explains that an empty day has no truck schedule', async () => {
  await renderSchedule({ jobs: [] });

  await pressControl('Share run sheet');

  expect(
    screen.getByText('There are no jobs on this day to put on a run sheet.'),
  ).toBeOnTheScreen();
});

test('reports a share sheet that fails to open', async () => {
  const { services } = await renderSchedule();
  services.shareSheet.isFailing = true;

  await chooseFirstTruck();
  await pressControl('Share as text');

  expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen();
});
