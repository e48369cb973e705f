import { valueOn } from '@satlight/core/series';
import { HOUR_MS, MINUTE_MS, shiftDate } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { adapters } from '../../../functions/src/adapters.js';
import { candlesWithin } from '../../../functions/src/feeds/candles.js';
import { withoutSpikes } from '../../../functions/src/feeds/plausible.js';
import { OIL_FLOOR } from '../../../functions/src/market/assets.js';
import { refreshCandles } from '../../../functions/src/market/candles.js';
import { pointsWithin, refreshSeries } from '../../../functions/src/market/dailyHistory.js';
import { sinceLastHalving } from '../../../functions/src/market/halvings.js';
import { refreshHashRate, refreshHeight } from '../../../functions/src/market/onchain.js';
import { refreshQuote } from '../../../functions/src/market/quote.js';
import { refreshRates } from '../../../functions/src/market/rates.js';
import { needsReference, readReferenceCandles, readReferenceCsv } from '../../support/reference.js';

const TODAY = '2026-12-09';
adapters.clock = { now: () => Date.parse(TODAY) + 12 * HOUR_MS };

/** An asker whose sources give these replies, in order. It keeps the last `request`. */
function replying(...replies) {
  const ask = {
    all: async (sources) => replies.map((value, at) => ({ source: sources[at], value })),
    async first(sources, _method, request, accept = (reply) => reply) {
      ask.request = request;
      let refusal;
      for (const [at, reply] of replies.entries()) {
        try {
          return { source: sources[at], value: accept(reply) };
        } catch (error) {
          refusal = error;
        }
      }
      throw refusal;
    },
  };
  return ask;
}

const lastDays = (length, rowOf) =>
  Array.from({ length }, (_, day) => rowOf(shiftDate(TODAY, day + 1 - length), day));

const SERIES = {
  start: '2014-01-01',
  values: Array.from({ length: 4720 }, (_, day) => 1 + day / 1e4),
};
const RECENT = lastDays(10, (date) => ({ date, value: 1.5 }));
const seriesAfter = (points, last) =>
  refreshSeries(
    replying(points),
    { saved: SERIES, ageMs: 6 * HOUR_MS, ...last },
    { sources: [{}] },
  );

test('a row from a year that was not asked for changes nothing', async () => {
  const series = await seriesAfter([{ date: '2015-01-05', value: 1.4 }, ...RECENT]);
  assert.deepEqual(series.values.slice(0, 4700), SERIES.values.slice(0, 4700));
  assert.equal(valueOn(series, TODAY), 1.5);
});

test('a series is refused if it has a spike, is on another scale or stopped long ago', async () => {
  await assert.rejects(seriesAfter(RECENT.with(9, { date: TODAY, value: 1e-9 })), /9 of 10/);
  await assert.rejects(
    seriesAfter(lastDays(10, (date) => ({ date, value: 150 }))),
    /read otherwise/,
  );
  await assert.rejects(
    seriesAfter([{ date: '2020-06-01', value: 1.2 }], { recheck: true }),
    /stale/,
  );
});

test('the daily recheck heals a wrong history, and a hole in it flattens nothing', async () => {
  const points = [{ date: '2016-03-01', value: 0.9 }, ...RECENT];
  const series = await seriesAfter(points, { recheck: true });
  assert.equal(valueOn(series, '2016-03-01'), 0.9);
  assert.equal(valueOn(series, '2020-03-01'), valueOn(SERIES, '2020-03-01'));
});

test('oil may close below zero, but not at just any price', () => {
  const days = lastDays(10, (date) => ({ date, value: 18 }));
  const endingAt = (value) =>
    pointsWithin(
      { from: days[0].date, to: TODAY, floor: OIL_FLOOR },
      days.with(9, { date: TODAY, value }),
    );
  assert.equal(endingAt(-36.98).at(-1).value, -36.98);
  for (const value of [1800, -1800]) assert.throws(() => endingAt(value), /9 of 10/);
});

const RATES = { date: '2026-12-08', rates: { EUR: 0.8, GBP: 0.7, JPY: 150, NGN: 1400, USD: 1 } };
const FETCHED = { date: TODAY, rates: { EUR: 0.9, GBP: 0.75, JPY: 155 } };

test("a fall-back's few rates are laid over the saved ones, which keep their date", async () => {
  assert.deepEqual(await refreshRates(replying(FETCHED), { saved: RATES }), {
    date: TODAY,
    rates: { ...RATES.rates, ...FETCHED.rates },
    olderDates: { NGN: '2026-12-08' },
  });
});

test('a wild rate stays as saved, and a true devaluation is taken within days', async () => {
  const yenAfter = async (JPY, saved) =>
    (await refreshRates(replying({ ...FETCHED, rates: { ...FETCHED.rates, JPY } }), { saved }))
      .rates.JPY;
  assert.equal(await yenAfter(1e-9, RATES), 150);
  assert.equal(await yenAfter(1e-9), undefined);
  assert.equal(await yenAfter(1500, RATES), 150);
  assert.equal(await yenAfter(1500, { ...RATES, olderDates: { JPY: '2026-12-06' } }), 1500);
});

test('rates from years ago give way to the next source', async () => {
  const old = { date: '2020-06-01', rates: { EUR: 0.85 } };
  assert.equal((await refreshRates(replying(old, FETCHED), {})).rates.EUR, 0.9);
});

test('a height that halves or doubles is refused, and one that was saved wrong heals', async () => {
  const after = (saved, ...replies) =>
    refreshHeight(replying(...replies), { saved, ageMs: MINUTE_MS });
  assert.equal(await after(980_000, 490_000, 980_001), 980_001);
  await assert.rejects(after(980_000, 1_960_000), /cannot follow/);
  assert.equal(await after(490_000, 980_001), 980_001);
  assert.equal(await after(undefined, 98e8, 98, 980_001), 980_001);
});

test('a new halving is dated between the last one and now', () => {
  assert.equal(sinceLastHalving(Date.parse(TODAY)), Date.parse(TODAY));
  for (const date of ['1970-01-02', '2031-01-01']) {
    assert.throws(() => sinceLastHalving(Date.parse(date)), /cannot be/);
  }
});

test("a hash rate that is missing, 0 or wild gives way to the last week's average", async () => {
  const points = lastDays(8, (date, day) => ({ date, value: 900 + day }));
  for (const [current, expected] of [
    [950, 950],
    [undefined, 904],
    [0, 904],
    [9e20, 904],
  ]) {
    assert.equal((await refreshHashRate(replying({ current, points }))).current, expected);
  }
});

/** The quote from these tickers, where the exchanges' candles open at `dayAgo` 24 hours ago. */
const quoteFrom = (tickers, last, dayAgo = 61_000) =>
  refreshQuote({ all: replying(...tickers).all, first: replying([{ o: dayAgo }]).first }, last);

test('a lone exchange is believed only near the saved price, or its own of yesterday', async () => {
  const last = { saved: { priceUsd: 62_000 }, ageMs: MINUTE_MS };
  await assert.rejects(refreshQuote(replying({ last: 6.2, dayAgo: 6.1 }), last), /confirms/);
  await assert.rejects(quoteFrom([{ last: 6.2, dayAgo: 61_000 }], {}), /confirms/);
  assert.equal(
    (await refreshQuote(replying({ last: 45_000, dayAgo: 60_000 }), last)).change24hPct,
    -25,
  );
});

test('a wild price for 24 hours ago gives way to the candles, which bear out a true crash', async () => {
  for (const last of [{}, { saved: { priceUsd: 62_000 }, ageMs: MINUTE_MS }]) {
    for (const others of [[], [{ last: 62_000 }]]) {
      const quote = await quoteFrom([{ last: 62_000, dayAgo: 6.2 }, ...others], last, 49_600);
      assert.equal(quote.change24hPct, 25);
    }
  }
  const falling = { saved: { priceUsd: 8100 }, ageMs: MINUTE_MS };
  const crashed = { last: 8000, dayAgo: 64_000 };
  assert.equal((await quoteFrom([crashed], falling, 64_000)).change24hPct, -87.5);
  assert.equal((await quoteFrom([crashed, crashed], falling)).change24hPct, -87.5);
});

const candlesAt = (c, length, source) =>
  lastDays(length, (date) => ({ t: Date.parse(date), o: c, h: c, l: c, c, v: 1, source }));

test('a bad saved candle is fetched again at once, and the whole history at a recheck', async () => {
  const good = candlesAt(100, 20, 'Bitstamp');
  const ask = replying(good);
  const saved = good.with(10, { ...good[10], h: 50 });
  assert.deepEqual(await refreshCandles('1d', ask, { saved, ageMs: 0 }), good);
  assert.equal(ask.request.from, good[8].t);
  await refreshCandles('1d', ask, { saved: good, ageMs: 0, recheck: true });
  assert.equal(ask.request.from, Date.parse('2011-08-18'));
});

const WILD_CANDLES = [
  { h: 1000 },
  { l: 0.01 },
  { l: 0.01, c: 0.01 },
  { h: 1e4, c: 1e4 },
  { o: 0.01, l: 0.01 },
  { v: 2e7 },
];

/** The refresh of `saved`, where every source has these candles. */
const candlesAfter = (saved, candles) =>
  refreshCandles(
    '1d',
    {
      first: async ([source], _method, span, accept) => ({
        source,
        value: accept(candlesWithin({ ...span, reach: 0 }, candles)),
      }),
    },
    { saved, ageMs: 0 },
  );

test('a wild wick, open, close or volume is refused, and heals if it was saved', async () => {
  const good = candlesAt(100, 20, 'Bitstamp');
  for (const fault of WILD_CANDLES) {
    for (const at of [18, 19]) {
      const bad = good.with(at, { ...good[at], ...fault });
      await assert.rejects(candlesAfter(good, bad), /are sound|read otherwise/);
    }
    for (const at of [5, 19]) {
      assert.deepEqual(await candlesAfter(good.with(at, { ...good[at], ...fault }), good), good);
    }
  }
});

test('a crash of 80% is taken at once, and a deeper one when the next candle opens there', async () => {
  const good = candlesAt(100, 20, 'Bitstamp');
  const crashed = good.with(19, { ...good[19], l: 15, c: 20 });
  assert.deepEqual(await candlesAfter(good, crashed), crashed);

  const collapsed = [
    ...good.slice(0, 18),
    { ...good[18], l: 1, c: 1 },
    ...candlesAt(1, 1, 'Bitstamp'),
  ];
  assert.deepEqual(await candlesAfter(good.slice(0, 19), collapsed), collapsed);
  assert.deepEqual(await candlesAfter(collapsed, collapsed), collapsed);
});

test("candles on another scale give way to a fall-back, which leaves Bitstamp's past alone", async () => {
  const last = { saved: candlesAt(100, 5, 'Bitstamp'), ageMs: 0, recheck: true };
  const candles = await refreshCandles('1d', replying(candlesAt(1, 5), candlesAt(101, 5)), last);
  assert.deepEqual(
    candles.map(({ c }) => c),
    [100, 100, 100, 101, 101],
  );
});

test('no real price or network figure is taken for a bad one', needsReference, () => {
  for (const interval of ['1d', '1h']) {
    const candles = readReferenceCandles(interval);
    assert.equal(
      candlesWithin({ interval, from: 0, to: Infinity }, candles).length,
      candles.length,
    );
    // Each was once the newest. This throws if it would have been refused then.
    candles.forEach(({ t }, at) =>
      candlesWithin({ interval, from: 0, to: t }, candles.slice(Math.max(0, at - 3), at + 1)),
    );
  }
  const oil = readReferenceCsv('data', 'oil-wti-1d.csv').map(({ close }) => ({
    value: Number(close),
  }));
  assert.equal(withoutSpikes(oil, 'value', OIL_FLOOR).length, oil.length);
  for (const [file, field] of [
    ...['gold', 'silver', 'sp500', 'nasdaq', 'ether'].map((name) => [name, 'close']),
    ['onchain', 'hash_rate_ehs'],
    ['onchain', 'active_addresses'],
  ]) {
    const rows = readReferenceCsv('data', `${file}-1d.csv`)
      .filter(({ date }) => date >= '2016')
      .map((row) => ({ value: Number(row[field]) }));
    assert.equal(withoutSpikes(rows, 'value').length, rows.length, field);
  }
});
