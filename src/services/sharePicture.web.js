import { saveFile } from './files';

const SCALE = 3;

/** Opens the share sheet where the browser has one for files, and downloads the picture elsewhere. */
export async function sharePicture(view, fileName) {
  const { domToBlob } = await import('modern-screenshot');
  const picture = await domToBlob(view, { scale: SCALE });
  const file = new File([picture], `${fileName}.png`, { type: picture.type });

  if (navigator.canShare?.({ files: [file] })) await navigator.share({ files: [file] });
  else await saveFile({ name: file.name, text: picture, mimeType: picture.type });
}
