import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bitview } from '../../../functions/src/feeds/sources/bitview.js';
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

test('two layouts give the same fee tiers, and a slower tier never costs more', async () => {
  const tiers = { fastest: 6, halfHour: 4.5, hour: 4.5, economy: 0.2 };
  const body = { fastestFee: 6, halfHourFee: 4.5, hourFee: 5, economyFee: 0.2 };
  assert.deepEqual(await mempool.feeTiers(answering(body)), tiers);
  assert.deepEqual(await esplora.feeTiers(answering({ 144: 0.2, 1: 6, 3: 4.5, 6: 5 })), tiers);
});

test('a fee rate may be as low as 0.1, and one that nobody pays is refused', async () => {
  const tiers = { fastestFee: 6, halfHourFee: 4, hourFee: 2 };
  for (const read of [
    async (economyFee) => (await mempool.feeTiers(answering({ ...tiers, economyFee }))).economy,
    (medianFee) => mempool.fee(answering([{ tx_count: 9, extras: { medianFee } }])),
    (rate) => esplora.fee(answering({ 3: rate })),
    async (medianFee) =>
      (await mempool.nextBlocks(answering([{ blockVSize: 9000, nTx: 9, medianFee }])))[0]
        .medianRate,
    async (avgFee_50) =>
      (await mempool.feeHistory(answering([{ timestamp: DAY, avgFee_50 }])))[0].rate,
  ]) {
    assert.equal(await read(0.1), 0.1);
    for (const rate of [1e-9, 30_000]) await assert.rejects(read(rate));
  }
});

test('a month of fees is kept without its wild row, and with its empty blocks', async () => {
  const rows = [...Array(200).fill(0), 6e8].map((avgFee_50) => ({ timestamp: DAY, avgFee_50 }));
  assert.equal((await mempool.feeHistory(answering(rows))).length, 200);
});

test('a projected block of an impossible size or count is refused', async () => {
  const block = { blockVSize: 998_000, nTx: 3000, medianFee: 2 };
  for (const queue of [
    [{ ...block, nTx: 3e5 }],
    [{ ...block, nTx: -1 }],
    [{ ...block, blockVSize: 1e8 }, block],
    [block, { ...block, blockVSize: 1e10 }],
  ]) {
    await assert.rejects(mempool.nextBlocks(answering(queue)));
  }
});

test('the last projected block counts for the whole rest of the queue', async () => {
  const block = (blockVSize) => ({ blockVSize, nTx: 9, medianFee: 2 });
  const blocks = await mempool.nextBlocks(answering([block(500_000), block(12_300_000)]));
  assert.deepEqual(
    blocks.map((one) => [one.fullPct, one.blocks]),
    [
      [50, 1],
      [100, 13],
    ],
  );
});

test("Bitview's values are dated by their place, without gaps or today's", async () => {
  const get = answering({ start: 6209, data: [49_000, null, 49_300, 49_400] });
  assert.deepEqual(await bitview.realisedPrices(get, { from: '2011-08-18', to: '2026-01-04' }), [
    { date: '2026-01-01', value: 49_000 },
    { date: '2026-01-03', value: 49_300 },
  ]);
  assert.equal(get.calls[0].start, '2015-02-01');
});
