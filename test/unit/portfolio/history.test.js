import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fromFirstCoins, pastPoints, pointNow } from '../../../src/domain/ledger/history.js';
import { replay } from '../../../src/domain/ledger/replay.js';
import { allAtOnce, flowsOf, gainsIn } from '../../../src/domain/ledger/whatIf.js';
import { buy, sell, transactionOf } from '../../support/trades.js';

const today = '2025-03-05';

function chart(
  transactions,
  values,
  price,
  { dayCount = Infinity, currency = 'USD', rateOf = () => 1 } = {},
) {
  const position = replay(transactions, currency, rateOf);
  const closes = { start: '2025-03-01', values };
  return [
    ...pastPoints(position, { closes, rateOf, today, dayCount }),
    pointNow(position, today, price),
  ];
}
const gainOf = (points) => points.at(-1).gain - points[0].gain;

test('the history runs from the eve of the first trade to the live price', () => {
  const points = chart([buy(1, 100), buy(1, 120, { date: '2025-03-03' })], [100, 110, 120], 130);
  assert.deepEqual(
    points.map(({ date, value, cost }) => [date, value, cost]),
    [
      ['2025-02-28', 0, 0],
      ['2025-03-01', 100, 100],
      ['2025-03-02', 110, 100],
      ['2025-03-03', 240, 220],
      ['2025-03-04', 240, 220],
      ['2025-03-05', 260, 220],
    ],
  );
});

test('a chart leaves out the empty eve, and on the first day starts from the cost', () => {
  const drawn = (date) =>
    fromFirstCoins(chart([buy(1, 100, { date })], [100], 130)).map(({ value }) => value);
  assert.deepEqual(drawn('2025-03-04'), [100, 130]);
  assert.deepEqual(drawn(today), [100, 130]);
});

test('money put in is not gain, and money taken out is not loss', () => {
  const trades = [
    buy(1, 50),
    buy(5, 100, { date: '2025-03-03' }),
    sell(2, 100, { date: '2025-03-04' }),
  ];
  assert.deepEqual(gainOf(chart(trades, [100], 100, { dayCount: 3 })), 0);
});

test('the gain in a range is that of its opening value and of its new money', () => {
  const trades = [buy(1, 50), buy(1, 100, { date: '2025-03-04' })];
  assert.deepEqual(gainOf(chart(trades, [100], 110, { dayCount: 3 })), 20);
});

test('the gain over all time is the unrealised and the realised together', () => {
  const trades = [buy(0.02, 50_000, { fee: 10 }), sell(0.01, 70_000, { fee: 7 })];
  assert.equal(gainOf(chart(trades, [55_000], 60_000)), 283);
});

test('each day is valued at its own rate', () => {
  const rateOf = (currency, date) => (currency === 'USD' ? 1 : date < '2025-03-03' ? 0.8 : 0.9);
  const points = chart([buy(1, 100)], [100], 90, { currency: 'EUR', rateOf });
  assert.deepEqual(
    points.map(({ value }) => value),
    [0, 80, 80, 90, 90, 90],
  );
});

test('days before the first known close are left out, not valued at a later one', () => {
  const points = chart([buy(1, 10, { date: '2025-02-20' })], [100], 100);
  assert.deepEqual(
    points.slice(0, 2).map(({ date }) => date),
    ['2025-02-19', '2025-03-01'],
  );
  assert.equal(gainOf(points), 90);
});

test('giving coins away is no loss on the chart', () => {
  const moves = [buy(2, 50), transactionOf('give', 1, 100, { date: '2025-03-04' })];
  assert.equal(gainOf(chart(moves, [100], 100, { dayCount: 3 })), 0);
});

test('the same money goes into another asset on the same days, and a sale takes the same share', () => {
  const trades = [
    buy(1, 100),
    buy(1, 200, { date: '2025-03-03' }),
    sell(1, 400, { date: '2025-03-04' }),
  ];
  const position = replay(trades, 'USD', () => 1);
  const prices =
    (...values) =>
    (date) =>
      values[date.slice(-1) - 1];

  // 10 + 10 ounces for 300. Half go at 30, and the rest end at 40.
  assert.deepEqual(
    gainsIn(flowsOf(position), prices(10, 10, 20, 30, 40), today),
    [0, 0, 100, 300, 400],
  );
  assert.equal(gainsIn(flowsOf(position), prices(null, 10, 20, 30, 40), today), null);

  const { gains, gainAt } = allAtOnce(position, prices(100, 150, 200, 400), today);
  assert.deepEqual([...gains, gainAt(500)], [0, 150, 300, 900, 1200]);
});
