import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hasPackages } from '../../../dev/setup/packages.js';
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
