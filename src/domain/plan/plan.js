import { daysBetween, shiftDate } from '@satlight/core/time';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

export const MIN_DAILY_USD = 1;
export const MAX_DAILY_USD = 99;

export const DAYS_IN = { day: 1, week: 7, month: 365 / 12 };

const day = z.iso.date();

/**
 * An `amount` of a currency, `every` day, week or month. `dailyUsd` is what that was worth a day
 * when the plan was made. A pause covers the days from `from` up to, but not including, the day it
 * was `resumed`.
 */
export const planSchema = z.object({
  id: z.string().min(1),
  amount: z.int().positive(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  every: z.enum(Object.keys(DAYS_IN)),
  dailyUsd: z.int().min(MIN_DAILY_USD).max(MAX_DAILY_USD),
  startDate: day,
  endDate: day.nullable(),
  pauses: z.array(z.object({ from: day, resumed: day.nullable() })),
});

const earlier = (a, b) => (a < b ? a : b);

export const coversDay = ({ startDate, endDate }, date) =>
  date >= startDate && date <= (endDate ?? date);

export const isPaused = ({ pauses }) => pauses.at(-1)?.resumed === null;

export const isPausedOn = ({ pauses }, date) =>
  pauses.some(({ from, resumed }) => date >= from && (resumed === null || date < resumed));

/** A plan's buy day by its number, from 0. A date that a month lacks falls on its last day. */
export const buyDay = ({ startDate, every }, number) =>
  every === 'month'
    ? lightFormat(addMonths(parseISO(startDate), number), 'yyyy-MM-dd')
    : shiftDate(startDate, number * DAYS_IN[every]);

/** The number of the last buy day on or before a date. */
export function buyNumberOn(plan, date) {
  const { startDate, every } = plan;
  if (every !== 'month') return Math.floor(daysBetween(startDate, date) / DAYS_IN[every]);
  const months = differenceInCalendarMonths(parseISO(date), parseISO(startDate));
  return buyDay(plan, months) > date ? months - 1 : months;
}

/** The plan's buy days so far, today and its first day included, and the money planned for them. */
export function plannedBy(plan, today) {
  const length = Math.max(0, buyNumberOn(plan, earlier(today, plan.endDate ?? today)) + 1);
  const days = Array.from({ length }, (_, number) => buyDay(plan, number));
  const pausedDays = days.filter((date) => isPausedOn(plan, date)).length;
  const activeDays = length - pausedDays;
  return { activeDays, pausedDays, planned: activeDays * plan.amount };
}

/** Up to `count` of a plan's buy days from a date on, leaving out paused ones. */
export function buyDaysFrom(plan, from, count) {
  const first = Math.max(0, buyNumberOn(plan, shiftDate(from, -1)) + 1);
  return Array.from({ length: count }, (_, step) => buyDay(plan, first + step)).filter(
    (date) => coversDay(plan, date) && !isPausedOn(plan, date),
  );
}

/** The `current` plan, the `next` one if a change of amount is still to come, and the `past` ones. */
export function lineUp(plans, today) {
  const open = plans.find(({ endDate }) => endDate === null);
  const leadingToIt =
    open?.startDate > today &&
    plans.findLast(({ endDate }) => endDate === shiftDate(open.startDate, -1));
  const [current, next] = leadingToIt ? [leadingToIt, open] : [open];
  const past = plans.filter((plan) => plan !== current && plan !== next);
  return { current, next, past: past.sort((a, b) => b.endDate.localeCompare(a.endDate)) };
}

/** A pause lasts until it is resumed, also across a change of amount. */
function changeRunning(plans, today, change) {
  const { current, next } = lineUp(plans, today);
  return plans.map((plan) => (plan === current || plan === next ? change(plan) : plan));
}

export const pausePlan = (plans, from, today) =>
  changeRunning(plans, today, (plan) =>
    isPaused(plan) ? plan : { ...plan, pauses: [...plan.pauses, { from, resumed: null }] },
  );

export const resumePlan = (plans, today) =>
  changeRunning(plans, today, (plan) => ({
    ...plan,
    pauses: plan.pauses
      .map(({ from, resumed }) => ({ from, resumed: resumed ?? today }))
      .filter(({ from, resumed }) => from < resumed),
  }));

/** Drops a change of amount that is still to come. */
export function cancelNextPlan(plans, today) {
  const { current, next } = lineUp(plans, today);
  return plans
    .filter((plan) => plan !== next)
    .map((plan) => (plan === current ? { ...plan, endDate: null } : plan));
}

/** Ends the current plan. One that ends before its first day leaves no record. */
export const endPlan = (plans, today, lastDay = today) =>
  cancelNextPlan(plans, today)
    .map((plan) => ({ ...plan, endDate: plan.endDate ?? lastDay }))
    .filter(({ startDate, endDate }) => startDate <= endDate);

/** Adds a plan. The current one runs until its eve, and hands on a pause that lasts until then. */
export function startPlan(plans, fields, today) {
  const { current } = lineUp(plans, today);
  const { startDate } = fields;
  const staysPaused = current && isPaused(current) && startDate > shiftDate(today, 1);
  return [
    ...endPlan(plans, today, shiftDate(startDate, -1)),
    { ...fields, endDate: null, pauses: staysPaused ? [{ from: startDate, resumed: null }] : [] },
  ];
}
