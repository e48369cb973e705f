import { ensureTrained } from '../commands/train.js';
import { LOOPBACK } from '../setup/ports.js';
import { startSimulator } from '../simulator/startSimulator.js';
import { createAlertChecks } from './alertChecks.js';
import { createFeedCache } from './feedCache.js';
import { EMULATORS } from './project.js';
import { functionProcess, startEmulators, startFunctionAlone } from './startEmulators.js';

export const BACKEND_PORT_NAMES = [...EMULATORS, 'simulator'];

/**
 * Starts the simulator and the emulators, joined up. With `dataSpace: 'demo'` the feeds go to the
 * simulator; with 'live' it serves only the fakes. The settings in `env` win over the fakes' own.
 * If `only` leaves out the Functions emulator, the function runs as a process of its own.
 */
export async function startBackend({ dataSpace, webOrigins, dataDir, env, ...options }) {
  const { ports, savedDataDir, log, publicHost = LOOPBACK, only = EMULATORS } = options;
  const alertChecks = createAlertChecks(options, () => functionProcess(backend));
  await ensureTrained();
  const simulator = await startSimulator({
    port: ports.simulator,
    feeds: dataSpace === 'demo' && { feedCache: createFeedCache(options), dataDir, publicHost },
    extraParts: [alertChecks],
    savedFile: savedDataDir && `${savedDataDir}-fakes.json`,
    webOrigins,
    log,
  });
  const backend = {
    ...options,
    env: { ...simulator.env, WEB_ORIGINS: webOrigins.join(), ...env },
  };
  const services = await Promise.all([
    ...(only.length > 0 ? [startEmulators({ ...backend, only })] : []),
    ...(only.includes('functions') ? [] : [startFunctionAlone(backend)]),
  ]);
  alertChecks.start();

  return {
    waitForEnd: () => Promise.race(services.map(({ waitForEnd }) => waitForEnd())),
    stop: () =>
      Promise.all([alertChecks, ...services].map(({ stop }) => stop())).then(simulator.stop),
  };
}
