import { inputsSchema, printAmount, SUMS, workOut } from '@satlight/core/sumCards';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { format } from '../../../functions/src/assistant/wording.js';
import { answerTo } from './fixedMarket.js';

// A question or a thread, then figures that both its text and its card must give. A coin costs $50,000.
const SUMS_ASKED = [
  ['what is $25 in sats', '0.0005 BTC', '50,000 sats'],
  ['i need $700 for rent, how much bitcoin would i have to sell', '0.014 BTC'],
  ['37 sats to btc', '37 sats'],
  ['What is 1/2 BTC in dollars?', '$25,000'],
  ['what is ½ btc worth', '$25,000'],
  ['how much is 1½ btc', '$75,000'],
  ['what is half a coin worth', '$25,000'],
  ['how much is three quarters of a bitcoin', '$37,500'],
  ['0,3 btc in euros', '€13,500'],
  ['how much bitcoin is 1.500 €', '0.03333333 BTC'],
  ['how much btc do i get for 10 000 dollars', '0.2 BTC'],
  ['how much bitcoin does 2k buy', '0.04 BTC'],
  ['how many sats is two hundred and fifty bucks', '500,000 sats'],
  ['what would 0.1 btc be worth at 200k', '$20,000'],
  ['entry 60k, stop 63k, target 51k, whats my risk reward', '3'],
  ['entry 60k, target 69k, stop 57k, whats my risk reward', '3'],
  [
    'i shorted 1 btc at 60000 and closed at 50000 with a $100 fee, what is my profit',
    '$9,900',
    '$59,900',
  ],
  ['if i put $300 in on 2 jan 2020 what would i have', '$1,500', '+400%'],
  ['i bought $800 at the 2021 top', '$500', '-37.5%'],
  ['bought 0.2 at 62500, whats my pnl', '$2,500', '-20%'],
  ['bought 0.01 btc at 60000 with a $5 fee, profit at 70000?', '$95', '$60,500'],
  ['sold 0.3 btc at 80k that i bought at 50k, gain?', '$9,000', '+60%'],
  ['bought 1 btc at 20k, sold 0.25 btc at 60k, gain?', '+$10,000', '+$22,500'],
  ['I bought 0.1 btc at 30k and 0.3 btc at 70k, what is my break even', '$60,000'],
  ['what price does bitcoin need for my 0.25 btc to be worth $100,000', '$400,000'],
  ['if $1000 grows 20% a year for 3 years what do i have', '$1,728'],
  ['bought at 105k sold at 84k, had 3000 in. how much did i lose', '$600'],
  ['i paid 47,500, at what price have I tripled', '$142,500'],
  ['what would $100 of bitcoin from january 2020 be worth today', '$500', '$10,000'],
  ['sold 0.3 btc for $21,000, I paid $15,000 for it. gain?', '$6,000', '+40%'],
  ['sold 0.3 btc at 70k, I paid $15,000 for it. gain?', '$6,000'],
  ['I sold 1.5 btc for 120k, they cost me 75k. profit?', '$45,000'],
  ['sold 0.1 at 90k and 0.1 at 110k, both bought at 50k', '$10,000', '+100%'],
  [
    'I own 2 btc at avg 90k. how much do I need to buy at 64k to get my average down to 75k',
    '2.72727273 BTC',
  ],
  ['my average is 84k on 5 btc, how many btc at 60k gets it to 80k', '1 BTC', '$60,000'],
  ['I bought 0.2 btc at 80k and sold half at 100k', '+$2,000', '0.1 BTC'],
  ['I bought $5,000 worth at 80k and sold half at 100k', '+$625'],
  ['got 0.3 btc at 20k and dumped half at 60k, profit', '+$6,000'],
  ['what is my $1000 worth if it dumps 30%', '$700'],
  ['bought 2 btc at 30k and sold half a bitcoin at 60k, gain?', '+$15,000'],
  ['bought 1 at 30k, sold half at 60k and the other half at 90k', '$45,000'],
  ['short 2 btc from 55000, pnl?', '$10,000'],
  [
    'bought 1.15 btc for $565 total and another 2 for $1020 total, sold the lot for $5000',
    '$3,415',
  ],
  ['one coin each at 10,500 7,700 11,900 and 5,900, where is break even', '$9,000'],
  ['sold half my 0.6 btc at 70k, bought at 35k, whats my gain', '+$10,500'],
  ['withdrawal fee is 0.0002 btc and im taking out 0.005, what percent am i losing', '4%'],
  ['if btc doubled what would my 300 dollars be', '$600'],
  ['i have 800 in btc what if it halves', '$400'],
  ['i own 0.05 btc, whats that worth if the price triples', '$7,500'],
  [['i bought 0.2 btc at 50k whats my profit', 'and if it goes to 90k'], '$8,000'],
  [['i bought 0.2 btc at 30k whats my profit', 'whats my break even'], '$30,000'],
  [['how much bitcoin can i get for $60', 'put that in sats for me'], '120,000 sats'],
  [['if i bought $500 in march 2020', 'what if id sold in may 2024'], '$1,500'],
  ['141 vB at 3.5 sat/vB', '494 sats'],
  ['fee for a 200 byte transaction', '600 sats'],
  ['142 vB at 5 sat/vB', '$0.36'],
  ['what is 1 sat worth', '$0.0005'],
  ['what is a 1.5% fee on $2,000', '$30'],
  ['$10 a day for a year is how much', '$3,650'],
  ['$10 a day for 60 years', '$219,000'],
  ['$100 a month since 1 january 2027', '$350', '$300'],
  ['down 60%, what gain do i need to break even', '150%'],
  ['liquidation price of a 20x long from 60000', '$57,000'],
  ['btc issued in 1000 blocks, how many coins', '3,125 BTC'],
  ['subsidy at block 420000', '12.5 BTC'],
  ['reward 3 halvings from now', '0.390625 BTC'],
  ['how many blocks in a week', '1,008'],
  ['how many blocks a day with 5% of the hash rate', '7.2', '22.5 BTC'],
  ['realised price 40k and spot 60k, mvrv?', '1.5'],
  ['ema12 is 60000 and ema26 is 60400, macd?', '-$400'],
  ['rsi if average loss is 300 and average gain is 100', '25'],
  ['what does a 3% drop do to my margin at 20x', '60%'],
  ['funding is 0.02%, what does $30,000 pay a day', '$18'],
  ['risking 1% of $20,000, in at 62k, stop 60k, how many btc', '0.1 BTC', '$200'],
  ['down 20% then up 10%, what is left of $500', '$440', '-12%'],
  ['what percent is a $2 fee on $80', '2.5%'],
  ['how long to reach 0.01 btc at $25 a week', '20'],
  ['spot 50k and a 73 day future at 51k, annualised basis?', '+10%'],
  ['how long is 2016 blocks', '2 weeks'],
  ['bought $100 on 2 jan 2020 and sold on 5 may 2024, what did i make', '$400', '$300'],
  ['$100 today back at the ATH', '$160', '$60'],
  ['i own 0.62, how much more to reach 1 BTC', '0.38 BTC', '$19,000'],
  ['sold 0.5 btc for 80k a coin, bought at 20k. profit?', '$30,000'],
  ['bought 1 btc at 40k with a $30 fee, sold at 50k with a $70 fee, profit?', '$9,900'],
  ['$100 each at 20k and 80k, what is my average', '$32,000'],
  ['1 btc at 90k, how much do i buy at 60k to bring my average down to 70k', '2 BTC', '$120,000'],
  ['how much a month to reach 0.24 btc in 2 years', '$500'],
  ['$50 every two weeks for a year', '$1,300'],
  ['$1000 a month for 2 years at 10% a year, what does it grow to', '$26,335'],
  ['how long to double at 10% a year', '7.3 years'],
  ['10x long, $500 margin, from 50k to 55k, profit?', '$500', '+100%'],
  ['paid 3000 sats for 150 vb, what rate is that', '20 sat/vB'],
  ['bump a 200 vb tx from 4 to 10 sat/vb, how many more sats', '1,200 sats'],
  [['100 vB at 5 sat/vB', 'and at 40?'], '4,000 sats'],
  [['how many sats is $20', 'and 30?'], '60,000 sats'],
  [['what is 0.4 btc worth at 90k', 'and at 150?'], '$60,000'],
  [['what is 0.4 btc worth', 'and in euros?'], '€18,000'],
  [
    [
      'I bought 1 BTC at $20,000 and sold at $30,000. What is my profit?',
      'What if I sold at $60,000?',
    ],
    '$40,000',
  ],
  [['liquidation price of a 10x long at $60,000', 'What about 4x?'], '$45,000'],
  [['What rise would undo a fall?', '75%'], '300%'],
];

for (const [question, ...figures] of SUMS_ASKED) {
  test(`“${[question].flat().join(' → ')}” gives ${figures.join(' and ')}`, async () => {
    const {
      text,
      cards: [card],
    } = await answerTo(question);
    assert.ok(card, text);
    const results = workOut(SUMS[card.skill], card.args).map((result) =>
      printAmount(result, format, card.currency),
    );
    for (const figure of figures) {
      assert.ok(text.includes(figure), `${text} ${JSON.stringify(card)}`);
      assert.ok(
        [figure, `+${figure}`, `-${figure}`].some((one) => results.includes(one)),
        results.join(' '),
      );
    }
  });
}

test('the locale decides a number of coins that could be read two ways', async () => {
  const coinsIn = async (locale) =>
    (await answerTo('what is 1,250 btc worth', { locale })).cards[0].args.btc;
  assert.deepEqual([await coinsIn('en-US'), await coinsIn('de-DE')], [1250, 1.25]);
});

test('a card holds the trades as they were read', async () => {
  assert.deepEqual((await answerTo('bought $500 at 25k, then sold half at 40k. profit?')).cards, [
    {
      skill: 'profit',
      currency: 'USD',
      args: {
        trades: [
          { type: 'buy', money: 500, price: 25_000 },
          { type: 'sell', pct: 50, price: 40_000 },
        ],
        price: 50_000,
      },
    },
  ]);
});

test('a second buy whose size had to be guessed is shown with doubt', async () => {
  const { text } = await answerTo('bought 0.5 btc at 40k, bought again at 60k, what is my profit');
  assert.match(text, /^I'm not sure that I've read your figures/);
});

test('a model is told the unit of a percentage once', () => {
  for (const { inputs } of Object.values(SUMS)) {
    for (const [name, { description }] of Object.entries(inputsSchema(inputs).shape)) {
      if (inputs[name].unit === 'percent') assert.equal(description.match(/in percent/g).length, 1);
    }
  }
});

test('a missing amount is asked for, and selling more than was bought has no result', async () => {
  assert.match(
    (await answerTo('What is my gain or loss on these trades?')).text,
    /missing: Price at the time/,
  );
  assert.match(
    (await answerTo('bought 1 btc at 20k, sold 2 btc at 60k, gain?')).text,
    /don't fit together/,
  );
});

for (const [question, opening] of [
  ['price on 1 march 2020', 'Bitcoin closed at $10,000 on 1 March 2020'],
  [
    'what was the bitcoin price on the day ftx collapsed',
    'Bitcoin closed at $10,000 on 11 November 2022',
  ],
  ['price on christmas day 2020?', 'Bitcoin closed at $10,000 on 25 December 2020'],
  ['what was bitcoin going for 5 years ago', 'Bitcoin closed at $10,000 on 1 March 2022'],
  ['what would $100 of bitcoin from january 2024 be worth today', 'the close on 1 January 2024'],
  ['highest price in 2021', 'In 2021 the high was $80,000, reached during 10 November 2021'],
  [
    'btc vs gold this year',
    'Gold came out ahead. Between 31 December 2026 and 1 March 2027: bitcoin is up 25.0%',
  ],
  [
    ['when was the last halving', 'and the one before?', 'what was the price then'],
    'Bitcoin closed at $10,000 on 11 May 2020',
  ],
  ['if i bought $100 in january 2010 what would it be worth', 'That is before 18 August 2011'],
]) {
  test(`“${[question].flat().join(' → ')}” is answered from the history`, async () => {
    const { text } = await answerTo(question);
    assert.ok(text.includes(opening), text);
  });
}

for (const [question, bought, sold] of [
  [
    '$2k on the day of the 2020 halving, sold on the day of the 2024 one. result?',
    '2020-05-11',
    '2024-04-20',
  ],
  [
    'what if i bought $100 at the halving in 2016 and sold at the last halving',
    '2016-07-09',
    '2024-04-20',
  ],
  ['if i had bought $100 and sold it at the 2016 and 2020 halvings', '2016-07-09', '2020-05-11'],
  ['what if i bought $100 when ftx collapsed and sold on 5 may 2024', '2022-11-11', '2024-05-05'],
  ['what if i bought $100 on 2 jan 2020 and sold at the 2024 halving', '2020-01-02', '2024-04-20'],
  ['bought $100 on 2 jan 2021 because of covid and sold on 5 may 2024', '2021-01-02', '2024-05-05'],
]) {
  test(`“${question}” takes each of its two dates`, async () => {
    const { args } = (await answerTo(question)).reading;
    assert.deepEqual([args.from, args.soldOn], [bought, sold]);
  });
}

test("relative days are the user's, and a period up to now ends on the latest candle", async () => {
  // 7 PM on 28 February in Los Angeles, and 8 AM on 2 March in Sydney.
  const west = { timeZone: 'America/Los_Angeles', now: '2027-03-01T03:00:00Z' };
  const east = { timeZone: 'Australia/Sydney', now: '2027-03-01T21:00:00Z' };
  for (const [question, place, from, to = from] of [
    ['what was the price yesterday', west, '2027-02-27'],
    ['what was the price 3 days ago', west, '2027-02-25'],
    ['what was the price yesterday', east, '2027-03-01'],
    ['what was the price on 2 march', east, '2027-03-01'],
    ['what was the price yesterday', { ...west, timeZone: 'Mars/Olympus' }, '2027-02-28'],
    ['how has bitcoin done this week', west, '2027-02-23', '2027-03-01'],
    ['how has bitcoin done this week', east, '2027-02-23', '2027-03-01'],
    ['how has bitcoin done since 5 january', west, '2027-01-05', '2027-03-01'],
  ]) {
    const { args } = (await answerTo(question, place)).reading;
    assert.deepEqual([args.from, args.to], [from, to], `${question} in ${place.timeZone}`);
  }
  assert.match((await answerTo('price yesterday', east)).text, /has not ended.*\$50,000/s);
  assert.doesNotMatch((await answerTo('price yesterday', west)).text, /has not ended/);
});

test('a monthly buy keeps its date, or takes the last day of a shorter month', async () => {
  const buysIn = async (from, to) =>
    (await answerTo(`if i had put in $100 a month from ${from} to ${to}`)).cards[0].args.trades[0]
      .money / 100;
  assert.equal(await buysIn('31 january 2024', '28 february 2024'), 1);
  assert.equal(await buysIn('31 january 2024', '30 march 2024'), 2);
  assert.equal(await buysIn('31 january 2024', '30 april 2024'), 4);
  assert.equal(await buysIn('29 january 2025', '28 march 2025'), 2);
});

test("a past amount converts at its own date's rate, and its value at today's", async () => {
  const { text } = await answerTo('if i put 800 in on 2 jan 2020 what would i have', {
    currency: 'EUR',
  });
  assert.match(text, /^At €45,000 it comes to €4,500.* entry is €8,000, .* 0\.1 BTC cost €800\./);
});
