import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import { sharePicture } from '@/services/sharePicture';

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

/** `share(view)` offers a picture of a view, as a file with this `name`. */
export function useSharePicture(name) {
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (view) => sharePicture(view, name),
    onError: (error) =>
      error.name !== 'AbortError' && showToast({ message: 'Couldn’t share the card. Try again.' }),
  });
  return { share: mutate, sharing: isPending };
}
