import AsyncStorage from '@react-native-async-storage/async-storage';

import { backend } from './backend';

/**
 * The rows under one prefix, or all of Satlight's with none. Demo and live runs never share a
 * row, so that no invented price reaches a real ledger.
 */
export function storageArea(area) {
  const prefix = `satlight:${backend.dataSpace}:${area ? `${area}:` : ''}`;
  const ownKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    read: (name) => AsyncStorage.getItem(prefix + name),
    write: (name, text) => AsyncStorage.setItem(prefix + name, text),
    remove: (name) => AsyncStorage.removeItem(prefix + name),
    async clear({ except } = {}) {
      const keys = (await ownKeys()).filter((key) => key.slice(prefix.length) !== except);
      await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
    },
    readAll: async () =>
      (await AsyncStorage.multiGet(await ownKeys())).map(([key, text]) => [
        key.slice(prefix.length),
        text,
      ]),
  };
}
