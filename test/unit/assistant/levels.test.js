import { LEVELS } from '@satlight/core/levels';
import { median } from '@satlight/core/quote';
import { figureSchema } from '@satlight/core/schemas/assistant';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readingGrade } from '../../../dev/content/levelChecks.js';
import { trained } from '../../../functions/src/assistant/trained.js';
import { countWords, WORD_LIMITS } from '../../../functions/src/content/prose.js';
import { findTopic } from '../../../functions/src/content/topics.js';
import { ALL_DEAD, answerTo } from './fixedMarket.js';

// One question for each skill, figure and set reply.
const QUESTIONS = [
  ...trained()
    .router.labels.filter(
      ({ skill, question }) => question && !['topic', 'situation'].includes(skill),
    )
    .map(({ question }) => question),
  ...[
    'what is $20 in sats',
    'bought 0.2 btc at 62500, what is my profit',
    '$10 a day for a year',
    'price on 1 march 2020',
  ],
];

/** The line that owns up to a doubt comes on top of the level's words. */
const DOUBT_WORDS = 30;

function assertSound({ markdown, figures, choices }, level) {
  assert.ok(
    countWords(markdown) > 0 &&
      countWords(markdown) <= WORD_LIMITS[level] + (choices ? DOUBT_WORDS : 0),
    markdown,
  );
  assert.doesNotMatch(markdown, /undefined|NaN|Infinity|\bnull\b|\[object|(^|[ *($])–[ *.),%]/);
  for (const [, id] of markdown.matchAll(/\(topic:([\w-]+)\)/g)) assert.ok(findTopic(id), id);
  for (const figure of figures) figureSchema.parse(figure);
}

for (const level of LEVELS) {
  test(`every kind of ${level} answer keeps to its words, with live feeds or none`, async () => {
    for (const question of QUESTIONS) {
      assertSound(await answerTo(question, { level }), level);
      assertSound(await answerTo(question, { level, readers: ALL_DEAD }), level);
    }
  });
}

test("a beginner's answers read at grade 7 or lower, and an advanced user's read harder", async () => {
  const gradeAt = async (level) => {
    const answers = await Promise.all(QUESTIONS.map((question) => answerTo(question, { level })));
    return median(answers.map(({ markdown }) => readingGrade(markdown)));
  };
  const [beginner, advanced] = [await gradeAt('beginner'), await gradeAt('advanced')];
  assert.ok(beginner <= 7 && advanced > beginner + 2, `${beginner} and ${advanced}`);
});

test('any jumble of amounts, dates and terms gets a sound answer', async () => {
  const pieces =
    '0|0.5|$0|$20|100%|99999999999999999999999|btc|sats|at|in|since|2009|2021|2099|31 february 2020|9999 years|0 days|a day|ago|bought|sold|worth|fee|vb|sat/vb|x|liquidation|price|top|gold|ema|299|weekly|halving|before|after|and|it|euros|yen|how much|drop|break even|market cap|constructor|__proto__|😀|?|(|\\'.split(
      '|',
    );
  const question = fc
    .array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 8 })
    .map((words) => words.join(' '));
  const thread = fc.tuple(fc.oneof(question, fc.constantFrom(...QUESTIONS)), question);
  await fc.assert(
    fc.asyncProperty(thread, fc.constantFrom(...LEVELS), async (questions, level) =>
      assertSound(await answerTo(questions, { level }), level),
    ),
    { numRuns: 400, seed: 21 },
  );
});
