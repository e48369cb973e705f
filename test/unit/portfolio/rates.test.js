import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionIn, rateLookup, withMarketPrices } from '../../../src/domain/ledger/rates.js';
import { figuresAt } from '../../../src/domain/ledger/replay.js';
import { buy, transactionOf } from '../../support/trades.js';

const LATEST = { date: '2025-06-02', rates: { EUR: 0.9, JPY: 150 } };
const EURO = { currency: 'EUR', start: '2025-02-28', values: [0.7, 0.8, 0.85] };
const YEN = { currency: 'JPY', start: '2025-02-28', values: [160] };

function shown(wanted, transactions, priceUsd, latest, histories = []) {
  const rateOf = rateLookup(latest, histories);
  const { position, waiting } = positionIn(wanted, transactions, rateOf);
  const { currency, cost, value, profit } = figuresAt(
    position,
    priceUsd * rateOf(position.currency),
  );
  return [currency, cost, value, profit, waiting];
}

test('a cost converts at the rate of its date, and the value at the latest', () => {
  assert.deepEqual(shown('EUR', [buy(0.1, 50_000)], 50_000, LATEST, [EURO]), [
    'EUR',
    4000,
    4500,
    500,
    0,
  ]);
  assert.deepEqual(shown('USD', [buy(0.1, 50_000)], 50_000, LATEST, [EURO]), [
    'USD',
    5000,
    5000,
    0,
    0,
  ]);
});

test('a date takes the last rate before it, or else the first', () => {
  const rateOf = rateLookup(LATEST, [EURO]);
  assert.deepEqual(
    ['2025-02-27', '2025-06-01', '2025-06-02'].map((date) => rateOf('EUR', date)),
    [0.7, 0.85, 0.9],
  );
});

test('a trade in the display currency is not converted, so it needs no past rate', () => {
  assert.deepEqual(shown('EUR', [buy(0.1, 41_234.56, { currency: 'EUR' })], 50_000, LATEST), [
    'EUR',
    4123.456,
    4500,
    376.544,
    0,
  ]);
});

test('a trade in a third currency converts through both rates of its date', () => {
  assert.deepEqual(
    shown('JPY', [buy(0.1, 40_000, { currency: 'EUR' })], 50_000, LATEST, [EURO, YEN]),
    ['JPY', 800_000, 750_000, -50_000, 0],
  );
});

test('with no rate the figures stay in dollars until one comes', () => {
  const held = [buy(0.01, 60_000)];
  assert.deepEqual(shown('JPY', held, 70_000), ['USD', 600, 700, 100, 1]);
  assert.deepEqual(shown('JPY', held, 70_000, LATEST), ['USD', 600, 700, 100, 1]);
  assert.deepEqual(shown('JPY', held, 70_000, LATEST, [YEN]), ['JPY', 96_000, 105_000, 9000, 0]);
});

test('no cost or profit is shown while a trade waits for its rate', () => {
  assert.deepEqual(
    shown('USD', [buy(0.01, 60_000), buy(0.01, 50_000, { currency: 'EUR' })], 70_000),
    ['USD', null, 1400, null, 1],
  );
});

test('a trade older than every rate leaves the portfolio in its currency', () => {
  const early = [buy(1, 10, { date: '2011-06-01' })];
  assert.deepEqual(shown('EUR', early, 100, LATEST, [EURO]), ['EUR', 7, 90, 83, 0]);
});

test('coins received with no price cost their value on the day, once that is known', () => {
  const received = ['2025-03-01', '2025-03-01'].map((date) =>
    transactionOf('receive', 1, null, { date, currency: 'EUR' }),
  );
  const closes = { start: '2025-03-01', values: [1000] };
  assert.deepEqual(shown('EUR', received, 1000, LATEST, [EURO]), ['EUR', null, 1800, null, 2]);
  const priced = withMarketPrices(received, closes, rateLookup(LATEST, [EURO]));
  assert.deepEqual(shown('EUR', priced, 1000, LATEST, [EURO]), ['EUR', 1600, 1800, 200, 0]);
});

test('what is older than the closes waits for the user’s price, and a network fee takes the first', () => {
  const early = ['receive', 'spend', 'fee'].map((type) =>
    transactionOf(type, 1, null, { date: '2011-06-08' }),
  );
  const priced = withMarketPrices(early, { start: '2011-08-18', values: [11, 12] }, () => 1);
  assert.deepEqual(
    priced.map(({ price }) => price),
    [null, null, 11],
  );
});
