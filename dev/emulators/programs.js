import { execa } from 'execa';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { hasPackages, runNpm } from '../setup/packages.js';
import { workPath } from '../setup/paths.js';
import { SetupError } from '../setup/setupError.js';

// Later majors need a newer Node and Java. It is no dependency, as one of its own downloads a binary.
const CLI_VERSION = '14.27.0';
const CLI_DIR = workPath(`firebase-tools-${CLI_VERSION}`);

export async function requireJava() {
  const { failed } = await execa('java', ['-version'], { reject: false });
  if (failed)
    throw new SetupError("Firestore's emulator needs Java: install JDK 21 and try again.");
}

async function findOrInstallCli(env) {
  const { stdout } = await execa('firebase', ['--version'], { env, reject: false });
  if (parseInt(stdout) === parseInt(CLI_VERSION)) return 'firebase';

  if (!hasPackages(CLI_DIR)) {
    console.error(`Installing the Firebase CLI ${CLI_VERSION}…`);
    await mkdir(CLI_DIR, { recursive: true });
    const manifest = { private: true, dependencies: { 'firebase-tools': CLI_VERSION } };
    await writeFile(path.join(CLI_DIR, 'package.json'), JSON.stringify(manifest));
    await runNpm(CLI_DIR, ['install']);
  }
  return path.join(CLI_DIR, 'node_modules', '.bin', 'firebase');
}

/**
 * The Firebase CLI: the one on PATH if it has the right major version, else a private copy. Asking
 * its version takes seconds, so the answer is kept for this process and those that it starts.
 */
export async function findFirebaseCli(env) {
  process.env.FIREBASE_CLI_PATH ||= await findOrInstallCli(env);
  return process.env.FIREBASE_CLI_PATH;
}
