import { readdirSync } from 'node:fs';
import path from 'node:path';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';

import { ROOT_DIR } from '../setup/paths.js';
import { onShutdown } from '../setup/shutdown.js';

const FILE_LIMIT_MS = 10 * 60_000;

function testFilesIn(folder) {
  const dir = path.join(ROOT_DIR, 'test', folder);
  return readdirSync(dir, { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(dir, file))
    .sort();
}

/** Runs the node:test files under test/FOLDER. Resolves to `{ name, outcome }` for each test. */
export async function runNodeTests(folder, { concurrency = 1 } = {}) {
  const stopper = new AbortController();
  onShutdown(() => stopper.abort());

  const results = [];
  const note = ({ file, name }, outcome) =>
    results.push({ name: `${path.relative(ROOT_DIR, file ?? '')}: ${name}`, outcome });

  const events = run({
    files: testFilesIn(folder),
    concurrency,
    timeout: FILE_LIMIT_MS,
    signal: stopper.signal,
  })
    .on('test:pass', (test) => {
      if (test.skip || test.todo) note(test, 'skipped');
      else if (test.details.type !== 'suite') note(test, 'passed');
    })
    .on('test:fail', (test) => {
      if (test.details.error.failureType !== 'subtestsFailed') note(test, 'failed');
    });

  for await (const text of events.compose(spec)) process.stdout.write(text);
  return results;
}
