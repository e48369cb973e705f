import { isoTime } from '@satlight/core/time';
import { decodeHTMLStrict, decodeXML } from 'entities';
import { parseFeed } from 'feedsmith';

const MAX_TITLE_LENGTH = 300;
const MAX_OUTLET_LENGTH = 40;
const MAX_URL_LENGTH = 1000;

/** One line of plain text. Outlets write entities inside CDATA too, where XML leaves them be. */
const toLine = (text = '') =>
  decodeHTMLStrict(text)
    .replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ')
    .trim();

const FORMATS = {
  rss: ({ title, items = [] }) => ({
    title,
    entries: items.map((item) => ({
      title: item.title,
      link: item.link,
      date: item.pubDate,
      categories: item.categories?.map(({ name }) => name),
    })),
  }),
  atom: ({ title, entries = [] }) => ({
    title: title?.value,
    entries: entries.map((entry) => ({
      title: entry.title?.value,
      link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
      date: entry.published ?? entry.updated,
      categories: entry.categories?.map(({ term }) => term),
    })),
  }),
};

/** An http(s) link without its tracking parameters, or null. */
export function cleanLink(link) {
  const url = URL.parse(link.trim());
  if (!/^https?:$/.test(url?.protocol) || url.href.length > MAX_URL_LENGTH) return null;
  const tracking = [...url.searchParams.keys()].filter((name) => name.startsWith('utm_'));
  for (const name of tracking) url.searchParams.delete(name);
  return url.href;
}

function readEntry({ title, link = '', date, categories = [] }) {
  const headline = toLine(title).slice(0, MAX_TITLE_LENGTH);
  const url = cleanLink(decodeXML(link));
  const time = Date.parse(date);
  if (!headline || !url || !(time > 0)) return [];
  return { title: headline, url, publishedAt: isoTime(time), categories: categories.map(toLine) };
}

/** "CoinDesk: Bitcoin, Ethereum, …" is CoinDesk, and "Cointelegraph.com News" is Cointelegraph. */
const outletOf = (title) =>
  (title.split(/: | [-–—|] |\.com\b/)[0] || title).slice(0, MAX_OUTLET_LENGTH).trim();

/** Reads RSS or Atom into `{ outlet, items }`. An item with no title, link or date is dropped. */
export function readNewsFeed(xml) {
  const { format, feed } = parseFeed(xml);
  const { title, entries = [] } = FORMATS[format]?.(feed) ?? {};
  const outlet = outletOf(toLine(title));
  const items = entries.flatMap(readEntry);
  if (!outlet || items.length === 0) throw new Error('No readable stories');
  return { outlet, items };
}
