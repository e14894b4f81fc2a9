import { toDateString } from '@/domain/dates';
import { getRecord } from '@/domain/records';
import type { Signature } from '@/domain/schemas/quote';
import { calculateTotals } from '@/domain/totals';

import { readImageDataUri } from './image-data-uri';
import { markup } from './markup';
import type { PageContent } from './page';
import type { PdfContext } from './pdf-context';
import { renderLines, renderPricingAmounts } from './pricing-sections';
import { renderAmount, renderFieldPanel, renderSummary, renderTextSection } from './sections';

async function renderSignature(signature: Signature, { images, formatter }: PdfContext) {
  const imageUri = await readImageDataUri(images, signature.imageUri);
  return markup`<section>
    <h3>Accepted by</h3>
    ${imageUri && markup`<img class="signature" alt="Signature" src="${imageUri}">`}
    <div class="signer">
      <strong>${signature.name}</strong>
      <p class="detail">Signed ${formatter.formatDate(signature.date)}</p>
    </div>
  </section>`;
}

export async function createQuotePage(quoteId: string, context: PdfContext): Promise<PageContent> {
  const { document, formatter } = context;
  const { formatAmount, formatDate } = formatter;
  const quote = getRecord(document.quotes, quoteId);
  const customer = getRecord(document.customers, quote.customerId);
  const { signature } = quote;

  return {
    name: quote.number,
    heading: 'Quote',
    subheading: quote.number,
    badge: signature ? { label: 'Signed', tone: 'success' } : undefined,
    body: [
      renderFieldPanel([
        { label: 'Prepared for', value: customer.name, detail: customer.address },
        {
          label: 'Pickup',
          value: '',
          detail: quote.address === customer.address ? '' : quote.address,
        },
        { label: 'Date', value: formatDate(toDateString(new Date(quote.createdAt))) },
        { label: 'Valid until', value: formatDate(quote.validUntil) },
      ]),
      renderLines(quote.lines, formatter),
      renderSummary([
        renderPricingAmounts(quote, formatter),
        renderAmount('Total', formatAmount(calculateTotals(quote).total), 'result'),
      ]),
      renderTextSection('Notes', quote.notes),
      renderTextSection('Terms', signature ? signature.terms : document.profile.quoteTerms),
      signature && (await renderSignature(signature, context)),
    ],
  };
}
