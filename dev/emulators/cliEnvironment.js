import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { freePorts, LOOPBACK } from '../setup/ports.js';

/** How many requests the emulator serves at once. Each takes a process of about 130 MB. */
export const WORKERS = 4;

/** Settings that keep the Firebase CLI off the network, and its files inside `dir`. */
export async function prepareCliEnvironment(dir) {
  // A message of the day that looks freshly fetched is the only way to stop that request.
  const store = path.join(dir, 'configstore');
  await mkdir(store);
  const settings = { motd: { fetched: Date.now() } };
  await writeFile(path.join(store, 'firebase-tools.json'), JSON.stringify(settings));

  const { closed } = await freePorts(['closed']);
  return {
    XDG_CONFIG_HOME: dir,
    TMPDIR: dir,

    // The checks for newer versions.
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',

    // The probes for Google Cloud and for an editor, which even a demo project makes.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK}:${closed}`,
    VSCODE_WEBHOOK_PORT: `${closed}`,

    // Java's optimising compiler costs more than it saves on an emulator's light work.
    JAVA_TOOL_OPTIONS: `-XX:TieredStopAtLevel=1 ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,

    // Loading the code: through a file instead of one more port, and with time for a slow machine.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    FUNCTIONS_EMULATOR_PARALLEL: `${WORKERS}`,
  };
}
