import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ContentError, readText } from '../../functions/src/content/files.js';

const HEADING = /^# (.+)$/;
const FOLLOW_UP = /^\[([\w:-]+)\] +(.+)$/;
export const MARKED = /\{([^{}]+):([\w.]+)\}/g;

/** The lines of an examples file, as `{ key, text, after }` under each `# key`. */
export function readExamples(file) {
  let key;
  return readText(file)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .flatMap((line) => {
      if (HEADING.test(line)) {
        [, key] = line.match(HEADING);
        return [];
      }
      if (!key) throw new ContentError(file, 'it must open with a line such as "# topic:mempool"');
      const [, after, text = line] = line.match(FOLLOW_UP) ?? [];
      return { key, text, after, file };
    });
}

export const filesUnder = (dir) =>
  readdirSync(dir, { recursive: true })
    .filter((name) => path.extname(name))
    .sort()
    .map((name) => path.join(dir, name));
