import { daysBetween, MINUTE_MS, shiftDate, utcDate } from '@satlight/core/time';
import { range, sum } from 'd3-array';

// A step is a lesson read to its end, an exercise or an answer. This is a lesson and its quiz.
export const USUAL_GOAL = 6;
const REMINDED_DAYS = 7;

// `days` counts the steps taken on each local day. A day that travel skipped is there with 0.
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

const mondayOf = (day) => shiftDate(day, -((new Date(day).getUTCDay() + 6) % 7));

const weekFrom = (monday, days) =>
  range(7)
    .map((weekday) => shiftDate(monday, weekday))
    .map((day) => ({ day, count: days[day] ?? 0 }));

/** The latest weeks, oldest first, each from Monday. The last stops at today. */
export const activityWeeks = ({ days }, today, weekCount) =>
  range(1 - weekCount, 1).map((week) =>
    weekFrom(shiftDate(mondayOf(today), 7 * week), days).filter(({ day }) => day <= today),
  );

/** The week that holds a day, from Monday: its `days`, and their totals. */
export function weekOf(activity, day, goal) {
  const days = weekFrom(mondayOf(day), activity.days);
  return {
    days,
    steps: sum(days, ({ count }) => count),
    studied: sum(days, ({ count }) => count > 0),
    goalsMet: sum(days, ({ count }) => count >= goal),
  };
}

/** How many of the lessons were first passed in a week. */
export function passesIn({ days }, lessons) {
  const [from, to] = [0, 7].map((offset) =>
    new Date(`${shiftDate(days[0].day, offset)}T00:00`).toISOString(),
  );
  return sum(lessons, ({ record }) => record?.completedAt >= from && record.completedAt < to);
}

/**
 * When to remind, at a local `time` such as "19:00". A day already studied gets none, and they stop
 * a week after the app was last opened.
 */
export const reminderTimes = ({ days }, today, time) =>
  range(REMINDED_DAYS)
    .map((offset) => shiftDate(today, offset))
    .filter((day) => !days[day])
    .map((day) => new Date(`${day}T${time}`).getTime());
