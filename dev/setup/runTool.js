import { execa } from 'execa';

import { ROOT_DIR } from './paths.js';

/** Runs a program to its end from the project's root, in full view. Resolves to whether it passed. */
export async function runTool(file, ...args) {
  const { failed } = await execa(file, args, {
    cwd: ROOT_DIR,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  return !failed;
}

export const runCommand = (...args) => runTool(process.execPath, 'dev/run.js', ...args);
