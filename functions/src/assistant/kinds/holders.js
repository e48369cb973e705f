import { MAX_SUPPLY_BTC } from '@satlight/core/money';

import { oncePerKey } from '../../cache/derive.js';
import { findHolder, getHolders } from '../../holders/catalog.js';
import { lineOf, says } from '../language/cues.js';
import { wordsOf } from '../language/words.js';
import { unlessMissing } from '../marketView.js';
import { bullets, paragraphs, paragraphsOf, sentences, sentencesOf } from '../../content/prose.js';
import { findTopic } from '../../content/topics.js';
import { bold, dayName, format } from '../wording.js';
import { kindContent } from './content.js';

const content = kindContent('holders');
const LISTED_HOLDERS = 5;
const TOPICS = {
  company: 'corporate-treasuries',
  country: 'government-holdings',
  'united-states': 'strategic-reserve',
};

export const topicForHolder = ({ id, kind }) => TOPICS[id] ?? findTopic(id)?.id ?? TOPICS[kind];

const namedHolders = oncePerKey(() =>
  getHolders().items.map((holder) => ({
    holder,
    names: [holder.name, ...holder.aliases].map((name) => lineOf(wordsOf(name))),
  })),
);

const holderIn = (line) =>
  namedHolders().find(({ names }) => names.some((name) => line.includes(name)))?.holder;

const subjectName = ({ name }) => (name.startsWith('United ') ? `The ${name}` : name);

const amountOf = ({ btc, kind, basis }) =>
  `${kind === 'country' || basis === 'estimate' ? 'an estimated ' : ''}${format.number(btc)} BTC`;

/** A passage's own count of coins has another date, and would sit oddly beside the list's. */
const withoutAmounts = (passage) =>
  paragraphs(
    ...paragraphsOf(passage).map((paragraph) =>
      sentences(...sentencesOf(paragraph).filter((sentence) => !/\d{3},000/.test(sentence))),
    ),
  );

async function describe(holder, market) {
  const price = await unlessMissing(market.price());
  const share = format.percent((100 * holder.btc) / MAX_SUPPLY_BTC, { decimals: 2 });
  return sentences(
    `${subjectName(holder)} held ${bold(amountOf(holder))} as of ${dayName(holder.asOf)}, or ${share} of the 21 million.`,
    price &&
      `That is worth ${market.largeMoney(holder.btc * price)} at today's ${market.money(price)}.`,
  );
}

function ranking(holderKind) {
  const [first, ...others] = getHolders()
    .items.filter(({ kind }) => kind === holderKind)
    .slice(0, LISTED_HOLDERS);
  return paragraphs(
    `${bold(subjectName(first))} holds the most, with ${amountOf(first)} as of ${dayName(first.asOf)}. Next come:`,
    bullets(others.map((holder) => `${holder.name}: ${amountOf(holder)}`)),
  );
}

/** Answers from the Holdings screen's own list, so that the two agree. */
export const holders = {
  content,
  takesListedQuestions: true,

  read(question, previous) {
    if (content.rulesOut(question)) return undefined;
    const pointedAt =
      says(question, 'pointsBack') && (previous?.holder ?? findHolder(previous?.topicId));
    const holder = content.fits(question) && (holderIn(question.line) ?? pointedAt);
    if (holder) return { holder, topicId: topicForHolder(holder) };

    const holderKind = ['company', 'country'].find((name) => content.says(question, name));
    return (
      holderKind && content.says(question, 'ranking') && { holderKind, topicId: TOPICS[holderKind] }
    );
  },

  draft: async ({ holder, holderKind, topicId }, { market, level }) => ({
    lead: holder ? await describe(holder, market) : ranking(holderKind),
    body: withoutAmounts(findTopic(topicId).passages[level]),
    closing: content.wording('more', level),
  }),
};
