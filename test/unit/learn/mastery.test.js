import { TIERS } from '@satlight/core/tiers';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { subjectOf, weakestOf } from '../../../src/domain/learn/mastery.js';
import { answerReview, NO_PROGRESS } from '../../../src/domain/learn/progress.js';
import { courseStanding } from '../../../src/domain/learn/standing.js';
import { takeQuiz } from '../../support/learner.js';
import { courseOf, on } from './fixtures.js';

const wallet = courseOf('wallet', ['keys']);
const [keys] = wallet.lessons;

const subjectOn = (day, progress, course = wallet) =>
  subjectOf(courseStanding(course, progress, TIERS.free), day);
const review = (progress, day, right = 5) =>
  keys.questionIds.reduce(
    (state, questionId, index) =>
      answerReview(state, {
        lesson: keys,
        questionId,
        choice: 0,
        right: index < right,
        now: on(day),
      }),
    progress,
  );

const passed = takeQuiz(NO_PROGRESS, keys, { at: '2026-03-01T12:00' });
const proved = review(passed, '2026-03-04');

test('a subject goes from new to learning to solid, fades when left, and comes back', () => {
  const states = [
    ['2026-03-01', NO_PROGRESS],
    ['2026-03-01', passed],
    ['2026-03-04', proved],
    // It fell due after 14 days, so it fades once it is 15 days late.
    ['2026-04-01', proved],
    ['2026-04-02', proved],
    ['2026-04-02', review(proved, '2026-04-02')],
  ].map(([day, progress]) => subjectOn(day, progress).mastery);
  assert.deepEqual(states, ['new', 'learning', 'solid', 'solid', 'fading', 'solid']);
});

test('drilling on one day proves nothing, and two misses in five undo solid', () => {
  const drilled = Array(10)
    .fill('2026-03-01')
    .reduce((state, day) => review(state, day), passed);
  assert.equal(subjectOn('2026-03-01', drilled).mastery, 'learning');
  assert.equal(subjectOn('2026-03-18', review(proved, '2026-03-18', 4)).mastery, 'solid');
  assert.equal(subjectOn('2026-03-18', review(proved, '2026-03-18', 3)).mastery, 'learning');
});

test('one solid lesson of two does not make its subject solid', () => {
  const { mastery, lessons } = subjectOn(
    '2026-03-04',
    proved,
    courseOf('wallet', ['keys', 'fees']),
  );
  assert.deepEqual(
    [mastery, ...lessons.map((lesson) => lesson.mastery)],
    ['learning', 'solid', 'new'],
  );
});

test('the weakest subject is the open one with the most to mend', () => {
  const courses = [wallet, courseOf('charts', ['rsi']), courseOf('mining', ['pools'], 'advanced')];
  const progress = courses.reduce(
    (state, { lessons }, index) =>
      takeQuiz(state, lessons[0], { right: 4 - index, at: '2026-03-01T12:00' }),
    NO_PROGRESS,
  );
  const { id, weak } = weakestOf(
    courses.map((course) => subjectOn('2026-03-01', progress, course)),
  );
  assert.deepEqual([id, weak], ['charts', 2]);
});
