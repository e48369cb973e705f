import { existsSync } from 'node:fs';
import { mkdir, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FUNCTIONS_DIR } from '../setup/paths.js';
import { readJson } from '../setup/readJson.js';
import { startService } from '../setup/service.js';
import { addressesOf } from './addresses.js';
import { prepareCliEnvironment, WORKERS } from './cliEnvironment.js';
import { adminEnvironment } from './firestore.js';
import { findFirebaseCli, requireJava } from './programs.js';
import { writeProject } from './project.js';

const NOISE = [
  /functions: (Beginning execution|Finished)/,
  /Emulator Hub|reserved ports|Issues\? Report|drop support for Java/,
  /^\s*([│┌├└]|$)/,
];
const isNoise = (line) => NOISE.some((pattern) => pattern.test(line));

/** Whether the function itself answers: the emulator's own errors are not JSON. */
async function functionAnswers(apiUrl) {
  const response = await fetch(`${apiUrl}/`);
  await response.arrayBuffer();
  return /json/.test(response.headers.get('Content-Type')) && response.status < 500;
}

/** Auth's emulator revokes the sessions of all the accounts that it imports. This gives them back. */
async function restoreSessions(savedDataDir, location) {
  const file = path.join(savedDataDir, 'auth_export', 'accounts.json');
  const accounts = `identitytoolkit.googleapis.com/v1/projects/${location.projectId}/accounts`;
  for (const { localId, validSince = '1' } of existsSync(file) ? readJson(file).users : []) {
    await fetch(`${addressesOf(location).authUrl}/${accounts}:update`, {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ localId, validSince }),
    });
  }
}

/**
 * Starts the emulators named in `only` with the settings in `env`, and resolves once every
 * worker answers. With `savedDataDir`, data is read from there and saved there on stopping.
 */
export async function startEmulators({ only, isolated, savedDataDir, ...backend }) {
  const { projectId, ports, env, log } = backend;
  await requireJava();
  // The CLI saves through this folder, so it must outlast a crash of ours. The service removes it.
  const dir = await mkdtemp(path.join(tmpdir(), 'satlight-'));
  const cliEnv = await prepareCliEnvironment(dir);
  const firebase = await findFirebaseCli(cliEnv);
  await writeProject(dir, { ports, isolated });

  const project = ['--project', projectId, '--non-interactive'];
  const saving = savedDataDir ? ['--import', savedDataDir, '--export-on-exit'] : [];
  if (savedDataDir) await mkdir(path.dirname(savedDataDir), { recursive: true });

  let listening = false;
  const service = startService({
    name: 'The Firebase emulators',
    command: [firebase, 'emulators:start', '--only', only.join(), ...project, ...saving],
    saveCommand: savedDataDir && [
      firebase,
      'emulators:export',
      savedDataDir,
      '--force',
      ...project,
    ],
    scratchDir: dir,
    env: { ...env, ...adminEnvironment(backend), ...cliEnv },
    extendEnv: false,
    isNoise,
    onLine(line) {
      if (listening && !isNoise(line)) log(line);
      if (!listening && /downloading/i.test(line)) console.error(line);
      listening ||= line.includes('All emulators ready');
    },
  });

  await service.waitUntil(() => listening);
  if (savedDataDir) await restoreSessions(savedDataDir, backend);
  if (!only.includes('functions')) return service;

  // The CLI says it is ready even when the code failed to load. Parallel calls start every worker.
  const { apiUrl } = addressesOf({ projectId, ports });
  const answers = await Promise.all(Array.from({ length: WORKERS }, () => functionAnswers(apiUrl)));
  if (answers.includes(false)) {
    throw service.failure("could not load the server's code or settings");
  }
  return service;
}

/** The options for a process that runs the server's code outside the Functions emulator. */
export const functionProcess = ({ projectId, ports, env }) => ({
  cwd: FUNCTIONS_DIR,
  env: {
    ...env,
    ...adminEnvironment({ projectId, ports }),
    FIREBASE_CONFIG: JSON.stringify({ projectId }),
    FUNCTIONS_EMULATOR: 'true',
    PORT: `${ports.functions}`,
    TZ: 'UTC',
  },
  extendEnv: false,
});

/**
 * Starts the function as one process that serves many requests at once, as a deployed instance
 * does. That loads its code once, where the Functions emulator loads it five times.
 */
export async function startFunctionAlone({ log, ...backend }) {
  let listening = false;
  const service = startService({
    name: 'The function',
    command: [process.execPath, path.join(import.meta.dirname, 'serveFunction.js')],
    ...functionProcess(backend),
    onLine(line) {
      if (listening) log(line);
      listening ||= line === 'The function is listening.';
    },
  });
  await service.waitUntil(() => listening);
  return service;
}
