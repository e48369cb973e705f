import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Android's web view keeps publishers' cookies and site storage here, even in incognito, and
// react-native-webview has no call that clears the storage. On iOS it keeps them only in memory.
const siteData = () => new Directory(Paths.document.parentDirectory, 'app_webview');

/** Deletes what exports, imports, pictures and stories left. The system keeps a few items locked. */
export const clearCachedFiles = () =>
  Promise.allSettled([
    ...[...Paths.cache.list(), siteData()].map(async (item) => item.delete()),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);

/** Removes the cards that were shared, and the copy that release 1.0 left of every export and backup. */
export async function clearOldExports() {
  for (const item of Paths.cache.list())
    if (/^satlight-.*\.(csv|json|png)$/.test(item.name)) item.delete();
}
