import { daysBetween, shiftDate } from '@satlight/core/time';
import { z } from 'zod';

export const MIN_DAILY_USD = 1;
export const MAX_DAILY_USD = 99;

const day = z.iso.date();

/** A pause covers the days from `from` up to, but not including, the day it was `resumed`. */
export const planSchema = z.object({
  id: z.string().min(1),
  dailyUsd: z.int().min(MIN_DAILY_USD).max(MAX_DAILY_USD),
  startDate: day,
  endDate: day.nullable(),
  pauses: z.array(z.object({ from: day, resumed: day.nullable() })),
});

const earlier = (a, b) => (a < b ? a : b);
const later = (a, b) => (a > b ? a : b);

export function statusOf({ endDate, pauses }) {
  if (endDate !== null) return 'ended';
  return pauses.at(-1)?.resumed === null ? 'paused' : 'active';
}

export const coversDay = ({ startDate, endDate }, date) =>
  date >= startDate && date <= (endDate ?? date);

export const isPausedOn = ({ pauses }, date) =>
  pauses.some(({ from, resumed }) => date >= from && (resumed === null || date < resumed));

/** The plan's days so far, today and its first day included, and the dollars planned for them. */
export function plannedBy(plan, today) {
  const dayAfter = shiftDate(earlier(today, plan.endDate ?? today), 1);
  const daysIn = (from, until) => Math.max(0, daysBetween(from, earlier(until, dayAfter)));

  let pausedDays = 0;
  let countedUntil = plan.startDate;
  // Pauses can overlap after a flight west or a clock change, and a day comes off only once.
  for (const { from, resumed } of plan.pauses) {
    pausedDays += daysIn(later(from, countedUntil), resumed ?? dayAfter);
    countedUntil = later(countedUntil, resumed ?? dayAfter);
  }

  const activeDays = daysIn(plan.startDate, dayAfter) - pausedDays;
  return { activeDays, pausedDays, plannedUsd: activeDays * plan.dailyUsd };
}

export const pausePlan = (plan, from) =>
  statusOf(plan) === 'active'
    ? { ...plan, pauses: [...plan.pauses, { from, resumed: null }] }
    : plan;

export const resumePlan = (plan, today) => ({
  ...plan,
  pauses: plan.pauses
    .map(({ from, resumed }) => ({ from, resumed: resumed ?? today }))
    .filter(({ from, resumed }) => from < resumed),
});

/** Ends the running plan. One that ends before its first day leaves no record. */
export const endRunningPlan = (plans, lastDay) =>
  plans
    .map((plan) => ({ ...plan, endDate: plan.endDate ?? lastDay }))
    .filter(({ startDate, endDate }) => startDate <= endDate);

/** Adds a plan. One that is still running ends today, or on the eve of the new one if that is sooner. */
export function startPlan(plans, { id, dailyUsd, startDate }, today) {
  const lastDay = earlier(today, shiftDate(startDate, -1));
  return [
    ...endRunningPlan(plans, lastDay),
    { id, dailyUsd, startDate, endDate: null, pauses: [] },
  ];
}
