import { renderWithCustomer } from '@/test/helpers/render-app';
import { chooseOption, pressControl, pressMenuItem } from '@/test/helpers/screen-actions';

const START = new Date(2027, 2, 23, 9, 43);

async function bookJobTwoMinutesAhead() {
  const app = await renderWithCustomer();
  await pressControl('New job');
  await pressControl('Dana Whitfield');
  await app.pickDateTime('Start time', START);
  await chooseOption('Reminder', 0);
  await pressControl('Save job');
  return app;
}

test('a reminder with no lead arrives at the start time', async () => {
  const { services, setNow } = await bookJobTwoMinutesAhead();

  await setNow(new Date(2027, 2, 23, 9, 42));
  expect(services.reminders.delivered).toEqual([]);

  await setNow(START);
  expect(services.reminders.delivered).toMatchObject([
    { fireAt: START, title: 'Pickup for Dana Whitfield' },
  ]);
});

test('a job cancelled before its start sends no reminder', async () => {
  const { services, setNow } = await bookJobTwoMinutesAhead();
  expect(services.reminders.getPending()).toHaveLength(1);

  await pressMenuItem(/^Cancel job/);
  await setNow(START);

  expect(services.reminders.delivered).toEqual([]);
});
