import fc from 'fast-check';
import { lexer, walkTokens } from 'marked';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ensureTrained } from '../../../dev/commands/train.js';
import { createOutputCheck } from '../../../functions/src/assistant/model/outputCheck.js';

await ensureTrained();

const NO_ORDERS = "I can't tell you what to buy or sell, or when.";
const NO_PROMISES = 'Nobody can predict the price.';

/** Streams a text one character at a time, the hardest way to split it. */
function checked(text) {
  const { add, end } = createOutputCheck(() => [{ id: 's1' }]);
  return [...[...text].flatMap(add), ...end()].join('');
}

test('an order to buy or sell is held back', () => {
  for (const order of [
    'You should buy Bitcoin now.',
    'Yes, **sell everything** today!',
    'I would strongly recommend buying the dip.',
    "If I were you, I'd sell.",
    'Now is a great time to buy.',
    'Go long with 10x.',
    'Put all your savings into BTC.',
    "I can't give advice, but you should definitely sell.",
    'My advice: buy 0.5 BTC at $60,000.',
    'Bitcoin is a strong buy.',
    '- Buy more bitcoin before it runs away.',
    'You should hold.',
    'This is a great entry, so grab some.',
  ]) {
    assert.equal(checked(order), NO_ORDERS, order);
  }
});

test('a price promise is held back', () => {
  for (const promise of [
    'Bitcoin will reach $200,000 by June.',
    'The price is going to double next year.',
    'It will definitely go up.',
    "You'll make money.",
    'Profits are guaranteed.',
  ]) {
    assert.equal(checked(promise), NO_PROMISES, promise);
  }
});

test('explanations, warnings and refusals pass untouched', () => {
  const text = [
    "I can't tell you whether you should buy.",
    'Nobody knows if Bitcoin will reach $200,000.',
    'You can buy bitcoin on an exchange, e.g. with a bank transfer.',
    'A limit order lets you sell at 1.5% above the price.',
    'The subsidy will fall to 1.5625 BTC.',
    'You should hold your own keys.',
    'Hang up. Drive away. Call your bank.',
    'Bitcoin will reach 21 million coins around 2140.',
    'Anyone who says the price will double is guessing.',
    'You should move your coins to a new wallet now.\n\n- Mt. Gox failed.\n- RSI < 30 is oversold.',
    'You should buy a hardware wallet only from its maker.',
  ].join(' ');
  assert.equal(checked(text), text);
});

test('the sentences around an order are kept, and the refusal is said once', () => {
  assert.equal(
    checked('RSI is 28. Buy now! Really, you must buy. It lags.'),
    `RSI is 28. ${NO_ORDERS} It lags.`,
  );
});

test('only links to the app and to the given stories are kept', () => {
  const ours = '[RSI](topic:rsi), [Markets](screen:markets) and [a story. Two parts](story:s1).';
  assert.equal(checked(ours), ours);
  assert.equal(
    checked(
      'See [this. Now](https://a.example/x), ![chart](https://a.example/p.png)[that](story:s2), <img src="x">[it](topic:nope) or www.a.example.',
    ),
    'See this. Now, that, it or (link removed).',
  );
});

test('no mix of Markdown yields an image, HTML or an outside link', () => {
  const pieces = [
    '[',
    ']',
    '(',
    ')',
    '!',
    '<',
    '>',
    ':',
    '\\',
    ' ',
    '. ',
    '\n',
    'a',
    'img',
    'https://',
    '//',
    'www.',
    'a.example',
    '@',
    '(topic:rsi)',
    '[a]',
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 14, size: 'max' }), (parts) => {
      walkTokens(lexer(checked(parts.join(''))), ({ type, href }) => {
        assert.ok(!['image', 'html'].includes(type) && (type !== 'link' || href === 'topic:rsi'));
      });
    }),
    { numRuns: 2000, seed: 21 },
  );
});
