import { TIERS } from '@satlight/core/tiers';
import { daysBetween } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { answerReview, NO_PROGRESS } from '../../../src/domain/learn/progress.js';
import {
  dueQuestions,
  lessonsOnTopic,
  lessonsToRevisit,
  practiceQuestions,
  reschedule,
  wordQuestions,
} from '../../../src/domain/learn/review.js';
import { standingOf } from '../../../src/domain/learn/standing.js';
import { takeQuiz } from '../../support/learner.js';
import { bankedCourse, courseOf, lessonNamed, on } from './fixtures.js';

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

const banked = bankedCourse('wallet', ['keys']);
const bankedLessons = (progress) => standingOf([banked], progress, TIERS.free).lessons;
const oneMissed = takeQuiz(NO_PROGRESS, banked.lessons[0], { right: 4, at: '2026-03-01T12:00' });

test('a review repeats a missed question, and asks a known idea in new words', () => {
  const asked = wordQuestions(dueQuestions(bankedLessons(oneMissed), '2026-03-04'), banked.lessons);
  assert.deepEqual(
    asked.map(({ inPlaceOf, id }) => inPlaceOf + id),
    ['ee', 'af', 'bg', 'ch', 'di'],
  );

  const { cards } = answerReview(oneMissed, {
    ...asked[1],
    questionId: 'f',
    right: true,
    now: on('2026-03-04'),
  }).lessons.keys;
  assert.deepEqual([Object.keys(cards).join(''), waitOf(cards.f)], ['bcdef', 14]);
});

test('practice takes what was missed, then what was never asked, then the rest', () => {
  const order = practiceQuestions(bankedLessons(oneMissed), '2026-03-01');
  assert.equal(order.map(({ questionId }) => questionId).join(''), 'efghijabcd');
});

test('a question in the chat joins the review without starting its lesson', () => {
  const answer = { lesson: banked.lessons[0], questionId: 'h', choice: 2, right: false };
  const lessons = bankedLessons(answerReview(NO_PROGRESS, { ...answer, now: on('2026-03-01') }));
  assert.equal(lessons[0].status, 'new');
  assert.equal(dueQuestions(lessons, '2026-03-01')[0].card.choice, 2);
});

test('a quiz on a topic takes its lessons and their kin, and none that is locked', () => {
  const teaching = (topic) => lessonNamed(topic, { topics: [topic], premium: false });
  const lessons = ['hardware-wallet', 'wallet', 'mining', 'mvrv'].map(teaching);
  const idsFor = (topic) =>
    lessonsOnTopic({ lessons, openLessons: lessons.slice(0, 3) }, topic)?.map(({ id }) => id);
  assert.deepEqual(['wallet', 'mvrv', undefined].map(idsFor), [
    ['wallet', 'hardware-wallet'],
    [],
    undefined,
  ]);
});
