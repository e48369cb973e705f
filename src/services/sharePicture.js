import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

export async function sharePicture(view, fileName) {
  const path = await captureRef(view, { fileName });
  // iOS gives a bare path, and Android a file address.
  await shareAsync(path.replace(/^\//, 'file:///'), { mimeType: 'image/png' });
}
