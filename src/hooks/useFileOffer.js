import { useToday } from '@/hooks/useClock';
import { useToast } from '@/hooks/useToast';
import { offerFile } from '@/services/files';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

/** Returns `offer(title, extension, text)`, which hands over a dated file and says if it could not. */
export function useFileOffer() {
  const today = useToday();
  const showToast = useToast();

  return async (title, extension, text) => {
    try {
      await offerFile({
        name: `satlight-${title}-${today}.${extension}`,
        mimeType: MIME_TYPES[extension],
        text,
      });
      return true;
    } catch {
      showToast({ message: 'Couldn’t make the file. Free some space and try again.' });
      return false;
    }
  };
}
