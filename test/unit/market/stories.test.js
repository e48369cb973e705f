import { HOUR_MS, isoTime } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { readNewsFile } from '../../../functions/src/market/content.js';
import { tagsOf } from '../../../functions/src/market/newsTags.js';
import { addToArchive, applyEdits, storiesOf } from '../../../functions/src/market/stories.js';

const NOW = Date.parse('2026-05-10T12:00:00Z');

const item = (title, page, hoursAgo = 0) => ({
  title,
  url: `https://news.test/${page}`,
  publishedAt: isoTime(NOW - hoursAgo * HOUR_MS),
  categories: [],
});
const fetched = (items, source = {}) =>
  storiesOf({ source, value: { outlet: 'Daily', items } }, NOW);
const titles = (stories) => stories.map(({ title }) => title);

function editsFrom(t, yaml) {
  const dir = mkdtempSync(path.join(tmpdir(), 'satlight-'));
  t.after(() => rmSync(dir, { recursive: true }));
  writeFileSync(path.join(dir, 'news.yaml'), yaml);
  return readNewsFile(dir);
}

test('tags come from whole words in the title and the categories', () => {
  const tags = (title, ...categories) => tagsOf({ title, categories });
  assert.deepEqual(tags('Senate bill would tax miners'), ['Legislation', 'Mining']);
  assert.deepEqual(tags('A pension buys in', 'ETFs'), ['ETF', 'Institutional']);
  assert.deepEqual(tags('A second billion reaches Lightning'), ['Technology']);
  assert.deepEqual(tags('Bitcoin tops $90,000'), ['Markets']);
});

test('a general outlet gives only its Bitcoin stories', () => {
  const items = [item('BTC’s slow day', 1), item('A new racing game', 2)];
  assert.deepEqual(titles(fetched(items)), ['BTC’s slow day']);
  assert.equal(fetched(items, { bitcoinOnly: true }).length, 2);
});

test('a story dated in the future cannot stay on top', () => {
  assert.equal(fetched([item('Bitcoin tomorrow', 1, -48)])[0].publishedAt, isoTime(NOW));
});

test('no story is kept twice, by link or by headline', () => {
  const archive = addToArchive(
    [],
    fetched([item('Bitcoin rises', 1, 5), item('Bitcoin fals', 2, 4)]),
  );
  const next = addToArchive(
    archive,
    fetched([item('BITCOIN RISES!', 3, 1), item('Bitcoin falls', 2)]),
  );
  assert.deepEqual(titles(next), ['Bitcoin falls', 'Bitcoin rises']);
  assert.equal(next[0].publishedAt, archive[0].publishedAt);
});

test('a story dated before Bitcoin is left out, and takes its true date if it was saved', () => {
  const [story] = fetched([item('Bitcoin rises', 1)]);
  const misdated = { ...story, publishedAt: '1970-01-21T00:00:00.000Z' };
  assert.deepEqual(addToArchive([], [misdated]), []);
  assert.deepEqual(addToArchive([misdated], [story]), [story]);
});

test('a weekly column may repeat its headline', () => {
  const columns = fetched([item('Bitcoin this week', 1), item('Bitcoin this week', 2, 168)]);
  assert.equal(addToArchive([], columns).length, 2);
});

test('the archive keeps the newest 2,000 stories', () => {
  const items = Array.from({ length: 2005 }, (_, n) => item(`Bitcoin ${n}`, n, n));
  const archive = addToArchive([], fetched(items.reverse()));
  assert.deepEqual([archive.length, archive.at(-1).title], [2000, 'Bitcoin 1999']);
});

test('editors add, pin and hide stories', (t) => {
  const edits = editsFrom(
    t,
    `
add:
  - { title: Our pick, source: Desk, url: 'https://news.test/9', publishedAt: '2026-05-10T12:30:00+02:00', tags: [ETF] }
pin: ['https://news.test/3?utm_source=mail']
hide: ['https://news.test/2']`,
  );
  const archive = fetched([1, 2, 3].map((n) => item(`Bitcoin ${n}`, n, n)));
  const list = applyEdits(archive, edits);
  assert.deepEqual(titles(list), ['Bitcoin 3', 'Bitcoin 1', 'Our pick']);
  assert.deepEqual(
    list.map(({ pinned }) => pinned),
    [true, false, false],
  );
});

test("a fault in the editors' file is named", (t) => {
  assert.throws(
    () => editsFrom(t, "pin: ['javascript:alert(1)']"),
    /news\.yaml: pin\.0 must be an http\(s\) link/,
  );
});
