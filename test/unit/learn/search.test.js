import { lessonsOf } from '@satlight/core/lessons';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { allTopics } from '../../../functions/src/assistant/topics.js';
import { listCourses } from '../../../functions/src/courses/catalog.js';
import { createSearch } from '../../../src/domain/learn/search.js';

const lessons = lessonsOf(listCourses().items);
const search = createSearch(lessons, [...allTopics().values()]);
const best = (query, kind) => search(query).find((result) => result[kind])?.[kind].id;

for (const query of ['recovery phrase', 'Seed phrase', 'recovry phrase', 'recovery phr']) {
  test(`“${query}” finds both the term and its lesson`, () => {
    assert.equal(best(query, 'term'), 'recovery-phrase');
    assert.equal(best(query, 'lesson'), 'back-up-your-recovery-phrase');
  });
}

test('every lesson and every term is the first of its kind found by its own title', () => {
  for (const { id, title } of lessons) assert.equal(best(title, 'lesson'), id);
  for (const { id, title } of allTopics().values()) assert.equal(best(title, 'term'), id);
});

test('nonsense and bare punctuation find nothing', () => {
  assert.deepEqual(
    ['zzqqxx', '(*[', '   '].flatMap((query) => search(query)),
    [],
  );
});
