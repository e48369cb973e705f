import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

import { CONTENT_DIR } from './files.js';
import { plainText, sentencesOf } from './prose.js';
import { findTopic, topicFiles } from './topics.js';

const MOST_TERMS = 3;
const LONGEST_NAME_WORDS = 5;
const NAME_FIELDS = /(?<=^(?:title|aliases):).*(?:\n[ -] .*)*/gm;
const NAME = /"[^"]*"|'[^']*'|\w[^,\]\n]*/g;

// In a headline these mostly have their everyday sense, or are in nearly every one.
const NOT_TERMS = `allocation, backup, bitcoin, btc, catalyst, channel, commission, consensus, dust,
  explorer, indicator, protocol, sat, scaling, seed, spread, support, turnover, worthless, yield,
  address, call, put, long, short, margin, premium, profit, loss, price, security, signature,
  bitcoin transfer, bitcoin mining, rebalancing, custodian`;
const NOT_NEWS = /^(satlight-|bitcoin$|bitcoin-price$)/;

// How headlines name topics, where a question would not.
const HEADLINE_NAMES = {
  'bitcoin-and-stocks': ['tech stocks', 'Nasdaq', 'S&P 500'],
  'bitcoin-atm': ['kiosk', 'ATM'],
  'corporate-treasuries': ['bitcoin treasury', 'BTC treasury', 'corporate bitcoin'],
  'interest-rates': ['Fed', 'rate decision'],
  legality: ['regulator'],
  'lending-and-yield': ['lender', 'loan'],
  'market-cycles': ['cycle'],
};

const wordsOf = (text) =>
  (
    text
      .toLowerCase()
      .replace(/['’]s\b/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  ).map((word) => word.replace(/ies$/, 'y').replace(/(?<!future|option)s$/, ''));

/** Picks out each topic's names as text. Parsing every file would hold up the first news by seconds. */
function readNames() {
  const { explained } = parse(readFileSync(path.join(CONTENT_DIR, 'jargon.yaml'), 'utf8'));
  const named = topicFiles(CONTENT_DIR).map((file) => {
    const fields = readFileSync(file, 'utf8').match(NAME_FIELDS).join('\n');
    return [path.basename(file, '.md'), fields.match(NAME)];
  });
  const idsByName = new Map(
    [...Object.entries(explained).reverse(), ...named, ...Object.entries(HEADLINE_NAMES)]
      .filter(([id]) => !NOT_NEWS.test(id))
      .flatMap(([id, names]) => names.map((name) => [wordsOf(String(name)).join(' '), id])),
  );
  for (const name of NOT_TERMS.split(',')) idsByName.delete(wordsOf(name).join(' '));
  return idsByName;
}

let names;

/** The first topics that a headline names. The longest name wins: a mining pool is not mining. */
export function termsIn(headline) {
  names ??= readNames();
  const words = wordsOf(headline);
  const ids = new Set();
  for (let at = 0, taken = 0; at < words.length; at++) {
    const furthest = Math.min(words.length, at + LONGEST_NAME_WORDS);
    for (let end = furthest; end > Math.max(at, taken); end--) {
      const id = names.get(words.slice(at, end).join(' '));
      if (!id) continue;
      ids.add(id);
      taken = end;
    }
  }
  return [...ids].slice(0, MOST_TERMS).map(findTopic);
}

/** A passage's first sentence, unless that only leads in to a formula or a list. */
function openingOf(passage) {
  const opening = plainText(sentencesOf(passage)[0]);
  return /:$|\n/.test(opening) ? undefined : opening;
}

/** One plain line on a topic for each level. */
export function backgroundOf({ definition, passages }) {
  const beginner = plainText(definition);
  const intermediate = openingOf(passages.intermediate) ?? beginner;
  return { beginner, intermediate, advanced: openingOf(passages.advanced) ?? intermediate };
}
