export const readPicked = ({ file }) => file.text();

export const releasePicked = ({ uri }) => URL.revokeObjectURL(uri);

export async function offerFile({ name, text, mimeType }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
