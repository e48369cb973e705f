// Runs dev/commands/NAME.js. It starts on a fresh clone, so its own imports need no package.
import { installPackages } from './setup/packages.js';
import { FUNCTIONS_DIR, ROOT_DIR } from './setup/paths.js';
import { requireNode } from './setup/requireNode.js';
import { printError } from './setup/setupError.js';
import { shutDown, stopWithParent } from './setup/shutdown.js';

const [name, ...args] = process.argv.slice(2);
if (process.env.npm_lifecycle_event) stopWithParent();

try {
  requireNode();
  await installPackages(ROOT_DIR);
  await installPackages(FUNCTIONS_DIR);
  const { run } = await import(`./commands/${name}.js`);
  process.exitCode = await run(args);
  await shutDown();
} catch (error) {
  printError(error);
  await shutDown();
  // Steps that ran beside the failed one must not go on to start anything.
  process.exit(1);
}
