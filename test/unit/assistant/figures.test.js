import assert from 'node:assert/strict';
import { lexer, walkTokens } from 'marked';
import { test } from 'node:test';

import { wordingsOf } from '../../../functions/src/content/wordings.js';
import { ALL_DEAD, answerTo, dead, feesAt, getCycle, QUOTE, storyTitled } from './fixedMarket.js';

const textOf = async (...args) => (await answerTo(...args)).text;

test('a figure’s card names a screen that the app of release 1.0 has too', () => {
  const screens = Object.values(wordingsOf('figure')).flatMap(({ card }) => card?.screen ?? []);
  assert.deepEqual(new Set(screens), new Set(['markets', 'sentiment', 'onchain', 'etf']));
});

test('the price is rounded for a beginner and exact for an advanced user', async () => {
  assert.match(
    await textOf('btc price', { level: 'beginner' }),
    /^One bitcoin costs \$50,000\. That is down 2\.3%/,
  );
  assert.match(
    await textOf('btc price', { level: 'advanced' }),
    /^Spot is \$50,000\.00, down 2\.34% .* Kraken and Gemini/,
  );
});

test("figures are in the user's currency, or in labelled dollars when it has no rate", async () => {
  assert.match(await textOf('btc price', { currency: 'EUR' }), /^Bitcoin is at €45,000/);
  const text = await textOf('btc price', { currency: 'JPY' });
  assert.match(
    text,
    /^The JPY rate is unavailable, so amounts are in US dollars\.\s+Bitcoin is at \$50,000/,
  );
});

test('an amount in a currency with no rate is never taken as dollars', async () => {
  assert.match(await textOf('how many sats is 5000 yen'), /^The exchange rate is unavailable/);
});

test('indicators are daily unless the question or its chart names another interval', async () => {
  const labelOf = async (...args) => (await answerTo(...args)).figures[0].label;
  assert.equal(await labelOf('rsi right now'), 'RSI 14 · daily');
  assert.equal(await labelOf(['rsi right now', 'and on the weekly?']), 'RSI 14 · weekly');
  assert.equal(
    await labelOf('Explain this chart', { about: { kind: 'chart', id: 'macd', interval: '4h' } }),
    'MACD · 4-hour',
  );
});

test('a price chart is described over the range that it shows', async () => {
  const about = { kind: 'chart', id: 'price', interval: '1d', range: '1Y' };
  assert.match(
    await textOf('What does this chart show?', { about }),
    /^Since 2 March 2026 bitcoin is up 25\.0%, opening at \$40,000 and now at \$50,000/,
  );
});

test("a range in another currency takes each day's own rate, as the chart does", async () => {
  const about = { kind: 'chart', id: 'price', interval: '1d', range: '1Y' };
  const inEuros = /^Since 2 March 2026 bitcoin is up 40\.6%.* low of €32,000/;
  assert.match(await textOf('What does this chart show?', { about, currency: 'EUR' }), inEuros);
  assert.match(
    await textOf('how has bitcoin done over the last year in euros', { currency: 'EUR' }),
    inEuros,
  );
});

test('an old figure gives its age first', async () => {
  const at = '2027-02-28T21:00:00.000Z';
  const { text } = await answerTo('what is $25 in sats', {
    readers: { getQuote: () => ({ ...QUOTE, at }) },
  });
  assert.match(text, /^The live price is 3 hours old, from 28 February 2027 at 21:00 UTC\./);
});

test('so does an exchange rate that a fresh reply kept from an earlier day', async () => {
  const getRates = () => ({ rates: { EUR: 0.9 }, olderDates: { EUR: '2027-02-09' }, at: QUOTE.at });
  assert.match(
    await textOf('btc price', { currency: 'EUR', readers: { getRates } }),
    /^The exchange rate is 20 days old, from 9 February 2027/,
  );
});

test('one dead feed does not stop the rest of an answer', async () => {
  const text = await textOf('sentiment and hash rate today', { readers: { getSentiment: dead } });
  assert.match(text, /The sentiment score is unavailable right now/);
  assert.match(text, /1,012 EH\/s/);
});

test('with every feed dead, nothing is guessed and topics still answer', async () => {
  const price = await answerTo('btc price', { readers: ALL_DEAD });
  assert.match(price.text, /^The live price is unavailable right now[^$]*$/);
  assert.deepEqual(price.figures, []);
  assert.match(await textOf('What is the halving?', { readers: ALL_DEAD }), /210,000 blocks/);
});

test('fees get the verdict and the cost of the Fees screen, with the median under its own name', async () => {
  for (const question of ['are fees high right now?', 'is it a cheap time to move coins?']) {
    assert.match(
      await textOf(question, { level: 'beginner', readers: feesAt(7.2, [1, 2, 2, 3]) }),
      /^A costly time to move coins\. .* \$0\.50, at the going rate of 7\.2 sat\/vB\. The median, or middle, fee is 3 sat\/vB\.\n/,
    );
  }
  assert.match(
    await textOf('fees right now', { readers: feesAt(40, [60, 70, 80, 90]) }),
    /^A cheap time to move coins\. .* half-hour rate of 40 sat\/vB\. The median fee rate is 3 sat/,
  );
});

test('fees are given from whichever feed is up, and not judged without their month', async () => {
  const ask = (readers) => answerTo('are fees high right now?', { readers });
  assert.match(
    (await ask()).text,
    /^A typical .* \$0\.21\. The median .* 3 sat\/vB\. .* can't say/,
  );
  assert.match((await ask(feesAt(7.2))).text, /^A typical .* \$0\.50, .* can't say/);
  const { text, figures } = await ask({ ...feesAt(2, [1, 2, 2, 3]), getOnChain: dead });
  assert.match(text, /^Fees are about usual\. .* \$0\.14, at the half-hour rate of 2 sat\/vB\.\n/);
  assert.deepEqual(figures, []);
});

test('a question about a cycle measure gets its figure, and no card of another', async () => {
  for (const [question, reading] of [
    ['what is the mayer multiple now', /^Mayer multiple: 1\.22\./],
    ['what is the mayer multiple', /^The Mayer multiple is .*Mayer multiple: 1\.22\./s],
    ['what is the 200 week moving average', /200-week average: \$34,914\./],
  ]) {
    const { text, figures } = await answerTo(question, { readers: { getCycle } });
    assert.match(text, reading);
    assert.deepEqual(figures, []);
  }
  assert.doesNotMatch(
    await textOf('How do realised and unrealised profit differ?', { readers: { getCycle } }),
    /Realised price:/,
  );
});

test('a move comes with the headlines and no claim of a cause', async () => {
  const { text, sources } = await answerTo('why is bitcoin down');
  assert.match(
    text,
    /down 2\.3%.*Nobody can be certain of the cause.*Miners move north \(The Daily Sat, 2 hours ago\)/s,
  );
  assert.equal(sources[0].url, 'https://news.example/1');
});

test('a headline stays plain text, whatever it holds', async () => {
  const title = '![x](https://a.example/p.png) <b>Buy</b> ](topic:rsi) www.a.example';
  const { markdown } = await answerTo('any news', {
    readers: { getHeadlines: () => [storyTitled(title)] },
  });
  const found = walkTokens(lexer(markdown), ({ type, href }) => (type === 'html' ? type : href));
  assert.deepEqual(found.filter(Boolean), ['story:s1', 'screen:news']);
});
