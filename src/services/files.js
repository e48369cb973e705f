import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const readPicked = ({ uri }) => new File(uri).text();

/** The picker hands over a copy in the app's cache, where a statement should not linger. */
export const releasePicked = ({ uri }) => new File(uri).delete();

/** Opens the share sheet, from which the user saves the file or sends it on. */
export async function offerFile({ name, text, mimeType }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
