import assert from 'node:assert/strict';
import { test } from 'node:test';

import { badgesOf, frontPage, initialsOf } from '../../../src/domain/news/frontPage.js';

const story = (id, localTime, others = 0, more) => ({
  id,
  publishedAt: new Date(`2026-05-${localTime}`).toISOString(),
  also: Array(others),
  terms: [{ id: 'mining' }, { id: 'asic' }],
  ...more,
});

const STORIES = [
  story('pinned', '01T09:00', 0, { pinned: true }),
  story('newest', '10T00:10'),
  story('late', '09T23:50', 1),
  story('big', '09T12:00', 2),
  story('early', '09T08:00'),
  story('bigger but old', '07T12:00', 4),
];

test('the most covered recent story leads, and the rest fall under local days', () => {
  assert.deepEqual(
    frontPage(STORIES, { withLead: true }).map(({ id, form, section }) => [id, form, section]),
    [
      ['big', 'lead', undefined],
      ['pinned', 'row', 'pinned'],
      ['newest', 'row', '2026-05-10'],
      ['late', 'card', '2026-05-09'],
      ['early', 'row', undefined],
      ['bigger but old', 'card', '2026-05-07'],
    ],
  );
});

test('neighbours with the same terms explain different ones', () => {
  const terms = frontPage(STORIES.slice(0, 3), {}).map(({ term }) => term.id);
  assert.deepEqual(terms, ['mining', 'asic', 'mining']);
});

test('a story always shows the tags that it is listed under', () => {
  const tagged = { tags: ['ETF', 'Legislation', 'Mining'] };
  assert.deepEqual(badgesOf(tagged, ['Mining', 'Technology']), ['Mining']);
  assert.deepEqual(badgesOf(tagged, []), ['ETF']);
});

test('an outlet’s mark is its initials', () => {
  const outlets = ['CoinDesk', 'The Daily Sat', 'Decrypt', 'crypto.news'];
  assert.deepEqual(outlets.map(initialsOf), ['CD', 'DS', 'D', 'CR']);
});
