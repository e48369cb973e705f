import { cpSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIR } from '../setup/paths.js';
import { readJson } from '../setup/readJson.js';
import { makeTempDir } from '../setup/tempDir.js';

const [{ ignore }] = readJson(ROOT_DIR, 'firebase.json').functions;
const IGNORED = new RegExp(`^(${ignore.join('|').replaceAll('.', '\\.').replaceAll('*', '.*')})$`);

/** A copy of what a deploy of `dir` would upload, in a folder outside the project. */
export function copyAsUploaded(dir) {
  const copy = makeTempDir();
  cpSync(dir, copy, { recursive: true, filter: (file) => !IGNORED.test(path.basename(file)) });
  return copy;
}
