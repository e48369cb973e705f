import { execaNode } from 'execa';
import path from 'node:path';

import { connectBackend, startScratchBackend } from '../../dev/emulators/scratchBackend.js';
import { FUNCTIONS_DIR } from '../../dev/setup/paths.js';
import { onShutdown } from '../../dev/setup/shutdown.js';
import { serveWebBuild } from './webBuild.js';

const lent = process.env.SATLIGHT_TEST_BACKEND;
let isTaken = false;

/** The backend that `npm test` lent this process, wiped. Only a file's first to ask gets it. */
async function takeLentBackend() {
  if (!lent || isTaken) return undefined;
  isTaken = true;
  onShutdown(() => (isTaken = false));
  const backend = await connectBackend(JSON.parse(lent));
  await backend.wipe();
  return backend;
}

export const emulatorsOf = ({ projectId, ports: { auth, firestore } }) => ({
  projectId,
  ports: { auth, firestore },
});

// An Auth emulator that the developer keeps running, for quick rounds on one file.
const { SATLIGHT_AUTH_PORT: authPort } = process.env;
const keptAuth = authPort
  ? { projectId: 'demo-satlight-test', ports: { auth: Number(authPort) } }
  : undefined;

/** Starts a backend on demo data with its own function and simulator, and serves the web app for it. */
export async function startTestBackend(options) {
  // Auth's emulator takes longer to start than all the rest, so a lent one is put to use.
  const host = await takeLentBackend();
  const { url: appUrl, stop: stopWeb } = await serveWebBuild();
  const backend = await startScratchBackend({
    running: host ? emulatorsOf(host) : keptAuth,
    functionsEmulator: Boolean(process.env.SATLIGHT_FUNCTIONS_EMULATOR),
    webOrigins: [appUrl],
    ...options,
  });
  // On a busy machine the server's first call to Firestore can outlast a request.
  await backend.get('status');
  return {
    ...backend,
    appUrl,
    location: { ...backend.location, appUrl },
    stop: () => backend.stop().then(stopWeb),
  };
}

/** An empty backend: the one that this process was lent, or else a new one. */
export const joinOrStartBackend = async () => (await takeLentBackend()) ?? startTestBackend();

/** Loads every feed and the assistant, which on a busy machine can outlast the app's time limit. */
export async function warmUp({ apiUrl, request, newUser }) {
  await execaNode(path.join(FUNCTIONS_DIR, 'scripts', 'warmUp.js'), [apiUrl], { nodeOptions: [] });
  const body = {
    level: 'beginner',
    messages: [{ id: 'first', role: 'user', text: 'What is a block?' }],
    context: { currency: 'USD', timeZone: 'UTC' },
  };
  await request('POST', 'assistant', { ...(await newUser()), body });
}
