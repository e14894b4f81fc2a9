import type { KeyValueStore } from '@/services/key-value-store';

import type { FakePlatform } from './fake-platform';
import { createFaultInjector } from './fault-injector';

/** Android's CursorWindow: a larger value is written, and then cannot be read. */
const ANDROID_MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;

function exceedsCursorWindow(value: string) {
  return (
    value.length * MAX_BYTES_PER_CODE_UNIT > ANDROID_MAX_READABLE_BYTE_COUNT &&
    new Blob([value]).size > ANDROID_MAX_READABLE_BYTE_COUNT
  );
}

/** AsyncStorage in memory. A batch counts as one write on Android, and one per key on iOS. */
export function createFakeKeyValueStore({
  platform = 'android',
}: { platform?: FakePlatform } = {}) {
  const faults = createFaultInjector();
  const values = new Map<string, string>();
  /** iOS updates its memory cache even when the write to disk fails. */
  const unsavedValues = new Map<string, string>();

  function readValue(key: string) {
    const value = unsavedValues.get(key) ?? values.get(key) ?? null;
    if (platform === 'android' && value !== null && exceedsCursorWindow(value)) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
    }
    return value;
  }

  function writeValues(entries: readonly (readonly [string, string | null])[]) {
    if (platform === 'android') faults.assertWriteSucceeds();
    for (const [key, value] of entries) {
      if (platform === 'ios') {
        if (value !== null) unsavedValues.set(key, value);
        faults.assertWriteSucceeds();
        unsavedValues.delete(key);
      }
      if (value === null) values.delete(key);
      else values.set(key, value);
    }
  }

  const keyValueStore: KeyValueStore = {
    async getItem(key) {
      faults.assertReadSucceeds();
      return readValue(key);
    },
    async getAllKeys() {
      faults.assertReadSucceeds();
      return [...values.keys()];
    },
    async multiGet(keys) {
      faults.assertReadSucceeds();
      return keys.map((key) => [key, readValue(key)] as const);
    },
    setItem: async (key, value) => writeValues([[key, value]]),
    multiSet: async (entries) => writeValues(entries),
    multiRemove: async (keys) => writeValues(keys.map((key) => [key, null])),
  };

  return {
    ...keyValueStore,
    faults,
    /** The contents of the disk, which a test may inspect or corrupt. */
    values,
    /** Simulates a new process, which has no faults and an empty cache. */
    restartProcess() {
      faults.clearFaults();
      unsavedValues.clear();
    },
  };
}
