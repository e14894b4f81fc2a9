import { createClock } from '@/services/device/clock';
import { lifecycle } from '@/services/device/lifecycle';
import type { Services } from '@/services/services';

import { version } from '../../package.json';
import { US_REGION } from '../fakes/fake-services';
import { createFakePdfPrinter } from '../fakes/fake-sharing';
import { createFakeHaptics } from '../fakes/fake-system';
import { setBrowserAppearance } from './browser-appearance';
import { browserDialogs } from './browser-dialogs';
import { openBrowserFiles } from './browser-files';
import { browserKeyValueStore } from './browser-key-value-store';
import { browserImagePicker, createBrowserFilePicker } from './browser-pickers';
import { createBrowserReminders } from './browser-reminders';
import { browserLinks, createBrowserShareSheet } from './browser-sharing';
import { DateTimeInput } from './DateTimeInput';
import { HtmlFrame } from './HtmlFrame';
import { getPreviewTime } from './preview-settings';
import { SignatureCanvas } from './SignatureCanvas';

export async function createBrowserServices(): Promise<Services> {
  const clock = createClock(getPreviewTime);
  const files = await openBrowserFiles();

  return {
    appVersion: version,
    createId: () => crypto.randomUUID(),
    clock,
    region: US_REGION,
    lifecycle,
    keyValueStore: browserKeyValueStore,
    files,
    pdfPrinter: createFakePdfPrinter(),
    shareSheet: createBrowserShareSheet(files.cache),
    links: browserLinks,
    imagePicker: browserImagePicker,
    filePicker: createBrowserFilePicker(files.cache),
    reminders: createBrowserReminders(clock),
    dialogs: browserDialogs,
    haptics: createFakeHaptics(),
    systemUi: { hideSplashScreen() {}, setAppearance: setBrowserAppearance },
    views: {
      dateTimePicker: { presentation: 'inline', View: DateTimeInput },
      HtmlPreview: HtmlFrame,
      SignaturePad: SignatureCanvas,
    },
  };
}
