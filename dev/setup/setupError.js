import { isShuttingDown } from './shutdown.js';

/** Something that the person running a command can put right. It is printed with no stack. */
export class SetupError extends Error {}

export function printError(error) {
  // After Ctrl-C, whatever was still starting fails only because it was stopped.
  if (isShuttingDown()) return;
  const isUsersToFix = error instanceof SetupError || /^ERR_PARSE_ARGS/.test(error.code);
  console.error(isUsersToFix ? error.message : error);
}
