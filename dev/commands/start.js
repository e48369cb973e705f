import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { renderUnicodeCompact } from 'uqr';

import { requireJava } from '../emulators/programs.js';
import { startMetro } from '../expo/startMetro.js';
import { launchDemoBackend, launchLiveBackend, PROJECT_ID } from '../launcher/launchBackend.js';
import { planNetwork } from '../launcher/network.js';
import { openToPhones } from '../launcher/phoneGateway.js';
import { fromUsersFolder, ROOT_DIR, workPath } from '../setup/paths.js';
import { waitForEarlierRun } from '../setup/service.js';

const OPTIONS = {
  demo: { type: 'boolean' },
  phone: { type: 'boolean' },
  iphone: { type: 'boolean' },
  data: { type: 'string' },
  'free-ports': { type: 'boolean' },
  'saved-in': { type: 'string', default: workPath('saved') },
};

const LOCAL_SETTINGS = path.join(ROOT_DIR, '.env.local');

// Expo draws no QR code of its own when it runs headless.
function invitePhone(address, { expoOnline }) {
  console.log(renderUnicodeCompact(`exp://${address}`, { border: 2 }));
  console.log(`Scan this for Expo Go, or open http://${address} in the phone's browser.`);
  console.log('Get Expo Go for SDK 57 at https://expo.dev/go, as the stores have other versions.');
  console.log(
    expoOnline
      ? 'On an iPhone, sign in to Expo Go with the account of "npx expo login".'
      : 'For Expo Go on an iPhone, add --iphone, which lets Expo check your account online.',
  );
}

export async function run(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const forPhone = values.phone || values.iphone;
  if (existsSync(LOCAL_SETTINGS)) process.loadEnvFile(LOCAL_SETTINGS);

  await requireJava();
  await waitForEarlierRun();
  const { appPort, lanHosts, ...network } = await planNetwork({
    forPhone,
    onFreePorts: values['free-ports'],
  });
  const dataDir = values.data && fromUsersFolder(values.data);
  const options = { ...network, dataDir, savedDir: fromUsersFolder(values['saved-in']) };

  const live = values.demo || dataDir ? undefined : await launchLiveBackend(options);
  const localBackend = {
    projectId: PROJECT_ID,
    dataSpace: live ? 'live' : 'demo',
    ports: network.ports,
  };

  // Expo Go on an iPhone opens only a project whose server is signed in to Expo.
  const expoOnline = values.iphone || Boolean(forPhone && live);

  console.log('Bundling the app, which takes a minute or two the first time…');
  const [backend, metro] = await Promise.all([
    live ?? launchDemoBackend(options),
    startMetro({ port: appPort, localBackend, forPhone, expoOnline }),
  ]);

  backend.showLog();
  console.log(`API: ${backend.apiUrl}\nSimulator: ${backend.simulatorUrl}`);
  console.log(`Auth: ${backend.authUrl}\nFirestore: ${backend.firestoreUrl}`);
  if (forPhone) {
    await Promise.all(lanHosts.map((host) => openToPhones(host, localBackend)));
    invitePhone(`${network.publicHost}:${appPort}`, { expoOnline });
  }
  console.log(`Satlight is ready at http://localhost:${appPort}`);

  await Promise.race([backend.waitForEnd(), metro.waitForEnd()]);
}
