import { createMMKV } from 'react-native-mmkv';

/** Settings and the members' own data. Nothing in it can be fetched again. */
export const dataStorage = createMMKV({ id: 'woolwren.data' });

/** Copies of server responses. */
export const cacheStorage = createMMKV({ id: 'woolwren.cache' });

export function removeKeysWithPrefix(storage: typeof dataStorage, prefix: string): void {
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(prefix)) storage.remove(key);
  }
}
