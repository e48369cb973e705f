import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIR } from '../setup/paths.js';
import { readJson } from '../setup/readJson.js';

const { emulators } = readJson(ROOT_DIR, 'firebase.json');
const EMULATOR_PORTS = Object.values(emulators).flatMap(({ port }) => port ?? []);

// Firebase and React Native mention emulators and localhost themselves, so bare words prove nothing.
const LEAKS = {
  'a fake': /fake-(store|receipt|push|outbox)|Test billing/,
  'an import of development code': /\.\.\/(dev|test)\//,
  'a test login': /Bearer owner|emulator-(\$|demo|live)|["']emulator-["']/,
  'the local backend': /_LOCAL_BACKEND|demo-satlight/,
  'an emulator address': new RegExp(
    `(localhost|127\\.0\\.0\\.1|10\\.0\\.2\\.2):(${EMULATOR_PORTS.join('|')})\\b`,
  ),
};

const filesIn = (dir) =>
  readdirSync(dir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.join(parentPath, name));

/** A line for each trace of development in a folder. */
export const findLeaks = (dir) =>
  filesIn(dir).flatMap((file) => {
    const text = readFileSync(file, 'latin1');
    return Object.entries(LEAKS)
      .filter(([, pattern]) => pattern.test(text))
      .map(
        ([what, pattern]) => `${path.relative(dir, file)} holds ${what}: ${text.match(pattern)[0]}`,
      );
  });
