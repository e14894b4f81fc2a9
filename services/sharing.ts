import type { PaperSize } from './region';

/** The page margin, which the HTML must also declare in its @page rule. */
export const PDF_MARGIN_POINTS = 40;

export interface PdfPrinter {
  /** Resolves to the PDF as base64. */
  printHtml(html: string, options: { paperSize: PaperSize }): Promise<string>;
}

export type SharedMimeType = 'application/pdf' | 'application/json' | 'text/csv';

/** Both methods resolve alike whether the user sent or cancelled. */
export interface ShareSheet {
  /** Shares the named file from the cache directory. */
  shareFile(name: string, options: { mimeType: SharedMimeType }): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Links {
  /** Resolves to false when no installed app handles url. */
  openUrl(url: string): Promise<boolean>;
  /** Opens the message editor. Resolves to false when the device cannot send texts. */
  composeText(phone: string, body: string): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
