import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import type { PaperSize } from '@/services/region';
import type { Links, PdfPrinter, SharedMimeType, ShareSheet } from '@/services/sharing';

import type { FakeDirectory } from './fake-files';

interface FakePdfPrinter extends PdfPrinter {
  printed: { html: string; paperSize: PaperSize }[];
  isFailing: boolean;
}

/** The "PDF" that it returns holds the HTML itself, so a shared file's text can be inspected. */
export function createFakePdfPrinter() {
  const printer: FakePdfPrinter = {
    printed: [],
    isFailing: false,
    async printHtml(html, { paperSize }) {
      if (printer.isFailing) throw new Error('injected failure of printHtml');
      printer.printed.push({ html, paperSize });
      return toBase64(utf8fromStringLoose(html));
    },
  };
  return printer;
}

interface SharedFile {
  name: string;
  mimeType: SharedMimeType;
  bytes: Uint8Array;
  text: string;
}

interface FakeShareSheet extends ShareSheet {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
  isFailing: boolean;
}

export function createFakeShareSheet(cache: FakeDirectory) {
  const shareSheet: FakeShareSheet = {
    sharedFiles: [],
    sharedTexts: [],
    isFailing: false,
    async shareFile(name, { mimeType }) {
      if (shareSheet.isFailing) throw new Error(`injected failure of shareFile(${name})`);
      const bytes = cache.getBytes(name);
      shareSheet.sharedFiles.push({ name, mimeType, bytes, text: utf8toStringLoose(bytes) });
    },
    async shareText(text) {
      if (shareSheet.isFailing) throw new Error('injected failure of shareText');
      shareSheet.sharedTexts.push(text);
    },
  };
  return shareSheet;
}

interface FakeLinks extends Links {
  openedUrls: string[];
  /** URL prefixes, such as 'tel:', that no installed app handles. */
  unhandledPrefixes: string[];
  composedTexts: { phone: string; body: string }[];
  canSendTexts: boolean;
  settingsOpenCount: number;
}

export function createFakeLinks() {
  const links: FakeLinks = {
    openedUrls: [],
    unhandledPrefixes: [],
    composedTexts: [],
    canSendTexts: true,
    settingsOpenCount: 0,
    async openUrl(url) {
      if (links.unhandledPrefixes.some((prefix) => url.startsWith(prefix))) return false;
      links.openedUrls.push(url);
      return true;
    },
    async composeText(phone, body) {
      if (links.canSendTexts) links.composedTexts.push({ phone, body });
      return links.canSendTexts;
    },
    openSystemSettings: async () => void links.settingsOpenCount++,
  };
  return links;
}
