import type { DeviceViews } from './device-views';
import type { Dialogs } from './dialogs';
import type { Files } from './files';
import type { KeyValueStore } from './key-value-store';
import type { FilePicker, ImagePicker } from './pickers';
import type { Region } from './region';
import type { Reminders } from './reminders';
import type { Links, PdfPrinter, ShareSheet } from './sharing';
import type { AppLifecycle, Clock, Haptics, SystemUi } from './system';

/** Every device capability. The entry point chooses the implementations. */
export interface Services {
  appVersion: string;
  createId: () => string;
  clock: Clock;
  region: Region;
  lifecycle: AppLifecycle;
  keyValueStore: KeyValueStore;
  files: Files;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  links: Links;
  imagePicker: ImagePicker;
  filePicker: FilePicker;
  reminders: Reminders;
  dialogs: Dialogs;
  haptics: Haptics;
  systemUi: SystemUi;
  views: DeviceViews;
}
