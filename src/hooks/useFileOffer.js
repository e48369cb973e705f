import { useToday } from '@/hooks/useClock';
import { useToast } from '@/hooks/useToast';
import { SAVED_WORD, saveFile } from '@/services/files';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

/**
 * Returns `offer(title, extension, text)`, which saves a dated file where the user chooses, says
 * how that went, and resolves with whether it was saved. A sheet, which would cover a toast, gives
 * `onUnsaved(message)` to say so itself.
 */
export function useFileOffer(onUnsaved) {
  const today = useToday();
  const showToast = useToast();
  const toast = (message) => showToast({ message });
  const sayUnsaved = onUnsaved ?? toast;

  return async (title, extension, text) => {
    const name = `satlight-${title}-${today}.${extension}`;
    try {
      const saved = await saveFile({ name, mimeType: MIME_TYPES[extension], text });
      if (saved) toast(`File ${SAVED_WORD}`);
      else sayUnsaved('No file was saved.');
      return saved;
    } catch {
      sayUnsaved('Couldn’t save the file. Free some space, or choose another folder.');
      return false;
    }
  };
}
