import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { makeTempDir } from '../../dev/setup/tempDir.js';

/** A temporary folder that holds these files, given as `{ relativePath: text }`. */
export function folderWith(files) {
  const dir = makeTempDir();
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(dir, name)), { recursive: true });
    writeFileSync(path.join(dir, name), text);
  }
  return dir;
}
