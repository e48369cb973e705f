import { execa } from 'execa';
import path from 'node:path';

import { addressesOf } from '../emulators/addresses.js';
import { startBackend } from '../emulators/startBackend.js';
import { FUNCTIONS_DIR } from '../setup/paths.js';
import { SetupError } from '../setup/setupError.js';
import { isShuttingDown } from '../setup/shutdown.js';
import { runControl } from '../simulator/controls/client.js';

export const PROJECT_ID = 'demo-satlight';

async function launch({ dataSpace, savedDir, beforeWarmUp, ...options }) {
  // With no network every source logs a warning during the warm-up, which then says it in a line.
  const earlyLines = [];
  let print = (line) => earlyLines.push(line);

  const backend = await startBackend({
    ...options,
    projectId: PROJECT_ID,
    dataSpace,
    checkSeconds: 3,
    savedDataDir: path.resolve(savedDir, dataSpace),
    log: (line) => !isShuttingDown() && print(line),
  });
  const addresses = addressesOf({ projectId: PROJECT_ID, ports: options.ports });
  await beforeWarmUp?.(addresses);

  console.log('Loading market history…');
  const script = path.join(FUNCTIONS_DIR, 'scripts', 'warmUp.js');
  const warmUp = await execa(process.execPath, [script, addresses.apiUrl], {
    all: true,
    reject: false,
  });
  if (warmUp.failed) throw new SetupError([...earlyLines, warmUp.all].join('\n'));

  function showLog() {
    print = console.log;
    if (warmUp.all) print(warmUp.all);
  }
  return { ...backend, ...addresses, showLog };
}

/** The backend on live feeds, or nothing if no feed answers and none ever has. */
export async function launchLiveBackend(options) {
  console.log('Starting the emulators on live feeds…');
  const backend = await launch({ ...options, dataSpace: 'live', env: process.env });
  const { sources } = await (await fetch(`${backend.apiUrl}/status`)).json();
  if (sources.some(({ lastSuccess }) => lastSuccess)) return backend;

  console.log('No live feed could be reached, so Satlight will run on demo data.');
  await backend.stop();
}

export function launchDemoBackend(options) {
  console.log('Starting the emulators on demo data…');
  const { FEEDS_URL, ...env } = process.env;
  // The last run's controls or data files may have left another history behind.
  const beforeWarmUp = ({ simulatorUrl }) => runControl(simulatorUrl, 'forgetFeeds', []);
  return launch({ ...options, dataSpace: 'demo', memorySeconds: 1, env, beforeWarmUp });
}
