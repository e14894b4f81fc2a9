import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { createClock } from './clock';
import { createDateTimePicker } from './date-time-picker';
import { dialogs } from './dialogs';
import { filePicker } from './file-picker';
import { files } from './files';
import { haptics } from './haptics';
import { HtmlPreview } from './HtmlPreview';
import { imagePicker } from './image-picker';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { pdfPrinter } from './pdf-printer';
import { readRegion } from './region';
import { createReminders } from './reminders';
import { shareSheet } from './share-sheet';
import { SignaturePad } from './SignaturePad';
import { createSystemUi } from './system-ui';

export function createDeviceServices(): Services {
  const region = readRegion();

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    createId: randomUUID,
    clock: createClock(),
    region,
    lifecycle,
    keyValueStore: AsyncStorage,
    files,
    pdfPrinter,
    shareSheet,
    links,
    imagePicker,
    filePicker,
    reminders: createReminders(),
    dialogs,
    haptics,
    systemUi: createSystemUi(),
    views: { dateTimePicker: createDateTimePicker(region), HtmlPreview, SignaturePad },
  };
}
