// Runs dev/commands/NAME.js. It starts on a fresh clone, so its own imports need no package.
import { installPackages } from './setup/packages.js';
import { FUNCTIONS_DIR, ROOT_DIR } from './setup/paths.js';
import { requireNode } from './setup/requireNode.js';
import { SetupError } from './setup/setupError.js';
import { isShuttingDown, shutDown } from './setup/shutdown.js';

const [name, ...args] = process.argv.slice(2);

try {
  requireNode();
  await installPackages(ROOT_DIR);
  await installPackages(FUNCTIONS_DIR);
  const { run } = await import(`./commands/${name}.js`);
  process.exitCode = await run(args);
} catch (error) {
  const isUsersToFix = error instanceof SetupError || /^ERR_PARSE_ARGS/.test(error.code);
  // After Ctrl-C, whatever was still starting fails because it was stopped.
  if (!isShuttingDown()) console.error(isUsersToFix ? error.message : error);
  process.exitCode = 1;
} finally {
  await shutDown();
}
