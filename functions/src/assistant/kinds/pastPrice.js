import { HISTORY_START } from '@satlight/core/candles';
import { percentChange } from '@satlight/core/quote';
import { shiftDate } from '@satlight/core/time';

import { says } from '../language/cues.js';
import { pastPeriod } from '../language/question.js';
import { unlessMissing } from '../marketView.js';
import { candlesIn, extremeIn, extremeOf, priceOf, summaryOf } from '../priceHistory.js';
import { sentences } from '../../content/prose.js';
import { findTopic } from '../../content/topics.js';
import { aboveOrBelow, bold, dayName, periodName } from '../wording.js';
import { kindContent } from './content.js';

const content = kindContent('pastPrice');

/** A crash's low, or a rally's high, comes some time after the event that it is named for. */
const AFTERMATH_DAYS = { during: 60, after: 600 };

export function withAftermath(question, period, extreme) {
  if (!extreme || !(period.name || says(question, 'afterwards'))) return period;
  const days = says(question, 'afterwards') ? AFTERMATH_DAYS.after : AFTERMATH_DAYS.during;
  const to = [shiftDate(period.to, days), question.today].sort()[0];
  return { size: 'range', from: period.to, to };
}

export const beforeHistory = (level) => ({
  lead: `I don't have a price for that date, as Satlight's daily prices begin on ${dayName(HISTORY_START)}.`,
  body: findTopic('price-milestones').passages[level],
});

async function extremeText(market, candles, period, side) {
  const [byTrade, byClose] = [extremeOf(candles, side), extremeOf(candles, side, 'c')];
  const [noun, adjective] = side === 'h' ? ['high', 'highest'] : ['low', 'lowest'];
  return sentences(
    `The ${noun} ${periodName(period)} was ${bold(market.money(await priceOf(market, byTrade, side)))}, reached during ${dayName(byTrade.t)}.`,
    `The ${adjective} daily close was ${market.money(await priceOf(market, byClose))}, on ${dayName(byClose.t)}.`,
  );
}

export const pastPrice = {
  content,
  takesListedQuestions: true,
  hasVariations: true,

  read(question) {
    const period = pastPeriod(question);
    if (
      !period ||
      period.to < HISTORY_START ||
      question.assets.length > 0 ||
      says(question, 'sinceYesterday')
    )
      return undefined;
    const extreme = extremeIn(question);
    // A length of time alone, as in "for 10 years", names no price.
    if (period.size === 'span' && !extreme && !content.says(question, 'range')) return undefined;
    return (
      content.fits(question) && {
        period: withAftermath(question, period, extreme),
        extreme,
        topicId: 'price-milestones',
      }
    );
  },

  async draft({ period, extreme }, { market, level }) {
    const [candles, now] = await Promise.all([
      candlesIn(market, period),
      unlessMissing(market.price()),
    ]);
    if (candles.length === 0) return beforeHistory(level);

    const candle = extreme ? extremeOf(candles, extreme) : candles.at(-1);
    const then = await priceOf(market, candle, extreme);
    const answer = extreme
      ? await extremeText(market, candles, period, extreme)
      : await summaryOf(market, candles, period);

    return {
      lead: sentences(
        answer,
        now &&
          (extreme || period.size !== 'span') &&
          `Today's ${market.money(now)} is ${aboveOrBelow(percentChange(then, now))} ${market.money(then)}.`,
      ),
      body: content.wording('meaning', level),
    };
  },
};
