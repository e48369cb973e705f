import { createFormat } from '@satlight/core/format';
import { LEVELS } from '@satlight/core/levels';
import { DAY_MS, HOUR_MS, isoTime, MINUTE_MS, utcDate } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { beginnerFaults, readAlike } from '../../../dev/content/levelChecks.js';
import { briefOf, endOf, ownChange } from '../../../src/domain/brief/changes.js';
import { afterLook, candlesFor, startOf } from '../../../src/domain/brief/span.js';
import { wordBrief } from '../../../src/domain/brief/wording.js';
import { replay } from '../../../src/domain/ledger/replay.js';
import { buy, sell } from '../../support/trades.js';

// The ledger's days are local, and those below are written in UTC.
process.env.TZ = 'UTC';

const NOW = Date.parse('2026-05-14T12:00:00Z');
const at = isoTime(NOW);
const daysAgo = (days) => utcDate(NOW - days * DAY_MS);
const format = { ...createFormat('en-US'), date: (day) => day };
const write = { format, money: (usd, options) => format.money(usd, 'USD', options) };

// Every earlier day moved by 1%, and the last day touched 60,500 and 62,500.
const candles = {
  at,
  interval: '1h',
  warmUp: Array.from({ length: 960 }, (_, hour) => 40_000 * 1.01 ** (hour / 24)),
  items: Array.from({ length: 24 }, (_, hour) => ({
    t: NOW - (24 - hour) * HOUR_MS,
    o: 61_000,
    h: 62_500,
    l: 60_500,
    c: 61_000,
  })),
};
const closesOf = (record, since) => ({
  at,
  start: daysAgo(300),
  values: [record, ...Array(299).fill(since)],
});
const sentimentOf = (from, score) => ({ at, score, history: [{ date: daysAgo(2), score: from }] });
const etfOf = (last) => ({
  at,
  flows: [1000, -2000, 3000, -4000, last].map((netFlowBtc, day) => ({
    date: daysAgo(5 - day),
    netFlowBtc,
  })),
});
const feesOf = (from, goingRate, verdict = 'usual') => ({
  at,
  goingRate,
  month: { verdict, usualRate: 4, daily: { start: daysAgo(1), values: [from] } },
});
const CALM = {
  candles,
  closes: closesOf(90_000, 50_000),
  sentiment: sentimentOf(50, 52),
  etf: etfOf(100),
  fees: feesOf(1, 2),
  news: { at, items: [] },
};

const briefAt = (priceUsd, feeds, rate = 1) =>
  briefOf({ ...CALM, ...feeds }, { start: { at: NOW - DAY_MS }, end: { at: NOW, priceUsd }, rate });
const kindsIn = ({ changes }) => changes.map(({ kind }) => kind);

test('the brief starts at the last look of the visit before, and holds through this one', () => {
  const look = (minutes, priceUsd) => ({ at: NOW + minutes * MINUTE_MS, priceUsd });
  const yesterday = [look(-900, 1), look(-880, 2)].reduce(afterLook, {
    latest: null,
    previous: null,
  });
  const today = [look(0, 3), look(40, 4), look(80, 5)].reduce(afterLook, yesterday);
  const expected = { period: 'visit', ...look(-880, 2) };
  assert.deepEqual(startOf('visit', yesterday, NOW), expected);
  assert.deepEqual(startOf('visit', today, look(81).at), expected);
  assert.equal(afterLook(today, look(80.5, 6)), today);
});

test('a first visit, a year away and a clock put back each give the last day', () => {
  for (const latest of [null, { at: NOW - 400 * DAY_MS }, { at: NOW + DAY_MS }]) {
    assert.deepEqual(startOf('visit', { latest, previous: latest }, NOW), {
      period: 'day',
      at: NOW - DAY_MS,
    });
  }
  assert.deepEqual(
    [1, 7, 90].map((days) => candlesFor(days * DAY_MS)[0]),
    ['1h', '4h', '1d'],
  );
});

test('old candles are never joined to a new price', () => {
  const quoteAfter = (ms) => ({ at: isoTime(NOW + ms), priceUsd: 70_000 });
  assert.equal(endOf(candles, quoteAfter(MINUTE_MS)).priceUsd, 70_000);
  assert.deepEqual(endOf(candles, quoteAfter(DAY_MS)), { at: NOW, priceUsd: 61_000 });
});

test('a day’s move is the ticker’s 24-hour change', () => {
  const end = endOf(candles, { at, priceUsd: 66_000, change24hPct: 10 });
  const { move } = briefOf(CALM, { start: startOf('day', {}, NOW), end, rate: 1 });
  assert.deepEqual([move.from, move.pct].map(Math.round), [60_000, 10]);
});

test('in another currency, a past price has the rate of its own day', () => {
  const start = { period: 'visit', at: NOW - DAY_MS, priceUsd: 61_000 };
  const rateAt = (time) => (time < NOW - 12 * HOUR_MS ? 0.8 : 0.88);
  const closes = closesOf(90_000, 60_000);
  const span = { start, end: { at: NOW, priceUsd: 61_000 }, rate: 0.88, rateAt };
  const brief = briefOf({ ...CALM, closes }, span);
  const { from, low, pct } = brief.move;
  assert.deepEqual([from * 0.88, low * 0.88, pct].map(Math.round), [48_800, 48_400, 10]);
  // The dollar price stayed above its average.
  assert.deepEqual(kindsIn(brief), ['move', 'round']);
  const position = replay(
    [buy(1, 20_000, { date: daysAgo(100), currency: 'EUR' })],
    'EUR',
    () => 1,
  );
  assert.equal(Math.round(ownChange(position, brief, 0.88)), 4880);
});

test('what did not move is left out', () => {
  const brief = briefAt(61_050);
  assert.deepEqual([brief.changes, brief.unchecked], [[], []]);
  assert.equal(wordBrief(brief, 'beginner', write).lead.title, 'The price is about where it was');
});

test('the move is told with its range and against earlier moves, at each level', () => {
  const told = LEVELS.map((level) => wordBrief(briefAt(62_220), level, write).lead);
  assert.deepEqual(
    told.map(({ title, text }) => `${title}. ${text}`),
    [
      'Bitcoin went up 2.0%. One bitcoin cost $61,000 and now costs $62,220. For 24 hours, it moved much more than usual.',
      'Bitcoin rose 2.0% to $62,220. It traded between $60,500 and $62,500. A typical move in 24 hours has lately been 1.0%.',
      'BTC +2.0% in a 3.3% range. Last $62,220, 0.4% off the high. The absolute return exceeds 100% of equal windows in the prior 40 days (median 1.0%).',
    ],
  );
});

test('whatever is most unusual leads', () => {
  assert.deepEqual(kindsIn(briefAt(61_300, { fees: feesOf(3, 40, 'dear') })), ['fees', 'move']);
  assert.deepEqual(kindsIn(briefAt(61_300, { etf: etfOf(-9000) })), ['etf', 'move']);
  assert.deepEqual(kindsIn(briefAt(63_000, { sentiment: sentimentOf(58, 62) })), ['move', 'mood']);
});

test('levels are round in the user’s currency, and count only if the price ends beyond them', () => {
  const round = (price, rate = 1) =>
    briefAt(price, {}, rate).changes.find(({ kind }) => kind === 'round')?.usd;
  assert.deepEqual(
    [59_000, 66_000, 76_000, 64_000].map((price) => round(price)),
    [60_000, 65_000, 70_000, undefined],
  );
  assert.equal(round(64_000, 0.8), 50_000 / 0.8);
});

test('a record close and a long average are levels too', () => {
  const level = (price, closes) =>
    briefAt(price, { closes }).changes.find(({ kind }) => kind !== 'move');
  assert.deepEqual(level(61_500, closesOf(61_200, 50_000)), {
    kind: 'record',
    usd: 61_200,
    up: true,
    weight: 100,
  });
  assert.deepEqual(level(60_600, closesOf(90_000, 60_800)), {
    kind: 'average',
    days: 200,
    usd: 60_800,
    up: false,
    weight: 80,
  });
});

test('a missing or old feed is named, and never told as news', () => {
  const fees = { ...feesOf(3, 40, 'dear'), at: isoTime(NOW - 2 * HOUR_MS) };
  const news = { at: fees.at, items: [] };
  const { changes, unchecked } = briefAt(61_000, { fees, news, etf: undefined });
  assert.deepEqual([changes, unchecked], [[], ['news', 'etf', 'fees']]);
});

test('a feed whose history starts after the visit is named too', () => {
  const span = { start: { at: NOW - 40 * DAY_MS }, end: { at: NOW, priceUsd: 61_000 }, rate: 1 };
  assert.deepEqual(briefOf(CALM, span).unchecked, ['sentiment', 'etf', 'fees']);
});

test('the stories are the three most covered since the start', () => {
  const items = [
    [1, 0],
    [2, 0],
    [3, 1],
    [20, 3],
    [30, 4],
  ].map(([hours, others]) => ({
    id: hours,
    publishedAt: isoTime(NOW - hours * HOUR_MS),
    also: Array(others),
  }));
  assert.deepEqual(
    briefAt(61_000, { news: { items } }).stories.map(({ id }) => id),
    [20, 3, 1],
  );
});

test('every change reads differently at each level, plainly for a beginner, and gives no cause', () => {
  const briefs = [
    briefAt(61_000),
    briefAt(66_000, {
      closes: closesOf(64_000, 62_000),
      sentiment: sentimentOf(50, 70),
      etf: etfOf(9000),
      fees: feesOf(3, 40),
    }),
    briefAt(59_000, {
      closes: closesOf(90_000, 60_000),
      sentiment: sentimentOf(58, 45),
      etf: etfOf(-2500),
      fees: feesOf(30, 4),
    }),
  ];
  assert.deepEqual(
    briefs.map(({ changes }) => changes.length),
    [0, 7, 6],
  );
  for (const brief of briefs) {
    const [plain, middle, expert] = LEVELS.map((level) => {
      const { lead, others } = wordBrief(brief, level, write);
      return [lead, ...others].map(({ title, text }) => `${title}. ${text}`);
    });
    assert.deepEqual(
      plain.flatMap((text) => beginnerFaults(text)),
      [],
    );
    assert.deepEqual(
      middle.filter((text, n) => readAlike(text, plain[n]) || readAlike(text, expert[n])),
      [],
    );
    assert.doesNotMatch(
      [plain, middle, expert].join(),
      /because|due to|amid|driven|caus|undefined|NaN|–/,
    );
  }
});

test('the user’s change counts coins from the price they were bought or sold at since', () => {
  const change = (...trades) =>
    ownChange(
      replay(trades, 'USD', () => 1),
      briefAt(63_000),
      1,
    );
  const held = buy(0.5, 20_000, { date: daysAgo(100) });
  assert.equal(change(held), 1000);
  assert.equal(change(held, buy(1, 62_500, { date: daysAgo(0) })), 1500);
  assert.equal(change(held, sell(0.5, 62_000, { date: daysAgo(0) })), 500);
  assert.equal(change(), 0);

  const onFirstDay = { date: daysAgo(1), fee: 5 };
  assert.equal(change(held, buy(1, 63_000, onFirstDay)), 995);
  assert.equal(change(held, buy(1, 60_900, onFirstDay)), 3000);
  assert.equal(change(held, sell(0.5, 63_000, onFirstDay)), 995);
});
