import { btcToSats } from '@satlight/core/money';
import { percentChange } from '@satlight/core/quote';

import { valuesOf } from '../language/amounts.js';
import { listOf, sentences } from '../../content/prose.js';
import { bold, format, upOrDown } from '../wording.js';
import { kindContent } from './content.js';
import { coinsFor, outcomeOf } from './stake.js';
import { tradesIn } from './trades.js';

const content = kindContent('profit');

export const profit = {
  content,
  hasVariations: true,
  isASum: true,

  read(question) {
    const trades = tradesIn(question, (phrase) => content.says(question, phrase));
    if (trades.buys.length === 0 || !content.fits(question)) return undefined;
    return {
      ...trades,
      fee: valuesOf(question, 'fee')[0] ?? 0,
      leverage: valuesOf(question, 'times')[0],
      isShort: content.says(question, 'short'),
      topicId: 'profit-and-loss',
    };
  },

  async draft({ buys, exit, hasSize, isAverage, held, fee, leverage, isShort }, { market, level }) {
    const { money } = market;
    const price = exit ?? (await market.price());
    const entries = await Promise.all(buys.map((buy) => buy.price ?? market.price()));
    const sizes = buys.map(({ stake }, at) => coinsFor(stake, entries[at]));
    const btc = sizes.reduce((sum, size) => sum + size);
    const cost = sizes.reduce((sum, size, at) => sum + size * entries[at], isShort ? -fee : fee);
    const entry = cost / btc;
    const value = isShort ? 2 * cost - btc * price : btc * price;
    const change = percentChange(cost, value);
    const lots = buys.map(
      ({ stake }, at) =>
        `${stake.unit === 'money' ? money(stake.value) : format.btc(btcToSats(sizes[at]))} at ${money(entries[at])}`,
    );
    const at = exit ? `At ${money(exit)}` : `At today's ${money(price)}`;

    return {
      lead: sentences(
        (isAverage || fee > 0) &&
          `The average cost, and so the break-even price, is ${bold(money(entry))} a coin.`,
        hasSize
          ? `${at}, that is ${bold(outcomeOf(market, cost, value))}. The ${format.btc(btcToSats(btc))} ${isShort ? 'sold for' : 'cost'} ${money(cost)}, and is worth ${money(btc * price)}.`
          : `${at}, ${isShort ? 'a short' : 'an entry'} at ${money(entry)} is ${bold(upOrDown(change))}, or ${money(Math.abs(value - cost))} a coin.`,
        (hasSize || buys.length > 1) &&
          `That counts ${listOf([...lots, ...(fee ? [`a fee of ${money(fee)}`] : [])])}.`,
        held > btc && `The rest of the ${format.btc(btcToSats(held))} is unsold.`,
        leverage &&
          `At ${leverage}x leverage the margin is ${upOrDown(Math.max(-100, change * leverage))}.`,
        change < 0 &&
          !isShort &&
          !exit &&
          `Breaking even takes a rise of ${format.percent(percentChange(price, entry))}.`,
      ),
      body: content.wording(exit ? 'closed' : 'open', level),
    };
  },
};
