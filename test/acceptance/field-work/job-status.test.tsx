import { screen } from '@testing-library/react-native';

import { createInvoice, createQuote } from '@/test/helpers/factories';
import { renderJobDetail } from '@/test/helpers/job-screens';
import { tap, tapMenuItem } from '@/test/helpers/screen-actions';

function expectStatus(label) {
  expect(screen.getByLabelText(`Status: ${label}`)).toBeOnTheScreen();
}

test('Start and Complete advance the job', async () => {
  await renderJobDetail();

  await tap('Start job');
  expectStatus('In progress');

  await tap('Complete job');
  expectStatus('Completed');
});

test.each([
  ['Start job', 'scheduled', 'Scheduled'],
  ['Complete job', 'in_progress', 'In progress'],
])('Undo reverses %s', async (buttonName, status, expectedLabel) => {
  await renderJobDetail({ status });
  await tap(buttonName);

  await tap('Undo');

  expectStatus(expectedLabel);
});

test('Start and complete completes a scheduled job', async () => {
  await renderJobDetail();

  await tapMenuItem(/^Start and complete/);

  expectStatus('Completed');
});

test('a completed job can be reopened before it is invoiced', async () => {
  await renderJobDetail({ status: 'completed' });

  await tapMenuItem('Reopen job');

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

    await tap('More actions');

    expect(screen.queryByRole('button', { name: 'Reopen job' })).toBeNull();
  });
});

test('declining the confirmation keeps the job', async () => {
  const { services } = await renderJobDetail();
  services.dialogs.queueAnswer(false);

  await tapMenuItem('Cancel job');

  expectStatus('Scheduled');
});

test('Undo returns a cancelled job to its previous status', async () => {
  await renderJobDetail({ status: 'in_progress' });
  await tapMenuItem('Cancel job');

  await tap('Undo');

  expectStatus('In progress');
});

test('a cancelled job can be put back on the schedule', async () => {
  await renderJobDetail({ status: 'cancelled' });

  await tap('Put back on schedule');

  expectStatus('Scheduled');
});

test('a failed save leaves the status unchanged', async () => {
  const { services } = await renderJobDetail();
  services.keyValueStore.faults.isWriteFailing = true;

  await tap('Start job');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expectStatus('Scheduled');
});

test('a job opens the quote that it came from', async () => {
  const quotes = [createQuote({ status: 'converted', jobId: 'job-1' })];
  await renderJobDetail({ quoteId: 'quote-1' }, { quotes });

  await tap('From quote Q-0001');

  expect(screen.getByRole('heading', { name: 'Quote Q-0001' })).toBeOnTheScreen();
});
