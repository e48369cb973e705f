import { HISTORY_START } from '@satlight/core/candles';
import { btcToSats } from '@satlight/core/money';

import { says } from '../language/cues.js';
import { pastPeriod } from '../language/question.js';
import { extremeIn, priceFor } from '../priceHistory.js';
import { bold, format } from '../wording.js';
import { kindContent } from './content.js';
import { beforeHistory, withAftermath } from './pastPrice.js';
import { coinsFor, ONE_COIN, outcomeOf, stakeIn } from './stake.js';

const content = kindContent('pastPurchase');

export const pastPurchase = {
  content,
  hasVariations: true,
  isASum: true,

  read(question) {
    const allTime = says(question, 'atTheTop') && {
      size: 'year',
      from: HISTORY_START,
      to: question.today,
    };
    const period = pastPeriod(question) ?? allTime;
    const stake = stakeIn(question) ?? (content.says(question, 'withNoAmount') && ONE_COIN);
    if (!period || !stake || !content.fits(question)) return undefined;
    // "What was a bitcoin worth in 2015?" asks only for the price.
    if (stake.unit === 'btc' && stake.value === 1 && !says(question, 'bought')) return undefined;

    const extreme = extremeIn(question);
    return {
      stake,
      extreme,
      period: withAftermath(question, period, extreme),
      topicId: 'profit-and-loss',
    };
  },

  async draft({ stake, period, extreme }, { market, level }) {
    const [then, now] = await Promise.all([priceFor(market, period, extreme), market.price()]);
    if (!then) return beforeHistory(level);

    const btc = coinsFor(stake, then.price);
    const [cost, value] = [btc * then.price, btc * now];
    return {
      lead: `That would be worth ${bold(market.money(value))} today, ${outcomeOf(market, cost, value)}. At ${market.money(then.price)}, ${then.name}, ${market.money(cost)} bought ${format.btc(btcToSats(btc))}. One bitcoin is now ${market.money(now)}.`,
      body: content.wording('meaning', level),
    };
  },
};
