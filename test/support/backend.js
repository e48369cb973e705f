import { after } from 'node:test';

import { onShutdown, shutDown } from '../../dev/setup/shutdown.js';
import { joinOrStartBackend, startTestBackend } from './testBackend.js';

after(shutDown);

let ordinary;

function joinForThisFile() {
  onShutdown(() => (ordinary = undefined));
  return joinOrStartBackend();
}

/**
 * The backend for a test file, empty at the file's start. Under `npm test` it is the worker's, which
 * no other file is using; a file run alone starts its own. With `{ env, dataDir, functionsEmulator }`
 * it is always a separate one, which has `logs`.
 */
export async function useBackend(options) {
  try {
    return await (options ? startTestBackend(options) : (ordinary ??= joinForThisFile()));
  } catch (error) {
    // A file that throws while it loads runs no `after` hook.
    await shutDown();
    throw error;
  }
}
