import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readAlike, readingGrade, unexplainedTerms } from '../../../dev/content/levelChecks.js';

for (const [name, text, topic, expected] of [
  ['a plural is found', 'Miners check it.', {}, ['miner']],
  ['a long term hides the short one in it', 'The hash rate fell.', {}, ['hash rate']],
  ['part of another word is not a term', 'Her bank blocked it.', {}, []],
  ['capitals are matched as written', 'Wait a sec for the SEC.', {}, ['SEC']],
  ['one link serves a whole text', 'A [node](topic:node) tells each node.', {}, []],
  ['a link to a screen explains nothing', 'See [ETFs](screen:markets).', {}, ['ETF']],
  ['a topic may use its own terms', 'A nonce is mined.', { id: 'proof-of-work' }, ['mined']],
  ['a topic may use the terms in its title', 'Mining is loud.', { title: 'Home mining' }, []],
]) {
  test(`jargon: ${name}`, () => {
    assert.deepEqual(
      unexplainedTerms(text, topic).map(({ term }) => term),
      expected,
    );
  });
}

test('levels may share a verdict, but not a lightly edited sentence', () => {
  const plain = 'No. The fee goes to the firm when you buy or sell.';
  assert.equal(readAlike(plain, 'No. Commission is a percentage of notional.'), false);
  assert.equal(readAlike(plain, 'No. The fee goes to the venue when you buy or sell.'), true);
});

test('each step of a list is graded as a sentence', () => {
  const steps = ['Open the app on your phone', 'Tap send and scan the code', 'Check it and pay'];
  assert.equal(
    readingGrade(steps.map((step) => `- ${step}`).join('\n')),
    readingGrade(`${steps.join('. ')}.`),
  );
});
