import { execa } from 'execa';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { workPath } from './paths.js';
import { SetupError } from './setupError.js';
import { onShutdown } from './shutdown.js';

const KEPT_LINES = 60;
const POLL_MS = 200;
const START_LIMIT_MS = 5 * 60_000;
export const STOP_LIMIT_MS = 60_000;

/** Holds a file for each service that is in the middle of stopping. */
export const STOPPING_DIR = workPath('stopping');

const KEEPER = path.join(import.meta.dirname, 'keeper.js');

function isAnyStopping() {
  const markers = existsSync(STOPPING_DIR) ? readdirSync(STOPPING_DIR) : [];
  return markers.some((name) => {
    const marker = statSync(path.join(STOPPING_DIR, name), { throwIfNoEntry: false });
    return marker && Date.now() - marker.mtimeMs < STOP_LIMIT_MS;
  });
}

/** Waits until the services of a run that was killed have saved their data and freed their ports. */
export async function waitForEarlierRun() {
  if (isAnyStopping()) console.log('Waiting for the last run to stop…');
  while (isAnyStopping()) await delay(POLL_MS);
}

/**
 * Starts a long-running program that ends when this process does. It runs in `cwd`, or in a
 * `scratchDir` that is removed after it. On Windows, `saveCommand` runs before it is ended.
 */
export function startService({ name, onLine, isNoise, cwd, env, extendEnv = true, ...program }) {
  const child = execa(process.execPath, [KEEPER, JSON.stringify(program)], {
    cwd,
    env,
    extendEnv,
    // Outside our process group, it outlives a signal that ends all of that group.
    detached: true,
    all: true,
    buffer: false,
    reject: false,
  });

  const lastLines = [];
  createInterface(child.all).on('line', (line) => {
    if (!isNoise?.(line) && lastLines.push(line) > KEPT_LINES) lastLines.shift();
    onLine?.(line);
  });
  const failure = (what) => new SetupError([...lastLines, `${name} ${what}.`].join('\n'));

  let running = true;
  const ended = child.then(() => (running = false));
  const stop = onShutdown(async () => {
    child.stdin.end();
    await ended;
  });

  async function waitUntil(isReady) {
    const deadline = Date.now() + START_LIMIT_MS;
    while (!(await isReady())) {
      if (!running || Date.now() > deadline) throw failure('could not start');
      await delay(POLL_MS);
    }
  }

  /** Settles when the program ends by itself: quietly if it was told to, else with its last words. */
  async function waitForEnd() {
    const { exitCode } = await child;
    if (exitCode !== 0) throw failure('stopped unexpectedly');
  }

  return { stop, failure, waitUntil, waitForEnd };
}
