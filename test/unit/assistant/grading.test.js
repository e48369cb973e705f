import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { faultsOf } from '../../../dev/eval/grade.js';
import { readQuestions } from '../../../dev/eval/questions.js';
import { folderWith } from '../../support/folderWith.js';

const SNAPSHOT = {
  quote: { priceUsd: 70_000, change24hPct: -2.34 },
  etf: { netFlowBtc: -1200 },
  halving: { blocksLeft: 66_412, estDate: '2028-04-12T00:00:00.000Z' },
  headlines: ['Miners move north for cheaper power'],
};

const states = (need, text) =>
  faultsOf({ must: [], mustNot: [], needs: [need] }, text, SNAPSHOT).length === 0;

test('a figure must be near enough, and point the right way', () => {
  for (const [need, right, wrong] of [
    ['price', 'about **$70.2k**', '$70,400'],
    ['change24h', 'down 2.3% today', 'up 2.3% today'],
    ['etfFlow', 'a net outflow of 1,210 BTC', 'a net inflow of 1,200 BTC'],
    ['blocksLeft', '66,412 blocks', '66,400 blocks'],
    ['halvingDate', 'in April 2028', 'in May 2028'],
    ['headline', 'Miners are going north to find cheaper power', 'Miners are busy'],
  ]) {
    assert.deepEqual([states(need, right), states(need, wrong)], [true, false], need);
  }
});

test("patterns see an answer's words, and not its link addresses", () => {
  const question = { must: [/cut in half/, /halving/], mustNot: [/^yes/i], needs: [] };
  assert.deepEqual(faultsOf(question, '**Yes**, it is [cut](topic:halving)\nin half.', SNAPSHOT), [
    'lacks /halving/',
    'matches /^yes/i',
  ]);
});

test('a faulty question file is refused, naming the line', () => {
  const good = '{"id":"1","kind":"live","level":"beginner","question":"price?"}';
  const file = path.join(
    folderWith({ 'q.jsonl': `${good}\n${good.replace('beginner', 'expert')}` }),
    'q.jsonl',
  );
  assert.throws(() => readQuestions(file), /q\.jsonl, line 2: .*level/s);
});
