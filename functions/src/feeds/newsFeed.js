import { isoTime } from '@satlight/core/time';
import { decodeHTMLStrict, decodeXML } from 'entities';
import { z } from 'zod';

import { element, readXml } from './parse.js';

const MAX_TITLE_LENGTH = 300;
const MAX_OUTLET_LENGTH = 40;
const MAX_URL_LENGTH = 1000;

/** One line of plain text. Markup inside it stays as the characters that it is. */
const toLine = (text) =>
  decodeHTMLStrict(text)
    .replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ')
    .trim();

const text = element({ text: z.string() }).transform((node) => node.text);
const line = text.transform(toLine).pipe(z.string().min(1));

const entrySchema = z.object({
  title: line,
  link: z.array(z.object({ text: z.string(), href: z.string(), rel: z.string() }).partial()),
  pubDate: text.optional(),
  published: text.optional(),
  updated: text.optional(),
  category: z.array(z.object({ text: z.string(), term: z.string() }).partial()).default([]),
});

const entries = z.array(z.unknown());
const feedSchema = z.union([
  z
    .object({ rss: element({ channel: element({ title: line, item: entries }) }) })
    .transform(({ rss: { channel } }) => ({ title: channel.title, entry: channel.item })),
  z.object({ feed: element({ title: line, entry: entries }) }).transform(({ feed }) => feed),
]);

/** An http(s) link without its tracking parameters, or null. */
export function cleanLink(link) {
  const url = URL.parse(link.trim());
  if (!/^https?:$/.test(url?.protocol) || url.href.length > MAX_URL_LENGTH) return null;
  const tracking = [...url.searchParams.keys()].filter((name) => name.startsWith('utm_'));
  for (const name of tracking) url.searchParams.delete(name);
  return url.href;
}

function readEntry(entry) {
  const { data } = entrySchema.safeParse(entry);
  if (!data) return [];
  const link = data.link.find(({ rel = 'alternate' }) => rel === 'alternate');
  const url = cleanLink(decodeXML(link?.href ?? link?.text ?? ''));
  const time = Date.parse((data.pubDate ?? data.published ?? data.updated)?.trim());
  if (!url || !(time > 0)) return [];
  return {
    title: data.title.slice(0, MAX_TITLE_LENGTH),
    url,
    publishedAt: isoTime(time),
    categories: data.category.map((category) => toLine(category.term ?? category.text ?? '')),
  };
}

/** "CoinDesk: Bitcoin, Ethereum, …" is CoinDesk, and "Cointelegraph.com News" is Cointelegraph. */
const outletOf = (title) =>
  (title.split(/: | [-–—|] |\.com\b/)[0] || title).slice(0, MAX_OUTLET_LENGTH).trim();

/** Reads RSS 2.0 or Atom into `{ outlet, items }`. An item with no title, link or date is dropped. */
export function readNewsFeed(xml) {
  const feed = readXml(xml, feedSchema);
  const items = feed.entry.flatMap(readEntry);
  if (items.length === 0) throw new Error('No readable stories');
  return { outlet: outletOf(feed.title), items };
}
