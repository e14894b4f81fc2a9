import { printToFileAsync } from 'expo-print';

import { PDF_MARGIN_POINTS, type PdfPrinter } from '../sharing';
import { deleteTemporaryFile } from './files';

const PAGE_SIZES = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };

export const pdfPrinter: PdfPrinter = {
  async printHtml(html, { paperSize }) {
    const { uri, base64 } = await printToFileAsync({
      html,
      ...PAGE_SIZES[paperSize],
      // Only iOS reads margins. Android reads the CSS @page rule.
      margins: {
        top: PDF_MARGIN_POINTS,
        right: PDF_MARGIN_POINTS,
        bottom: PDF_MARGIN_POINTS,
        left: PDF_MARGIN_POINTS,
      },
      // Android would otherwise apply the phone's font scale to the document.
      textZoom: 100,
      base64: true,
    });
    deleteTemporaryFile(uri);
    if (!base64) throw new Error(`printToFileAsync returned no base64 for ${uri}`);
    return base64;
  },
};
