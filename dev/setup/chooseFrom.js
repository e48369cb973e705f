import { SetupError } from './setupError.js';

/** The names that a command's arguments ask for, or all of them if there is no argument. */
export function chooseFrom(names, args, kind) {
  const unknown = args.find((arg) => !names.includes(arg));
  if (unknown !== undefined) {
    throw new SetupError(`There is no ${kind} named ${unknown}: choose from ${names.join(', ')}.`);
  }
  return names.filter((name) => args.length === 0 || args.includes(name));
}
