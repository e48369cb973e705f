import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkTopics } from '../../../dev/content/topicChecks.js';
import { folderWith } from '../../support/folderWith.js';

const GOOD = `---
title: Block
category: protocol
definition: A batch of payments.
asks: [What is a block?]
related: [block]
---

## Beginner

A block is a page in a book.

## Intermediate

A block bundles transactions.

## Advanced

A header commits to its transactions.
`;

const faultsWith = (from, to) =>
  checkTopics(folderWith({ 'topics/block.md': GOOD.replace(from, to) })).join('\n');

test('a good topic has no faults', () => assert.equal(faultsWith('', ''), ''));

for (const [name, from, to, fault] of [
  ['a passage past its words', 'a book.', 'a book. '.repeat(60), /beginner has over 120 words/],
  [
    'hard words for a beginner',
    'a page in a book',
    'cryptographically authenticated information',
    /Beginner reads at grade/,
  ],
  [
    'levels that share their sentences',
    'A block bundles transactions.',
    'A block is a page in a book.',
    /share over 30%/,
  ],
  ['an analogy at the advanced level', 'A header', 'Imagine that a header', /analogy/],
  ['a link to nowhere', 'a page', '[a page](https://a.example)', /broken link: https/],
  ['an unknown related topic', '[block]', '[brick]', /no related topic called brick/],
  [
    'a question listed twice',
    'What is a block?',
    'What is a block?, whats a block',
    /already listed in block/,
  ],
  ['a missing level', '## Advanced', '', /it needs ## Beginner/],
]) {
  test(`the check names the file with ${name}`, () => {
    assert.match(faultsWith(from, to), new RegExp(`block\\.md: .*${fault.source}`));
  });
}
