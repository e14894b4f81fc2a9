import { screen } from '@testing-library/react-native';

import { createDeposit } from '@/test/helpers/billing-factories';
import { createLineItem } from '@/test/helpers/factories';
import { renderJobDetail } from '@/test/helpers/job-screens';
import { countPresses, pressControl, pressMenuItem, typeText } from '@/test/helpers/screen-actions';

describe('completing a job', () => {
  test('a job in progress reaches the payment form in 2 taps', async () => {
    await renderJobDetail({ status: 'in_progress' });

    const pressCount = await countPresses(async () => {
      await pressControl('Complete job');
      await pressControl('Take payment');
    });

    expect(pressCount).toBe(2);
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('330.00');
  });

  test('a job in progress is paid in full in 3 taps', async () => {
    const { readSavedDocument } = await renderJobDetail({ status: 'in_progress' });

    const pressCount = await countPresses(async () => {
      await pressControl('Complete job');
      await pressControl('Take payment');
      await pressControl('Save payment');
    });

    expect(pressCount).toBe(3);
    expect((await readSavedDocument()).invoices).toMatchObject([{ total: 33000, status: 'paid' }]);
  });

  test('Undo does not reverse Complete once the job is invoiced', async () => {
    const { readSavedJobs } = await renderJobDetail({ status: 'in_progress' });
    await pressControl('Complete job');
    await pressControl('Take payment');

    await pressControl('Undo');

    expect(screen.getByText(/^This job has been invoiced/)).toBeOnTheScreen();
    expect((await readSavedJobs())[0].status).toBe('completed');
  });

  test('Take payment on a job without lines opens the load picker first', async () => {
    await renderJobDetail({ status: 'completed', lines: [] });

    await pressControl('Take payment');
    await pressControl('1/2 truck load');
    await pressControl('Save and take payment');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('350.00');
  });

  test('an invoice is not created without a line', async () => {
    await renderJobDetail({ status: 'completed', lines: [] });

    await pressControl('Create invoice');
    await pressControl('Save and create invoice');

    expect(screen.getByText('Choose a load size or add a line.')).toBeOnTheScreen();
  });

  test('a price changed on site is invoiced with its discount and tax', async () => {
    const lines = [createLineItem({ unitPrice: 40000 })];
    const app = await renderJobDetail({ status: 'completed', lines, taxRatePct: 10 });

    await pressControl('Edit price');
    await typeText('Discount', '40');
    await pressControl('Save price');
    await pressControl('Create invoice');

    expect((await app.readSavedDocument()).invoices).toMatchObject([{ total: 39600 }]);
  });

  test('the time on site can be corrected', async () => {
    const { readSavedJobs } = await renderJobDetail({ status: 'completed' });

    await pressControl('Less time on site');
    await pressControl('Less time on site');

    expect((await readSavedJobs())[0].durationMin).toBe(90);
  });
});

describe('a trip fee', () => {
  async function chargeTripFee(amountText) {
    await pressMenuItem(/^Charge a trip fee/);
    await typeText('Fee', amountText);
    await pressControl('Charge trip fee');
  }

  test('completes the job with that one line', async () => {
    const { readSavedJobs } = await renderJobDetail();

    await chargeTripFee('75');

    expect(await readSavedJobs()).toMatchObject([
      { status: 'completed', lines: [{ description: 'Trip fee', unitPrice: 7500 }] },
    ]);
  });

  test('can be undone', async () => {
    const { readSavedJobs } = await renderJobDetail();
    await chargeTripFee('75');

    await pressControl('Undo');

    expect(await readSavedJobs()).toMatchObject([
      { status: 'scheduled', lines: [{ unitPrice: 33000 }] },
    ]);
  });

  test('requires an amount above zero', async () => {
    await renderJobDetail();

    await chargeTripFee('0');

    expect(screen.getByText('Enter more than zero.')).toBeOnTheScreen();
  });
});

describe('cancelling a job with a deposit', () => {
  const payments = [createDeposit({ amount: 11000 })];

  test('refunds the deposit and then cancels', async () => {
    const { readSavedDocument } = await renderJobDetail({}, { payments });

    await pressMenuItem('Cancel job');
    await pressControl(/^Refund the deposit/);
    await pressControl('Save refund');

    expect(await readSavedDocument()).toMatchObject({
      jobs: [{ status: 'cancelled' }],
      refunds: [{ jobId: 'job-1', amount: 11000 }],
    });
  });

  test('keeps the job when only part of the deposit is refunded', async () => {
    await renderJobDetail({}, { payments });

    await pressMenuItem('Cancel job');
    await pressControl(/^Refund the deposit/);
    await typeText('Amount', '60');
    await pressControl('Save refund');

    expect(screen.getByText('This job holds a $50.00 deposit')).toBeOnTheScreen();
  });

  test('charges a cancellation fee that the deposit pays', async () => {
    const { readSavedDocument } = await renderJobDetail({ taxRatePct: 10 }, { payments });

    await pressMenuItem('Cancel job');
    await pressControl(/^Charge a cancellation fee/);
    await pressControl('Charge and invoice');

    expect(await readSavedDocument()).toMatchObject({
      jobs: [{ status: 'completed' }],
      invoices: [{ status: 'paid', total: 11000, lines: [{ description: 'Cancellation fee' }] }],
    });
  });
});
