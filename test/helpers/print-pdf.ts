import { extractImages, extractText, getDocumentProxy } from 'unpdf';

/** Prints html with the Playwright page, and reads the resulting PDF back. */
export async function printPdf(page, html) {
  await page.setContent(html);
  const bytes = await page.pdf({ preferCSSPageSize: true });
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pageTexts = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  const [, , width, height] = (await pdf.getPage(1)).view;

  return {
    bytes,
    pageTexts,
    text: pageTexts.join(' '),
    pageSize: { width: Math.round(width), height: Math.round(height) },
    firstPageImageCount: (await extractImages(pdf, 1)).length,
  };
}
