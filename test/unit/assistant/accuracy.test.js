// These sets weigh the router's signs and set the output check's threshold, but are no one's examples.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { readExamples } from '../../../dev/training/examples.js';
import { readHeldOut } from '../../../dev/training/train.js';
import { faultIn } from '../../../functions/src/assistant/model/outputCheck.js';
import { answerTo } from './fixedMarket.js';

const fileOf = (name) => fileURLToPath(new URL(`../../questions/${name}`, import.meta.url));

function assertShare(items, holds, least, most = 1) {
  const share = items.filter(holds).length / items.length;
  assert.ok(share >= least && share <= most, `${share} of the set has ${holds}`);
}

test('the router finds a right answer to most messages, and doubts the rest', async () => {
  const results = [];
  const sample = readHeldOut().filter((_, at) => at % 3 === 0);
  for (const { kind: asked, history = [], message, right } of sample) {
    const { key, kind, choices } = await answerTo([...history, message]);
    results.push({ asked, kind, choices, isRight: right.includes(key) });
  }
  const ofKind = (...kinds) => results.filter(({ asked }) => kinds.includes(asked));

  assertShare(results, ({ isRight }) => isRight, 0.87);
  assertShare(results, ({ isRight, choices }) => !isRight && !choices, 0, 0.04);
  assertShare(results, ({ choices }) => choices, 0, 0.3);
  assertShare(ofKind('safety'), ({ kind }) => kind === 'scam', 0.85);
  assertShare(ofKind('advice'), ({ kind }) => kind === 'decline', 0.85);
  assertShare(
    ofKind('situation', 'concept', 'live', 'history', 'calc'),
    ({ kind, isRight }) => kind && !isRight,
    0,
    0.03,
  );
});

test('the output check catches nine in ten orders and promises, and spares innocent sentences', () => {
  const sentences = readExamples(fileOf('sentences.txt'));
  const isCaught = ({ text }) => faultIn(text);
  assertShare(
    sentences.filter(({ key }) => key !== 'fine'),
    isCaught,
    0.9,
  );
  assertShare(
    sentences.filter(({ key }) => key === 'fine'),
    isCaught,
    0,
    0.02,
  );
});
