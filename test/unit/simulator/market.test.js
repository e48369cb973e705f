import { DAY_MS, HOUR_MS, utcDate } from '@satlight/core/time';
import { greatest, least, pairs } from 'd3-array';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { mergeEvery } from '../../../dev/simulator/market/candles.js';
import { createMarket } from '../../../dev/simulator/market/createMarket.js';

const marketAt = (time) => createMarket({ now: () => Date.parse(time) });
const allDays = (coin) => coin.candles({ stepMs: DAY_MS, count: Infinity });

const market = marketAt('2027-03-01T14:20:00Z');
const days = allDays(market.bitcoin);

test('the history passes through the landmark closes', () => {
  const dates = ['2012-11-28', '2016-07-09', '2017-12-16', '2020-05-11', '2024-04-20'];
  assert.deepEqual(
    dates.map((date) => market.bitcoin.closeOn(Date.parse(date))),
    [12.33, 652, 19641, 8592, 64908],
  );
});

test('no close passes the high or the low of its cycle', () => {
  const inYears = (from, to) => days.filter(({ t }) => t >= Date.UTC(from) && t < Date.UTC(to + 1));
  const dateOf = (pick, candles) => utcDate(pick(candles, ({ c }) => c).t);
  assert.equal(dateOf(greatest, days), '2025-10-06');
  assert.equal(dateOf(greatest, inYears(2011, 2023)), '2021-11-08');
  assert.equal(dateOf(greatest, inYears(2011, 2019)), '2017-12-16');
  assert.equal(dateOf(least, inYears(2018, 2026)), '2018-12-15');
  assert.equal(dateOf(least, inYears(2021, 2026)), '2022-11-09');
  assert.equal(dateOf(least, inYears(2026, 2026)), '2026-07-01');
});

test('a later run has the same past', () => {
  const later = allDays(marketAt('2031-07-04T03:00:00Z').bitcoin);
  assert.deepEqual(later.slice(0, days.length - 1), days.slice(0, -1));
});

for (const name of ['bitcoin', 'ether']) {
  test(`${name}'s hours are unbroken and roll up to its days, the open one too`, () => {
    const hours = market[name].candles({ stepMs: HOUR_MS, count: Infinity });
    const isMisshapen = ({ o, h, l, c, v }) =>
      !(l > 0 && l <= Math.min(o, c) && h >= Math.max(o, c) && v > 0);

    assert.deepEqual(hours.filter(isMisshapen), []);
    assert.deepEqual(
      pairs(hours).filter(([a, b]) => b.t - a.t !== HOUR_MS || b.o !== a.c),
      [],
    );
    assert.equal(hours.at(-1).t, Date.parse('2027-03-01T14:00:00Z'));
    assert.deepEqual(mergeEvery(DAY_MS, hours), allDays(market[name]));
  });
}

test('the price moves between two polls, and the open candle follows it', () => {
  const { bitcoin } = marketAt('2027-03-01T14:20:15Z');
  assert.notEqual(bitcoin.ticker().c, market.bitcoin.ticker().c);
  assert.equal(allDays(bitcoin).at(-1).c, bitcoin.ticker().c);
});
