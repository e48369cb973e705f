import { constants } from 'node:os';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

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

/** Has `stop` run once: at shutdown, on a signal, or sooner through the returned function. */
export function onShutdown(stop) {
  if (!listening) SIGNALS.forEach((signal) => process.on(signal, exitOnSignal));
  listening = true;

  let stopped;
  const stopOnce = () => (stopped ??= Promise.resolve().then(stop));
  stops.push(stopOnce);
  return stopOnce;
}
