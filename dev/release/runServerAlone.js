import { execaNode } from 'execa';
import { randomUUID } from 'node:crypto';

import { runNpm } from '../setup/packages.js';
import { SetupError } from '../setup/setupError.js';
import { copyAsUploaded } from './upload.js';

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
