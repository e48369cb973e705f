import { indicatorsFor } from '@satlight/core/candles';
import { valueOn } from '@satlight/core/series';
import { utcDate } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { assertClose } from '../support/assertClose.js';
import { useBackend } from '../support/backend.js';
import { needsReference, readReferenceCsv, referencePath } from '../support/reference.js';

const COLUMNS = {
  ema20: 'ema20',
  ema50: 'ema50',
  rsi: 'rsi14',
  macd: 'macd',
  signal: 'macd_signal',
  histogram: 'macd_hist',
};

describe('replaying real history', needsReference, () => {
  let backend;
  const read = async (path) => (await backend.get(path)).body;

  before(async () => {
    backend = await useBackend({ dataDir: referencePath('data') });
    await backend.controls.setClock('2026-11-14T12:00:00Z');
  });

  test('indicators over the served candles match TA-Lib', async () => {
    const rows = new Map(
      readReferenceCsv('data', 'indicators-talib.csv').map((row) => [row.t, row]),
    );
    for (const [range, completed] of [
      ['ALL', rows.size],
      ['1Y', 364],
      ['1M', 29],
    ]) {
      const candles = await read(`candles?interval=1d&range=${range}`);
      const series = indicatorsFor(candles);
      assert.equal(candles.items.length, completed + 1);
      candles.items.slice(0, -1).forEach(({ t }, index) => {
        for (const [name, column] of Object.entries(COLUMNS)) {
          assertClose(
            series[name][index],
            parseFloat(rows.get(utcDate(t))[column]),
            1e-8,
            `${name} on ${utcDate(t)}`,
          );
        }
      });
    }
  });

  test('the served sentiment matches its reference', async () => {
    const rows = readReferenceCsv('data', 'sentiment-reference.csv').slice(-30);
    const { components, history } = await read('sentiment');
    assert.deepEqual(
      history,
      rows.map(({ date, score }) => ({ date, score: Math.round(score) })),
    );
    for (const { id, score } of components) assertClose(score, Number(rows.at(-1)[id]), 1e-4, id);
  });

  test("MVRV is the day's real close over the source's realised price for that same day", async () => {
    const series = `${backend.simulatorUrl}/bitview.space/api/series/realized_price/day1`;
    const { data } = await (await fetch(`${series}?start=2026-11-13`)).json();
    const { c } = readReferenceCsv('data', 'btc-usd-1d.csv').find(({ t }) => t === '2026-11-13');
    const { date, mvrv } = await read('cycle');
    assert.equal(date, '2026-11-13');
    assertClose(mvrv, c / data[0], 1e-10);
  });

  test("oil's close below zero is served, and a weekend has Friday's rate", async () => {
    assert.equal(valueOn(await read('assets/oil'), '2020-04-20'), -36.98);
    const friday = readReferenceCsv('data', 'fx-ecb-1d.csv').find(
      ({ date }) => date === '2024-04-19',
    );
    assertClose(valueOn(await read('rates/GBP'), '2024-04-21'), friday.GBP / friday.USD, 1e-4);
  });
});
