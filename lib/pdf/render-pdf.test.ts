import {
  createCustomer,
  createDocument,
  createInvoice,
  createJob,
  createLineItem,
  createPayment,
  createProfile,
  createQuote,
  createRefund,
  createTruck,
} from '@/test/helpers/factories';
import { getHtmlText, renderPdfHtml } from '@/test/helpers/render-pdf-html';

const QUOTE = { kind: 'quote', quoteId: 'quote-1' };
const INVOICE = { kind: 'invoice', invoiceId: 'invoice-1' };
const RECEIPT = { kind: 'receipt', paymentId: 'payment-1' };

async function renderRecords(source, records, options = {}) {
  const document = createDocument({ customers: [createCustomer()], ...records });
  const pdf = await renderPdfHtml(document, source, options);
  return { ...pdf, text: getHtmlText(pdf.html) };
}

describe('quote', () => {
  test('prints the terms that were signed, not the current ones', async () => {
    const signature = {
      name: 'D. Whitfield',
      date: '2027-03-22',
      imageUri: 'signature.png',
      terms: 'No paint.',
    };

    const { text, html } = await renderRecords(
      QUOTE,
      {
        profile: createProfile({ quoteTerms: 'New terms.' }),
        quotes: [createQuote({ signature })],
      },
      { imageNames: ['signature.png'] },
    );

    expect(text).toContain('Terms No paint. Accepted by D. Whitfield Signed Mar 22, 2027');
    expect(html).toContain('alt="Signature" src="data:image/png;base64,');
  });

  test('rejects when the quote no longer exists', async () => {
    await expect(renderRecords(QUOTE, {})).rejects.toMatchObject({ code: 'recordNotFound' });
  });
});

describe('invoice', () => {
  const job = createJob({
    status: 'completed',
    invoiceId: 'invoice-1',
    notes: 'Gate code 4417',
    photos: [{ imageUri: 'photo.jpg', stage: 'before' }],
  });
  const invoices = [createInvoice({ jobId: 'job-1' })];

  test('lists deposits, payments, refunds and the write-off down to the balance', async () => {
    const { text } = await renderRecords(INVOICE, {
      jobs: [job],
      invoices: [
        createInvoice({
          jobId: 'job-1',
          status: 'partial',
          writeOff: { amount: 18000, date: '2027-03-22' },
        }),
      ],
      payments: [
        createPayment(),
        createPayment({
          id: 'deposit-1',
          jobId: 'job-1',
          amount: 5000,
          date: '2027-03-10',
          method: 'card',
        }),
      ],
      refunds: [createRefund({ amount: 2000 })],
    });

    expect(text).toContain(
      'Total $330.00 Deposit Mar 10, card −$50.00 Paid Mar 15, cash −$100.00 Credit Mar 20 −$20.00 ' +
        'Refund paid Mar 20, cash $20.00 Written off Mar 22 −$180.00 Balance due $0.00',
    );
  });

  test('prints the tax id, the PO number and the exemption', async () => {
    const { text } = await renderRecords(INVOICE, {
      profile: createProfile({ taxId: '12-3456789' }),
      invoices: [createInvoice({ poNumber: 'PO-8812', taxExempt: true })],
    });

    expect(text).toMatch(/Tax ID 12-3456789 .* PO number PO-8812 .* Tax Exempt/);
  });

  test('keeps the bill-to name as issued', async () => {
    const { text } = await renderRecords(INVOICE, {
      invoices: [createInvoice({ billToName: 'Dana Marsh' })],
    });

    expect(text).toContain('Bill to Dana Marsh');
  });

  test('never prints the notes of the job', async () => {
    expect((await renderRecords(INVOICE, { jobs: [job], invoices })).html).not.toContain(
      'Gate code',
    );
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with printsPhotos %s has %i photos', async (printsPhotos, expectedCount) => {
    const records = { jobs: [{ ...job, printsPhotos }], invoices };

    const { html } = await renderRecords(INVOICE, records, { imageNames: ['photo.jpg'] });

    expect(html.match(/data:image\/jpeg/g) ?? []).toHaveLength(expectedCount);
  });

  test('does not ask for payment when it is void', async () => {
    const { text } = await renderRecords(INVOICE, {
      profile: createProfile({ paymentLink: 'https://pay.example.com/haul' }),
      invoices: [createInvoice({ status: 'void' })],
    });

    expect(text).toContain('INV-0001 Void');
    expect(text).not.toContain('How to pay');
  });

  describe('whose number has slashes', () => {
    const records = { invoices: [createInvoice({ number: 'HC/27/0001' })] };

    test('prints the number unchanged', async () => {
      expect((await renderRecords(INVOICE, records)).text).toContain('HC/27/0001');
    });

    test('has hyphens in its file name', async () => {
      expect((await renderRecords(INVOICE, records)).fileName).toBe('HC-27-0001.pdf');
    });
  });

  test('escapes every text that the user typed', async () => {
    const text = '<oak>';

    const { html } = await renderRecords(INVOICE, {
      profile: createProfile({
        name: text,
        address: text,
        taxId: text,
        paymentInstructions: text,
        paymentLink: text,
      }),
      invoices: [
        createInvoice({
          number: text,
          billToName: text,
          poNumber: text,
          notes: text,
          lines: [createLineItem({ description: text, unit: text })],
        }),
      ],
    });

    expect(html).not.toContain('<oak>');
  });
});

describe('receipt', () => {
  test('describes a deposit by its pickup', async () => {
    const payments = [createPayment({ invoiceId: null, jobId: 'job-1' })];

    const { text } = await renderRecords(RECEIPT, { jobs: [createJob()], payments });

    expect(text).toMatch(/Deposit for pickup on Mar 23, 2027 .* Total received \$100\.00$/);
  });
});

describe('truck schedule', () => {
  test('prints the notes for the crew and no prices', async () => {
    const { text } = await renderRecords(
      { kind: 'truckSchedule', truckId: 'truck-1', date: '2027-03-23' },
      {
        trucks: [createTruck()],
        jobs: [createJob({ truckId: 'truck-1', notes: 'Gate code 4417' })],
      },
    );

    expect(text).toContain(
      'Dana Whitfield 418 Alder St, Springfield (555) 010-0111 Load: Junk removal Notes: Gate code 4417',
    );
    expect(text).not.toContain('$');
  });
});
