import AsyncStorage from '@react-native-async-storage/async-storage';

import { backend } from './backend';

/**
 * The rows under one prefix, or all of Satlight's with none. Demo and live runs never share a
 * row, so that no invented price reaches a real ledger.
 */
export function storageArea(area) {
  const prefix = `satlight:${backend.dataSpace}:${area ? `${area}:` : ''}`;
  const remove = (name) => AsyncStorage.removeItem(prefix + name);
  const ownKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const names = async () => (await ownKeys()).map((key) => key.slice(prefix.length));

  return {
    names,
    remove,
    read: (name) => AsyncStorage.getItem(prefix + name),
    write: (name, text) => AsyncStorage.setItem(prefix + name, text),
    writeAll: (rows) => AsyncStorage.multiSet(rows.map(([name, text]) => [prefix + name, text])),
    async clear({ except } = {}) {
      await Promise.all((await names()).filter((name) => name !== except).map(remove));
    },
    readAll: async () =>
      (await AsyncStorage.multiGet(await ownKeys())).map(([key, text]) => [
        key.slice(prefix.length),
        text,
      ]),
  };
}
