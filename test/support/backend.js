import { after } from 'node:test';

import { shutDown } from '../../dev/setup/shutdown.js';
import { connectBackend } from './backendClient.js';
import { startTestBackend } from './testBackend.js';

after(shutDown);

async function start(options) {
  try {
    return await startTestBackend(options);
  } catch (error) {
    // A file that throws while it loads runs no `after` hook.
    await shutDown();
    throw error;
  }
}

async function joinShared(location) {
  const backend = await connectBackend(JSON.parse(location));
  await backend.wipe();
  return backend;
}

let ordinary;

/**
 * The backend for a test file, empty at the file's start. `npm test` runs one for all files; a file
 * run alone starts its own. With `{ env, dataDir }` it is always a separate one, which has `logs`.
 */
export function useBackend(options) {
  if (options) return start(options);
  const shared = process.env.SATLIGHT_TEST_BACKEND;
  ordinary ??= shared ? joinShared(shared) : start();
  return ordinary;
}
