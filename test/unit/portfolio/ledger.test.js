import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyChange, changeBetween, wholeLedger } from '../../../src/domain/ledger/changes.js';
import { inLedgerOrder } from '../../../src/domain/ledger/order.js';
import { byMonth, filtered, NO_FILTER } from '../../../src/domain/ledger/list.js';
import { custodyOf, placeChange } from '../../../src/domain/ledger/places.js';
import { figuresAt, replay } from '../../../src/domain/ledger/replay.js';
import { packedTransactionSchema } from '../../../src/domain/ledger/transaction.js';
import {
  buy,
  manyMovements,
  manyTrades,
  sell,
  transactionOf,
  transfer,
} from '../../support/trades.js';
import { ledgerWith } from './csvFiles.js';

const change = (transactions, made) => applyChange({ transactions, places: [] }, made);

const figures = (transactions, price) =>
  figuresAt(
    replay(inLedgerOrder(transactions), 'USD', () => 1),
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
  const {
    ledger: { transactions },
  } = change([buy(0.1, 60_000), buy(0.7, 61_000)], {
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
    putIn: 48_700,
    gain: 3300,
    givenAway: 0,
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
  assert.deepEqual(change([buy(0.5, 80_000, { date: '2025-03-10' })], { put: [early] }), {
    refusal: {
      kind: 'shortfall',
      id: early.id,
      date: '2025-03-09',
      held: 0,
      type: 'sell',
      taken: 20_000_000,
      missing: 20_000_000,
    },
  });
});

test('with no times, a day’s buys come before its sells, whichever was entered first', () => {
  assert.equal(figures([sell(0.1, 50_000), buy(0.1, 40_000)], null).realised, 1000);
});

test('a buy that a sell depends on cannot be deleted, shrunk or moved after it', () => {
  const bought = buy(0.5, 80_000);
  const ledger = [bought, sell(0.4, 90_000, { date: '2025-04-01' })];
  for (const made of [
    { remove: [bought.id] },
    { put: [{ ...bought, sats: 39_999_999 }] },
    { put: [{ ...bought, date: '2025-04-02' }] },
  ]) {
    assert.equal(change(ledger, made).refusal.date, '2025-04-01');
  }
});

const sellThenBuy = (sellTime, btcSold = 1) => [
  buy(1, 20_000, { date: '2025-01-01' }),
  buy(1, 100_000, { time: '18:00:00' }),
  sell(btcSold, 100_000, { time: sellTime }),
];

test('a day goes by its times when all its transactions have one', () => {
  const outcome = (...day) => {
    const { realised, profit } = figures(sellThenBuy(...day), 70_000);
    return [realised, profit];
  };
  assert.deepEqual(outcome('09:00:00'), [80_000, -30_000]);
  assert.deepEqual(outcome(null), [40_000, 10_000]);
  assert.deepEqual(outcome('09:00:00', 1.5), [60_000, 5000], 'or the sell would be uncovered');
});

test('each kind of movement changes the cost and the realised profit in its own way', () => {
  for (const [type, expected] of Object.entries({
    receive: [3, 500, 0],
    swapIn: [3, 500, 0],
    spend: [1, 100, 200],
    swapOut: [1, 100, 200],
    give: [1, 100, 0],
    lose: [1, 100, 0],
    fee: [1, 100, -100],
    transfer: [2, 200, 0],
  })) {
    const { sats, cost, realised } = figures([buy(2, 100), transactionOf(type, 1, 300)], null);
    assert.deepEqual([sats / 1e8, cost, realised], expected, type);
  }
});

test('a transfer cannot move more than is held, its fee included', () => {
  const moving = (feeSats) =>
    change([buy(1, 100)], { put: [transfer(1, null, 'Trezor', { feeSats })] });
  assert.equal(moving(0).refusal, undefined);
  assert.equal(moving(1).refusal.missing, 1);
});

const balancesOf = (ledger) =>
  custodyOf(ledger).balances.map(({ name, sats }) => [name, sats / 1e8]);

test('places have balances, and one that sends more than it has draws on coins with no place', () => {
  const ledger = ledgerWith(
    buy(1, 100),
    buy(1, 100, { place: 'Kraken' }),
    transfer(1.5, 'Kraken', 'Trezor'),
  );
  assert.deepEqual(balancesOf(ledger), [
    ['Trezor', 1.5],
    ['Kraken', 0],
    [null, 0.5],
  ]);
  assert.equal(custodyOf(ledger).ownPct, 75);
  assert.deepEqual(ledgerWith(buy(1, 100)).places, []);
});

test('no share in wallets is given while a balance is below zero', () => {
  const ledger = ledgerWith(buy(1, 100, { place: 'Trezor' }), sell(0.5, 100));
  assert.equal(custodyOf(ledger).ownPct, null);
});

test('a place can be renamed or removed, and that can be undone', () => {
  const before = ledgerWith(buy(1, 100, { place: 'Kraken' }), transfer(0.25, 'Kraken', 'Safe'));
  const after = (place) => applyChange(before, placeChange(before, 'Safe', place)).ledger;
  const renamed = after({ name: 'Attic', kind: 'wallet' });
  assert.deepEqual([balancesOf(renamed)[1], custodyOf(renamed).ownPct], [['Attic', 0.25], 25]);
  assert.deepEqual(balancesOf(after({ name: null })), [
    ['Kraken', 0.75],
    [null, 0.25],
  ]);
  assert.deepEqual(applyChange(renamed, changeBetween(renamed, before)).ledger, before);
});

test('the list runs newest first by month, and narrows by type, place and words', () => {
  const all = [
    buy(1, 1, { note: 'first pay' }),
    sell(0.25, 1, { note: 'car' }),
    transfer(0.5, null, 'Trezor', { date: '2025-04-02' }),
  ];
  assert.deepEqual(
    byMonth(all).map(({ month, sats, transaction }) => transaction?.type ?? `${month} ${sats}`),
    ['2025-04-01 0', 'transfer', '2025-03-01 75000000', 'sell', 'buy'],
  );
  const found = (filter) =>
    filtered(all, { ...NO_FILTER, ...filter }, ({ note }) => note).map(({ type }) => type);
  assert.deepEqual(found({ types: ['Buys', 'Sells'] }), ['buy', 'sell']);
  assert.deepEqual(found({ places: ['Trezor'] }), ['transfer']);
  assert.deepEqual(found({ search: ' PAY fir' }), ['buy']);
});

test('15,000 transactions fit with every field filled, and one more is refused', () => {
  const full = manyMovements(15_000).map((each) => ({
    ...each,
    dcaPlanId: each.id,
    note: 'Weekly buy from the joint account',
    refs: [...each.refs, ...each.refs],
    label: 'reward',
    toPlace: 'Hardware wallet',
    feeSats: 1250,
    half: 'withdrawal',
  }));
  assert.equal(change([], { put: full }).ledger.transactions.length, 15_000);
  assert.deepEqual(change(full, { put: [buy(1, 1)] }).refusal, { kind: 'tooMany' });
});

test('the storage limit counts bytes, not characters', () => {
  const withNotes = (note) =>
    change([], { put: manyTrades(7000).map((trade) => ({ ...trade, note })) });
  assert.equal(withNotes('a'.repeat(200)).ledger.transactions.length, 7000);
  assert.deepEqual(withNotes('円'.repeat(200)).refusal, { kind: 'tooLarge' });
});

test('a stored ledger with a repeated id or an uncovered sell is not trusted', () => {
  const bought = buy(1, 100);
  const isWhole = (...transactions) => wholeLedger({ transactions, places: [] }) !== undefined;
  assert.deepEqual(
    [isWhole(bought, sell(1, 100)), isWhole(bought, bought), isWhole(sell(1, 100))],
    [true, false, false],
  );
});

test('a full ledger of release 1.0 opens with the figures that it had', () => {
  const rows = manyTrades(15_000).map(({ id, type, date, sats, price, fee }) => [
    id,
    type,
    date,
    sats,
    price,
    fee,
    'USD',
    null,
    'A note',
  ]);
  const { transactions } = wholeLedger({
    transactions: rows.map((row) => packedTransactionSchema.parse(row)),
    places: [],
  });
  const { sats, cost, realised } = figures(transactions, null);
  assert.deepEqual(
    [sats, cost, realised],
    [1_487_240_962, 1_178_540.4192707539, 43_515.42039280969],
  );
});
