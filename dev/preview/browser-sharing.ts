import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import type { Links, ShareSheet } from '@/services/sharing';

import { type BrowserDirectory, downloadBlob, readBlobBytes } from './browser-files';
import { showSystemDialog, showSystemNotice } from './system-overlays';

/** Everything that left the app since the page loaded. The text of a PDF is its HTML. */
export const outputLog = {
  sharedFiles: [] as { name: string; mimeType: string; text: string }[],
  sharedTexts: [] as string[],
  openedUrls: [] as string[],
  composedTexts: [] as { phone: string; body: string }[],
};

function printHtml(html: string) {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

export function createBrowserShareSheet(cache: BrowserDirectory): ShareSheet {
  return {
    async shareFile(name, { mimeType }) {
      const blob = cache.getBlob(name);
      const text = utf8toStringLoose(await readBlobBytes(blob));
      outputLog.sharedFiles.push({ name, mimeType, text });
      const action =
        mimeType === 'application/pdf'
          ? { label: 'Print or save', onPress: () => printHtml(text) }
          : { label: 'Download', onPress: () => downloadBlob(name, blob) };
      await showSystemDialog({
        title: 'Share',
        content: name,
        actions: [action, { label: 'Done' }],
      });
    },
    async shareText(text) {
      outputLog.sharedTexts.push(text);
      const action = { label: 'Copy', onPress: () => void navigator.clipboard.writeText(text) };
      await showSystemDialog({
        title: 'Share',
        content: text,
        actions: [action, { label: 'Done' }],
      });
    },
  };
}

export const browserLinks: Links = {
  async openUrl(url) {
    outputLog.openedUrls.push(url);
    showSystemNotice({ title: 'A phone opens this link', body: decodeURIComponent(url) });
    return true;
  },
  async composeText(phone, body) {
    outputLog.composedTexts.push({ phone, body });
    showSystemNotice({ title: `A phone opens a text to ${phone}`, body });
    return true;
  },
  openSystemSettings: async () =>
    showSystemNotice({ title: 'A phone opens its settings', body: 'Clearload’s permissions' }),
};
