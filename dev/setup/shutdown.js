import { constants } from 'node:os';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT_POLL_MS = 200;

const stops = [];
let listening = false;
let stopping;

export const isShuttingDown = () => stopping !== undefined;

/** Stops everything that was started, the latest first. */
export function shutDown() {
  stopping ??= stopAll().finally(() => (stopping = undefined));
  return stopping;
}

async function stopAll() {
  while (stops.length > 0) await stops.pop()().catch(console.error);
}

async function exitOnSignal(signal) {
  await shutDown();
  process.exit(128 + constants.signals[signal]);
}

/** npm passes a signal only to the shell that runs its script, and some shells just die of it. */
export function stopWithParent() {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && exitOnSignal('SIGTERM'), PARENT_POLL_MS).unref();
}

/** Has `stop` run once: at shutdown, on a signal, or sooner through the returned function. */
export function onShutdown(stop) {
  if (!listening) SIGNALS.forEach((signal) => process.on(signal, exitOnSignal));
  listening = true;

  let stopped;
  const stopOnce = () => (stopped ??= Promise.resolve().then(stop));
  stops.push(stopOnce);
  return stopOnce;
}
