import assert from 'node:assert/strict';
import { test } from 'node:test';

import { answerTo } from './fixedMarket.js';

const OPENINGS = [
  [
    'what is $25 in sats',
    "$25 buys 0.0005 BTC, which is 50,000 sats, at today's price of $50,000.",
  ],
  ['i need $700 for rent, how much bitcoin would i have to sell', '$700 buys 0.014 BTC'],
  ['entry 60k, stop 63k, target 51k, whats my risk reward', 'Reward to risk is 3:1, for a short'],
  ['entry 60k, target 51k, stop 63k, whats my risk reward', 'Reward to risk is 3:1, for a short'],
  ['entry 60k, target 69k, stop 57k, whats my risk reward', 'Reward to risk is 3:1, for a long'],
  [
    'i shorted 1 btc at 60000 and closed at 50000 with a $100 fee, what is my profit',
    'The average cost, and so the break-even price, is $59,900 a coin. At $50,000, that is a gain of $9,900',
  ],
  ['37 sats to btc', '37 sats is 0.00000037 BTC.'],
  ['0,5 btc in euros', '0.5 BTC (50,000,000 sats) is worth €22,500'],
  [
    'what would 0.1 btc be worth at 200k',
    '0.1 BTC (10,000,000 sats) is worth $20,000 at a price of',
  ],
  ['price on 1 march 2020', 'Bitcoin closed at $10,000 on 1 March 2020.'],
  ['what did it cost when ftx collapsed', 'Bitcoin closed at $10,000 on 11 November 2022'],
  ['highest price in 2021', 'The high in 2021 was $80,000, reached during 10 November 2021.'],
  [
    'if i put $300 in on 2 jan 2020 what would i have',
    'That would be worth $1,500 today, a gain of $1,200 (+400.0%).',
  ],
  ['i bought $800 at the 2021 top', 'That would be worth $500 today, a loss of $300.00 (-37.5%).'],
  ['bought 0.2 at 62500, whats my pnl', "At today's $50,000, that is a loss of $2,500 (-20.0%)."],
  [
    'bought 0.01 btc at 60000 with a $5 fee, profit at 70000?',
    'The average cost, and so the break-even price, is $60,500 a coin. At $70,000, that is a gain of $95.00',
  ],
  [
    'sold 0.3 btc at 80k that i bought at 50k, gain?',
    'At $80,000, that is a gain of $9,000 (+60.0%).',
  ],
  ['short 2 btc from 55000, pnl?', "At today's $50,000, that is a gain of $10,000"],
  ['141 vB at 3.5 sat/vB', 'The fee is 494 sats'],
  [
    'fee for a 200 byte transaction',
    "The fee is 600 sats (0.000006 BTC): 200 vB × today's 3 sat/vB.",
  ],
  ['what is a 1.5% fee on $2,000', 'A 1.5% fee on $2,000 is $30.00'],
  ["ibit's fee on $20,000", 'IBIT charges 0.25% a year, which is $50.00 on $20,000.'],
  ['$10 a day for 4 years is how much', '$10 a day adds up to $14,600 over 1,460 days.'],
  ['$100 a month since 1 january 2027', '$100 a month since 1 January 2027 would be worth $350'],
  ['down 60%, what gain do i need to break even', 'It takes a rise of 150%'],
  [
    'liquidation price of a 20x long from 60000',
    'A 20x long is wiped out by a fall of about 5%. From $60,000, that is $57,000.',
  ],
  ['btc issued in 1000 blocks, how many coins', '3,125 BTC are issued in 1,000 blocks'],
  ['subsidy at block 420000', 'The subsidy at block 420,000 is 12.5 BTC.'],
  ['reward 3 halvings from now', 'The subsidy will be 0.390625 BTC'],
  ['how many blocks in a week', 'About 1,008 blocks are found in 7 days'],
  [
    'how many blocks a day with 5% of the hash rate',
    '5% of the hash rate finds 7.2 blocks in 24 hours on average, and earns 22.5 BTC',
  ],
  ['realised price 40k and spot 60k, mvrv?', 'MVRV is 1.5:'],
  ['ema12 is 60000 and ema26 is 60400, macd?', 'The MACD line is -400:'],
  ['rsi if average loss is 300 and average gain is 100', 'RSI is 25,'],
  [
    'what does a 3% drop do to my margin at 20x',
    'At 20x, a 3% move gains or loses 60% of the margin.',
  ],
  [
    'funding is 0.02%, what does $30,000 pay a day',
    'On $30,000, that is $6 each time, or $18 a day.',
  ],
  ['risk reward of a short at 60k, stop 62k, target 55k', 'Reward to risk is 2.5:1'],
  ['risking 1% of $20,000, in at 62k, stop 60k, how many btc', 'A position of 0.1 BTC loses $200'],
  [
    'down 20% then up 10%, what is left of $500',
    'A 20% fall and then a 10% rise turn $500 into $440.00, a fall of 12%.',
  ],
  ['what percent is a $2 fee on $80', 'A fee of $2 on $80 is 2.5%.'],
  ['how long to reach 0.01 btc at $25 a week', 'It takes 20 weeks'],
  ['bought 1 btc at 20k, sold 0.25 btc at 60k, gain?', 'At $60,000, that is a gain of $10,000'],
  [['100 vB at 5 sat/vB', 'and at 40?'], 'The fee is 4,000 sats'],
  ['spot 50k and a 73 day future at 51k, annualised basis?', 'The basis is 10% a year'],
  ['2% daily vol is what annualised', 'Volatility of 2% a day is 38.2% a year'],
  ['how long is 2016 blocks', '2,016 blocks take about 14 days'],
  [
    'btc vs gold this year',
    'Gold did better. From 31 December 2026 to 1 March 2027, bitcoin went up 25.0% and gold went up 50.0%.',
  ],
  [['how many sats is $20', 'and 30?'], '$30 buys 0.0006 BTC'],
  [['what is 0.4 btc worth at 90k', 'and at 150?'], '0.4 BTC (40,000,000 sats) is worth $60,000'],
  [
    ['when was the last halving', 'and the one before?', 'what was the price then'],
    'Bitcoin closed at $10,000 on 11 May 2020.',
  ],
];

for (const [question, opening] of OPENINGS) {
  test(`“${[question].flat().join(' → ')}” is worked out`, async () => {
    assert.equal((await answerTo(question)).text.slice(0, opening.length), opening);
  });
}

test("a past amount converts at its own date's rate, and its value at today's", async () => {
  const { text } = await answerTo('if i put 800 in on 2 jan 2020 what would i have', {
    currency: 'EUR',
  });
  assert.match(text, /^That would be worth €4,500 today.* At €8,000, .* €800 bought 0\.1 BTC\./);
});

test('a date before the history begins gets no invented price', async () => {
  const { text } = await answerTo('if i bought $100 in january 2010 what would it be worth');
  assert.match(text, /^I don't have a price for that date/);
});

test('a sum that leaves out one of the amounts given says that it may be the wrong sum', async () => {
  const { text } = await answerTo('what are 0.2 btc and 0.7 btc worth');
  assert.match(text, /^I'm not sure that I've used all your figures/);
});
