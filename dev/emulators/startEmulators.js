import { execa } from 'execa';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { startService } from '../setup/service.js';
import { makeTempDir } from '../setup/tempDir.js';
import { addressesOf } from './addresses.js';
import { prepareCliEnvironment, WORKERS } from './cliEnvironment.js';
import { findFirebaseCli, requireJava } from './programs.js';
import { EMULATORS, writeProject } from './project.js';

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

/**
 * Starts Auth, Firestore and the function with the settings in `env`, and resolves once every
 * worker answers. With `savedDataDir`, data is read from there and saved there on stopping.
 */
export async function startEmulators({ projectId, host, ports, env, isolated, savedDataDir, log }) {
  const dir = makeTempDir();
  const cliEnv = await prepareCliEnvironment(dir);
  await requireJava();
  const firebase = await findFirebaseCli(cliEnv);
  await writeProject(dir, { host, ports, isolated });

  const project = ['--project', projectId, '--non-interactive'];
  const options = { cwd: dir, env: { ...env, ...cliEnv }, extendEnv: false };
  const saving = savedDataDir ? ['--import', savedDataDir, '--export-on-exit'] : [];
  if (savedDataDir) await mkdir(path.dirname(savedDataDir), { recursive: true });

  let listening = false;
  const service = startService({
    ...options,
    name: 'The Firebase emulators',
    command: [firebase, 'emulators:start', '--only', EMULATORS.join(), ...project, ...saving],
    isNoise,
    onLine(line) {
      if (listening && !isNoise(line)) log(line);
      if (!listening && /downloading/i.test(line)) console.error(line);
      listening ||= line.includes('All emulators ready');
    },
    async beforeStop() {
      // On Windows the CLI is ended outright, with no chance to save.
      if (process.platform !== 'win32' || !savedDataDir) return;
      const args = ['emulators:export', savedDataDir, '--force', ...project];
      await execa(firebase, args, { ...options, reject: false });
    },
  });

  await service.waitUntil(() => listening);
  // The CLI says it is ready even when the code failed to load. Parallel calls start every worker.
  const { apiUrl } = addressesOf({ projectId, ports });
  const answers = await Promise.all(Array.from({ length: WORKERS }, () => functionAnswers(apiUrl)));
  if (answers.includes(false)) {
    throw service.failure("could not load the server's code or settings");
  }
  return service;
}
