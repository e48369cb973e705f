import { connectBackend, startScratchBackend } from '../../dev/emulators/scratchBackend.js';
import { serveWebBuild } from './webBuild.js';

let lent = process.env.SATLIGHT_TEST_BACKEND;

/** The backend that `npm test` lent this process, wiped. Only the first to ask gets it. */
async function takeLentBackend() {
  if (!lent) return undefined;
  const location = JSON.parse(lent);
  lent = undefined;
  const backend = await connectBackend(location);
  await backend.wipe();
  return backend;
}

const emulatorsOf = ({ projectId, ports: { auth, firestore } }) => ({
  projectId,
  ports: { auth, firestore },
});

/** Starts a backend on demo data with its own function and simulator, and serves the web app for it. */
export async function startTestBackend(options) {
  // Auth's emulator takes longer to start than all the rest, so a lent one is put to use.
  const host = await takeLentBackend();
  const { url: appUrl, stop: stopWeb } = await serveWebBuild();
  const backend = await startScratchBackend({
    running: host && emulatorsOf(host),
    functionsEmulator: Boolean(process.env.SATLIGHT_FUNCTIONS_EMULATOR),
    webOrigins: [appUrl],
    ...options,
  });
  return {
    ...backend,
    appUrl,
    location: { ...backend.location, appUrl },
    stop: () => backend.stop().then(stopWeb),
  };
}

/** An empty backend: the one that this process was lent, or else a new one. */
export const joinOrStartBackend = async () => (await takeLentBackend()) ?? startTestBackend();
