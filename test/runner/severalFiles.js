// Runs the test files named on the command line in turn, so that what they share is loaded once.
import { after, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { shutDown } from '../../dev/setup/shutdown.js';

const failToLoad = (error) => test('loads', () => Promise.reject(error));

for (const file of process.argv.slice(2)) {
  await new Promise((resolve) =>
    describe(file, async () => {
      await import(pathToFileURL(file)).catch(failToLoad);
      after(() => shutDown().then(resolve));
    }),
  );
}
