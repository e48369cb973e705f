import assert from 'node:assert/strict';
import { test } from 'node:test';

import { gainsCsv } from '../../../src/domain/csv/exports.js';
import {
  lotsHeld,
  matchGains,
  METHODS,
  reportFor,
  taxYear,
  taxYearsBetween,
} from '../../../src/domain/gains/report.js';
import { buy, sell, transactionOf, transfer } from '../../support/trades.js';
import { ledgerWith } from './csvFiles.js';

const TODAY = '2026-01-15';

const matched = (transactions, choices) =>
  matchGains(ledgerWith(...transactions).transactions, {
    method: 'fifo',
    currency: 'USD',
    rateOf: () => null,
    ...choices,
  });
const report = (...ledger) => reportFor(matched(...ledger), taxYear(2025, '01-01'), TODAY);

// HMRC's Cryptoassets Manual: each event's day, units and pounds; then the gains and the closing pool.
const HMRC = {
  CRYPTO22251: ['01-01 100 1000, 09-18 50 125000, 12-01 -50 300000', [258_000], [100, 84_000]],
  CRYPTO22252: [
    '01-01 5000 500, 06-23 -1000 800, 06-23 1600 1000, 06-23 -500 600',
    [175, 287.5],
    [5100, 562.5],
  ],
  CRYPTO22253: [
    '01-01 2000 1000, 03-31 -1000 400, 04-20 -500 150, 04-21 700 175, 04-28 500 100, 05-01 500 150',
    [165, 20],
    [2200, 1060],
  ],
  CRYPTO22255: [
    '01-01 14000 200000, 08-30 -4000 160000, 09-11 500 17500',
    [92_500],
    [10_500, 150_000],
  ],
};

for (const [page, [events, gains, pool]] of Object.entries(HMRC)) {
  test(`HMRC’s example ${page} comes out to the penny`, () => {
    const trades = events.split(', ').map((event) => {
      const [day, units, pounds] = event.split(' ');
      return (units > 0 ? buy : sell)(Math.abs(units), pounds / Math.abs(units), {
        date: `2025-${day}`,
      });
    });
    const pennies = (amount) => Number(amount.toFixed(2));
    const [{ sats, cost }] = lotsHeld(matched(trades, { method: 'uk' }), TODAY);
    assert.deepEqual(
      report(trades, { method: 'uk' }).disposals.map(({ gain }) => pennies(gain)),
      gains,
    );
    assert.deepEqual([sats / 1e8, pennies(cost)], pool);
  });
}

test('the UK’s 30 days end on the thirtieth, and until then a gain is provisional', () => {
  const trades = [buy(1, 100), sell(1, 300, { date: '2025-12-01' })];
  const withRebuy = (date) =>
    report([...trades, buy(1, 250, { date })], { method: 'uk' }).totals.gain;
  assert.deepEqual(['2025-12-31', '2026-01-01'].map(withRebuy), [50, 200]);
  const isOpenOn = (today) =>
    reportFor(matched(trades, { method: 'uk' }), taxYear(2025, '04-06'), today).provisional;
  assert.deepEqual(['2025-12-31', '2026-01-01'].map(isOpenOn), [true, false]);
});

test('each method takes its own coins', () => {
  const trades = [
    ...[100, 600, 200].map((price, month) => buy(1, price, { date: `2025-0${month + 1}-01` })),
    sell(1, 1000, { date: '2025-06-01', fee: 10 }),
  ];
  assert.deepEqual(
    METHODS.map((method) => report(trades, { method }).totals.gain),
    [690, 890, 790, 390, 690],
  );
});

test('within each place, a transfer carries its coins’ cost and date', () => {
  const moves = [
    buy(1, 100, { date: '2023-01-01', place: 'Kraken' }),
    transfer(1, 'Kraken', 'Trezor', { date: '2023-02-01' }),
    buy(1, 900, { place: 'Kraken' }),
    sell(1, 1000, { date: '2025-06-01', place: 'Kraken' }),
  ];
  assert.equal(report(moves).totals.overAYear, 900);
  for (const method of ['fifo', 'average']) {
    assert.equal(report(moves, { method, perPlace: true }).totals.upToAYear, 100);
    const [{ acquired, cost, place }] = lotsHeld(matched(moves, { method, perPlace: true }), TODAY);
    assert.deepEqual([acquired, cost, place], ['2023-01-01', 100, 'Trezor']);
  }
});

test('coins pass a year on the day after their anniversary, also across a leap day', () => {
  const isOver = (bought, sold) =>
    report([buy(1, 1, { date: bought }), sell(1, 2, { date: sold })]).disposals[0].parts[0]
      .overAYear;
  assert.deepEqual(
    [isOver('2024-02-01', '2025-02-01'), isOver('2024-02-01', '2025-02-02')],
    [false, true],
  );
  assert.deepEqual(
    [isOver('2024-02-29', '2025-02-28'), isOver('2024-02-29', '2025-03-01')],
    [false, true],
  );
  const lots = lotsHeld(
    matched(['2023-02-28', '2024-02-29', '2025-01-15'].map((date) => buy(1, 1, { date }))),
    TODAY,
  );
  assert.deepEqual(
    lots.map(({ overAYearFrom, overAYear }) => `${overAYearFrom} ${overAYear}`),
    ['2024-02-29 true', '2025-03-01 true', '2026-01-16 false'],
  );
});

const YEAR = [
  buy(4, 100, { date: '2024-01-01' }),
  transactionOf('receive', 1, 200, { label: 'mining' }),
  transactionOf('receive', 1, 200, { label: 'gift' }),
  transfer(1, null, '=Safe', { price: 300, feeSats: 1e6, date: '2025-04-01' }),
  transactionOf('spend', 1, 50, { date: '2025-05-01' }),
  transactionOf('give', 1, 500, { date: '2025-06-01' }),
];

test('spending and network fees are disposals, while income and gifts stand apart', () => {
  assert.deepEqual(report(YEAR).totals, {
    proceeds: 53,
    cost: 101,
    gain: -48,
    overAYear: -48,
    upToAYear: 0,
    income: 200,
    gifts: { proceeds: 500, cost: 100, gain: 400 },
  });
});

test('the CSV has every part of the report, with losses as numbers and names as text', () => {
  const choices = { method: 'fifo', perPlace: true, currency: 'USD' };
  const csv = gainsCsv(report(YEAR, choices), lotsHeld(matched(YEAR, choices), TODAY), choices);
  for (const row of [
    'Disposal,2025-05-01,Spent,,1.00000000,2024-01-01,50,100,-50,,USD,486,Yes,,,fifo',
    'Income,2025-03-01,Received,mining,1.00000000,,,,,200,USD,,,,,fifo',
    'Given or lost,2025-06-01,Given,,1.00000000,2024-01-01,,100,,500,USD,517,Yes,,,fifo',
    `Still held,,,,1.00000000,2024-01-01,,100,,,USD,,Yes,2025-01-02,"'=Safe",fifo`,
  ]) {
    assert.ok(csv.split('\r\n').includes(row), row);
  }
  assert.match(csv, /not tax advice/);
});

test('each side of a gain converts at the rate of its own day, or the report waits', () => {
  const trades = [buy(1, 100), sell(1, 100, { date: '2025-06-01' })];
  const rateOf = (currency, date) => (currency === 'USD' ? 1 : date < '2025-06' ? 0.8 : 0.9);
  assert.equal(report(trades, { currency: 'EUR', rateOf }).totals.gain, 10);
  assert.deepEqual(matched(trades, { currency: 'EUR' }), { waiting: 2 });
});

test('a tax year runs from its start to the eve of the next', () => {
  assert.deepEqual(taxYearsBetween('2025-04-05', '2025-04-06', '04-06'), [
    { year: 2025, name: '2025–26', from: '2025-04-06', to: '2026-04-05' },
    { year: 2024, name: '2024–25', from: '2024-04-06', to: '2025-04-05' },
  ]);
});
