import { execa } from 'execa';
import assert from 'node:assert/strict';
import { existsSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { hasPackages, installPackages } from '../../../dev/setup/packages.js';
import { ROOT_DIR } from '../../../dev/setup/paths.js';
import { readJson } from '../../../dev/setup/readJson.js';
import { folderWith } from '../../support/folderWith.js';

const NEEDED = { 'node_modules/a': { version: '1.0.0' }, 'node_modules/core': { link: true } };
const LOCKED = { '': {}, ...NEEDED, 'node_modules/mac-only': { version: '2.0.0', optional: true } };

const projectWith = (installed) =>
  folderWith({
    'package-lock.json': JSON.stringify({ packages: LOCKED }),
    ...(installed && {
      'node_modules/.package-lock.json': JSON.stringify({ packages: installed }),
    }),
  });

test('an install is skipped when only packages for other platforms are absent', () => {
  assert.equal(hasPackages(projectWith(NEEDED)), true);
});

test('an install is needed at first, and when a package is missing or has another version', () => {
  assert.equal(hasPackages(projectWith()), false);
  assert.equal(hasPackages(projectWith({ 'node_modules/a': { version: '1.0.0' } })), false);
  assert.equal(
    hasPackages(projectWith({ ...NEEDED, 'node_modules/a': { version: '0.9.0' } })),
    false,
  );
});

test('what `npm pack` builds gets its lock file back', async () => {
  const { name, version, scripts } = readJson(ROOT_DIR, 'package.json');
  const cwd = folderWith({
    'package.json': JSON.stringify({ name, version, scripts }),
    'package-lock.json': JSON.stringify({ packages: LOCKED }),
  });
  await execa({ cwd })`npm pack --offline --no-update-notifier --ignore-scripts=false`;
  await execa({ cwd })`tar -xzf ${name}-${version}.tgz`;
  assert.equal(existsSync(path.join(cwd, 'packed-lock.json')), false);

  const unpacked = path.join(cwd, 'package');
  const [installed, link] = [projectWith(NEEDED), unpacked].map((dir) =>
    path.join(dir, 'node_modules'),
  );
  symlinkSync(installed, link, 'junction');
  await installPackages(unpacked);
  assert.deepEqual(readJson(unpacked, 'package-lock.json').packages, LOCKED);
});
