import { indicatorsFor } from '@satlight/core/candles';
import { CYCLE_FIGURES } from '@satlight/core/cycleWording';
import * as schemas from '@satlight/core/schemas/market';
import { DAY_MS, utcDate } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { assertClose } from '../support/assertClose.js';
import { useBackend } from '../support/backend.js';

const { apiUrl, controls, get, newUser } = await useBackend();
const read = async (path) => (await get(path)).body;

// At midday no candle closes, and no day ends, between two reads.
await controls.setClock('2026-12-09T12:10:00Z');
await controls.setPrice(70_000, 2.5);

test('after the warm-up, reading the history calls no source', async () => {
  const script = fileURLToPath(new URL('../../functions/scripts/warmUp.js', import.meta.url));
  const { stderr } = await promisify(execFile)(process.execPath, [script, apiUrl]);
  assert.equal(stderr, '');
  const before = await controls.requests();
  for (const path of [
    'candles?interval=1w&range=ALL',
    'candles?interval=1h',
    'sentiment',
    'halving',
    'assets/gold',
  ]) {
    assert.equal((await get(path)).status, 200);
  }
  assert.deepEqual(await controls.requests(), before);
});

test('every read has its declared shape and nothing more', async () => {
  const assets = (await read('assets')).items.map(({ id }) => [
    `assets/${id}`,
    schemas.assetSchema,
  ]);
  const shapes = {
    quote: schemas.quoteSchema,
    candles: schemas.candlesSchema,
    sentiment: schemas.sentimentSchema,
    onchain: schemas.onChainSchema,
    halving: schemas.halvingSchema,
    cycle: schemas.cycleSchema,
    'cycle/halvings': schemas.cycleHistorySchema,
    fees: schemas.feesSchema,
    etf: schemas.etfSchema,
    events: schemas.eventsSchema,
    news: schemas.newsSchema,
    'news?view=cards': schemas.storyCardsSchema,
    'news?view=top': schemas.storyCardsSchema,
    rates: schemas.ratesSchema,
    'rates/EUR': schemas.rateHistorySchema,
    'rates/USD': schemas.rateHistorySchema,
    assets: schemas.assetsSchema,
    'assets/bitcoin': schemas.assetSchema,
    status: schemas.statusSchema,
  };
  assert.equal(assets.length, 6);
  for (const [path, schema] of [...Object.entries(shapes), ...assets]) {
    const body = await read(path);
    assert.deepEqual(schema.parse(body), body, path);
  }
});

test('the quote is drawn from five exchanges, and status says that they are simulated', async () => {
  const { priceUsd, change24hPct, sources } = await read('quote');
  assert.deepEqual([priceUsd, change24hPct.toFixed(2), sources.length], [70_000, '2.50', 5]);
  const status = await read('status');
  assert.deepEqual([status.feeds, status.engine], ['demo', 'builtin']);
  assert.match(status.sources.find(({ id }) => id === 'gemini').lastSuccess, /^2026-12-09T12/);
});

test('a range holds its count of unbroken candles, with 1,000 closes before it', async () => {
  for (const [interval, range, count] of [
    ['1h', '1Y', 8760],
    ['4h', '1Y', 2190],
    ['1d', '1D', 1],
    ['1d', '1M', 30],
  ]) {
    const { items, warmUp } = await read(`candles?interval=${interval}&range=${range}`);
    const steps = new Set(items.slice(1).map(({ t }, index) => t - items[index].t));
    assert.deepEqual([items.length, warmUp.length, items.at(-1).c], [count, 1000, 70_000]);
    assert.ok(steps.size <= 1);
  }
  const weeks = (await read('candles?interval=1w&range=ALL')).items;
  assert.deepEqual([utcDate(weeks[0].t), utcDate(weeks.at(-1).t)], ['2011-08-22', '2026-12-07']);
});

test("a daily candle's indicators are the same in every range", async () => {
  const month = indicatorsFor(await read('candles?range=1M'));
  const year = indicatorsFor(await read('candles?range=1Y'));
  for (const [name, series] of Object.entries(month)) {
    series.forEach((value, index) => assertClose(value - year[name][335 + index], 0, 1e-8, name));
  }
});

test('sentiment scores the last completed day', async () => {
  await controls.setSentiment(85);
  const { score, band, date, history, at } = await read('sentiment');
  assert.deepEqual([score, band, date], [85, 'Blastoff', utcDate(Date.parse(at) - DAY_MS)]);
  assert.deepEqual([history.length, history.at(-1)], [30, { date, score }]);
});

test('cycle figures are of the last closed day, and only a subscriber gets their histories', async () => {
  const { date, mvrv, closeUsd, realisedPrice } = await read('cycle');
  assert.deepEqual([date, mvrv], ['2026-12-08', closeUsd / realisedPrice]);

  const [free, subscriber] = await Promise.all([newUser(), newUser({ premium: true })]);
  for (const id of Object.keys(CYCLE_FIGURES)) {
    const [anonymous, unpaid, paid] = await Promise.all(
      [{}, free, subscriber].map(async ({ token }) => (await get(`cycle/${id}`, { token })).body),
    );
    const { series, months, periods } = schemas.cycleHistorySchema.parse(paid);
    assert.ok((series ?? months ?? periods).length > 0, id);
    for (const { at, ...reply } of [anonymous, unpaid]) {
      assert.deepEqual(
        reply,
        id === 'halvings' ? { id, locked: false, series } : { id, locked: true },
      );
    }
  }
});

test('a cycle history ends on exactly the figure that its headline shows', async () => {
  const { token } = await newUser({ premium: true });
  const lastOf = async (id) => (await get(`cycle/${id}`, { token })).body.series[0].values.at(-1);
  const { drawdownPct, mayerMultiple, mvrv } = await read('cycle');
  assert.deepEqual(await Promise.all(['drawdown', 'mayer', 'mvrv'].map(lastOf)), [
    drawdownPct,
    mayerMultiple,
    mvrv,
  ]);
});

test('the going fee is judged against the last month', async () => {
  for (const [rate, verdict] of [
    [0.5, 'cheap'],
    [3, 'usual'],
    [40, 'dear'],
  ]) {
    await controls.setFee(rate);
    const { goingRate, month } = await read('fees');
    assert.deepEqual([goingRate, month.verdict, month.daily.values.length], [rate, verdict, 31]);
  }
});

test('the halving counts down from the live height', async () => {
  await controls.setBlockHeight(930_000);
  const { blocksLeft, estDate, at } = await read('halving');
  assert.deepEqual(
    [blocksLeft, Date.parse(estDate) - Date.parse(at)],
    [120_000, 120_000 * 600_000],
  );
});

test('a halving that has just happened is dated by its block, in the list and on the chart', async () => {
  await controls.setBlockHeight(1_050_003);
  const { past, nextHeight } = await read('halving');
  assert.deepEqual([past.length, past[4].height, nextHeight], [5, 1_050_000, 1_260_000]);
  assert.match(past[4].at, /^2026-12-09T11:40/);
  const { label, time } = (await read('events')).items.findLast(({ kind }) => kind === 'halving');
  assert.deepEqual([label, time], ['2026 halving', past[4].at]);
});

test('a story published between two pages of news neither repeats nor hides one', async () => {
  const ten = await read('news?limit=10');
  const first = await read('news?limit=5');
  await controls.addHeadline('Bitcoin miners <b>ignore your rules</b>');
  const second = await read(`news?limit=5&cursor=${first.nextCursor}`);
  assert.deepEqual([...first.items, ...second.items], ten.items);

  const { items } = await read('news?tags=Mining,ETF');
  assert.equal(items[0].title, 'Bitcoin miners <b>ignore your rules</b>');
  assert.ok(items.every(({ tags }) => tags.includes('Mining') || tags.includes('ETF')));
  assert.deepEqual(await read(`news/${items[0].id}`), items[0]);
});

test("no simulated story goes under a real outlet's name", async () => {
  const realNames = (await read('status')).sources.map(({ name }) => name);
  const { items } = await read('news?limit=100');
  assert.ok(items.length > 10);
  assert.deepEqual(
    items.filter(({ source }) => realNames.includes(source)),
    [],
  );
});

test('a large reply is compressed, and an unchanged one is not sent again', async () => {
  const { headers, body } = await get('assets/gold');
  assert.equal(headers.get('Content-Encoding'), 'gzip');
  const plain = await get('assets/gold', { headers: { 'Accept-Encoding': 'identity' } });
  assert.deepEqual([plain.headers.get('Content-Encoding'), plain.body], [null, body]);

  const again = await get('assets/gold', { headers: { 'If-None-Match': headers.get('ETag') } });
  assert.deepEqual([again.status, again.text], [304, '']);
});

test('bad input is refused with a reason', async () => {
  const refusals = {
    bad_request: [
      'candles?interval=1m',
      'candles?range=',
      'candles?interval=1h&range=ALL',
      'candles?range=1D&range=1W',
      'candles?interval=constructor',
      'news?tags=Sport',
      'news?tags=ETF&tags=ETF',
      'news?limit=0',
      'news?view=constructor',
      `news?q=${'a'.repeat(101)}`,
      'news?limit=101',
      'news?limit=ten',
      `news?cursor=${'9'.repeat(4000)}`,
    ],
    not_found: [
      'rates/ZZZ',
      'rates/XAU',
      'rates/a%2Fb',
      'assets/__proto__',
      'assets/tulips',
      'news/none',
    ],
  };
  for (const [code, paths] of Object.entries(refusals)) {
    for (const path of paths) assert.equal((await read(path)).error.code, code, path);
  }
  assert.equal((await get('assets/%E0%A4%A')).status, 400);
});
