import { totalOf } from '@satlight/core/exact';
import { btcToSats } from '@satlight/core/money';
import { sum } from 'd3-array';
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
    movements: [],
    skipped: 0,
    heldSats: 50_000_000,
  });
});

test('a file over 10 MB is refused', async () => {
  assert.deepEqual(await check(fileOf('\n'.repeat(10_000_001))), { ask: 'file too large' });
});

test('the check gives the total gain by a method', async () => {
  const file = fileOf('Date,BTC,Price EUR\n2024-01-01,1,100\n2024-02-01,1,300\n2024-06-01,-1,400');
  assert.equal((await check('--gains', 'hifo', file)).gain, 100);
});

async function samplesIn(...folder) {
  const expected = Object.entries(JSON.parse(readReference(...folder, 'expected.json')));
  const results = await check(...expected.map(([name]) => referencePath(...folder, name)));
  return expected.map(([name, wanted]) => [name, results[name], wanted]);
}

test('every reference sample gives its expected trades', needsReference, async () => {
  const toCents = (key, value) =>
    key === 'price' || key === 'fee' ? Number(value.toFixed(2)) : value;
  for (const [name, { ask, transactions }, wanted] of await samplesIn('imports')) {
    assert.deepEqual(
      JSON.parse(JSON.stringify(ask ?? transactions, toCents)),
      wanted.ask ?? wanted.transactions,
      name,
    );
  }
});

test('every whole history leaves the expected coins', needsReference, async () => {
  for (const [name, { heldSats, transactions }, wanted] of await samplesIn(
    'imports',
    'whole-histories',
  )) {
    const buys = transactions.filter(({ type }) => type === 'buy');
    assert.deepEqual(
      [heldSats, buys.length, transactions.length - buys.length, sum(buys, totalOf).toFixed(2)],
      [btcToSats(wanted.held), wanted.buys, wanted.sells, Number(wanted.spent).toFixed(2)],
      name,
    );
    assert.ok(
      transactions.every(({ currency }) => currency === wanted.currency),
      name,
    );
  }
});

test('a sample reads the same as Windows saves it', needsReference, async () => {
  const text = readReference('imports', 'kraken-trades.csv').replace(/\r?\n/g, '\r\n');
  const { transactions, skipped } = await check(fileOf(`\uFEFF${text}`));
  assert.deepEqual([transactions.length, skipped], [3, 1]);
});
