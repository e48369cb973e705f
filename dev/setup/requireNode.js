import { ROOT_DIR } from './paths.js';
import { readJson } from './readJson.js';
import { SetupError } from './setupError.js';

export function requireNode() {
  const needed = readJson(ROOT_DIR, 'package.json').engines.node.replace('>=', '');
  const running = process.versions.node;
  if (running.localeCompare(needed, 'en', { numeric: true }) < 0) {
    throw new SetupError(`Satlight needs Node ${needed} or later, and this is Node ${running}.`);
  }
}
