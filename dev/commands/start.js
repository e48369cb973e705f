import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { renderUnicodeCompact } from 'uqr';

import { requireJava } from '../emulators/programs.js';
import { startMetro } from '../expo/startMetro.js';
import { launchDemoBackend, launchLiveBackend, PROJECT_ID } from '../launcher/launchBackend.js';
import { planNetwork } from '../launcher/network.js';
import { fromUsersFolder, ROOT_DIR, workPath } from '../setup/paths.js';
import { waitForEarlierRun } from '../setup/service.js';

const OPTIONS = {
  demo: { type: 'boolean' },
  phone: { type: 'boolean' },
  data: { type: 'string' },
  'free-ports': { type: 'boolean' },
  'saved-in': { type: 'string', default: workPath('saved') },
};

const LOCAL_SETTINGS = path.join(ROOT_DIR, '.env.local');

// Expo draws no QR code of its own when it runs headless.
function invitePhone(address) {
  console.log(renderUnicodeCompact(`exp://${address}`, { border: 2 }));
  console.log(`Scan this for Expo Go, or open http://${address} in the phone's browser.`);
}

export async function run(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const forPhone = values.phone;
  if (existsSync(LOCAL_SETTINGS)) process.loadEnvFile(LOCAL_SETTINGS);

  await requireJava();
  await waitForEarlierRun();
  const { appPort, ...network } = await planNetwork({
    forPhone,
    onFreePorts: values['free-ports'],
  });
  const dataDir = values.data && fromUsersFolder(values.data);
  const options = { ...network, dataDir, savedDir: fromUsersFolder(values['saved-in']) };
  if (forPhone) {
    console.log(
      'The emulators will be open to your whole network, with no password: use one you trust.',
    );
  }

  const live = values.demo || dataDir ? undefined : await launchLiveBackend(options);
  const localBackend = {
    projectId: PROJECT_ID,
    dataSpace: live ? 'live' : 'demo',
    ports: network.ports,
  };

  console.log('Bundling the app, which takes a minute or two the first time…');
  const [backend, metro] = await Promise.all([
    live ?? launchDemoBackend(options),
    startMetro({ port: appPort, localBackend, forPhone }),
  ]);

  backend.showLog();
  console.log(`API: ${backend.apiUrl}\nSimulator: ${backend.simulatorUrl}`);
  if (forPhone) invitePhone(`${network.publicHost}:${appPort}`);
  console.log(`Satlight is ready at http://localhost:${appPort}`);

  await Promise.race([backend.waitForEnd(), metro.waitForEnd()]);
}
