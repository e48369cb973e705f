import { readFileSync } from 'node:fs';
import path from 'node:path';

export const readJson = (...parts) => JSON.parse(readFileSync(path.join(...parts), 'utf8'));
