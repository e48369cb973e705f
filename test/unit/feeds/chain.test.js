import assert from 'node:assert/strict';
import { test } from 'node:test';

import { blockchain } from '../../../functions/src/feeds/sources/blockchain.js';
import { esplora } from '../../../functions/src/feeds/sources/esplora.js';
import { mempool } from '../../../functions/src/feeds/sources/mempool.js';
import { answering } from './answers.js';

const DAY = Date.parse('2026-01-05') / 1000;

test('the height is a whole number', async () => {
  assert.equal(await mempool.height(answering('930000\n')), 930_000);
  await assert.rejects(esplora.height(answering('9300.5')));
});

test('the median fee is of the six newest blocks that hold payments', async () => {
  const block = (medianFee) => ({ tx_count: 900, extras: { medianFee } });
  const blocks = [
    { ...block(0), tx_count: 1 },
    { tx_count: 5 },
    ...[0.5, 1, 2, 3, 4, 5, 99].map(block),
  ];
  assert.equal(await mempool.fee(answering(blocks)), 2.5);
  assert.equal(await esplora.fee(answering({ 1: 9, 3: 2.25, 6: 1 })), 2.25);
});

test("Blockchain.com's terahashes become exahashes, and an uncounted day is left out", async () => {
  const get = answering({
    status: 'ok',
    values: [
      { x: DAY, y: 9e8 },
      { x: DAY + 86_400, y: 0 },
    ],
  });
  assert.deepEqual(await blockchain.hashRate(get), {
    points: [{ date: '2026-01-05', value: 900 }],
  });
  assert.deepEqual(await blockchain.addresses(get), [{ date: '2026-01-05', value: 9e8 }]);
});
