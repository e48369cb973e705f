import { MINUTE_MS } from '@satlight/core/time';

export const readPicked = ({ file }) => file.text();

export const releasePicked = ({ uri }) => URL.revokeObjectURL(uri);

export async function offerFile({ name, text, mimeType }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the file only after it has asked the user.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
