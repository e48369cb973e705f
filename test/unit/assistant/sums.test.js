import assert from 'node:assert/strict';
import { test } from 'node:test';

import { answerTo } from './fixedMarket.js';

const OPENINGS = [
  [
    'what is $25 in sats',
    "$25 buys 0.0005 BTC, which is 50,000 sats, at today's price of $50,000.",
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
