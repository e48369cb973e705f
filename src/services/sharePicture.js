import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

/**
 * The receiving app may read the picture after the share sheet has closed, so it waits in the
 * cache, which the next launch and "Delete my data" both clear of it.
 */
export async function sharePicture(view, fileName) {
  const picture = await captureRef(view, { result: 'base64' });
  const file = new File(Paths.cache, `${fileName}.png`);
  file.create({ overwrite: true });
  file.write(picture, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png' });
}
