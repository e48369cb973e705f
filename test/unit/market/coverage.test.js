import { byCoverage, storyFilter } from '@satlight/core/news';
import { HOUR_MS, isoTime } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { createNewsroom, OUTLETS } from '../../../dev/simulator/news/newsroom.js';
import { backgroundOf, termsIn } from '../../../functions/src/content/terms.js';
import { groupByEvent } from '../../../functions/src/market/coverage.js';
import {
  addToArchive,
  applyEdits,
  cardsOf,
  mostCovered,
} from '../../../functions/src/market/stories.js';

const START = Date.parse('2026-05-10T00:00:00Z');
const NO_EDITS = { add: [], pin: [], hide: [] };

const story = (title, hour, source = `Outlet ${hour}`, tags = ['Markets']) => ({
  id: `${hour}`,
  title,
  source,
  tags,
  url: `https://news.test/${hour}`,
  publishedAt: isoTime(START + hour * HOUR_MS),
});
const groupCount = (titles) => groupByEvent(titles.map((title, at) => story(title, at))).length;

// Invented and model-labelled, in the styles of the real outlets.
const SAME = [
  [
    'Strategy Buys 13,390 Bitcoin for $1.34 Billion',
    'Saylor’s Strategy adds $1.3B in BTC to its treasury',
    'Strategy Acquires Another 13,390 BTC',
  ],
  [
    'Bitcoin ETFs Shed $870M in Second-Largest Daily Outflow',
    'Spot Bitcoin ETFs see $869 million in outflows',
  ],
  ['Texas Senate Passes Bitcoin Reserve Bill', 'Bitcoin reserve legislation clears Texas Senate'],
  ['Bitcoin Tops $100,000 for the First Time', 'BTC price surges above $100K in historic first'],
  [
    'Mt. Gox Moves $950M in Bitcoin to New Wallet',
    'Mt. Gox transfers $953 million of BTC ahead of deadline',
  ],
  ['UK Weighs Sale of Seized Bitcoin', 'British government considers selling seized bitcoin'],
  ['Bitcoin mining difficulty hits all-time high', 'Bitcoin Mining Difficulty Climbs to a Record'],
  [
    'SEC Delays Decision on Bitwise Bitcoin ETF Options',
    'SEC postpones ruling on options for Bitwise fund',
  ],
];

const NEAR_MISSES = [
  ['Texas Senate Passes Bitcoin Reserve Bill', 'Arizona Senate Passes Bitcoin Reserve Bill'],
  ['Bitcoin reserve bill passes Texas Senate', 'Arizona Senate Passes Bitcoin Reserve Bill'],
  ['Arizona governor signs Bitcoin reserve bill', 'Arizona governor vetoes Bitcoin reserve bill'],
  ['Metaplanet buys 500 BTC for its treasury', 'Semler buys 500 BTC for its treasury'],
  ['Spot Bitcoin ETFs see $400M in daily inflows', 'Spot Bitcoin ETFs see $400M in daily outflows'],
  ['Spot Bitcoin ETFs see $400M in daily inflows', 'Spot Bitcoin ETFs see $912M in daily inflows'],
  [
    'Bitcoin rises above $90K as traders await the Fed',
    'Bitcoin falls below $90K as traders await the Fed',
  ],
  ['Indian lawmakers weigh Bitcoin reserve bill', 'Indiana lawmakers weigh Bitcoin reserve bill'],
  ['SEC approves options on Bitcoin ETFs', 'SEC delays options on Bitcoin ETFs'],
  ['Bitcoin mining difficulty hits a record', 'Bitcoin mining stocks slide on tariff fears'],
];

test('one event in different words is one group', () => {
  assert.deepEqual(
    SAME.filter((titles) => groupCount(titles) !== 1),
    [],
  );
});

test('headlines that differ on who, which way or how much stay apart', () => {
  assert.deepEqual(
    NEAR_MISSES.filter((titles) => groupCount(titles) !== 2),
    [],
  );
});

test('a name that is also an everyday word still tells two buyers apart', () => {
  const archive = ['A new strategy for savers', 'Lenders question Strategy again'];
  const buys = ['Strategy Buys $50M in Bitcoin', 'Metaplanet Buys $51M in Bitcoin'];
  assert.equal(groupCount([...archive, ...buys]), 4);
});

test('on a busy day of like stories, most pairs are found and none is wrong', () => {
  // Invented and model-labelled too, with a blank line between events.
  const events = readFileSync(new URL('busyDay.txt', import.meta.url), 'utf8')
    .trim()
    .split('\n\n');
  const stories = events.flatMap((lines, event) =>
    lines.split('\n').map((title, turn) => ({
      ...story(title, (event * 25 + turn * 70) / 60, `Outlet ${(event + turn) % 5}`),
      event,
    })),
  );
  const pairs = groupByEvent(stories).flatMap((group) =>
    group.flatMap((one, at) => group.slice(0, at).map((other) => one.event === other.event)),
  );
  assert.ok(pairs.length >= 20);
  assert.ok(pairs.every(Boolean));
});

test('an outlet’s own follow-up, and the same words two days on, are new stories', () => {
  const [first, second] = SAME[2];
  assert.equal(groupByEvent([story(first, 0, 'Daily'), story(second, 1, 'Daily')]).length, 2);
  assert.equal(groupByEvent([story(first, 0), story(second, 48)]).length, 2);
});

test('no two of the simulator’s events are taken for one', () => {
  const newsroom = createNewsroom({ now: () => START });
  const stories = OUTLETS.flatMap(newsroom.storiesOf).map(({ outlet, publishedAt, ...rest }) => ({
    ...rest,
    source: outlet,
    publishedAt: isoTime(publishedAt),
  }));
  const groups = groupByEvent(stories).filter((group) => group.length > 1);
  assert.ok(groups.length >= 20);
  assert.deepEqual(
    groups.filter((group) => new Set(group.map(({ id }) => parseInt(id, 10))).size > 1),
    [],
  );
});

test('a card is fronted by the first or the pinned report, and has the tags of all', () => {
  const archive = [story(SAME[2][1], 2, 'Wire', ['Legislation']), story(SAME[2][0], 1)];
  const outline = (edits) =>
    cardsOf(archive, { ...NO_EDITS, ...edits }).map(({ id, tags, also }) => [
      id,
      tags,
      also.length,
    ]);
  assert.deepEqual(outline(), [['1', ['Markets', 'Legislation'], 1]]);
  assert.deepEqual(outline({ pin: [archive[0].url] }), [['2', ['Legislation', 'Markets'], 1]]);
  assert.deepEqual(outline({ hide: [archive[1].url] }), [['2', ['Legislation'], 0]]);
});

test('a syndicated headline counts for each outlet, and is still listed once', () => {
  const archive = addToArchive([], [story(SAME[2][0], 1), story(SAME[2][0], 2)]);
  assert.equal(cardsOf(archive, NO_EDITS)[0].also.length, 1);
  assert.deepEqual(
    applyEdits(archive, NO_EDITS).map(({ id }) => id),
    ['1'],
  );
});

test('the few top cards hold the three most covered since any moment', () => {
  const cards = Array.from({ length: 200 }, (_, hour) => ({
    ...story('Any', hour),
    also: Array(((hour * hour) % 7) % 5).fill({}),
  }));
  const top = mostCovered(cards);
  assert.ok(top.length <= 15);
  for (const { publishedAt: since } of cards) {
    const best = (some) => byCoverage(some.filter((card) => card.publishedAt >= since)).slice(0, 3);
    assert.deepEqual(best(top), best(cards));
  }
});

test('a search takes words as people type them, from any outlet’s headline', () => {
  const card = {
    ...story('U.S. miner’s ETF tops $100,000', 1),
    also: [story('Café opens', 2, 'Decrypt')],
  };
  const finds = (q) => storyFilter({ q })(card);
  const found = ['MINERS', 'us etfs', '$100000', ' cafe  decr', '“miner”', 'markets'];
  assert.deepEqual(found.filter(finds), found);
  assert.deepEqual(['miner tax', 'iner', '比特币'].filter(finds), []);
});

test('a headline’s terms are its longest names, and never everyday words', () => {
  const ids = (title) => termsIn(title).map(({ id }) => id);
  assert.deepEqual(ids('Two mining pools lift Bitcoin’s hashrate'), ['mining-pool', 'hash-rate']);
  assert.deepEqual(ids('Mt. Gox Repays as the Fed Meets'), ['mt-gox', 'interest-rates']);
  assert.deepEqual(ids('Bitcoin ETF issuer adds a custodian'), ['spot-etf']);
  assert.deepEqual(ids('Seed round to spread support for the future of Bitcoin'), []);
});

test('a term’s background is one plain line, different at each level', () => {
  const lines = Object.values(backgroundOf(termsIn('Lightning grows')[0]));
  assert.equal(new Set(lines).size, 3);
  for (const line of lines) assert.match(line, /^[^[\]*\n]+\.$/);
});
