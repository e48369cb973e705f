import { TIERS } from '@satlight/core/tiers';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { nextInCourse, nextLesson } from '../../../src/domain/learn/nextLesson.js';
import { pathStanding } from '../../../src/domain/learn/paths.js';
import {
  answerQuiz,
  finishExercise,
  NO_PROGRESS,
  readTo,
  resetCourse,
} from '../../../src/domain/learn/progress.js';
import { levelEarned, standingOf } from '../../../src/domain/learn/standing.js';
import { takeQuiz } from '../../support/learner.js';
import { courseOf, lessonNamed, on, passAll } from './fixtures.js';

const basics = courseOf('basics', ['b1', 'b2', 'b3', 'b4']);
const charts = courseOf('charts', ['c1', 'c2'], 'intermediate');
const mining = courseOf('mining', ['m1', 'm2'], 'advanced');

const standing = (progress, tier = 'free') =>
  standingOf([basics, charts, mining], progress, TIERS[tier]);
const nextId = (progress, level = 'beginner') =>
  nextLesson(standing(progress), { ...progress, level })?.lesson.id;
const read = (progress, id, position = 0, day = '2026-03-01') =>
  readTo(progress, { lesson: lessonNamed(id), position, now: on(day) });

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

test('a glance at another lesson displaces neither a quiz nor a half-read lesson', () => {
  const atFifth = takeQuiz(NO_PROGRESS, lessonNamed('b2'), { answered: 4, at: '2026-03-01' });
  assert.equal(nextId(read(atFifth, 'c1', 0.5)), 'b2');
  assert.equal(nextId(read(read(NO_PROGRESS, 'b2', 0.5), 'c1')), 'b2');
  assert.equal(nextId(takeQuiz(atFifth, lessonNamed('c1'), { at: '2026-03-02' })), 'c2');
});

test('a quiz that was only opened does not hold the learner back', () => {
  const opened = takeQuiz(NO_PROGRESS, lessonNamed('b2'), { answered: 0, at: '2026-03-01' });
  assert.equal(nextId(opened), 'b2');
  assert.equal(nextId(read(opened, 'c1', 0.5)), 'c1');
});

test('a retake that is dropped leaves its course finished', () => {
  for (const answered of [0, 2]) {
    const dropped = takeQuiz(passAll([basics]), lessonNamed('b2'), { answered });
    assert.equal(nextInCourse(standing(dropped).courses[0], dropped.lastLessonId), undefined);
    assert.equal(nextId(dropped), 'c1');
  }
});

test('a result that was never seen is what comes next', () => {
  const lesson = lessonNamed('b1');
  const last = { lesson, questionId: 'e', choice: 0, right: true, now: on('2026-03-01') };
  const progress = answerQuiz(takeQuiz(NO_PROGRESS, lesson, { answered: 4 }), last);
  const { id, resultUnseen } = nextLesson(standing(progress), progress).lesson;
  assert.deepEqual([id, resultUnseen], ['b1', true]);
});

test('reading to the end and an exercise are study, and opening a lesson or a quiz is not', () => {
  const finished = read(NO_PROGRESS, 'b1', 1);
  const exercise = { lesson: lessonNamed('b1'), exerciseId: 'sort', now: on('2026-03-02') };

  assert.deepEqual(
    takeQuiz(read(NO_PROGRESS, 'b1', 0.8), lessonNamed('b1'), { answered: 0 }).activity.days,
    {},
  );
  assert.deepEqual(read(read(finished, 'b1', 0.5), 'b1', 1).activity.days, { '2026-03-01': 1 });
  assert.deepEqual(read(finished, 'b1', 1, '2026-03-02').activity.days, { '2026-03-01': 1 });
  assert.deepEqual(finishExercise(finished, exercise).activity.days, {
    '2026-03-01': 1,
    '2026-03-02': 1,
  });
});

test('a path counts its lessons and tasks, and leads from one course to another', () => {
  const courses = [
    courseOf('basics', ['money-without-a-bank', 'b2', 'b3']),
    courseOf('history', ['what-money-is-for']),
  ];
  function follow(progress) {
    const all = standingOf(courses, progress, TIERS.free);
    const path = pathStanding('curious', all, ['ask']);
    return [path.done, path.steps.length, nextLesson(all, { ...progress, path }).lesson.id];
  }
  const begun = takeQuiz(NO_PROGRESS, lessonNamed('money-without-a-bank'));

  assert.deepEqual(follow(begun), [2, 5, 'what-money-is-for']);
  assert.deepEqual(follow(takeQuiz(begun, lessonNamed('b2'))), [2, 5, 'b3']);
});

test('a reset clears one course and keeps the others and the streak', () => {
  const before = passAll([basics, charts]);
  const after = resetCourse(before, { courseId: 'charts', lessonIds: ['c1', 'c2'] });

  assert.deepEqual(
    standing(after).courses.map(({ percent }) => percent),
    [100, 0, 0],
  );
  assert.deepEqual(after.activity, before.activity);
});
