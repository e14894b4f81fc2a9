import type { Region } from '@/services/region';
import type { Services } from '@/services/services';

import { createFakeDialogs } from './fake-dialogs';
import { createFakeFiles } from './fake-files';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { createFakeFilePicker, createFakeImagePicker } from './fake-pickers';
import type { FakePlatform } from './fake-platform';
import { createFakeReminders } from './fake-reminders';
import { createFakeLinks, createFakePdfPrinter, createFakeShareSheet } from './fake-sharing';
import {
  createFakeClock,
  createFakeHaptics,
  createFakeLifecycle,
  createFakeSystemUi,
} from './fake-system';
import { createFakeViews } from './fake-views';

export const US_REGION: Region = {
  locale: 'en-US',
  currency: 'USD',
  firstWeekday: 0,
  uses24HourClock: false,
  paperSize: 'letter',
};

interface FakeServicesOptions {
  now: Date;
  platform: FakePlatform;
  region?: Partial<Region>;
}

export function createFakeServices({ now, platform, region }: FakeServicesOptions) {
  const clock = createFakeClock(now);
  const files = createFakeFiles();
  let idCount = 0;

  return {
    appVersion: '1.0.0',
    createId: () => `generated-${++idCount}`,
    clock,
    region: { ...US_REGION, ...region },
    lifecycle: createFakeLifecycle(),
    keyValueStore: createFakeKeyValueStore({ platform }),
    files,
    pdfPrinter: createFakePdfPrinter(),
    shareSheet: createFakeShareSheet(files.cache),
    links: createFakeLinks(),
    imagePicker: createFakeImagePicker(),
    filePicker: createFakeFilePicker(files.cache),
    reminders: createFakeReminders({ clock, platform }),
    dialogs: createFakeDialogs(),
    haptics: createFakeHaptics(),
    systemUi: createFakeSystemUi(),
    views: createFakeViews(platform),
  } satisfies Services;
}
