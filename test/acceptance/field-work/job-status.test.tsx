import { screen } from '@testing-library/react-native';

import { createInvoice, createQuote } from '@/test/helpers/factories';
import { renderJobDetail } from '@/test/helpers/job-screens';
import { pressControl, pressMenuItem } from '@/test/helpers/screen-actions';

function expectStatus(label) {
  expect(screen.getByLabelText(`Status: ${label}`)).toBeOnTheScreen();
}

test('Start and Complete advance the job', async () => {
  await renderJobDetail();

  await pressControl('Start job');
  expectStatus('In progress');

  await pressControl('Complete job');
  expectStatus('Completed');
});

test.each([
  ['Start job', 'scheduled', 'Scheduled'],
  ['Complete job', 'in_progress', 'In progress'],
])('Undo reverses %s', async (buttonName, status, expectedLabel) => {
  await renderJobDetail({ status });
  await pressControl(buttonName);

  await pressControl('Undo');

  expectStatus(expectedLabel);
});

test('Start and complete completes a scheduled job', async () => {
  await renderJobDetail();

  await pressMenuItem(/^Start and complete/);

  expectStatus('Completed');
});

test('a completed job can be reopened before it is invoiced', async () => {
  await renderJobDetail({ status: 'completed' });

  await pressMenuItem('Reopen job');

  expectStatus('In progress');
});

describe('an invoiced job', () => {
  function renderInvoicedJob() {
    const invoices = [createInvoice({ jobId: 'job-1' })];
    return renderJobDetail({ status: 'completed', invoiceId: 'invoice-1' }, { invoices });
  }

  test('offers no price change', async () => {
    await renderInvoicedJob();

    expect(screen.queryByRole('button', { name: 'Edit price' })).toBeNull();
  });

  test('cannot be reopened', async () => {
    await renderInvoicedJob();

    await pressControl('More actions');

    expect(screen.queryByRole('button', { name: 'Reopen job' })).toBeNull();
  });
});

test('declining the confirmation keeps the job', async () => {
  const { services } = await renderJobDetail();
  services.dialogs.queueAnswer(false);

  await pressMenuItem('Cancel job');

  expectStatus('Scheduled');
});

test('Undo returns a cancelled job to its previous status', async () => {
  await renderJobDetail({ status: 'in_progress' });
  await pressMenuItem('Cancel job');

  await pressControl('Undo');

  expectStatus('In progress');
});

test('a cancelled job can be put back on the schedule', async () => {
  await renderJobDetail({ status: 'cancelled' });

  await pressControl('Put back on schedule');

  expectStatus('Scheduled');
});

test('a failed save leaves the status unchanged', async () => {
  const { services } = await renderJobDetail();
  services.keyValueStore.faults.isWriteFailing = true;

  await pressControl('Start job');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expectStatus('Scheduled');
});

test('a job opens the quote that it came from', async () => {
  const quotes = [createQuote({ status: 'converted', jobId: 'job-1' })];
  await renderJobDetail({ quoteId: 'quote-1' }, { quotes });

  await pressControl('From quote Q-0001');

  expect(screen.getByRole('heading', { name: 'Quote Q-0001' })).toBeOnTheScreen();
});
