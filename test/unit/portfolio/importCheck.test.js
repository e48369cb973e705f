import { execaNode } from 'execa';
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { ROOT_DIR } from '../../../dev/setup/paths.js';
import { needsReference, readReference, referencePath } from '../../support/reference.js';

const folder = mkdtempSync(path.join(tmpdir(), 'satlight-import-'));
after(() => rmSync(folder, { recursive: true }));

const check = async (...args) =>
  JSON.parse((await execaNode('dev/run.js', ['importCheck', ...args], { cwd: ROOT_DIR })).stdout);

function fileOf(text) {
  const file = path.join(folder, 'trades.csv');
  writeFileSync(file, text);
  return file;
}

test('the check prints what a file asks, and its trades once answered', async () => {
  const file = fileOf('Date,BTC,Total\n01/02/2024,0.5,20000\n');
  assert.deepEqual(await check(file), { ask: 'day or month first' });
  assert.deepEqual(await check('--day-first', file), {
    transactions: [
      { type: 'buy', date: '2024-02-01', sats: 50_000_000, price: 40_000, fee: 0, currency: 'USD' },
    ],
    skipped: 0,
  });
});

test('a file over 10 MB is refused', async () => {
  assert.deepEqual(await check(fileOf('\n'.repeat(10_000_001))), { ask: 'file too large' });
});

test('every reference sample gives its expected result', needsReference, async () => {
  const expected = JSON.parse(readReference('imports', 'expected.json'));
  const results = await check(
    ...Object.keys(expected).map((name) => referencePath('imports', name)),
  );
  const toCents = (key, value) =>
    key === 'price' || key === 'fee' ? Number(value.toFixed(2)) : value;
  assert.deepEqual(JSON.parse(JSON.stringify(results, toCents)), expected);
});

test('a sample reads the same as Windows saves it', needsReference, async () => {
  const text = readReference('imports', 'kraken-trades.csv').replace(/\r?\n/g, '\r\n');
  const { transactions, skipped } = await check(fileOf(`\uFEFF${text}`));
  assert.deepEqual([transactions.length, skipped], [3, 2]);
});
