/** Opens the share sheet where the browser has one for files, and downloads the picture elsewhere. */
export async function sharePicture(view, fileName) {
  // On the web this library brings a whole page renderer, so it is fetched on first use.
  const { captureRef } = await import('react-native-view-shot');
  const href = await captureRef(view, { result: 'data-uri' });
  const picture = await (await fetch(href)).blob();
  const files = [new File([picture], `${fileName}.png`, { type: picture.type })];

  if (navigator.canShare?.({ files })) await navigator.share({ files });
  else Object.assign(document.createElement('a'), { href, download: files[0].name }).click();
}
