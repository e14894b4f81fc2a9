import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@/services/key-value-store';

import { assertSwitchOff } from './preview-settings';

export const valueDatabase = createStore('clearload-values', 'values');

export const browserKeyValueStore: KeyValueStore = {
  async getItem(key) {
    assertSwitchOff('failReads');
    return (await get<string>(key, valueDatabase)) ?? null;
  },
  async getAllKeys() {
    assertSwitchOff('failReads');
    return keys<string>(valueDatabase);
  },
  async multiGet(requestedKeys) {
    assertSwitchOff('failReads');
    const values = await getMany<string>([...requestedKeys], valueDatabase);
    return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
  },
  setItem: (key, value) => browserKeyValueStore.multiSet([[key, value]]),
  async multiSet(entries) {
    assertSwitchOff('failWrites');
    await setMany(entries, valueDatabase);
  },
  async multiRemove(removedKeys) {
    assertSwitchOff('failWrites');
    await delMany([...removedKeys], valueDatabase);
  },
};
