import { useToday } from '@/hooks/useClock';
import { useToast } from '@/hooks/useToast';
import { SAVED_WORD, saveFile } from '@/services/files';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

/**
 * Returns `offer(title, extension, text)`, which saves a dated file where the user chooses, says
 * how that went, and resolves with whether it was saved.
 */
export function useFileOffer() {
  const today = useToday();
  const showToast = useToast();

  return async (title, extension, text) => {
    const name = `satlight-${title}-${today}.${extension}`;
    try {
      const saved = await saveFile({ name, mimeType: MIME_TYPES[extension], text });
      showToast({ message: saved ? `File ${SAVED_WORD}` : 'No file was saved.' });
      return saved;
    } catch {
      showToast({ message: 'Couldn’t save the file. Free some space, or choose another folder.' });
      return false;
    }
  };
}
