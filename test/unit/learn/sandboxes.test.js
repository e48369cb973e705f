import { range } from 'd3-array';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';

import {
  deepFalls,
  feeSharePct,
  meansOfEach,
  peakAfter,
} from '../../../src/domain/learn/history.js';
import {
  CHAIN_ZEROS,
  HONEST_BLOCKS,
  linkBlocks,
  mine,
} from '../../../src/domain/learn/sandboxes/chain.js';
import { fillOrder, playYear, wholeYears } from '../../../src/domain/learn/sandboxes/markets.js';
import { addressPair, buildPayment } from '../../../src/domain/learn/sandboxes/payments.js';

const validity = (blocks) => linkBlocks(blocks).map(({ valid }) => valid);

test('a block’s hash is the SHA-256 of the one before, its payment and its nonce', () => {
  const [first, second] = linkBlocks(HONEST_BLOCKS);
  assert.equal(second.hash, hash('sha256', `${first.hash} Ben pays Cleo 2 ${second.nonce}`));
  assert.deepEqual(validity(HONEST_BLOCKS), [true, true, true]);
});

test('an edit breaks its block and the later ones, and each must be mined again', () => {
  const blocks = structuredClone(HONEST_BLOCKS);
  blocks[1].payment = 'Ben pays Cleo 200';
  assert.deepEqual(validity(blocks), [true, false, false]);
  blocks[1].nonce = mine(linkBlocks(blocks)[1], CHAIN_ZEROS).nonce;
  assert.deepEqual(validity(blocks), [true, true, false]);
});

test('mining in batches finds the same nonce as mining at once', () => {
  const block = { payment: 'A block' };
  let last = mine(block, 3, { tries: 7 });
  while (!last.found) last = mine(block, 3, { after: last.nonce, tries: 7 });
  assert.deepEqual(last, mine(block, 3));
  assert.match(last.hash, /^000/);
});

test('a payment has change, gives dust to the miner, or says what it lacks', () => {
  assert.deepEqual(buildPayment([80_000], 60_000, 5), { vbytes: 141, fee: 705, change: 19_295 });
  assert.deepEqual(buildPayment([20_000, 45_000], 60_000, 5), {
    vbytes: 209,
    fee: 1045,
    change: 3955,
  });
  assert.deepEqual(buildPayment([60_900], 60_000, 5), { vbytes: 110, fee: 900, change: 0 });
  assert.deepEqual(buildPayment([60_000], 60_000, 5), { short: 550 });
});

test('practice addresses match at both ends, differ within, and hold a letter that no real one can', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 0.999, noNaN: true }), (seed) => {
      const { genuine, poisoned } = addressPair(seed);
      const ends = (address) => address.slice(0, 16) + address.slice(-8);
      assert.equal(ends(genuine), ends(poisoned));
      assert.notEqual(genuine, poisoned);
      assert.match(ends(genuine), /^bc1.*[bio]/);
    }),
    { seed: 14 },
  );
});

test('a market order climbs the book, and a limit order stops at its price', () => {
  const asks = [100, 110, 130].map((price) => ({ price, sats: 10 }));
  const market = fillOrder(asks, 25);
  assert.deepEqual([market.filled, market.average, Math.round(market.slippagePct)], [25, 110, 10]);
  assert.deepEqual(
    market.asksLeft.map(({ sats }) => sats),
    [0, 0, 5],
  );
  assert.equal(fillOrder(market.asksLeft, 25).filled, 5);
  const { filled, average } = fillOrder(asks, 25, 110);
  assert.deepEqual([filled, average], [20, 105]);
});

test('selling after a fall and buying back late keeps the loss that holding made up', () => {
  // The price halves on 15 January and is back on 15 February.
  const closes = {
    start: '2019-12-31',
    values: range(400).map((day) => (day >= 15 && day < 46 ? 50 : 100)),
  };
  const { held, played } = playYear(
    closes,
    2020,
    range(12).map((month) => month !== 1),
  );

  assert.deepEqual([held.length, held.at(-1), played.at(-1)], [367, 1000, 500]);
  assert.equal(playYear(closes, 2020, [true]).lastMonthPct, -50);
  assert.deepEqual(wholeYears(closes), [2020]);
  assert.deepEqual(wholeYears({ ...closes, values: closes.values.slice(0, 366) }), []);
});

test('the lessons’ live figures follow from a series', () => {
  const closes = {
    start: '2020-01-01',
    values: [8, ...Array(99).fill(2), 100, 20, 200, 150, 400, 100],
  };
  assert.deepEqual(deepFalls(closes), [
    { from: '2020-04-10', to: '2020-04-11', fallPct: -80, recovered: true },
    { from: '2020-04-14', to: '2020-04-15', fallPct: -75, recovered: false },
  ]);
  assert.deepEqual(peakAfter(closes, '2020-04-01'), { close: 400, days: 13 });
  assert.equal(peakAfter(closes, '2016-07-09'), undefined);
  assert.deepEqual(meansOfEach([9, 1, 3, 5, 7], 2), [2, 6]);
  assert.equal(feeSharePct(312.5, 840_000), 50);
});
