import assert from 'node:assert/strict';
import { test } from 'node:test';

import { folderWith } from '../../support/folderWith.js';
import { needsReference, readReferenceCsv, referencePath } from '../../support/reference.js';
import { useSimulator } from './useSimulator.js';

const HEADER = 't,o,h,l,c,v';
const TWO_DAYS = `${HEADER}\n2026-01-01,100,120.5,90,110.123,5\n2026-01-02,110.123,130,105,125,6.25\n`;

test('recorded rows are served exactly, and the walk goes on from the last', async () => {
  const { controls, candles, json, text } = await useSimulator(
    folderWith({
      'btc-usd-1d.csv': TWO_DAYS,
      'oil-wti-1d.csv': 'date,close\n2020-04-20,-36.98\n2020-04-21,8.91\n',
      'gold-1d.csv': 'date,close\n2026-01-02,4104.1\n',
      'fx-ecb-1d.csv': 'date,USD,JPY\n2026-01-02,1.25,200\n',
      'etf-flows-usd-m.csv': 'date,IBIT,MSBT,total\n2026-01-02,111.7,,111.7\n',
    }),
  );
  await controls.setClock('2026-01-03T10:00:00Z');
  const rate = async (base, quote) =>
    (await json(`api.frankfurter.dev/v2/rates?base=${base}&quotes=${quote}`))[0].rate;

  const [first, second, today] = await candles(86400, 10);
  assert.deepEqual(first, {
    t: Date.parse('2026-01-01'),
    o: 100,
    h: 120.5,
    l: 90,
    c: 110.123,
    v: 5,
  });
  assert.deepEqual([second.c, today.o], [125, 125]);
  assert.match(
    await text('fred.stlouisfed.org/graph/fredgraph.csv?id=DCOILWTICO'),
    /\n2020-04-20,-36.98\n2020-04-21,8.91\n2020-04-22,\d/,
  );
  assert.deepEqual(
    [await rate('USD', 'JPY'), await rate('USD', 'EUR'), await rate('XAU', 'USD')],
    [160, 0.8, 4104.1],
  );
  assert.deepEqual((await json('www.tftc.io/bitcoin-etf-flows/data.json')).days[0].perEtfUsd, {
    IBIT: 111_700_000,
  });
});

test('with a short run of candles alone, the ETF flows start where the candles do', async () => {
  const { controls, json } = await useSimulator(folderWith({ 'btc-usd-1d.csv': TWO_DAYS }));
  await controls.setClock('2026-01-06T10:00:00Z');
  const { days } = await json('www.tftc.io/bitcoin-etf-flows/data.json');
  assert.deepEqual(
    days.map(({ date }) => date),
    ['2026-01-02', '2026-01-05'],
  );
});

test('a faulty file is refused, with its line', async () => {
  const replay = (...rows) =>
    useSimulator(folderWith({ 'btc-usd-1d.csv': [HEADER, ...rows].join('\n') }));
  await assert.rejects(replay(), /has no rows in btc-usd-1d\.csv/);
  await assert.rejects(replay('2026-01-01,1,1,1,,1'), /line 2: c must be a number/);
  await assert.rejects(
    replay('2026-01-02,1,1,1,1,1', '2026-01-01,1,1,1,1,1'),
    /line 3: .* date after/,
  );
  await assert.rejects(replay('2026-01-01,1,1,1,1,1', '2026-01-03,1,1,1,1,1'), /every UTC day/);
});

test('real daily and hourly candles come back unchanged', needsReference, async () => {
  const { controls, candles } = await useSimulator(referencePath('data'));
  await controls.setClock('2027-01-01');

  for (const [file, step] of Object.entries({ 'btc-usd-1d.csv': 86400, 'btc-usd-1h.csv': 3600 })) {
    const rows = readReferenceCsv('data', file);
    while (rows.length > 0) {
      const page = rows.splice(-999);
      const served = await candles(step, page.length, page.at(-1).t);
      assert.deepEqual(
        served.map(Object.values),
        page.map(({ t, ...figures }) => [Date.parse(t), ...Object.values(figures).map(Number)]),
      );
    }
  }
});
