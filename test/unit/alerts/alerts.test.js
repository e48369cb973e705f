import { describeAlert, describeFiring, isMet } from '@satlight/core/alerts';
import { createFormat } from '@satlight/core/format';
import { alertSchema } from '@satlight/core/schemas/alerts';
import { DAY_MS, HOUR_MS, isoTime, MINUTE_MS, utcDate } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readFigure } from '../../../functions/src/alerts/figures.js';
import { afterCheck, indexed, statusOf } from '../../../functions/src/alerts/watchlist.js';

process.env.FEED_SOURCES = 'coinbase,kraken,bitstamp';

const format = createFormat('en-US');
const above = (price, more) => ({
  kind: 'price',
  direction: 'above',
  price,
  currency: 'USD',
  ...more,
});

const deviceWith = (alerts, limit = 50) => indexed({ alerts, limit });
const check = (device, figures, nowMs = 1) => afterCheck(device, { figures, nowMs }).device;

for (const [alert, line, quiet, firing, news] of [
  [above(70_000), 'Bitcoin rises above $70,000', 69_999.99, 70_000, 'Bitcoin went above $70,000'],
  [
    above(57_500.5, { direction: 'below', currency: 'EUR' }),
    ...['Bitcoin falls below €57,500.50', 57_501, 57_000, 'Bitcoin went below €57,500.50'],
  ],
  [
    { kind: 'move', percent: 5 },
    'Bitcoin moves 5% in 24 hours',
    4.9,
    -5.2,
    'Bitcoin fell 5.2% in 24 hours',
  ],
  [
    { kind: 'move', percent: 2.5, direction: 'up' },
    'Bitcoin rises 2.5% in 24 hours',
    -9,
    3,
    'Bitcoin rose 3.0% in 24 hours',
  ],
  [{ kind: 'fee', satVb: 2 }, 'Fees fall under 2 sat/vB', 2, 1.99, 'Fees fell under 2 sat/vB'],
  [{ kind: 'sentiment', band: 'Hot' }, 'Sentiment turns Hot', 81, 61, 'Sentiment is Hot'],
  [
    { kind: 'rsi', direction: 'below', rsi: 30 },
    'Daily RSI falls below 30',
    31,
    29,
    'Daily RSI went below 30',
  ],
  [
    { kind: 'high' },
    'Bitcoin sets a new all-time high',
    126_000,
    126_001,
    'Bitcoin set a new all-time high',
  ],
]) {
  test(line, () => {
    const saved = { ...alertSchema.parse(alert), highUsd: 126_000 };
    assert.equal(describeAlert(saved, format), line);
    assert.deepEqual(
      [quiet, firing, null, NaN].map((value) => isMet(saved, value)),
      [false, true, false, false],
    );
    assert.equal(describeFiring({ alert: saved, value: firing }, format).title, news);
  });
}

test('a device is found by its nearest levels', () => {
  const alerts = [above(80_000), above(70_000), { kind: 'move', direction: 'either', percent: 5 }];
  const device = deviceWith(alerts);
  assert.deepEqual(device.watch, { priceUSD_above: 70_000, change_above: 5, change_below: -5 });
  assert.equal(check(device, { priceUSD: 75_000 }).watch.priceUSD_above, 80_000);
});

test('a repeating alert rests, and a single one never fires again', () => {
  let device = deviceWith([above(70_000), above(60_000, { restHours: 24 })]);
  const arrivalsAt = (nowMs) => (device = check(device, { priceUSD: 75_000 }, nowMs)).inbox.length;
  assert.deepEqual([1, 2, DAY_MS, DAY_MS + 1].map(arrivalsAt), [2, 2, 2, 3]);
  assert.deepEqual([device.watch, device.wakeAt], [{}, 2 * DAY_MS + 1]);
});

test('after its rest, a new high must beat those that were set meanwhile', () => {
  let device = deviceWith([{ kind: 'high', highUsd: 100, restHours: 1 }]);
  device = check(device, { priceUSD: 101, high: 101 });
  device = check(device, { priceUSD: 105 }, 2 * HOUR_MS);
  device = check(device, { priceUSD: 105, high: 110 }, 2 * HOUR_MS);
  device = check(device, { priceUSD: 111, high: 111 }, 3 * HOUR_MS);
  assert.deepEqual(
    device.inbox.map(({ value }) => value),
    [111, 101],
  );
});

test('a new high must beat a record that was set while the alert was not checked', () => {
  let device = deviceWith([{ kind: 'high', highUsd: 100 }]);
  device = check(device, { priceUSD: 105, pastHigh: 110 });
  assert.deepEqual([device.inbox, device.watch], [[], { priceUSD_above: 110.01 }]);
  assert.equal(check(device, { priceUSD: 111, pastHigh: 110 }).inbox.length, 1);
});

test('a lapse pauses all but the oldest three, and each that fires makes room', () => {
  const device = check(deviceWith([5, 20, 30, 1, 2].map(above), 3), { priceUSD: 10 });
  assert.deepEqual(
    device.alerts.map((alert) => statusOf(alert, device, () => true)),
    ['done', 'watching', 'watching', 'watching', 'paused'],
  );
});

test('a push is tried again each minute, for an hour', () => {
  let device = deviceWith([above(1)]);
  function pushesAt(minutes) {
    const after = afterCheck(device, {
      figures: { priceUSD: 2 },
      nowMs: minutes * MINUTE_MS,
      canPush: true,
    });
    device = after.device;
    return after.toPush.length;
  }
  assert.deepEqual([1, 1.1, 2, 60, 61, 62].map(pushesAt), [1, 0, 1, 1, 0, 0]);
  assert.equal(device.wakeAt, null);
});

const ago = (ms) => isoTime(Date.now() - ms);

function marketWith(reader, changes) {
  const rising = Array.from({ length: 20 }, (_, day) => ({ t: Date.now(), c: day, h: 90_000 }));
  const records = {
    getQuote: { priceUsd: 70_000, change24hPct: 2, sources: ['Coinbase', 'Kraken'] },
    getRates: { rates: { EUR: 0.9 }, date: utcDate(Date.now() - 3 * DAY_MS) },
    getFees: { goingRate: 3 },
    getSentiment: { score: 72, date: utcDate(Date.now() - DAY_MS) },
    getCandles: { warmUp: [], items: rising },
  };
  const read = (name) => () => ({ ...records[name], at: ago(0), ...(name === reader && changes) });
  return Object.fromEntries(Object.keys(records).map((name) => [name, read(name)]));
}

test('no figure is given that is stale or doubtful', async () => {
  for (const [figure, sound, reader, doubt] of [
    ['priceUSD', 70_000, 'getQuote', { at: ago(3 * MINUTE_MS) }],
    ['priceUSD', 70_000, 'getQuote', { sources: ['Kraken'] }],
    ['change', 2, 'getQuote', { refreshFailed: true }],
    ['priceEUR', 63_000, 'getRates', { at: ago(2 * DAY_MS) }],
    ['priceEUR', 63_000, 'getRates', { date: '2020-01-02' }],
    ['priceEUR', 63_000, 'getRates', { olderDates: { EUR: utcDate(Date.now() - 7 * DAY_MS) } }],
    ['priceEUR', 63_000, 'getRates', { rates: {} }],
    ['fee', 3, 'getFees', { at: ago(11 * MINUTE_MS) }],
    ['sentiment', 72, 'getSentiment', { date: '2020-01-02' }],
    ['rsi', 100, 'getCandles', { refreshFailed: true }],
    ['high', 90_000, 'getCandles', { items: [{ t: 0, h: 1 }] }],
  ]) {
    assert.equal(await readFigure(figure, marketWith()), sound);
    await assert.rejects(readFigure(figure, marketWith(reader, doubt)), { status: 503 });
  }
});
