import { createFormat } from '@satlight/core/format';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { marketPrompts } from '../../../src/domain/assistant/suggestions.js';

const halving = { at: '2026-01-01T00:00:00Z', estDate: '2026-04-11T18:00:00Z' };

const prompts = (market, level) =>
  marketPrompts(market, level, createFormat('en-US')).map(({ question, detail }) => [
    question,
    detail,
  ]);

test('a busy market suggests asking about its move and its fees', () => {
  const market = {
    quote: { change24hPct: -4.21 },
    sentiment: { score: 18 },
    onChain: { medianFeeSatVb: 64 },
    halving,
  };
  assert.deepEqual(prompts(market, 'beginner'), [
    ['Why is the price down today?', '-4.2% in 24 hours'],
    ['What is the mood today?', '18 · Ice Cold'],
    ['Are fees high right now?', '64 sat/vB'],
  ]);
});

test('a calm market suggests questions at the user’s level, and none for a missing feed', () => {
  const market = { quote: { change24hPct: 0.3 }, onChain: { medianFeeSatVb: null }, halving };
  assert.deepEqual(prompts(market, 'advanced'), [
    ['Is the price above its EMA 50?', '+0.3% in 24 hours'],
    ['How many blocks until the halving?', 'About 100 days to go'],
  ]);
  assert.deepEqual(prompts({}, 'beginner'), []);
});
