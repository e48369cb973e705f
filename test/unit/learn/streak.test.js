import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  activityWeeks,
  momentAt,
  NO_ACTIVITY,
  passesIn,
  recordActivity,
  reminderTimes,
  streakOf,
  weekOf,
} from '../../../src/domain/learn/activity.js';

const inZone = (zone) => (localTime) => {
  process.env.TZ = zone;
  return momentAt(new Date(`2025-${localTime}`).getTime());
};
const [newYork, losAngeles, sydney] = [
  'America/New_York',
  'America/Los_Angeles',
  'Australia/Sydney',
].map(inZone);

const studiedAt = (...moments) => moments.reduce(recordActivity, NO_ACTIVITY);

test('a minute either side of local midnight is two days, and a whole day is one', () => {
  const [early, late, next] = ['06-01T00:01', '06-01T23:59', '06-02T00:01'].map(newYork);
  assert.equal(streakOf(studiedAt(late, next), next), 2);
  assert.equal(streakOf(studiedAt(early, late), late), 1);
  assert.equal(streakOf(NO_ACTIVITY, late), 0);
});

test('a streak lasts to the end of the next day, then starts again', () => {
  const activity = studiedAt(newYork('06-01T09:00'), newYork('06-02T09:00'));
  const tooLate = newYork('06-04T00:00');

  assert.equal(streakOf(activity, newYork('06-03T23:59')), 2);
  assert.equal(streakOf(activity, tooLate), 0);
  assert.equal(streakOf(recordActivity(activity, tooLate), tooLate), 1);
});

test('the 23-hour and 25-hour days of a clock change each count once', () => {
  const spring = ['03-08T23:30', '03-09T23:30', '03-10T00:30'].map(newYork);
  const autumn = ['11-01T00:10', '11-02T00:10', '11-02T23:50', '11-03T23:50'].map(newYork);

  assert.equal(streakOf(studiedAt(...spring), spring.at(-1)), 3);
  assert.equal(streakOf(studiedAt(...autumn), autumn.at(-1)), 3);
});

test('a date lost over the Pacific neither breaks a streak nor adds to it', () => {
  const before = studiedAt(losAngeles('06-01T20:00'), losAngeles('06-02T20:00'));
  const landed = sydney('06-04T08:00');

  assert.equal(streakOf(before, landed), 2);
  assert.equal(streakOf(recordActivity(before, landed), landed), 3);
});

test('flying back into yesterday keeps a streak and counts no date twice', () => {
  const before = studiedAt(sydney('06-02T08:00'), sydney('06-03T01:00'));
  const landed = losAngeles('06-02T22:00');

  assert.equal(streakOf(before, landed), 2);
  assert.equal(streakOf(recordActivity(before, landed), landed), 2);
});

test('travel does not excuse a day that was missed in both places', () => {
  assert.equal(streakOf(studiedAt(losAngeles('06-02T20:00')), sydney('06-05T08:00')), 0);
});

test('a clock that was wrong for a while leaves the real streak alone', () => {
  const activity = studiedAt(
    ...['06-01T09:00', '12-25T09:00', '06-02T09:00', '01-01T09:00'].map(newYork),
  );
  assert.equal(streakOf(activity, newYork('06-03T09:00')), 2);
});

test('the calendar runs in weeks from Monday and stops at today', () => {
  const weeks = activityWeeks({ days: { '2025-06-03': 6 } }, '2025-06-04', 2);

  assert.equal(weeks[0][0].day, '2025-05-26');
  assert.deepEqual(
    weeks[1].map(({ count }) => count),
    [0, 6, 0],
  );
});

test('a week totals its steps, its goals and the passes between its local midnights', () => {
  const days = { '2025-06-01': 9, '2025-06-02': 6, '2025-06-04': 2 };
  const week = weekOf({ days }, '2025-06-04', 6);
  const lessons = ['06-01T23:59', '06-02T00:00', '06-08T23:59']
    .map(newYork)
    .map(({ at }) => ({ record: { completedAt: new Date(at).toISOString() } }));

  assert.deepEqual([week.steps, week.studied, week.goalsMet], [8, 2, 1]);
  assert.equal(passesIn(week, [...lessons, {}]), 2);
});

test('reminders skip a day already studied, keep their hour over a clock change, and stop after a week', () => {
  const wanted = ['08', '09', '10', '11', '12', '13'].map((day) => newYork(`03-${day}T19:30`).at);
  assert.deepEqual(reminderTimes({ days: { '2025-03-07': 1 } }, '2025-03-07', '19:30'), wanted);
});
