import { daysBetween, MINUTE_MS, shiftDate, utcDate } from '@satlight/core/time';

// `days` counts what was done on each local day. A day that travel skipped is there with 0.
// `last` is the moment of the latest activity.
export const NO_ACTIVITY = { days: {}, last: null };

/** A time, with the minutes that the device's clock then ran behind UTC. */
export const momentAt = (at) => ({ at, offset: new Date(at).getTimezoneOffset() });

export const dayOf = ({ at, offset }) => utcDate(at - offset * MINUTE_MS);

/** Whether, where the learner last studied, it is still that day or the next. */
const followsOn = (last, { at }) =>
  last !== null && [0, 1].includes(daysBetween(dayOf(last), dayOf({ ...last, at })));

export function recordActivity({ days, last }, now) {
  const today = dayOf(now);
  const skipped = {};
  if (followsOn(last, now)) {
    for (let day = dayOf(last); day < today; day = shiftDate(day, 1)) skipped[day] = 0;
  }
  return { days: { ...skipped, ...days, [today]: (days[today] ?? 0) + 1 }, last: now };
}

/** Days in a row with some learning. Today does not break the run until it is over. */
export function streakOf({ days, last }, now) {
  const today = dayOf(now);
  const recent = [today, shiftDate(today, -1), followsOn(last, now) && dayOf(last)];
  const anchor = recent.find((day) => day in days);
  if (!anchor) return 0;

  const countFrom = (first, step) => {
    let count = 0;
    for (let day = first; day in days; day = shiftDate(day, step)) count += Math.sign(days[day]);
    return count;
  };
  // After a journey west, the run can reach past today.
  return countFrom(anchor, -1) + countFrom(shiftDate(anchor, 1), 1);
}

/** The latest weeks, oldest first, each from Monday. The last stops at today. */
export function activityWeeks({ days }, today, weekCount) {
  const sinceMonday = (new Date(today).getUTCDay() + 6) % 7;
  const first = shiftDate(today, -sinceMonday - 7 * (weekCount - 1));
  return Array.from({ length: weekCount }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => shiftDate(first, 7 * week + weekday))
      .filter((day) => day <= today)
      .map((day) => ({ day, count: days[day] ?? 0 })),
  );
}
