import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Deletes what exports, imports and pictures left. The system keeps a few items there locked. */
export const clearCachedFiles = () =>
  Promise.allSettled([
    ...Paths.cache.list().map(async (item) => item.delete()),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
