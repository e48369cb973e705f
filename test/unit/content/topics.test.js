import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { readJargon } from '../../../dev/content/levelChecks.js';
import { hasOneWording } from '../../../dev/content/topicChecks.js';
import { countWords } from '../../../functions/src/content/prose.js';
import { allTopics, findTopic, readTopic } from '../../../functions/src/content/topics.js';
import { folderWith } from '../../support/folderWith.js';

const WRITTEN_FOR_1_0 = `---
title: Halving
category: mining
definition: The cut in new coins.
asks: [What is the halving?]
answers:
  - asks: [Does a halving halve my balance?]
    say: No. It cuts only new coins.
related: [block-reward]
---

## Beginner

Fewer new coins are made.

## Intermediate

The subsidy halves.

## Advanced

The subsidy shifts right by one bit.
`;

test('a topic in 1.0’s format loads, with its one wording at every level', () => {
  const dir = folderWith({ 'halving.md': WRITTEN_FOR_1_0 });
  const { answers, simpler } = readTopic(path.join(dir, 'halving.md'));
  const say = 'No. It cuts only new coins.';
  assert.deepEqual(answers[0].say, { beginner: say, intermediate: say, advanced: say });
  assert.equal(simpler, undefined);
});

test('only a topic’s exact id finds it', () => {
  assert.equal(findTopic('halving').title, 'Halving');
  for (const id of ['../topics/halving', 'halving.md', 'constructor', '', undefined, ['halving']]) {
    assert.equal(findTopic(id), undefined);
  }
});

test('every shipped topic can be put more simply', () => {
  const without = [...allTopics().values()].filter(({ simpler }) => !simpler);
  assert.deepEqual(
    without.map(({ id }) => id),
    [],
  );
});

test('only a bare date or number is shipped with one wording', () => {
  const wordy = [...allTopics().values()]
    .flatMap(({ answers }) => answers.filter(hasOneWording))
    .map(({ say }) => say.beginner)
    .filter((text) => !/\d/.test(text) || countWords(text) > 20);
  assert.deepEqual(wordy, []);
});

test('the jargon list names only topics that exist', () => {
  const named = readJargon().flatMap(({ topics }) => topics);
  assert.deepEqual(
    named.filter((id) => !findTopic(id)),
    [],
  );
});

test('asked whether bitcoin is taxed, every level speaks of gains', () => {
  const { say } = findTopic('tax-basics').answers.find(({ asks }) =>
    asks.includes('Do I pay tax on bitcoin?'),
  );
  for (const text of Object.values(say)) assert.match(text, /^[^.]*\bgains?\b/);
});
