import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, renameSync } from 'node:fs';
import path from 'node:path';

import { readJson } from './readJson.js';
import { SetupError } from './setupError.js';
import { onShutdown } from './shutdown.js';

// npm writes this list of what it installed last of all, so a cut-off install leaves none.
const INSTALLED_LIST = path.join('node_modules', '.package-lock.json');

const NPM_FLAGS = ['--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error'];

const LOCK = 'package-lock.json';
// `npm pack` always leaves out the root's lock file, so the prepack script adds it under this name.
const PACKED_LOCK = 'packed-lock.json';

/** Whether `dir` has every package of its lock file, those for other platforms aside. */
export function hasPackages(dir) {
  if (![LOCK, INSTALLED_LIST].every((file) => existsSync(path.join(dir, file)))) return false;
  const installed = readJson(dir, INSTALLED_LIST).packages;
  return Object.entries(readJson(dir, LOCK).packages)
    .filter(([folder, { optional }]) => folder.startsWith('node_modules/') && !optional)
    .every(([folder, { version }]) => folder in installed && installed[folder].version === version);
}

export async function runNpm(dir, args) {
  const npm = spawn('npm', [...args, ...NPM_FLAGS], {
    cwd: dir,
    // Progress goes to stderr, since some commands print JSON.
    stdio: ['ignore', process.stderr, process.stderr],
    shell: process.platform === 'win32',
  });
  onShutdown(() => npm.kill());
  const [exitCode] = await once(npm, 'exit');
  if (exitCode !== 0) throw new SetupError(`npm could not install the packages in ${dir}.`);
}

export async function installPackages(dir) {
  const [lock, packedLock] = [LOCK, PACKED_LOCK].map((file) => path.join(dir, file));
  if (!existsSync(lock) && existsSync(packedLock)) renameSync(packedLock, lock);
  if (hasPackages(dir)) return;
  console.error(`Installing the packages of ${readJson(dir, 'package.json').name}…`);
  await runNpm(dir, [existsSync(lock) ? 'ci' : 'install', '--include=dev']);
}
