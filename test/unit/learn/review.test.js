import { TIERS } from '@satlight/core/tiers';
import { daysBetween } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { answerReview, NO_PROGRESS } from '../../../src/domain/learn/progress.js';
import { dueQuestions, lessonsToRevisit, reschedule } from '../../../src/domain/learn/review.js';
import { standingOf } from '../../../src/domain/learn/standing.js';
import { takeQuiz } from '../../support/learner.js';
import { courseOf, lessonNamed } from './fixtures.js';

const on = (day) => ({ at: Date.parse(day), offset: 0 });
const waitOf = ({ seen, due }) => daysBetween(seen, due);

const dueOn = (progress, day) =>
  dueQuestions(
    standingOf([courseOf('wallet', ['keys', 'fees'])], progress, TIERS.free).lessons,
    day,
  );
const namesOf = (due) => due.map(({ lesson, questionId }) => `${lesson.id} ${questionId}`);

const keysPassed = takeQuiz(NO_PROGRESS, lessonNamed('keys'), { at: '2026-03-01T12:00' });
const feesScraped = takeQuiz(keysPassed, lessonNamed('fees'), { right: 3, at: '2026-03-10T12:00' });

test('each right answer waits longer than the last', () => {
  const cards = [reschedule(undefined, true, on('2026-03-01'))];
  while (cards.length < 4) cards.push(reschedule(cards.at(-1), true, on(cards.at(-1).due)));
  assert.deepEqual(cards.map(waitOf), [3, 14, 57, 196]);
});

test('a question that was right comes back on its day, not before', () => {
  assert.equal(dueOn(keysPassed, '2026-03-03').length, 0);
  assert.equal(dueOn(keysPassed, '2026-03-04').length, 5);
});

test('missed questions are due at once, ahead of older ones', () => {
  const due = dueOn(feesScraped, '2026-03-10');

  assert.deepEqual(namesOf(due).slice(0, 3), ['fees d', 'fees e', 'keys a']);
  assert.deepEqual(
    lessonsToRevisit(due).map(({ lesson, missed }) => [lesson.id, missed]),
    [['fees', 2]],
  );
});

test('a right answer in a review clears the question and leaves the quiz score alone', () => {
  const answer = {
    lesson: lessonNamed('fees'),
    questionId: 'd',
    right: true,
    now: on('2026-03-10'),
  };
  const reviewed = answerReview(feesScraped, answer);

  assert.ok(!namesOf(dueOn(reviewed, '2026-03-11')).includes('fees d'));
  assert.ok(namesOf(dueOn(reviewed, '2026-03-12')).includes('fees d'));
  assert.equal(reviewed.lessons.fees.quizScore, 60);
});

test('an answer after the clock was set back is still scheduled', () => {
  const fromTheFuture = reschedule(undefined, true, on('2030-01-01'));
  assert.equal(reschedule(fromTheFuture, true, on('2026-03-01')).due, '2026-03-04');
});
