import { judgeFee } from '@satlight/core/fees';
import { explainFees } from '@satlight/core/feeWording';
import { createFormat } from '@satlight/core/format';
import { LEVELS } from '@satlight/core/levels';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { levelFaults } from '../../../dev/content/levelChecks.js';

const format = createFormat('en-US');
const WRITE = {
  format,
  money: (usd) => format.money(usd / 2, 'EUR'),
  date: () => '8 May',
  priceUsd: 70_000,
};
const MONTH = [2, 3, 3, 4, 4, 5, 6, 40];
const FEES = {
  goingRate: 10,
  month: judgeFee(10, MONTH),
  blocks: { items: [{ medianRate: 12, payments: 3000, blocks: 1 }] },
  difficulty: { changePct: -2.5, blocksLeft: 857 },
};

test('a rate is cheap or dear only against most of the month', () => {
  assert.deepEqual(
    [2.5, 4, 5.5, 10].map((rate) => judgeFee(rate, MONTH).verdict),
    ['cheap', 'usual', 'usual', 'dear'],
  );
  assert.deepEqual(FEES.month, {
    verdict: 'dear',
    usualRate: 4,
    dearerPct: 12.5,
    cheaperPct: 87.5,
  });
});

test('a month rounded down to 0 makes no low rate look dear', () => {
  assert.deepEqual(
    [0.6, 1.2].map((rate) => judgeFee(rate, [0, 0, 0, 1]).verdict),
    ['cheap', 'usual'],
  );
});

test("a payment is priced in the user's money, or in sats with no price", () => {
  const said = (fees, write) => explainFees(fees, 'beginner', write).now.sentence;
  assert.match(said(FEES, WRITE), /^Fees are high: a usual payment costs about €0\.49,/);
  assert.match(
    said({ ...FEES, month: null }, { ...WRITE, priceUsd: undefined }),
    /^A usual payment costs about 1,400 sats,/,
  );
});

test('each part is explained at three levels that differ', () => {
  for (const part of ['now', 'blocks', 'difficulty']) {
    const texts = LEVELS.map((level) => [
      level,
      Object.values(explainFees(FEES, level, WRITE)[part]).join(' '),
    ]);
    assert.deepEqual(levelFaults(Object.fromEntries(texts)), [], part);
  }
});
