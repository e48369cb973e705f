import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { refuseLocalServerSettings } from '../../functions/src/localSettings.js';
import { findLeaks } from './findLeaks.js';
import { copyAsUploaded } from './upload.js';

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
