import { exerciseSchema } from '@satlight/core/schemas/exercises';
import { diagramSchema, liveSchema, sandboxSchema } from '@satlight/core/schemas/figures';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ContentError, parseYaml } from '../content/files.js';

const FENCES = new Map([
  ['diagram', diagramSchema],
  ['exercise', exerciseSchema],
  ['live', liveSchema],
  ['sandbox', sandboxSchema],
]);
const PICTURE_TYPES = { '.png': 'png', '.jpg': 'jpeg', '.webp': 'webp' };
const MAX_PICTURE_KB = 60;

/** A picture is sent inside its lesson, so it is withheld with the text and saved with it too. */
function readPicture(file, { href, text: caption }) {
  const fault = (what) => new ContentError(file, `the picture ${href} ${what}`);
  const type = PICTURE_TYPES[path.extname(href)];
  const pictureFile = path.join(path.dirname(file), href);
  if (!type || href !== path.basename(href)) {
    throw fault('must be a .png, .jpg or .webp file in the course’s folder');
  }
  if (!existsSync(pictureFile)) throw fault('is missing');
  if (!caption) throw fault('needs a caption between its square brackets');

  const bytes = readFileSync(pictureFile);
  if (bytes.length > MAX_PICTURE_KB * 1024) throw fault(`is over ${MAX_PICTURE_KB} KB`);
  return { caption, uri: `data:image/${type};base64,${bytes.toString('base64')}` };
}

/** The figure that a block of Markdown stands for, if it is one. */
export function readFigure(file, { type, lang, text, tokens }) {
  if (FENCES.has(lang)) return { [lang]: parseYaml(file, text, FENCES.get(lang)) };
  const isPicture = type === 'paragraph' && tokens.length === 1 && tokens[0].type === 'image';
  return isPicture ? { picture: readPicture(file, tokens[0]) } : undefined;
}
