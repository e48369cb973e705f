import { cycleOf } from '@satlight/core/cycle';
import { CYCLE_FIGURES, explainCycle } from '@satlight/core/cycleWording';
import { createFormat } from '@satlight/core/format';
import { PAST_HALVINGS } from '@satlight/core/halving';
import { LEVELS } from '@satlight/core/levels';
import { cycleSchema } from '@satlight/core/schemas/market';
import { lastDateOf } from '@satlight/core/series';
import { shiftDate } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { levelFaults } from '../../../dev/content/levelChecks.js';
import { assertClose } from '../../support/assertClose.js';
import { needsReference, readReferenceCsv } from '../../support/reference.js';

const format = createFormat('en-US');
const WRITE = { format, money: (usd) => format.money(usd, 'USD'), date: () => '8 May' };

// 1,300 days at 100, then 100 at 400 and 100 at 200.
const CLOSES = {
  start: '2020-04-01',
  values: [...Array(1300).fill(100), ...Array(100).fill(400), ...Array(100).fill(200)],
};
const TODAY = '2024-05-09';
const realisedUpTo = (date) => ({ start: shiftDate(date, -1), values: [80, 160] });

test("today's readings come from the last close", () => {
  const { readings } = cycleOf(CLOSES, PAST_HALVINGS, realisedUpTo(TODAY));
  const { date, drawdownPct, mayerMultiple, average200w, mvrv, sinceHalving } = readings;
  assert.deepEqual(
    [date, drawdownPct, mayerMultiple, average200w, mvrv],
    [TODAY, -50, 2 / 3, 900 / 7, 1.25],
  );
  assert.deepEqual(sinceHalving, {
    date: '2024-04-20',
    days: 19,
    returnPct: 0,
    earlier: [{ date: '2020-05-11', returnPct: 0 }],
  });
});

test('no history reaches past the last close, not even for a halving of today', () => {
  const halvings = [...PAST_HALVINGS, { at: '2024-05-10T09:00:00Z' }];
  const { histories } = cycleOf(CLOSES, halvings, realisedUpTo('2024-06-01'));
  const ends = Object.values(histories).flatMap(({ series = [] }) => series.map(lastDateOf));
  assert.equal(ends.sort().at(-1), TODAY);
});

test('a realised price over a week old gives no MVRV', () => {
  const mvrvWith = (date) => cycleOf(CLOSES, [], realisedUpTo(date)).readings.mvrv;
  assert.deepEqual(['2024-05-02', '2024-05-01'].map(mvrvWith), [1.25, null]);
});

test('a short history at its high has no long averages, and says only what it knows', () => {
  const { readings } = cycleOf({ start: TODAY, values: [1, 2] }, [], undefined);
  cycleSchema.parse({ ...readings, realisedFeed: null, at: new Date().toISOString() });
  const said = Object.keys(CYCLE_FIGURES).flatMap(
    (id) => explainCycle(id, readings, 'beginner', WRITE).sentence ?? [],
  );
  assert.deepEqual(said, [
    'The price has just ended a day at a new high of $2.00.',
    'The price is at a record high.',
  ]);
});

test('a small change is not rounded to nothing, and a record stays in dollars', () => {
  const { readings } = cycleOf({ start: TODAY, values: [1000, 997] }, [], undefined);
  const inEuros = { ...WRITE, money: (usd) => format.money(usd * 0.9, 'EUR') };
  assert.equal(
    explainCycle('drawdown', readings, 'beginner', inEuros).sentence,
    'The price is 0.3% below its record close of $1,000.',
  );
});

test('every figure is explained at three levels that differ', () => {
  const { readings } = cycleOf(CLOSES, PAST_HALVINGS, realisedUpTo(TODAY));
  for (const [id, { title }] of Object.entries(CYCLE_FIGURES)) {
    const texts = LEVELS.map((level) => {
      const { sentence, cannotTell } = explainCycle(id, readings, level, WRITE);
      assert.doesNotMatch(sentence, /NaN|undefined|–/);
      return [level, `${sentence} ${cannotTell}`];
    });
    assert.deepEqual(levelFaults(Object.fromEntries(texts), { topic: { title } }), [], id);
  }
});

// The expected figures were worked out apart from this code, in Python with exact fractions.
describe('on real daily closes', needsReference, () => {
  function cycleOn(date) {
    const rows = readReferenceCsv('data', 'btc-usd-1d.csv').filter(({ t }) => t <= date);
    return cycleOf({ start: rows[0].t, values: rows.map(({ c }) => Number(c)) }, PAST_HALVINGS);
  }

  test('a top, a bottom and the last day match', () => {
    for (const [date, ...expected] of [
      ['2017-12-16', 0, 3.7120664029, 1200.9168357143, 80.3388090349],
      ['2022-11-21', -76.6633609142, 0.7062595663, 24003.5899214286, 75.40677514],
      ['2026-11-13', -45.3002533513, 0.9341410117, 67876.6207785714, 71.4917339485],
    ]) {
      const { drawdownPct, mayerMultiple, average200w, heldAYear } = cycleOn(date).readings;
      [drawdownPct, mayerMultiple, average200w, heldAYear.profitPct].forEach((figure, at) =>
        assertClose(figure, expected[at], 1e-8, date),
      );
    }
  });

  test('the overlays, the months and a place in history match', () => {
    const { readings, histories } = cycleOn('2026-11-13');
    const { sinceHalving, places } = readings;
    const returnOf = ({ returnPct }) => returnPct.toFixed(3);
    assert.deepEqual(
      [sinceHalving.days, ...[...sinceHalving.earlier, sinceHalving].map(returnOf)],
      [937, '1894.599', '430.246', '99.650', '4.979'],
    );
    assert.deepEqual(
      histories.peaks.series.map(({ start }) => start),
      ['2013-12-04', '2017-12-16', '2021-11-08', '2025-10-06'],
    );
    const march = histories.months.months.find(({ month }) => month === '2020-03');
    assert.deepEqual([march, readings.thisMonth].map(returnOf), ['-24.703', '-11.887']);
    assertClose(places.mayer.percentile, 30.1229508197, 1e-8);
  });
});
