// This starts on a fresh clone, so its own imports need no package.
import { installPackages } from './packages.js';
import { FUNCTIONS_DIR, ROOT_DIR } from './paths.js';
import { readJson } from './readJson.js';
import { printError, SetupError } from './setupError.js';
import { shutDown, stopWithParent } from './shutdown.js';

function requireNode() {
  const needed = readJson(ROOT_DIR, 'package.json').engines.node.replace('>=', '');
  const running = process.versions.node;
  if (running.localeCompare(needed, 'en', { numeric: true }) < 0) {
    throw new SetupError(`Satlight needs Node ${needed} or later, and this is Node ${running}.`);
  }
}

/** Installs what is missing, calls the `run(args)` of the module at `url`, and stops what it started. */
export async function main(url, args) {
  if (process.env.npm_lifecycle_event) stopWithParent();
  try {
    requireNode();
    await installPackages(ROOT_DIR);
    await installPackages(FUNCTIONS_DIR);
    const { run } = await import(url);
    process.exitCode = await run(args);
    await shutDown();
  } catch (error) {
    printError(error);
    await shutDown();
    // Steps that ran beside the failed one must not go on to start anything.
    process.exit(1);
  }
}
