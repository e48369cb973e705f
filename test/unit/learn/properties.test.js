import { TIERS } from '@satlight/core/tiers';
import { DAY_MS } from '@satlight/core/time';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NO_ACTIVITY, recordActivity, streakOf } from '../../../src/domain/learn/activity.js';
import {
  answerQuiz,
  answerReview,
  leaveQuestion,
  NO_PROGRESS,
  openQuiz,
  readTo,
} from '../../../src/domain/learn/progress.js';
import { progressSchema } from '../../../src/domain/learn/progressSchema.js';
import { standingOf } from '../../../src/domain/learn/standing.js';
import { takeQuiz } from '../../support/learner.js';
import { courseOf } from './fixtures.js';

const RUNS = { seed: 21, numRuns: 400 };
const LESSON_IDS = ['keys', 'backup', 'fees', 'scams'];
const QUESTION_IDS = ['a', 'b', 'c', 'd', 'e'];
const START = Date.parse('2026-01-01');

const offset = fc.integer({ min: -14 * 60, max: 12 * 60 });
const wholeQuiz = (progress, { lesson, now, choice }) =>
  takeQuiz(progress, lesson, { right: choice + 1, at: now.at });

// Steps come in any order, under a clock that jumps about and an editor who keeps changing quizzes.
const events = fc.array(
  fc.record({
    step: fc.constantFrom(readTo, openQuiz, answerQuiz, leaveQuestion, answerReview, wholeQuiz),
    lesson: fc.record({
      id: fc.constantFrom(...LESSON_IDS),
      courseId: fc.constantFrom('wallet', 'safety'),
      questionIds: fc.shuffledSubarray(QUESTION_IDS, { minLength: 1 }),
    }),
    now: fc.record(
      { at: fc.integer({ min: START, max: START + 900 * DAY_MS }), offset },
      { noNullPrototype: true },
    ),
    position: fc.double(),
    seed: fc.constant(0.25),
    questionId: fc.constantFrom(...QUESTION_IDS),
    choice: fc.nat(3),
    right: fc.boolean(),
  }),
  { maxLength: 60, size: 'max' },
);
const apply = (progress, event) => event.step(progress, event);
const holds = (...property) => fc.assert(fc.property(...property), RUNS);

test('no sequence of learning loses a pass or lowers a best score', () => {
  let passesSeen = 0;
  holds(events, (sequence) => {
    sequence.reduce((before, event) => {
      const after = apply(before, event);
      for (const [id, { completedAt, quizScore }] of Object.entries(before.lessons)) {
        assert.equal(completedAt !== null, quizScore >= 60);
        assert.ok(after.lessons[id].quizScore >= quizScore);
        if (completedAt === null) continue;
        assert.equal(after.lessons[id].completedAt, completedAt);
        passesSeen += 1;
      }
      return after;
    }, NO_PROGRESS);
  });
  assert.ok(passesSeen > 1000);
});

test('every figure stays within 0 to 100%, whichever lessons the courses now hold', () => {
  const lessonIds = fc.shuffledSubarray([...LESSON_IDS, 'added'], { minLength: 1 });
  holds(events, lessonIds, (sequence, ids) => {
    const standing = standingOf(
      [courseOf('wallet', ids)],
      sequence.reduce(apply, NO_PROGRESS),
      TIERS.free,
    );
    for (const { percent, average = 0, finished } of [
      standing,
      ...standing.levels,
      ...standing.courses,
    ]) {
      assert.ok([percent, average].every((figure) => figure >= 0 && figure <= 100));
      assert.equal(percent === 100, finished);
    }
  });
});

test('whatever was learned is read back unchanged after a restart', () => {
  holds(events, (sequence) => {
    const progress = sequence.reduce(apply, NO_PROGRESS);
    assert.deepEqual(progressSchema.parse(JSON.parse(JSON.stringify(progress))), progress);
  });
});

test('studying at least once in 24 hours never shortens a streak, wherever the learner goes', () => {
  holds(fc.array(fc.tuple(fc.nat(DAY_MS), offset), { size: 'medium' }), (stops) => {
    let [activity, at, streak] = [NO_ACTIVITY, START, 0];
    for (const [wait, zone] of stops) {
      const now = { at: (at += wait), offset: zone };
      assert.ok(streakOf(activity, now) >= streak);
      activity = recordActivity(activity, now);
      assert.ok(streakOf(activity, now) >= Math.max(streak, 1));
      streak = streakOf(activity, now);
    }
  });
});
