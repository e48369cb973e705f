import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import { useToast } from '../useToast';

/** Returns `share(message)`. Most desktop browsers have no share sheet, so there it is copied. */
export function useShareText() {
  const showToast = useToast();

  return (message) =>
    Share.share({ message }).catch(async (error) => {
      if (error.name === 'AbortError') return;
      const copied = await Clipboard.setStringAsync(message);
      showToast({ message: copied ? 'Summary copied' : 'Couldn’t share or copy the summary.' });
    });
}
