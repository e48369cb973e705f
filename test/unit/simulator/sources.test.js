import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useSimulator } from './useSimulator.js';

const { controls, get, json, text, candles } = await useSimulator();
await controls.setClock('2027-03-03T12:30:00Z');
await controls.freeze();

const coinbaseDays = (start, end) =>
  get(
    `api.exchange.coinbase.com/products/BTC-USD/candles?granularity=86400&start=${start}&end=${end}`,
  );

test('the three exchanges give the same candles, each in its own layout', async () => {
  const expected = await candles(86400, 3);
  const coinbase = await (await coinbaseDays('2027-03-01', '2027-03-04')).json();
  const { result } = await json('api.kraken.com/0/public/OHLC?pair=XBTUSD&interval=1440');

  assert.deepEqual(
    coinbase.reverse(),
    expected.map(({ t, o, h, l, c, v }) => [t / 1000, l, h, o, c, v]),
  );
  assert.deepEqual(
    result.XXBTZUSD.slice(-3).map((row) => row.slice(0, 5)),
    expected.map(({ t, o, h, l, c }) => [t / 1000, `${o}`, `${h}`, `${l}`, `${c}`]),
  );
  assert.equal(result.XXBTZUSD.length, 720);
  assert.equal(result.last, Date.parse('2027-03-02') / 1000);
});

test('Bitstamp pages back to its first day and no further', async () => {
  assert.equal((await candles(86400, 1000, '2011-08-20')).length, 3);
  assert.deepEqual(await candles(86400, 1000, '2011-08-17'), []);
});

test('Coinbase refuses a window that is too wide or reversed', async () => {
  assert.equal((await coinbaseDays('2026-01-01', '2027-01-01')).status, 400);
  assert.equal((await coinbaseDays('2027-01-02', '2027-01-01')).status, 400);
});

test('Frankfurter and the ECB agree on the last working day', async () => {
  const [{ date, rate }] = await json('api.frankfurter.dev/v2/rates?base=EUR&quotes=JPY');
  const { rates } = await json('api.frankfurter.dev/v1/latest?symbols=JPY');
  const ecb = await text('www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml');

  assert.equal(date, '2027-03-02');
  assert.deepEqual(rates, { JPY: rate });
  assert.ok(ecb.includes(`<Cube currency="JPY" rate="${rate}"/>`));
});

test('FRED leaves a holiday empty and a weekend out', async () => {
  const csv = await text(
    'fred.stlouisfed.org/graph/fredgraph.csv?id=SP500&cosd=2026-12-24&coed=2026-12-28',
  );
  assert.match(
    csv,
    /^observation_date,SP500\n2026-12-24,[\d.]+\n2026-12-25,\n2026-12-28,[\d.]+\n$/,
  );
});

test('a headline with markup stays text, in the feed and on the page that it opens', async () => {
  await controls.addHeadline('Bitcoin <b>& you</b>');
  const [, title, link] = (await text('www.coindesk.com/arc/outboundfeeds/rss')).match(
    /<item>\s*<title>(.*)<\/title>\s*<link>(.*)<\/link>/,
  );
  assert.equal(title, 'Bitcoin &lt;b&gt;&amp; you&lt;/b&gt;');
  assert.ok((await (await fetch(link)).text()).includes(`<h1>${title}</h1>`));
});

test('a day later, an outlet has stories at links that it has not used', async () => {
  const links = async () =>
    (await text('www.coindesk.com/arc/outboundfeeds/rss')).match(/<link>.*<\/link>/g);
  const before = await links();
  await controls.advanceClock('1d');
  assert.ok((await links()).some((link) => !before.includes(link)));
});
