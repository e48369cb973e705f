import { btcToSats, satsToBtc } from '@satlight/core/money';
import { daysBetween } from '@satlight/core/time';

import { valuesOf } from '../language/amounts.js';
import { pastPeriod } from '../language/question.js';
import { candlesIn, priceOf } from '../priceHistory.js';
import { bold, dayName, format } from '../wording.js';
import { kindContent } from './content.js';
import { outcomeOf } from './stake.js';

const content = kindContent('regularBuying');

const STEPS = {
  day: { perYear: 365, isBuyDay: () => true },
  week: { perYear: 52, isBuyDay: (_candle, day) => day % 7 === 0 },
  month: {
    perYear: 12,
    isBuyDay: ({ t }, _day, [first]) =>
      new Date(t).getUTCDate() === Math.min(28, new Date(first.t).getUTCDate()),
  },
};

const coinsIn = (question) => [
  ...valuesOf(question, 'btc'),
  ...valuesOf(question, 'sats').map(satsToBtc),
];

async function lookBack({ amount, step, period }, market) {
  const candles = await candlesIn(market, period);
  const days = candles.filter(
    (candle, day) => day === 0 || STEPS[step].isBuyDay(candle, day, candles),
  );
  const prices = await Promise.all(days.map((candle) => priceOf(market, candle)));
  const btc = prices.reduce((sum, price) => sum + amount / price, 0);
  const [cost, now] = [amount * days.length, await market.price()];
  return `${market.money(amount)} a ${step} since ${dayName(days[0].t)} would be worth ${bold(market.money(btc * now))} at today's ${market.money(now)}, ${outcomeOf(market, cost, btc * now)}. You would have put in ${market.money(cost)} for ${format.btc(btcToSats(btc))}, at an average of ${market.money(cost / btc)}.`;
}

async function lookAhead({ amount, step, period, price }, market) {
  const days = period ? daysBetween(period.from, period.to) : 365;
  // Whole years count as 365 days each, as they do in the daily plan.
  const years = days % 365 <= days / 1460 + 1 && days >= 365 ? Math.floor(days / 365) : days / 365;
  const buys = Math.max(1, Math.round(years * STEPS[step].perYear));
  const now = price ?? (await market.price());
  return `${market.money(amount)} a ${step} adds up to ${bold(market.money(amount * buys))} over ${format.number(buys)} ${step}s. At ${price ? '' : "today's "}${market.money(now)}, that would buy ${format.btc(btcToSats((amount * buys) / now))}.`;
}

async function timeToReach({ amount, step, goal, price }, market) {
  const now = price ?? (await market.price());
  const buys = Math.ceil(((goal * now) / amount).toFixed(6));
  return `It takes ${bold(`${format.number(buys)} ${step}s`)} to reach ${format.btc(btcToSats(goal))} at ${market.money(amount)} a ${step}, if the price stays at ${market.money(now)}.`;
}

function writerFor({ goal, isPast }) {
  if (goal) return timeToReach;
  return isPast ? lookBack : lookAhead;
}

export const regularBuying = {
  content,
  hasVariations: true,
  isASum: true,

  read(question) {
    const step = Object.keys(STEPS).find((name) => content.says(question, name));
    const [amount] = valuesOf(question, 'money', 'bare');
    const period = pastPeriod(question);
    const [goal] = content.says(question, 'goal') ? coinsIn(question) : [];
    if (!step || !amount || !(period || goal || content.fits(question))) return undefined;
    const isPast = period && (period.size !== 'span' || content.says(question, 'past'));
    return {
      amount,
      step,
      goal,
      isPast,
      price: valuesOf(question, 'price')[0],
      period: period && { ...period, to: question.today },
      topicId: 'dollar-cost-averaging',
    };
  },

  draft: async (reading, { market, level }) => ({
    lead: await writerFor(reading)(reading, market),
    body: content.wording(reading.isPast ? 'past' : 'future', level),
  }),
};
