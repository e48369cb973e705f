import { execa } from 'execa';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { SetupError } from './setupError.js';
import { onShutdown } from './shutdown.js';

const KEPT_LINES = 60;
const POLL_MS = 200;
const START_LIMIT_MS = 5 * 60_000;
const STOP_LIMIT_MS = 60_000;

// Windows has no signal that asks a program to stop, so there its whole tree is ended.
const terminate = (child) =>
  process.platform === 'win32'
    ? execa('taskkill', ['/pid', child.pid, '/t', '/f'], { reject: false })
    : child.kill();

function endGroup({ pid }) {
  try {
    process.kill(-pid, 'SIGKILL');
  } catch {
    // It left nothing behind.
  }
}

/** Starts a long-running program that ends when this process does. Other options go to execa. */
export function startService({ name, command, onLine, isNoise, beforeStop, ...options }) {
  const child = execa(command[0], command.slice(1), {
    // In our process group it would get Ctrl-C as well as our signal, and two cut its clean-up short.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    all: true,
    buffer: false,
    reject: false,
    forceKillAfterDelay: STOP_LIMIT_MS,
    ...options,
  });
  child.once('exit', () => endGroup(child));

  const lastLines = [];
  createInterface(child.all).on('line', (line) => {
    if (!isNoise?.(line) && lastLines.push(line) > KEPT_LINES) lastLines.shift();
    onLine?.(line);
  });
  const failure = (what) => new SetupError([...lastLines, `${name} ${what}.`].join('\n'));

  let running = true;
  const stopOnCrash = () => terminate(child);
  process.on('exit', stopOnCrash);
  const ended = child.then(() => {
    running = false;
    process.off('exit', stopOnCrash);
  });

  const stop = onShutdown(async () => {
    if (!running) return;
    await beforeStop?.();
    await terminate(child);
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
