import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readNewsFeed } from '../../../functions/src/feeds/newsFeed.js';

const item = ({
  title = 'A story',
  link = 'https://news.test/a',
  date = 'Mon, 05 Jan 2026 09:00:00 -0500',
}) => `<item><title>${title}</title><link>${link}</link><pubDate>${date}</pubDate></item>`;
const rss = (items, title = 'Daily') =>
  `<rss><channel><title>${title}</title>${items.map(item).join('')}</channel></rss>`;
const readOne = (fields) => readNewsFeed(rss([fields])).items[0];

test('a headline becomes one line of plain text', () => {
  const titles = {
    '  Miners &#038; grids&#8217;\n fees ': 'Miners & grids’ fees',
    '<![CDATA[S&P 500 <script>alert(1)</script>]]>': 'S&P 500 <script>alert(1)</script>',
    'Fees &lt; 1 sat': 'Fees < 1 sat',
    'Up \u202e01%': 'Up 01%',
    2140: '2140',
  };
  for (const [title, expected] of Object.entries(titles))
    assert.equal(readOne({ title }).title, expected);
});

test('a link loses its tracking parameters and keeps the others', () => {
  const link = ' https://news.test/a?utm_source=rss&amp;id=7&amp;copy=1 ';
  assert.equal(readOne({ link }).url, 'https://news.test/a?id=7&copy=1');
});

test('dates are read in each form that feeds use', () => {
  for (const date of [
    undefined,
    '<![CDATA[Mon, 05 Jan 2026 14:00:00 GMT]]>',
    ' 2026-01-05T15:00:00+01:00 ',
  ]) {
    assert.equal(readOne({ date }).publishedAt, '2026-01-05T14:00:00.000Z');
  }
});

test('an item with no title, web link or date is dropped, and the rest are kept', () => {
  const faulty = [
    { title: ' ' },
    { link: 'javascript:alert(1)' },
    { link: '' },
    { date: 'soon' },
    { date: '' },
    { date: '-000001-01-01T00:00:00Z' },
  ];
  assert.equal(readNewsFeed(rss([...faulty, {}])).items.length, 1);
  assert.throws(() => readNewsFeed(rss(faulty)), /No readable stories/);
});

test("the outlet is the feed's own title, shortened", () => {
  for (const title of [
    'Block-Post',
    'Block-Post: coins and more',
    'Block-Post.com News',
    'Block-Post | Home',
  ]) {
    assert.equal(readNewsFeed(rss([{}], title)).outlet, 'Block-Post');
  }
});

test('Atom is read too', () => {
  const { items } =
    readNewsFeed(`<feed><title>Daily</title><entry><title type="text">A story</title>
    <link rel="self" href="https://news.test/feed"/><link href="https://news.test/a"/>
    <updated>2026-01-05T14:00:00Z</updated><category term="Mining"/></entry></feed>`);
  assert.deepEqual(items, [{ ...readOne({}), categories: ['Mining'] }]);
});

test('a feed that is cut off is refused, and its own entities are never expanded', () => {
  assert.throws(() => readNewsFeed(rss([{}, {}]).slice(0, -30)));
  const declared = `<!DOCTYPE rss [<!ENTITY word "expanded">]>${rss([{ title: '&word;' }])}`;
  assert.equal(readNewsFeed(declared).items[0].title, '&word;');
});
