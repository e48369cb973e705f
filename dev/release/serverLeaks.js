import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { refuseLocalServerSettings } from '../../functions/src/localSettings.js';
import { ROOT_DIR } from '../setup/paths.js';
import { readJson } from '../setup/readJson.js';
import { findLeaks } from './findLeaks.js';

// These are not uploaded, but a deploy turns them into the function's environment.
const DEPLOYED_SETTINGS = /^\.env(\.(?!local$|demo-).+)?$/;

function leaksInSettings(dir, name) {
  try {
    refuseLocalServerSettings(parseEnv(readFileSync(path.join(dir, name), 'utf8')), dir);
    return [];
  } catch (error) {
    return `${name}: ${error.message}`;
  }
}

/** The traces of development in what a deploy of this folder would send. */
export function serverLeaks(dir) {
  const [{ ignore }] = readJson(ROOT_DIR, 'firebase.json').functions;
  const settingsFiles = readdirSync(dir).filter((name) => DEPLOYED_SETTINGS.test(name));
  return [
    ...findLeaks(dir, ignore),
    ...settingsFiles.flatMap((name) => leaksInSettings(dir, name)),
  ];
}
