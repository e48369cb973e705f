import { TIERS } from '@satlight/core/tiers';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { nextLesson } from '../../../src/domain/learn/nextLesson.js';
import { NO_PROGRESS, readTo, resetLessons } from '../../../src/domain/learn/progress.js';
import {
  levelEarned,
  standingOf,
  strongestAndWeakest,
} from '../../../src/domain/learn/standing.js';
import { takeQuiz } from '../../support/learner.js';
import { courseOf, lessonNamed, passAll } from './fixtures.js';

const basics = courseOf('basics', ['b1', 'b2', 'b3', 'b4']);
const charts = courseOf('charts', ['c1', 'c2'], 'intermediate');
const mining = courseOf('mining', ['m1', 'm2'], 'advanced');

const standing = (progress, tier = 'free') =>
  standingOf([basics, charts, mining], progress, TIERS[tier]);
const nextId = (progress, level = 'beginner') =>
  nextLesson(standing(progress), progress.lastLessonId, level)?.lesson.id;
const read = (progress, id, position = 0) =>
  readTo(progress, { lesson: lessonNamed(id), position });

test('course, level and overall figures follow from each lesson’s state', () => {
  const passed = takeQuiz(NO_PROGRESS, lessonNamed('b1'));
  const failed = takeQuiz(passed, lessonNamed('b2'), { right: 2 });
  const { courses, levels, percent, average } = standing(read(failed, 'b3', 0.4));

  assert.deepEqual(
    courses[0].lessons.map(({ status }) => status),
    ['passed', 'retry', 'started', 'new'],
  );
  assert.equal(courses[0].lessons[2].minutesLeft, 3);
  assert.deepEqual(
    levels.map((level) => level.percent),
    [25, 0, 0],
  );
  assert.deepEqual([percent, average], [13, 70]);
});

test('one lesson short of hundreds is 99%, not 100%', () => {
  const ids = Array.from({ length: 300 }, (_, index) => `lesson-${index}`);
  const progress = passAll([courseOf('long', ids.slice(1))]);
  assert.equal(standingOf([courseOf('long', ids)], progress, TIERS.free).percent, 99);
});

test('a lapse of premium locks a course and keeps its passes', () => {
  const { courses, openLessons } = standing(passAll([mining]));
  assert.deepEqual([courses[2].locked, courses[2].percent, openLessons.length], [true, 100, 6]);
});

test('a new learner starts at their own level, never in a locked course', () => {
  assert.deepEqual(
    ['beginner', 'intermediate', 'advanced'].map((level) => nextId(NO_PROGRESS, level)),
    ['b1', 'c1', 'b1'],
  );
});

test('the next lesson is the one left open, then the rest of its course, then the next course', () => {
  assert.equal(nextId(read(NO_PROGRESS, 'b3')), 'b3');
  assert.equal(nextId(takeQuiz(NO_PROGRESS, lessonNamed('b3'))), 'b4');
  assert.equal(nextId(takeQuiz(NO_PROGRESS, lessonNamed('b4'))), 'b1');
  assert.equal(nextId(passAll([basics])), 'c1');
  assert.equal(nextId(passAll([basics, charts])), undefined);
});

test('a look back at a passed lesson keeps the bookmark', () => {
  assert.equal(nextId(read(read(passAll([basics]), 'c2'), 'b1')), 'c2');
});

test('a finished level earns the next one, unless the assistant is already there', () => {
  assert.equal(levelEarned(standing(NO_PROGRESS), 'beginner'), undefined);
  assert.equal(levelEarned(standing(passAll([basics])), 'beginner'), 'intermediate');
  assert.equal(levelEarned(standing(passAll([basics])), 'intermediate'), undefined);
  assert.equal(levelEarned(standing(passAll([mining]), 'premium'), 'beginner'), 'advanced');
});

test('strongest and weakest need two courses with different averages', () => {
  assert.equal(strongestAndWeakest(standing(passAll([charts]))), undefined);

  const progress = takeQuiz(passAll([charts]), lessonNamed('m1'), { right: 1 });
  const { strongest, weakest } = strongestAndWeakest(standing(progress));
  assert.deepEqual([strongest.id, weakest.id], ['charts', 'mining']);
});

test('a reset clears one course and keeps the others and the streak', () => {
  const before = passAll([basics, charts]);
  const after = resetLessons(before, { lessonIds: ['c1', 'c2'] });

  assert.deepEqual(
    standing(after).courses.map(({ percent }) => percent),
    [100, 0, 0],
  );
  assert.deepEqual(after.activity, before.activity);
});
