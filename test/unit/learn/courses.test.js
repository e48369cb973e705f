import { blocksOf, lessonsOf } from '@satlight/core/lessons';
import { LIVE_KINDS } from '@satlight/core/schemas/figures';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { guessScore } from '../../../dev/content/quizChecks.js';
import { CONTENT_DIR } from '../../../functions/src/content/files.js';
import { readCourses } from '../../../functions/src/courses/readCourses.js';
import { PATHS } from '../../../src/domain/learn/paths.js';

const courses = readCourses(CONTENT_DIR);
const lessons = lessonsOf(courses);
const questions = lessons.flatMap(({ quiz }) => quiz);

test('there are sixteen courses or more, of six lessons or more, and only advanced ones are premium', () => {
  assert.ok(courses.length >= 16);
  for (const course of courses) {
    assert.ok(course.lessons.length >= 6, course.id);
    assert.equal(course.premium, course.level === 'advanced');
  }
});

test('at least twenty lessons have a live block, and every kind is used', () => {
  const kinds = lessons.map(({ figures }) => figures.flatMap(({ live }) => live?.kind ?? []));

  assert.ok(kinds.filter(({ length }) => length > 0).length >= 20);
  assert.deepEqual(new Set(kinds.flat()), new Set(LIVE_KINDS));
});

test('each figure has its place in its lesson’s text', () => {
  for (const lesson of lessons) {
    assert.deepEqual(
      blocksOf(lesson).filter(({ text }) => !text),
      lesson.figures,
    );
  }
});

test('no lesson has twelve recovery words in a row, which someone could fund', () => {
  const listed = new Set(wordlist);
  const textsIn = (value) =>
    typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(textsIn);

  for (const lesson of lessons) {
    const words = textsIn(lesson)
      .join(' ')
      .toLowerCase()
      .match(/[a-z]+/g);
    assert.doesNotMatch(words.map((word) => +listed.has(word)).join(''), /1{12}/, lesson.id);
  }
});

test('every lesson on a path exists and is free', () => {
  const free = lessons.filter(({ premium }) => !premium).map(({ id }) => id);
  const steps = Object.values(PATHS).flat();
  assert.deepEqual(
    steps.filter((step) => !step.taskId && !free.includes(step)),
    [],
  );
});

test('always choosing the same place scores within ten points of chance, even unshuffled', () => {
  for (const place of [0, 1, 2, 3]) {
    const share = questions.filter(({ answer }) => answer === place).length / questions.length;
    assert.ok(Math.abs(share - 0.25) <= 0.1, `place ${place}: ${share}`);
  }
});

test('a guess between options of equal length earns its share of the mark', () => {
  const options = ['long', 'wide', 'a', 'b'];
  assert.deepEqual(
    [0, 1, 2].map((answer) => guessScore([{ options, answer }], 'longest')),
    [50, 50, 0],
  );
});
