import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkTopics } from '../../../dev/content/topicChecks.js';
import { folderWith } from '../../support/folderWith.js';

const SIMPLER =
  'Lots of payments are put in a box. The box is shut and put on the pile. Then a new box is filled, and so it goes on.';

const SAY = `
      beginner: A few thousand fit.
      intermediate: The weight limit allows several thousand transactions.
      advanced: About 7,100 at 140 vB each.`;

const GOOD = `---
title: Block
category: protocol
definition: A batch of payments.
simpler: ${SIMPLER}
asks: [What is a block?]
answers:
  - asks: [How many fit?]
    say:${SAY}
related: [block]
---

## Beginner

A block is a page in a book.

## Intermediate

A block bundles transactions.

## Advanced

A header commits to its transactions.
`;

const HARD_WORDS = 'cryptographically authenticated information';

const faultsIn = (text) => checkTopics(folderWith({ 'topics/block.md': text })).join('\n');

test('a good topic has no faults', () => assert.equal(faultsIn(GOOD), ''));

test('a topic in 1.0’s format has no faults', () => {
  const old = GOOD.replace(SAY, ' A few thousand.').replace(`simpler: ${SIMPLER}\n`, '');
  assert.equal(faultsIn(old), '');
});

for (const [name, from, to, fault] of [
  ['a passage past its words', 'a book.', 'a book. '.repeat(60), /beginner has over 120 words/],
  ['a hard passage', 'a page in a book', HARD_WORDS, /beginner reads at grade/],
  ['a hard definition', 'A batch of payments', HARD_WORDS, /the definition reads at grade/],
  ['a hard answer', 'A few thousand fit', HARD_WORDS, /fit\?” at beginner reads at grade/],
  ['a hard answer for all levels', SAY, ` ${HARD_WORDS}`, /fit\?” reads at grade/],
  ['a hard simpler text', SIMPLER, HARD_WORDS, /simpler reads at grade/],
  ['jargon in a passage', 'a book', 'the mempool', /beginner leaves “mempool” unexplained/],
  [
    'jargon in a definition',
    'A batch of payments',
    'It is what a miner makes',
    /definition leaves “miner”/,
  ],
  ['jargon in an answer', 'thousand fit', 'UTXOs fit', /at beginner leaves “UTXO”/],
  ['jargon in a simpler text', 'the pile', 'the blockchain', /simpler leaves “blockchain”/],
  ['a link in a definition', 'A batch', 'A [batch](topic:block)', /cannot hold Markdown/],
  ['a long answer', 'A few thousand fit.', 'A lot fit. '.repeat(16), /beginner has over 45 words/],
  ['a short simpler text', SIMPLER, 'It is a box.', /simpler needs 25 to 50 words/],
  [
    'a simpler text that repeats the passage',
    SIMPLER,
    `A block is a page in a book. ${SIMPLER}`,
    /simpler reads like the Beginner passage/,
  ],
  [
    'passages that read alike',
    'A block bundles transactions.',
    'A block is a page in a book.',
    /beginner and intermediate read alike/,
  ],
  [
    'an answer’s levels that read alike',
    'About 7,100 at 140 vB each.',
    'A few thousand fit inside.',
    /at beginner and advanced read alike/,
  ],
  ['an analogy at the advanced level', 'A header', 'Imagine that a header', /analogy/],
  ['a link to nowhere', 'a page', '[a page](https://a.example)', /broken link: https/],
  ['an unknown related topic', '[block]', '[brick]', /no related topic called brick/],
  ['a question listed twice', 'How many fit?', 'what is a block', /already listed in block/],
  ['a missing passage', '## Advanced', '', /it needs ## Beginner/],
  ['an answer with a missing level', /\n +advanced:.*/, '', /answers\.0\.say\.advanced/],
]) {
  test(`the check names the file with ${name}`, () => {
    assert.match(faultsIn(GOOD.replace(from, to)), new RegExp(`block\\.md: .*${fault.source}`));
  });
}
