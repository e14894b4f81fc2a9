import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@/services/key-value-store';

import { applyWriteSwitches, assertSwitchOff } from './preview-settings';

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
    await applyWriteSwitches();
    await setMany(entries, valueDatabase);
  },
  async multiRemove(removedKeys) {
    await applyWriteSwitches();
    await delMany([...removedKeys], valueDatabase);
  },
};
