import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  applyChange,
  isWholeLedger,
  MAX_STORED_BYTES,
  storedBytes,
} from '../../../src/domain/ledger/changes.js';
import { figuresAt, replay } from '../../../src/domain/ledger/replay.js';
import { buy, manyTrades, sell } from '../../support/trades.js';

const figures = (transactions, price) =>
  figuresAt(
    replay(transactions, 'USD', () => 1),
    price,
  );

test('a fee is part of the cost', () => {
  const { value, cost, profit, profitPct } = figures(
    [buy(0.01, 60_000, { fee: 5 }), buy(0.02, 45_000, { fee: 7.5 })],
    70_000,
  );
  assert.deepEqual([value, cost, profit, profitPct.toFixed(2)], [2100, 1512.5, 587.5, '38.84']);
});

test('selling everything leaves exactly nothing', () => {
  const { transactions } = applyChange([buy(0.1, 60_000), buy(0.7, 61_000)], {
    put: [sell(0.8, 65_000)],
  });
  assert.deepEqual(figures(transactions, 70_000), {
    currency: 'USD',
    sats: 0,
    value: 0,
    cost: 0,
    averageCost: null,
    profit: 0,
    profitPct: null,
    realised: 3300,
    spent: 48_700,
  });
});

test('a partial sell keeps the average cost', () => {
  const { averageCost, cost, profit, profitPct } = figures(
    [buy(0.1, 20_000), buy(0.1, 40_000), sell(0.1, 50_000)],
    60_000,
  );
  assert.deepEqual([averageCost, cost, profit, profitPct], [30_000, 3000, 3000, 100]);
});

test('profit already taken stands apart, after the fee of the sell', () => {
  const { cost, profit, profitPct, realised } = figures(
    [buy(0.02, 50_000, { fee: 10 }), sell(0.01, 70_000, { fee: 7 })],
    60_000,
  );
  assert.deepEqual([cost, profit, profitPct.toFixed(2), realised], [505, 95, '18.81', 188]);
});

test('the smallest and the largest amounts stay exact', () => {
  assert.equal(figures([buy(0.00000037, 60_000), buy(0.01538641, 60_000)], null).sats, 1_538_678);
  assert.equal(figures([buy(0.00000001, 60_000.55)], null).averageCost, 60_000.55);
  assert.equal(figures([buy(21_000_000, 100_000.01)], null).cost, 2_100_000_210_000);
});

test('a gift costs nothing and has no percentage', () => {
  const { cost, profit, profitPct } = figures([buy(0.01, 0)], 70_000);
  assert.deepEqual([cost, profit, profitPct], [0, 700, null]);
});

test('with no price, the cost is known and the value is not', () => {
  const { cost, value, profit } = figures([buy(0.01, 60_000)], null);
  assert.deepEqual([cost, value, profit], [600, null, null]);
});

test('a sell cannot take coins that were bought later', () => {
  const early = sell(0.2, 80_000, { date: '2025-03-09' });
  assert.deepEqual(applyChange([buy(0.5, 80_000, { date: '2025-03-10' })], { put: [early] }), {
    refusal: {
      kind: 'shortfall',
      id: early.id,
      date: '2025-03-09',
      held: 0,
      sold: 20_000_000,
      missing: 20_000_000,
    },
  });
});

test('the buys of a day come before its sells, whichever was entered first', () => {
  assert.equal(figures([sell(0.1, 50_000), buy(0.1, 40_000)], null).realised, 1000);
});

test('a buy that a sell depends on cannot be deleted, shrunk or moved after it', () => {
  const bought = buy(0.5, 80_000);
  const ledger = [bought, sell(0.4, 90_000, { date: '2025-04-01' })];
  for (const change of [
    { remove: [bought.id] },
    { put: [{ ...bought, sats: 39_999_999 }] },
    { put: [{ ...bought, date: '2025-04-02' }] },
  ]) {
    assert.equal(applyChange(ledger, change).refusal.date, '2025-04-01');
  }
});

test('15,000 transactions fit, and one more is refused', () => {
  const { transactions } = applyChange([], { put: manyTrades(15_000) });
  assert.ok(storedBytes(transactions) < MAX_STORED_BYTES);
  assert.deepEqual(applyChange(transactions, { put: [buy(1, 1)] }).refusal, { kind: 'tooMany' });
});

test('the storage limit counts bytes, not characters', () => {
  const withNotes = (note) =>
    applyChange([], { put: manyTrades(3000).map((trade) => ({ ...trade, note })) });
  assert.equal(withNotes('a'.repeat(200)).transactions.length, 3000);
  assert.deepEqual(withNotes('円'.repeat(200)).refusal, { kind: 'tooLarge' });
});

test('a stored ledger with a repeated id or an uncovered sell is not trusted', () => {
  const bought = buy(1, 100);
  assert.equal(isWholeLedger([bought, sell(1, 100)]), true);
  assert.equal(isWholeLedger([bought, bought]), false);
  assert.equal(isWholeLedger([sell(1, 100)]), false);
});
