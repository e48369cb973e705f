import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { TRAINED_FILE } from '../../functions/src/assistant/trained.js';
import { ContentError } from '../../functions/src/content/files.js';
import { ROOT_DIR } from '../setup/paths.js';
import { SetupError } from '../setup/setupError.js';
import { filesUnder } from '../training/examples.js';

const SOURCES = [
  ...['assistant', 'examples', 'holders', 'replies', 'situations', 'topics', 'wordings'].map(
    (folder) => `functions/content/${folder}`,
  ),
  'dev/training',
];

/** The server's code that training runs too. */
const READERS = [
  'trained',
  'words',
  'builtin/amounts',
  'builtin/message',
  'builtin/candidates',
  'builtin/rank',
].map((name) => path.join(ROOT_DIR, `functions/src/assistant/${name}.js`));

function stampOfSources() {
  const files = [
    ...SOURCES.flatMap((folder) => filesUnder(path.join(ROOT_DIR, folder))),
    ...READERS,
    ...['sumCards', 'halving'].map((name) => path.join(ROOT_DIR, `functions/core/${name}.js`)),
  ];
  return files
    .reduce(
      (digest, file) => digest.update(path.basename(file)).update(readFileSync(file)),
      createHash('sha256'),
    )
    .digest('hex');
}

/** Trains the assistant, unless nothing that it learns from has changed. */
export async function run() {
  const stamp = stampOfSources();
  if (existsSync(TRAINED_FILE) && deserialize(readFileSync(TRAINED_FILE)).stamp === stamp) return;

  console.error('Training the assistant…');
  const { train } = await import('../training/train.js');
  // A server may start meanwhile, and must never read half a file.
  const draft = `${TRAINED_FILE}.${process.pid}.local`;
  try {
    writeFileSync(draft, serialize({ stamp, ...train() }));
  } catch (error) {
    throw error instanceof ContentError ? new SetupError(error.message) : error;
  }
  renameSync(draft, TRAINED_FILE);
}

export { run as ensureTrained };
