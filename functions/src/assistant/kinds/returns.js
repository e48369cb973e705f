import { HISTORY_START } from '@satlight/core/candles';
import { compareBetween, compareOver } from '@satlight/core/comparison';
import { lastDateOf, valueOn } from '@satlight/core/series';
import { shiftDate } from '@satlight/core/time';

import { figureCard } from '../figures/index.js';
import { says } from '../language/cues.js';
import { pastPeriod } from '../language/question.js';
import { extremeIn } from '../priceHistory.js';
import { capitalise, listOf, sentences } from '../../content/prose.js';
import { isATopicsOwn } from '../search/doubt.js';
import { bold, dayName, format, upOrDown } from '../wording.js';
import { kindContent } from './content.js';
import { plainlyLike } from './figureChoice.js';
import { beforeHistory } from './pastPrice.js';

const content = kindContent('returns');
const MOST_ASSETS = 3;
const TOPICS = {
  gold: 'bitcoin-and-gold',
  sp500: 'bitcoin-and-stocks',
  nasdaq: 'bitcoin-and-stocks',
  ether: 'ethereum',
};

export const topicForAsset = (assetId) => TOPICS[assetId] ?? 'bitcoin-price';

const nameOf = ({ name, unit }) => (unit === 'index points' ? `the ${name}` : name.toLowerCase());

/** A return over a day, month or year starts from the close before it. */
function spanOf(question, { size, from, to }) {
  const runsToToday = size === 'span' || content.says(question, 'since');
  const start = runsToToday && ['span', 'day'].includes(size) ? from : shiftDate(from, -1);
  const end = question.periods[1]?.to ?? (runsToToday ? question.today : to);
  return { from: start, to: end < question.today ? end : question.today };
}

function isAsked(question, period) {
  const isAnotherFigure = plainlyLike(question).some((id) => id !== 'price');
  if (content.rulesOut(question) || isAnotherFigure) return false;
  if (question.assets.length === 0) {
    // A move since yesterday is the live price's own 24-hour change.
    const isOlder = period?.from < shiftDate(question.today, -1);
    return (
      isOlder &&
      !extremeIn(question) &&
      !isATopicsOwn(question) &&
      period.to >= HISTORY_START &&
      content.fits(question)
    );
  }
  if (period?.size === 'span') return true;
  const isTimed = period || says(question, 'now');
  return (
    content.says(question, 'race') ||
    content.says(question, 'price') ||
    (isTimed && (content.fits(question) || content.says(question, 'against')))
  );
}

export const returns = {
  content,
  hasVariations: true,

  read(question, previous) {
    const isOfAnotherFigure =
      question.referent && previous.figureIds?.every((id) => id !== 'price');
    if (isOfAnotherFigure && says(question, 'pointsBack')) return undefined;
    const period = pastPeriod(question);
    if (!isAsked(question, period)) return undefined;
    if (period?.name && !content.says(question, 'since')) return undefined;
    const assetIds = question.assets.slice(0, MOST_ASSETS);
    const range = content.says(question, 'today') ? '1D' : '1Y';
    return {
      assetIds,
      range,
      span: period && spanOf(question, period),
      topicId: topicForAsset(assetIds[0]),
    };
  },

  async draft({ question, assetIds, span, range }, { market, level }) {
    const assets = await Promise.all(
      ['bitcoin', ...assetIds].map((id) => market.read('asset', id)),
    );
    const result = span ? compareBetween(assets, span.from, span.to) : compareOver(assets, range);
    if (!result) return beforeHistory(level);

    const { start, end } = result;
    const lines = result.lines.map((line, at) => ({ ...line, name: nameOf(assets[at]) }));
    const [best] = lines.toSorted((a, b) => b.returnPct - a.returnPct);
    const [first, last] = [start, end].map((date) => format.money(valueOn(assets[0], date), 'USD'));
    const priced = content.says(question, 'price') && assets[1];

    return {
      lead: sentences(
        priced
          ? `${capitalise(nameOf(priced))} last closed at ${bold(format.number(priced.values.at(-1), { decimals: 2 }))} ${priced.unit}, on ${dayName(lastDateOf(priced))}.`
          : lines.length > 1 &&
              `${capitalise(best.name)} did ${lines.length > 2 ? 'best' : 'better'}.`,
        `From ${dayName(start)} to ${dayName(end)}, ${listOf(lines.map(({ name, returnPct }) => `${name} went ${bold(upOrDown(returnPct))}`))}.`,
        `One bitcoin went from ${first} to ${last}.`,
        level !== 'beginner' &&
          `The worst fall along the way was ${listOf(lines.map(({ name, worstFallPct }) => `${format.percent(-worstFallPct)} for ${name}`))}.`,
      ),
      body: content.wording('meaning', level),
      cards: lines.map(({ name, returnPct, values }) =>
        figureCard({
          kind: 'return',
          label: `${capitalise(name)} from ${dayName(start)}`,
          value: format.percent(returnPct, { signed: true }),
          series: values,
          screen: 'compare',
        }),
      ),
    };
  },
};
