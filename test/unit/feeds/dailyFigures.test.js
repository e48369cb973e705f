import { shiftDate } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cboe } from '../../../functions/src/feeds/sources/cboe.js';
import { ecb } from '../../../functions/src/feeds/sources/ecb.js';
import { frankfurter, frankfurterV1 } from '../../../functions/src/feeds/sources/frankfurter.js';
import { fred } from '../../../functions/src/feeds/sources/fred.js';
import { tftc } from '../../../functions/src/feeds/sources/tftc.js';
import { answering } from './answers.js';

const date = '2026-01-05';
const DAYS = { from: '2026-01-01', to: '2026-01-09' };
const ECB_FILE = `<gesmes:Envelope><Cube><Cube time='${date}'>
  <Cube currency='USD' rate='1.25'/><Cube currency="GBP" rate="0.875"/>
</Cube></Cube></gesmes:Envelope>`;

test('three sources give the same units for one dollar', async () => {
  const rates = { USD: 1, GBP: 0.7, EUR: 0.8 };
  const rows = Object.entries(rates).map(([quote, rate]) => ({ date, base: 'USD', quote, rate }));
  assert.deepEqual(await frankfurter.rates(answering(rows), DAYS), { date, rates });
  assert.deepEqual(await ecb.rates(answering(ECB_FILE)), { date, rates });
  assert.deepEqual(await frankfurterV1.rates(answering({ base: 'USD', date, rates })), {
    date,
    rates,
  });
});

test('three sources give the same history', async () => {
  const bodies = [
    [frankfurter, [{ date, base: 'USD', quote: 'GBP', rate: 0.7 }]],
    [ecb, ECB_FILE],
    [frankfurterV1, { base: 'USD', rates: { [date]: { GBP: 0.7 } } }],
  ];
  for (const [source, body] of bodies) {
    assert.deepEqual(await source.rateHistory(answering(body), { currency: 'GBP', ...DAYS }), [
      { date, value: 0.7 },
    ]);
  }
});

test('rates to another base, or for a currency that is not listed, are refused', async () => {
  await assert.rejects(
    frankfurter.rates(answering([{ date, base: 'EUR', quote: 'GBP', rate: 0.875 }]), DAYS),
  );
  await assert.rejects(ecb.rateHistory(answering(ECB_FILE), { currency: 'JPY', ...DAYS }), /JPY/);
});

test("a row for the base itself is never taken as a currency's rate", async () => {
  const rows = [
    ['GBP', 0.7],
    ['USD', 1],
  ].map(([quote, rate]) => ({ date, base: 'USD', quote, rate }));
  const historyOf = (currency) => frankfurter.rateHistory(answering(rows), { currency, ...DAYS });
  assert.deepEqual(await historyOf('GBP'), [{ date, value: 0.7 }]);
  await assert.rejects(historyOf('JPY'), /JPY/);
});

test('a metal is asked for as the base', async () => {
  const get = answering([{ date, base: 'XAG', quote: 'USD', rate: 61.25 }]);
  assert.deepEqual(await frankfurter.closes(get, { asset: 'silver', ...DAYS }), [
    { date, value: 61.25 },
  ]);
});

test("FRED's holidays are skipped, and only oil may close below zero", async () => {
  const file = (id) => answering(`DATE,${id}\r\n2026-01-01,\r\n2026-01-02,.\r\n${date},-3.5\r\n`);
  assert.deepEqual(await fred.closes(file('DCOILWTICO'), { asset: 'oil', ...DAYS }), [
    { date, value: -3.5 },
  ]);
  await assert.rejects(fred.closes(file('SP500'), { asset: 'sp500', ...DAYS }));
});

test("Cboe's dates put the month first", async () => {
  const get = answering('DATE,SPX\n12/31/2025,6000.0\n01/05/2026,6100.5\n');
  assert.deepEqual(await cboe.closes(get, DAYS), [{ date, value: 6100.5 }]);
  await assert.rejects(cboe.closes(answering('DATE,VIX\n01/05/2026,15\n'), DAYS));
});

test("ETF dollars become BTC at each day's close, without holidays or unreported days", async () => {
  const days = [
    { date, netFlowUsd: -5e6, btcCloseUsd: 50_000, perEtfUsd: { IBIT: -5e6, GBTC: null } },
    { date: '2026-01-06', netFlowUsd: null, btcCloseUsd: 50_000 },
    { date: '2026-01-01', netFlowUsd: 0, btcCloseUsd: 40_000, perEtfUsd: {} },
    { date: '2026-01-02', netFlowUsd: 8e6, btcCloseUsd: 40_000, totalNetAssetsUsd: 4e10 },
  ];
  assert.deepEqual(
    await tftc.etfFlows(answering({ attribution: 'A tracker', units: 'USD', days })),
    {
      credit: 'A tracker',
      totalBtc: 1_000_000,
      flows: [
        { date: '2026-01-02', netFlowBtc: 200, netFlowUsd: 8e6 },
        { date, netFlowBtc: -100, netFlowUsd: -5e6 },
      ],
      fundFlows: { IBIT: -100 },
    },
  );
  await assert.rejects(tftc.etfFlows(answering({ attribution: 'A', units: 'USD millions', days })));
});

test('an ETF day with a wild figure or date is left out', async () => {
  const days = Array.from({ length: 200 }, (_, day) => ({
    date: shiftDate(date, day - 199),
    netFlowUsd: 5e7,
    totalNetAssetsUsd: 5e10,
    btcCloseUsd: 50_000,
    perEtfUsd: { IBIT: 5e7 },
  }));
  const read = (days) => tftc.etfFlows(answering({ attribution: 'A', units: 'USD', days }));
  const withNewest = (fault) => read(days.with(199, { ...days[199], ...fault }));

  const withoutNewest = await read(days.slice(0, -1));
  for (const fault of [
    { btcCloseUsd: 6.2 },
    { btcCloseUsd: 5e6 },
    { netFlowUsd: -5e11 },
    { perEtfUsd: { IBIT: 5e11 } },
    { totalNetAssetsUsd: 5e14 },
    { date: '2015-01-05' },
  ]) {
    assert.deepEqual(await withNewest(fault), withoutNewest);
  }
  for (const totalNetAssetsUsd of [6.2, 5e11]) {
    assert.equal((await withNewest({ totalNetAssetsUsd })).totalBtc, 1_000_000);
  }
});
