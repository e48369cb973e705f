import { MINUTE_MS } from '@satlight/core/time';

/** A browser does not tell a page what became of a download. */
export const SAVED_WORD = 'downloaded';

export function readPicked({ file, uri }) {
  URL.revokeObjectURL(uri);
  return file.text();
}

export async function saveFile({ name, text, mimeType }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the file only after it has asked the user.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  return true;
}
