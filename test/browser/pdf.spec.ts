import { expect, test } from '@playwright/test';

import {
  createCustomer,
  createDocument,
  createInvoice,
  createJob,
  createLineItem,
  createPayment,
  createProfile,
  createQuote,
  createTruck,
} from '@/test/helpers/factories';
import { printPdf } from '@/test/helpers/print-pdf';
import { renderPdfHtml } from '@/test/helpers/render-pdf-html';

const SOURCES = {
  Quote: { kind: 'quote', quoteId: 'quote-1' },
  Invoice: { kind: 'invoice', invoiceId: 'invoice-1' },
  Receipt: { kind: 'receipt', paymentId: 'payment-1' },
  Statement: {
    kind: 'statement',
    customerId: 'customer-1',
    range: { from: '2027-03-01', to: '2027-03-31' },
  },
  'Run sheet': { kind: 'truckSchedule', truckId: 'truck-1', date: '2027-03-23' },
};

function createBusiness(invoiceFields = {}) {
  return createDocument({
    profile: createProfile({ logoUri: 'logo.png', paymentLink: 'https://pay.example.com/haul' }),
    customers: [createCustomer()],
    trucks: [createTruck()],
    quotes: [createQuote()],
    jobs: [createJob({ truckId: 'truck-1' })],
    invoices: [createInvoice({ status: 'partial', ...invoiceFields })],
    payments: [createPayment()],
  });
}

async function printInvoice(page, invoiceFields, options = {}) {
  const { html } = await renderPdfHtml(createBusiness(invoiceFields), SOURCES.Invoice, options);
  return printPdf(page, html);
}

for (const [heading, source] of Object.entries(SOURCES)) {
  test(`the ${source.kind} prints on one page with the logo and business name`, async ({
    page,
  }) => {
    const { html } = await renderPdfHtml(createBusiness(), source, { imageNames: ['logo.png'] });

    const pdf = await printPdf(page, html);

    expect(pdf.pageTexts).toHaveLength(1);
    expect(pdf.firstPageImageCount).toBe(1);
    expect(pdf.text).toContain(`Haul Co ${heading}`);
    expect(pdf.text).toContain('Dana Whitfield');
  });

  test(`the ${source.kind} fits a 320 pt screen with long text and large amounts`, async ({
    page,
  }) => {
    const lines = [createLineItem({ description: 'W'.repeat(80), unitPrice: 999_999_999 })];
    const document = {
      ...createBusiness({ lines }),
      customers: [createCustomer({ name: 'W'.repeat(60) })],
    };
    await page.setViewportSize({ width: 294, height: 600 });

    await page.setContent((await renderPdfHtml(document, source)).html);

    expect(await page.locator('html').evaluate((element) => element.scrollWidth)).toBe(294);
  });
}

test('prints text only when the logo file is missing', async ({ page }) => {
  const pdf = await printInvoice(page, {});

  expect(pdf.firstPageImageCount).toBe(0);
  expect(pdf.text).toContain('Haul Co Invoice INV-0001');
});

test('uses the paper size of the region', async ({ page }) => {
  const letterPdf = await printInvoice(page, {}, { paperSize: 'letter' });
  const a4Pdf = await printInvoice(page, {}, { paperSize: 'a4' });

  expect(letterPdf.pageSize).toEqual({ width: 612, height: 792 });
  expect(a4Pdf.pageSize).toEqual({ width: 595, height: 842 });
});

test('prints 60 lines with no split row, the totals once and no blank page', async ({ page }) => {
  const longDescription = `Start ${'heavy oak '.repeat(59)}end.`;
  const descriptions = Array.from({ length: 60 }, (_, index) =>
    index === 14 ? longDescription : `Item ${index + 1}.`,
  );

  const pdf = await printInvoice(page, {
    lines: descriptions.map((description) => createLineItem({ description })),
  });

  for (const description of descriptions) {
    expect(
      pdf.pageTexts.filter((text) => text.includes(`${description} 1 load $330.00 $330.00`)),
    ).toHaveLength(1);
  }
  expect(pdf.text.match(/Subtotal/g)).toHaveLength(1);
  expect(pdf.pageTexts.at(-1)).toMatch(/Subtotal \$19,800\.00 .* Balance due \$19,700\.00/);
});

test('prints other scripts and symbols', async ({ page }) => {
  const pdf = await printInvoice(page, {
    billToName: 'Łucja 王 Коваль',
    lines: [createLineItem({ description: '3 yd³ ₹ 🚚' })],
  });

  for (const word of ['Łucja', '王', 'Коваль', 'yd³', '₹', '🚚']) expect(pdf.text).toContain(word);
});

test('prints markup literally', async ({ page }) => {
  const pdf = await printInvoice(page, {
    lines: [createLineItem({ description: 'Desk <oak> & 36" door' })],
  });

  expect(pdf.text).toContain('Desk <oak> & 36" door');
});
