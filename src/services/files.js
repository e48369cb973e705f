import { Directory, File } from 'expo-file-system';

/** What `saveFile` can truthfully say that it did. */
export const SAVED_WORD = 'saved';

/** The picked file may be the user's only copy, so it is only ever read. */
export const readPicked = ({ uri }) => new File(uri).text();

/** `name`, numbered if the folder already has a file called that. */
function unusedName(folder, name) {
  const taken = folder.list().map((item) => item.name);
  let unused = name;
  for (let copy = 2; taken.includes(unused); copy++) unused = name.replace(/\.\w+$/, `-${copy}$&`);
  return unused;
}

/**
 * Writes a new file into a folder that the user picks, and resolves with false on Cancel. The
 * share sheet would need a copy in the cache, and never says whether the file was kept.
 */
export async function saveFile({ name, text, mimeType }) {
  let file;
  try {
    const folder = await Directory.pickDirectoryAsync();
    file = folder.createFile(unusedName(folder, name), mimeType);
    file.write(text);
    return true;
  } catch (error) {
    // ERR_PICKER_CANCELLED on Android, ERR_FILE_PICKING_CANCELLED on iOS.
    if (/_CANCELLED$/.test(error.code)) return false;
    // Half a backup would pass for a whole one.
    file?.delete();
    throw error;
  }
}
