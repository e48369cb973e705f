import { lessonsOf } from '@satlight/core/lessons';
import { TIERS } from '@satlight/core/tiers';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { allTopics } from '../../../functions/src/content/topics.js';
import { courseFor, listCourses } from '../../../functions/src/courses/catalog.js';
import { blocksAround, createSearch, passageKey } from '../../../src/domain/learn/search.js';

const lessonsFor = (limits) =>
  lessonsOf(listCourses().items.map(({ id }) => courseFor(id, limits)));
const lessons = lessonsFor(TIERS.free);
const searchIn = createSearch(lessons, [...allTopics().values()]);
const search = (query) => searchIn(query, lessons);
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

test('a word from inside a lesson finds it, with the sentence that has it', () => {
  const { lesson, excerpt } = search('flood').find(
    (hit) => hit.lesson?.id === 'back-up-your-recovery-phrase',
  );
  const found = blocksAround(lesson, passageKey(excerpt)).filter((block) => block.found);

  assert.equal(excerpt, 'Words stamped in metal stand up better to fire and flood.');
  assert.equal(found.length, 1);
  assert.match(found[0].text, /^1\. Let the wallet[^]*fire and flood/);
});

const DEFINITIONS = {
  'what is mining': 'mining',
  'What is a wallet?': 'wallet',
  'what’s the halving': 'halving',
  'whats a seed phrase': 'recovery-phrase',
  'what are sats': 'satoshi-unit',
  'what is bitcoin': 'bitcoin',
  'what is a node': 'node',
  'what are UTXOs': 'utxo',
  'what does HODL mean': 'hodl',
  'how does lightning work': 'lightning-network',
  'who is Satoshi Nakamoto': 'satoshi-nakamoto',
  'define mempool': 'mempool',
  'rsi meaning': 'rsi',
  'what is blokchain': 'blockchain',
};

test('a question about a term gets its definition first', () => {
  for (const [query, id] of Object.entries(DEFINITIONS))
    assert.equal(search(query)[0].term?.id, id, query);
  for (const { id, title } of allTopics().values())
    assert.equal(search(`what is ${title}`)[0].term?.id, id);
});

test('a term is followed by its lesson, and a rightly spelt word brings no look-alike', () => {
  const ids = search('what is mining').map(({ term, lesson }) => (term ?? lesson).id);
  assert.deepEqual(ids.slice(0, 2), ['mining', 'who-adds-the-next-block']);
  assert.equal(ids.includes('mixing-and-its-limits'), false);
});

test('a premium lesson’s text is searched only for a subscriber', () => {
  const premiumExcerpts = (limits) =>
    createSearch(lessonsFor(limits), [])('suppose', lessonsFor(limits)).filter(
      ({ lesson, excerpt }) => lesson.premium && excerpt,
    );
  assert.deepEqual(premiumExcerpts(TIERS.free), []);
  assert.match(premiumExcerpts(TIERS.premium)[0].excerpt, /suppose/i);
});
