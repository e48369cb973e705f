import { getDocumentAsync } from 'expo-document-picker';

import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@/domain/csv/problems';

import { readPicked } from './files';

/** Resolves with the chosen file's `{ name, text }`, with a `{ problem }`, or with null on Cancel. */
export async function pickTextFile() {
  try {
    // Any type is offered, since file managers and mail apps disagree on what a CSV file is.
    // Expo Go on Android may not read a cached copy, and a statement should not linger there.
    const { assets } = await getDocumentAsync({ base64: false, copyToCacheDirectory: false });
    if (!assets?.length) return null;

    const [asset] = assets;
    const content =
      asset.size > MAX_FILE_BYTES ? { problem: FILE_TOO_LARGE } : { text: await readPicked(asset) };
    return { name: asset.name, ...content };
  } catch {
    return { problem: 'The file couldn’t be opened. Save it to this device and try again.' };
  }
}
