import { createFakeFiles } from '@/dev/fakes/fake-files';
import { FAKE_IMAGE_BASE64 } from '@/dev/fakes/fake-pickers';
import { createFormatter } from '@/domain/formatter';
import { renderPdf } from '@/lib/pdf/render-pdf';

/** Renders on 2027-03-23 in en-US. imageNames are the files that exist in the images directory. */
export async function renderPdfHtml(
  document,
  source,
  { imageNames = [], paperSize = 'letter' } = {},
) {
  const { images } = createFakeFiles();
  for (const imageName of imageNames) await images.writeBase64(imageName, FAKE_IMAGE_BASE64);
  const formatter = createFormatter({ currency: document.profile.currency, locale: 'en-US' });
  return renderPdf(source, { document, formatter, today: '2027-03-23', images, paperSize });
}

/** The words that a reader sees, separated by single spaces. Entities are not decoded. */
export function getHtmlText(html) {
  return html
    .replace(/<head>[^]*<\/head>|<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
