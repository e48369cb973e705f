import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { momentAt } from '../../../src/domain/learn/activity.js';
import { answerQuiz, NO_PROGRESS, openQuiz } from '../../../src/domain/learn/progress.js';
import { progressSchema } from '../../../src/domain/learn/progressSchema.js';
import { askedIn, currentQuestion, optionOrders } from '../../../src/domain/learn/quiz.js';
import { takeQuiz } from '../../support/learner.js';
import { bankedCourse, lessonNamed } from './fixtures.js';

const lesson = lessonNamed('keys');
const now = momentAt(Date.parse('2026-03-02T12:00Z'));

function resultOf({ lessons: { keys } }) {
  const { attempts, quizScore, completedAt, passedOnAttempt } = keys;
  return { attempts, quizScore, completedAt, passedOnAttempt };
}

test('two of five fails, and three of five passes', () => {
  const failed = takeQuiz(NO_PROGRESS, lesson, { right: 2, at: '2026-03-01T12:00Z' });
  assert.deepEqual(resultOf(failed), {
    attempts: 1,
    quizScore: 40,
    completedAt: null,
    passedOnAttempt: null,
  });

  const passed = takeQuiz(failed, lesson, { right: 3, at: '2026-03-02T12:00Z' });
  assert.deepEqual(resultOf(passed), {
    attempts: 2,
    quizScore: 60,
    completedAt: '2026-03-02T12:00:00.000Z',
    passedOnAttempt: 2,
  });
});

test('a failed retake undoes nothing, and a better one keeps the first date', () => {
  const passed = takeQuiz(NO_PROGRESS, lesson, { right: 4, at: '2026-03-01T12:00Z' });
  const failed = takeQuiz(passed, lesson, { right: 0, at: '2026-03-02T12:00Z' });
  assert.deepEqual(resultOf(failed), { ...resultOf(passed), attempts: 2 });

  const better = takeQuiz(failed, lesson, { at: '2026-03-03T12:00Z' });
  assert.deepEqual(resultOf(better), { ...resultOf(passed), attempts: 3, quizScore: 100 });
});

test('a saved attempt reopens at the same question, with the same shuffle', () => {
  const partWay = takeQuiz(NO_PROGRESS, lesson, { answered: 2 });
  const restarted = progressSchema.parse(JSON.parse(JSON.stringify(partWay)));
  const { attempt } = openQuiz(restarted, { lesson, seed: 0.9, now }).lessons.keys;

  assert.equal(currentQuestion(attempt, lesson.questionIds), 2);
  assert.equal(attempt.seed, 0.5);
});

test('the last answer passes the lesson while its feedback is still open', () => {
  const four = takeQuiz(NO_PROGRESS, lesson, { answered: 4 });
  const record = answerQuiz(four, { lesson, now, questionId: 'e', choice: 1, right: false }).lessons
    .keys;

  assert.equal(record.quizScore, 80);
  assert.equal(currentQuestion(record.attempt, lesson.questionIds), 4);
});

test('an answer cannot be changed by a second tap', () => {
  const missed = takeQuiz(NO_PROGRESS, lesson, { answered: 1, right: 0 });
  assert.equal(
    answerQuiz(missed, { lesson, now, questionId: 'a', choice: 2, right: true }),
    missed,
  );
});

test('over many attempts, an option lands in each place about equally often', () => {
  const questions = Array(5).fill({ options: ['w', 'x', 'y', 'z'] });
  const orders = Array.from({ length: 800 }, (_, n) =>
    optionOrders(questions, Math.sqrt(n) % 1),
  ).flat();

  for (const place of [0, 1, 2, 3]) {
    const share = orders.filter((order) => order[place] === 0).length / orders.length;
    assert.ok(Math.abs(share - 0.25) < 0.03, `place ${place}: ${share}`);
  }
  assert.deepEqual(optionOrders(questions, 0.3), optionOrders(questions, 0.3));
});

test('a retake asks the five questions that the last attempt did not', () => {
  const [banked] = bankedCourse('wallet', ['keys']).lessons;
  const first = takeQuiz(NO_PROGRESS, banked);
  const drawnIn = ({ lessons }) => lessons.keys.attempt.drawn.toSorted().join('');
  assert.deepEqual([first, takeQuiz(first, banked)].map(drawnIn), ['abcde', 'fghij']);
});

test('progress saved by 1.0 opens whole, and its unfinished quiz keeps its five questions', () => {
  const rows = JSON.parse(readFileSync(new URL('../../fixtures/1.0/state.json', import.meta.url)));
  const saved = rows['satlight:live:state:progress'];
  const { lessons, activity } = progressSchema.parse(saved);

  assert.deepEqual(activity, saved.activity);
  for (const [id, record] of Object.entries(saved.lessons)) {
    assert.deepEqual(lessons[id], {
      ...record,
      opened: true,
      readOn: null,
      exercisesDone: [],
      testedOut: false,
    });
  }
  assert.deepEqual(
    askedIn(lessons['counting-in-sats'].attempt, { ...lesson, bankIds: ['f'] }),
    lesson.questionIds,
  );
});
