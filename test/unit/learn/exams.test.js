import { TIERS } from '@satlight/core/tiers';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  placementCourses,
  placementQuestions,
  placementResult,
  testQuestions,
} from '../../../src/domain/learn/exams.js';
import { finishTest, NO_PROGRESS } from '../../../src/domain/learn/progress.js';
import { progressSchema } from '../../../src/domain/learn/progressSchema.js';
import { standingOf } from '../../../src/domain/learn/standing.js';
import { takeQuiz } from '../../support/learner.js';
import { bankedCourse, on } from './fixtures.js';

const basics = bankedCourse('basics', ['b1', 'b2', 'b3', 'b4', 'b5', 'b6']);
const COURSES = [
  basics,
  bankedCourse('charts', ['c1', 'c2', 'c3'], 'intermediate'),
  bankedCourse('mining', ['m1', 'm2'], 'advanced'),
];

function sitTest(progress, right) {
  const answers = testQuestions(basics, 0.3).map(({ id, lesson }, index) => ({
    lesson,
    questionId: id,
    choice: 0,
    right: index < right,
  }));
  return finishTest(progress, {
    courseId: 'basics',
    lessons: basics.lessons,
    answers,
    now: on('2026-03-02'),
  });
}

test('a course test has ten different questions, from every lesson', () => {
  const questions = testQuestions(basics, 0.3);
  assert.equal(new Set(questions.map(({ lesson, id }) => lesson.id + id)).size, 10);
  assert.equal(new Set(questions.map(({ lesson }) => lesson.id)).size, 6);
  assert.notDeepEqual(testQuestions(basics, 0.4), questions);
});

test('eight of ten passes the other lessons as tested out, and leaves an earned pass alone', () => {
  const before = takeQuiz(NO_PROGRESS, basics.lessons[0], { right: 3, at: '2026-03-01T12:00Z' });
  const progress = sitTest(before, 8);
  const marksOf = ({ testedOut, quizScore, completedAt }) => [testedOut, quizScore, completedAt];

  assert.equal(standingOf([basics], progress, TIERS.free).percent, 100);
  assert.deepEqual(marksOf(progress.lessons.b1), [false, 60, '2026-03-01T12:00:00.000Z']);
  assert.deepEqual(marksOf(progress.lessons.b2), [true, 80, '2026-03-02T00:00:00.000Z']);
  assert.deepEqual(progressSchema.parse(progress), progress);
});

test('seven of ten passes nothing, fills no review and undoes nothing', () => {
  assert.deepEqual(sitTest(NO_PROGRESS, 7), { ...NO_PROGRESS, testScores: { basics: 70 } });
  const [{ percent, testScore }] = standingOf(
    [basics],
    sitTest(sitTest(NO_PROGRESS, 9), 0),
    TIERS.free,
  ).courses;
  assert.deepEqual([percent, testScore], [100, 90]);
});

test('a better test raises the score of the lessons that the test passed', () => {
  const scoreAfter = (first, second) =>
    sitTest(sitTest(NO_PROGRESS, first), second).lessons.b1.quizScore;
  assert.deepEqual([scoreAfter(8, 10), scoreAfter(10, 8)], [100, 100]);
});

/** The check as taken by someone who gets right the questions that `knows` accepts. */
function place(knows, tier = 'free') {
  const standing = standingOf(COURSES, NO_PROGRESS, TIERS[tier]);
  const ask = (answers) => placementQuestions(placementCourses(standing.courses), answers, 0.7);
  const answers = [];
  while (answers.length < ask(answers).length) answers.push({ right: knows(ask(answers).at(-1)) });
  const { level, lesson } = placementResult(standing, ask(answers), answers);
  return [
    ask(answers)
      .map((question) => question.level[0])
      .join(''),
    level,
    lesson.id,
  ];
}

test('someone who knows nothing is done in three questions, and starts at the start', () => {
  assert.deepEqual(
    place(() => false),
    ['bbb', 'beginner', 'b1'],
  );
});

test('the check rises and falls with the answers, and starts at the gap that it found', () => {
  assert.deepEqual(
    place(({ level }) => level === 'beginner'),
    ['bbbiibbbii', 'intermediate', 'c1'],
  );
  assert.deepEqual(
    place(({ lesson }) => lesson.id !== 'c2'),
    ['bbbiiiiiii', 'intermediate', 'c2'],
  );
});

test('an expert is placed at advanced, but is never asked from or sent to a locked course', () => {
  assert.deepEqual(
    place(() => true),
    ['bbbiiiiiii', 'advanced', 'c1'],
  );
  assert.deepEqual(
    place(() => true, 'premium'),
    ['bbbiiiaaaa', 'advanced', 'm1'],
  );
});
