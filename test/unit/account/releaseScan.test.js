import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { findLeaks } from '../../../dev/release/findLeaks.js';
import { serverLeaks } from '../../../dev/release/serverChecks.js';
import { FUNCTIONS_DIR, ROOT_DIR } from '../../../dev/setup/paths.js';
import { folderWith } from '../../support/folderWith.js';

const filesOf = (leaks) => [...new Set(leaks.map((leak) => leak.split(/:? /)[0]))].sort();

test('the scan knows every file that a development build swaps in', () => {
  const dir = path.join(ROOT_DIR, 'dev/app');
  assert.deepEqual(filesOf(findLeaks(dir)), readdirSync(dir).sort());
});

test('what a deploy would send holds no trace of development', () => {
  assert.deepEqual(serverLeaks(FUNCTIONS_DIR), []);
});

test('a key in a settings file is refused, and not repeated', () => {
  const dir = folderWith({ '.env': 'MODEL_NAME=small\nMODEL_MAX_TOKENS=9\nMODEL_API_KEY=sk-123' });
  assert.deepEqual(serverLeaks(dir), [
    '.env: MODEL_API_KEY would be stored as plain text. Make it a secret.',
  ]);
});

test('the scan reads what a deploy sends, and skips what it leaves behind', () => {
  const fakeMail = 'MAIL_ADAPTER=../dev/mail.js';
  const dir = folderWith({
    'address.js': "fetch('http://127.0.0.1:9099')",
    'imports.js': "import '../dev/mail.js';",
    '.env.satlight': fakeMail,
    '.env.demo-satlight': fakeMail,
    '.env.local': fakeMail,
    'node_modules/library/index.js': 'localhost:8080',
  });
  assert.deepEqual(filesOf(serverLeaks(dir)), ['.env.satlight', 'address.js', 'imports.js']);
});
