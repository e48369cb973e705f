import assert from 'node:assert/strict';
import { test } from 'node:test';

import { figuresAt } from '../../../src/domain/ledger/replay.js';
import { markOf, progressOf } from '../../../src/domain/plan/adherence.js';
import { monthOf, weeksOf } from '../../../src/domain/plan/calendar.js';
import { lookBack } from '../../../src/domain/plan/outlook.js';
import {
  buyDaysFrom,
  cancelNextPlan,
  endPlan,
  isPaused,
  lineUp,
  pausePlan,
  plannedBy,
  resumePlan,
  startPlan,
} from '../../../src/domain/plan/plan.js';
import { planFormSchema } from '../../../src/domain/plan/planForm.js';
import { buy, dailyPlan } from '../../support/trades.js';

const june = (day) => `2025-06-${String(day).padStart(2, '0')}`;
const plan = dailyPlan(10, june(1), { id: 'june' });
const pause = (one, day) => pausePlan([one], day, day)[0];
const resume = (one, day) => resumePlan([one], day)[0];
const planBuy = (day, more) =>
  buy(0.0001, 100_000, { date: june(day), dcaPlanId: 'june', ...more });

const rates = (currency) => ({ USD: 1, EUR: 0.8 })[currency] ?? null;
const submit = (fields, earliestStart) =>
  planFormSchema({ mark: '.', rateOf: rates, money: String, earliestStart }).safeParse({
    currency: 'USD',
    every: 'day',
    startDate: june(1),
    ...fields,
  });

for (const zone of ['America/New_York', 'Australia/Sydney']) {
  test(`a clock change costs no day in ${zone}`, () => {
    process.env.TZ = zone;
    assert.equal(
      plannedBy({ ...plan, amount: 25, startDate: '2025-03-07' }, '2025-03-10').planned,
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
  const paused = pause(plan, june(6));
  assert.ok(isPaused(paused));
  assert.equal(plannedBy(paused, june(7)).planned, 50);
  assert.deepEqual(plannedBy(resume(paused, june(11)), june(12)), {
    activeDays: 7,
    pausedDays: 5,
    planned: 70,
  });
});

test('pausing and resuming on one day changes nothing', () => {
  assert.deepEqual(resume(pause(pause(plan, june(6)), june(6)), june(6)), plan);
});

test('a day inside two pauses comes off once', () => {
  const twice = pause(resume(pause(plan, june(3)), june(6)), june(5));
  assert.equal(plannedBy(twice, june(8)).activeDays, 2);
});

test('nothing is planned before the start or after the end', () => {
  const [ended] = endPlan([plan], june(4));
  assert.deepEqual(lineUp([ended], june(4)).past, [ended]);
  assert.equal(plannedBy(ended, june(30)).planned, 40);
  assert.equal(plannedBy(plan, '2025-05-20').planned, 0);
});

test('a new amount starts a new plan, and no day is in both', () => {
  const plans = startPlan([plan], dailyPlan(20, june(5)), june(5));
  assert.deepEqual(
    plans.map((each) => [each.endDate, plannedBy(each, june(6)).planned]),
    [
      [june(4), 40],
      [null, 40],
    ],
  );
});

test('saving a plan twice leaves one', () => {
  assert.deepEqual(startPlan([plan], plan, june(1)), [plan]);
});

test('the amount is a whole number from 1 to 99', () => {
  const read = (amount) => submit({ amount });
  assert.deepEqual(
    ['1', '25', '$99'].map((text) => read(text).data.dailyUsd),
    [1, 25, 99],
  );
  for (const text of ['', '0', '100', '2.5', '-5', 'ten']) {
    assert.equal(read(text).error.issues[0].message, 'Enter a whole amount from 1 to 99.');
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
    [progress.logged, progress.adherencePct, progress.nextOpenDay],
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
  assert.deepEqual([earliestWith(), earliestWith(2, 5)], [june(1), june(6)]);

  assert.deepEqual(
    [5, 6].map((day) => submit({ amount: '40', startDate: june(day) }, june(6)).success),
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
  const paused = resume(pause(plan, june(3)), june(4));
  const rateOf = (currency) => (currency === 'USD' ? 1 : null);
  assert.deepEqual(progressOf(paused, [...others, ...offered], rateOf, june(6)).uncounted, offered);
});

test('the calendar marks each kind of day', () => {
  const resumed = resume(pause(plan, june(3)), june(4));
  assert.deepEqual(
    [1, 2, 3, 4, 5].map((day) => markOf(resumed, new Set([june(1)]), june(day), june(4))),
    ['logged', 'missed', 'paused', 'due', 'ahead'],
  );
});

test('another rhythm or currency must be worth $1 to $99 a day', () => {
  const limits = (fields) => submit({ amount: '0', ...fields }).error.issues[0].message;
  assert.match(limits({ every: 'week' }), /from 7 to 693/);
  assert.match(limits({ every: 'month', currency: 'EUR' }), /from 25 to 2409/);
  assert.match(limits({ currency: 'JPY' }), /no JPY rate/);
  assert.equal(submit({ amount: '140', every: 'week', currency: 'EUR' }).data.dailyUsd, 25);
});

test('a monthly date that a month lacks falls on its last day', () => {
  const monthly = { ...plan, every: 'month', amount: 300, startDate: '2025-01-31' };
  assert.deepEqual(buyDaysFrom(monthly, '2025-02-01', 3), [
    '2025-02-28',
    '2025-03-31',
    '2025-04-30',
  ]);
  assert.deepEqual(
    ['2025-03-30', '2025-03-31'].map((day) => plannedBy(monthly, day).planned),
    [600, 900],
  );
});

test('a weekly plan counts its unpaused buy days, in its own currency, and takes a late buy', () => {
  const weekly = resume(
    pause({ ...plan, every: 'week', amount: 80, currency: 'EUR' }, june(7)),
    june(9),
  );
  const { planned, logged, ahead, loggedDays } = progressOf(
    weekly,
    [planBuy(3, { sats: 100_000 })],
    rates,
    june(22),
  );
  assert.deepEqual([planned, logged, ahead], [240, 80, -160]);
  assert.deepEqual(
    [1, 3, 8, 15, 22].map((day) => markOf(weekly, loggedDays, june(day), june(22))),
    ['logged', 'outside', 'paused', 'missed', 'due'],
  );
});

test('a plan over the days of an earlier one counts its buys, but none from before its start', () => {
  const again = dailyPlan(10, june(2), { id: 'again' });
  const buys = [planBuy(1, { dcaPlanId: 'again' }), planBuy(2), planBuy(3)];
  const { logged, adherencePct } = progressOf(again, buys, rates, june(3));
  assert.deepEqual([logged, adherencePct], [20, 100]);
});

test('the old amount runs until a change that is still to come', () => {
  const [today, january] = ['2027-01-09', dailyPlan(25, '2027-01-01')];
  const plans = startPlan([january], dailyPlan(40, '2027-02-01', { id: 'more' }), today);
  const plannedOn = (day) => plannedBy(lineUp(plans, day).current, day).planned;
  assert.deepEqual([today, '2027-01-31', '2027-02-01'].map(plannedOn), [225, 775, 40]);

  assert.deepEqual(cancelNextPlan(plans, today), [january]);
  assert.deepEqual(endPlan(plans, today), [{ ...january, endDate: today }]);
  assert.equal(plannedBy(pausePlan(plans, today, today)[1], '2027-02-05').planned, 0);
});

test('the look back buys at each close, and needs closes for the whole span', () => {
  const closes = {
    start: '2025-01-01',
    values: [...Array(100).fill(50_000), ...Array(265).fill(100_000)],
  };
  const { putIn, position, points } = lookBack(plan, 1, {
    closes,
    rateOf: rates,
    today: '2026-01-01',
  });
  assert.deepEqual([putIn, figuresAt(position, 100_000).value, points.length], [3650, 4650, 365]);
  assert.equal(lookBack(plan, 3, { closes, rateOf: rates, today: '2026-01-01' }), null);
});
