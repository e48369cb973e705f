import assert from 'node:assert/strict';
import { test } from 'node:test';

import { figuresAt } from '../../../src/domain/ledger/replay.js';
import { markOf, progressOf } from '../../../src/domain/plan/adherence.js';
import { monthOf, weeksOf } from '../../../src/domain/plan/calendar.js';
import { lookBack, project } from '../../../src/domain/plan/outlook.js';
import {
  endRunningPlan,
  pausePlan,
  plannedBy,
  resumePlan,
  startPlan,
  statusOf,
} from '../../../src/domain/plan/plan.js';
import { planFormSchema } from '../../../src/domain/plan/planForm.js';
import { buy } from '../../support/trades.js';

const june = (day) => `2025-06-${String(day).padStart(2, '0')}`;
const [plan] = startPlan([], { id: 'june', dailyUsd: 10, startDate: june(1) }, june(1));

for (const zone of ['America/New_York', 'Australia/Sydney']) {
  test(`a clock change costs no day in ${zone}`, () => {
    process.env.TZ = zone;
    assert.equal(
      plannedBy({ ...plan, dailyUsd: 25, startDate: '2025-03-07' }, '2025-03-10').plannedUsd,
      100,
    );
    assert.equal(plannedBy({ ...plan, startDate: '2025-10-03' }, '2025-10-06').activeDays, 4);
  });

  test(`a month is laid out in whole weeks in ${zone}`, () => {
    process.env.TZ = zone;
    const edges = (weeks) => [weeks[0][0], weeks.at(-1)[6]];
    assert.deepEqual(edges(weeksOf(june(1), 0)), [june(1), '2025-07-05']);
    assert.deepEqual(edges(weeksOf(june(1), 1)), ['2025-05-26', '2025-07-06']);
    assert.equal(monthOf('2025-01-31', -1), '2024-12-01');
  });
}

test('paused days come off, whether or not the app was open', () => {
  const paused = pausePlan(plan, june(6));
  assert.equal(statusOf(paused), 'paused');
  assert.equal(plannedBy(paused, june(7)).plannedUsd, 50);
  assert.deepEqual(plannedBy(resumePlan(paused, june(11)), june(12)), {
    activeDays: 7,
    pausedDays: 5,
    plannedUsd: 70,
  });
});

test('pausing and resuming on one day changes nothing', () => {
  assert.deepEqual(resumePlan(pausePlan(pausePlan(plan, june(6)), june(6)), june(6)), plan);
});

test('a day inside two pauses comes off once', () => {
  const twice = pausePlan(resumePlan(pausePlan(plan, june(3)), june(6)), june(5));
  assert.equal(plannedBy(twice, june(8)).activeDays, 2);
});

test('nothing is planned before the start or after the end', () => {
  const [ended] = endRunningPlan([plan], june(4));
  assert.equal(statusOf(ended), 'ended');
  assert.equal(plannedBy(ended, june(30)).plannedUsd, 40);
  assert.equal(plannedBy(plan, '2025-05-20').plannedUsd, 0);
});

test('a new amount starts a new plan, and no day is in both', () => {
  const plans = startPlan([plan], { id: 'more', dailyUsd: 20, startDate: june(5) }, june(5));
  assert.deepEqual(
    plans.map((each) => [statusOf(each), plannedBy(each, june(6)).plannedUsd]),
    [
      ['ended', 40],
      ['active', 40],
    ],
  );
});

test('saving a plan twice leaves one', () => {
  assert.deepEqual(startPlan([plan], plan, june(1)), [plan]);
});

test('the amount is a whole number from 1 to 99', () => {
  const read = (dailyUsd) =>
    planFormSchema({ mark: '.' }).safeParse({ dailyUsd, startDate: june(1) });
  assert.deepEqual(
    ['1', '25', '$99'].map((text) => read(text).data.dailyUsd),
    [1, 25, 99],
  );
  for (const text of ['', '0', '100', '2.5', '-5', 'ten']) {
    assert.equal(read(text).error.issues[0].message, 'Enter a whole amount from $1 to $99.');
  }
});

test('adherence is the dollars of its own buys with their fees, and may pass 100%', () => {
  const transactions = [
    buy(0.0001, 100_000, { date: june(1), fee: 1, dcaPlanId: 'june' }),
    buy(0.0002, 80_000, { date: june(2), currency: 'EUR', dcaPlanId: 'june' }),
    buy(1, 100_000, { date: june(2) }),
  ];
  const progress = progressOf(
    plan,
    transactions,
    (currency) => (currency === 'EUR' ? 0.8 : 1),
    june(2),
  );
  assert.deepEqual(
    [progress.loggedUsd, progress.adherencePct, progress.nextOpenDay],
    [31, 155, june(3)],
  );
});

test('a new amount cannot start before the plan, or on a day that it has a buy for', () => {
  const earliestWith = (...days) =>
    progressOf(
      plan,
      days.map((day) => buy(0.0001, 100_000, { date: june(day), dcaPlanId: 'june' })),
      () => 1,
      june(9),
    ).earliestChange;
  assert.deepEqual([earliestWith(), earliestWith(5, 2)], [june(1), june(6)]);

  const schema = planFormSchema({ mark: '.', earliestStart: june(6) });
  assert.deepEqual(
    [5, 6].map((day) => schema.safeParse({ dailyUsd: '40', startDate: june(day) }).success),
    [false, true],
  );
});

test('only free buys of about the daily amount, on days still open, are offered to a plan', () => {
  const spend = (usd, day, more) => buy(usd / 100_000, 100_000, { date: june(day), ...more });
  const offered = [spend(5, 2), spend(20, 6)];
  const others = [
    spend(10, 1, { dcaPlanId: 'june' }),
    spend(10, 1),
    spend(10, 3),
    spend(500, 4),
    spend(4, 4),
    spend(10, 5, { dcaPlanId: 'may' }),
    spend(10, 5, { type: 'sell' }),
    spend(10, 5, { currency: 'EUR' }),
    spend(10, 7),
  ];
  const paused = resumePlan(pausePlan(plan, june(3)), june(4));
  const rateOf = (currency) => (currency === 'USD' ? 1 : null);
  assert.deepEqual(progressOf(paused, [...others, ...offered], rateOf, june(6)).uncounted, offered);
});

test('the calendar marks each kind of day', () => {
  const resumed = resumePlan(pausePlan(plan, june(3)), june(4));
  assert.deepEqual(
    [1, 2, 3, 4, 5].map((day) => markOf(resumed, new Set([june(1)]), june(day), june(4))),
    ['logged', 'missed', 'paused', 'due', 'outside'],
  );
});

test('the projection counts 365 days a year at one price', () => {
  assert.deepEqual(project(25, 3, 73_000), { putInUsd: 27_375, sats: 37_500_000 });
  assert.deepEqual(project(25, 1, undefined), { putInUsd: 9125, sats: null });
});

test('the look back buys at each close, and needs closes for the whole span', () => {
  const closes = {
    start: '2025-01-01',
    values: [...Array(100).fill(50_000), ...Array(265).fill(100_000)],
  };
  const { putInUsd, position, points } = lookBack(10, 1, closes, '2026-01-01');
  assert.deepEqual(
    [putInUsd, figuresAt(position, 100_000).value, points.length],
    [3650, 4650, 365],
  );
  assert.equal(lookBack(10, 3, closes, '2026-01-01'), null);
});
