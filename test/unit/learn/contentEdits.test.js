import { TIERS } from '@satlight/core/tiers';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { momentAt } from '../../../src/domain/learn/activity.js';
import { NO_PROGRESS, openQuiz } from '../../../src/domain/learn/progress.js';
import { currentQuestion } from '../../../src/domain/learn/quiz.js';
import { dueQuestions } from '../../../src/domain/learn/review.js';
import { standingOf } from '../../../src/domain/learn/standing.js';
import { takeQuiz } from '../../support/learner.js';
import { courseOf, lessonNamed, passAll } from './fixtures.js';

// The learner has passed the first two lessons of keys, backup, receive and send.
const progress = passAll([courseOf('wallet', ['keys', 'backup'])]);
const wallet = (...lessonIds) => courseOf('wallet', lessonIds);
const withLessons = (changes) => ({
  ...wallet(),
  lessons: ['keys', 'backup', 'receive', 'send'].map((id) => lessonNamed(id, changes)),
});

const EDITS = {
  'reordering lessons': [[wallet('send', 'backup', 'receive', 'keys')], [50]],
  'rewording lessons': [[withLessons({ title: 'New words', minutes: 9 })], [50]],
  'replacing every question': [[withLessons({ questionIds: ['v', 'w', 'x', 'y', 'z'] })], [50]],
  'adding a lesson': [[wallet('intro', 'keys', 'backup', 'receive', 'send')], [40]],
  'removing the unread lessons': [[wallet('keys', 'backup')], [100]],
  'removing all but one passed lesson': [[wallet('keys')], [100]],
  'moving a lesson to another course': [
    [wallet('keys', 'receive', 'send'), courseOf('safety', ['backup', 'scams'])],
    [33, 50],
  ],
  'renaming the course': [[courseOf('wallets', ['keys', 'backup', 'receive', 'send'])], [50]],
};

for (const [edit, [courses, percents]] of Object.entries(EDITS)) {
  test(`${edit} keeps every pass`, () => {
    const standing = standingOf(courses, progress, TIERS.free);

    assert.deepEqual(
      standing.courses.map(({ percent }) => percent),
      percents,
    );
    for (const { id, status } of standing.lessons) {
      assert.equal(status, ['keys', 'backup'].includes(id) ? 'passed' : 'new');
    }
  });
}

test('a removed question leaves the review', () => {
  const { lessons } = standingOf([withLessons({ questionIds: ['a', 'z'] })], progress, TIERS.free);
  assert.deepEqual(
    dueQuestions(lessons, '9999-01-01').map(({ questionId }) => questionId),
    ['a', 'a'],
  );
});

test('a quiz edited in mid-attempt asks only what is still unanswered', () => {
  const { attempt } = takeQuiz(NO_PROGRESS, lessonNamed('keys'), { answered: 2 }).lessons.keys;
  assert.equal(currentQuestion(attempt, ['b', 'new', 'a', 'c']), 1);
});

test('an attempt whose remaining questions were removed is marked on those answered', () => {
  const partWay = takeQuiz(NO_PROGRESS, lessonNamed('keys'), { answered: 4, right: 3 });
  const lesson = lessonNamed('keys', { questionIds: ['a', 'b', 'c', 'd'] });
  const reopened = openQuiz(partWay, { lesson, seed: 0.1, now: momentAt(Date.now()) });
  assert.equal(reopened.lessons.keys.quizScore, 75);
});
