import { execaNode } from 'execa';
import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { refuseLocalServerSettings } from '../../functions/src/localSettings.js';
import { runNpm } from '../setup/packages.js';
import { ROOT_DIR } from '../setup/paths.js';
import { readJson } from '../setup/readJson.js';
import { SetupError } from '../setup/setupError.js';
import { makeTempDir } from '../setup/tempDir.js';
import { findLeaks } from './findLeaks.js';

const [{ ignore }] = readJson(ROOT_DIR, 'firebase.json').functions;
const IGNORED = new RegExp(`^(${ignore.join('|').replaceAll('.', '\\.').replaceAll('*', '.*')})$`);

/** A copy of what a deploy of `dir` would upload, in a folder outside the project. */
function copyAsUploaded(dir) {
  const copy = makeTempDir();
  cpSync(dir, copy, { recursive: true, filter: (file) => !IGNORED.test(path.basename(file)) });
  return copy;
}

// These are not uploaded, but a deploy turns them into the function's environment.
const DEPLOYED_SETTINGS = /^\.env(\.(?!local$|demo-).+)?$/;

const SECRET_NAME = /(^|_)(KEY|SECRET|TOKEN|PASSWORD)$/;

function leaksInSettings(dir, name) {
  const settings = parseEnv(readFileSync(path.join(dir, name), 'utf8'));
  try {
    refuseLocalServerSettings(settings, dir);
  } catch (error) {
    return `${name}: ${error.message}`;
  }
  return Object.keys(settings)
    .filter((setting) => SECRET_NAME.test(setting))
    .map((setting) => `${name}: ${setting} would be stored as plain text. Make it a secret.`);
}

/** The traces of development in what a deploy of this folder would send. */
export function serverLeaks(dir) {
  const settingsFiles = readdirSync(dir).filter((name) => DEPLOYED_SETTINGS.test(name));
  return [
    ...findLeaks(copyAsUploaded(dir)),
    ...settingsFiles.flatMap((name) => leaksInSettings(dir, name)),
  ];
}

/** Installs and starts the server as Cloud Functions would, with nothing of the project around it. */
export async function runServerAlone(dir) {
  const cwd = copyAsUploaded(dir);
  await runNpm(cwd, ['ci', '--omit=dev', '--prefer-offline']);
  const { failed, stderr } = await execaNode(new URL('tryServer.js', import.meta.url), {
    cwd,
    env: { K_SERVICE: 'api', DIGEST_KEY: randomUUID(), METADATA_SERVER_DETECTION: 'none' },
    extendEnv: false,
    reject: false,
  });
  if (failed) throw new SetupError(`${stderr}\nThe server does not run from its own folder alone.`);
}
