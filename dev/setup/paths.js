import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIR = path.resolve(fileURLToPath(new URL('../..', import.meta.url)));
export const FUNCTIONS_DIR = path.join(ROOT_DIR, 'functions');

/** A path in the git-ignored folder that holds what the commands save, build and install. */
export const workPath = (...parts) => path.join(ROOT_DIR, '.satlight', ...parts);

/** A path as the user meant it. npm runs scripts from the root, wherever they were typed. */
export const fromUsersFolder = (file) => path.resolve(process.env.INIT_CWD ?? '', file);
