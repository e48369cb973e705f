import { btcToSats, satsToBtc } from '@satlight/core/money';

import { valuesOf } from '../language/amounts.js';
import { unlessMissing } from '../marketView.js';
import { sentences } from '../prose.js';
import { doubtAbout } from '../search/doubt.js';
import { bold, format } from '../wording.js';
import { kindContent } from './content.js';

const content = kindContent('conversion');
const PIZZA_COINS = { unit: 'btc', value: 10_000 };
const MOST_BARE_COINS = 21;

const meansThePizzas = ({ line, referent = '' }) => content.phrase('pizzas').test(line + referent);

function amountIn(question) {
  if (meansThePizzas(question)) return PIZZA_COINS;
  const coins = valuesOf(question, 'btc', 'bare').filter((value) => value <= MOST_BARE_COINS);
  if (coins.length > 0 && content.says(question, 'shortfall')) {
    const [held, goal = 1] = coins;
    if (held !== goal) return { unit: 'btc', value: Math.abs(goal - held) };
  }

  const given = question.amounts.find(
    ({ unit, isImplied }) => !isImplied && ['btc', 'sats', 'money'].includes(unit),
  );
  const [percent = 100] = content.says(question, 'percentOf') ? valuesOf(question, 'percent') : [];
  if (given) return { ...given, value: (given.value * percent) / 100 };
  if (content.says(question, 'oneOfMoney')) return { unit: 'money', value: 1 };
  if (content.says(question, 'oneSat')) return { unit: 'sats', value: 1 };

  const [bare] = valuesOf(question, 'bare');
  if (bare < 1) return { unit: 'btc', value: bare };
  if (bare && content.says(question, 'buysCoins')) return { unit: 'money', value: bare };
  return question.amounts.find(
    ({ isImplied, value }) =>
      isImplied && (value < 1 || question.referent || content.says(question, 'fetches')),
  );
}

function isAsked(question, previous) {
  if (meansThePizzas(question)) return true;
  if (content.fits(question) || (previous?.topicId === 'satoshi-unit' && question.referent))
    return true;
  // An amount of coins in a question that no topic answers is most likely there to be converted.
  return content.says(question, 'hasCoins') && doubtAbout(question) && !content.rulesOut(question);
}

export const conversion = {
  content,
  hasVariations: true,
  needsWholeMessage: true,

  read(question, previous) {
    const amount = isAsked(question, previous) && amountIn(question);
    if (!amount) return undefined;
    // "What does 1 BTC cost?" asks for the price.
    const isOneCoin = amount.unit === 'btc' && amount.value === 1 && question.amounts.length === 1;
    if (isOneCoin && !content.says(question, 'inCoins') && !content.says(question, 'fetches'))
      return undefined;
    const latest = question.variation ?? question;
    const inCoins = content.says(latest, 'inCoins') && !latest.currency;
    return {
      amount,
      inCoins,
      givenPrice: valuesOf(question, 'price').at(-1),
      topicId: 'satoshi-unit',
    };
  },

  async draft({ amount: { unit, value }, inCoins, givenPrice }, { market, level }) {
    const needsNoPrice = unit !== 'money' && inCoins && !givenPrice;
    const price =
      givenPrice ?? (await (needsNoPrice ? unlessMissing(market.price()) : market.price()));
    const atPrice = price && `at ${givenPrice ? 'a' : "today's"} price of ${market.money(price)}`;
    const sats = {
      sats: Math.round(value),
      btc: btcToSats(value),
      money: btcToSats(value / price),
    }[unit];
    const [given, other] =
      unit === 'sats'
        ? [format.sats(sats), format.btc(sats)]
        : [format.btc(sats), format.sats(sats)];
    const worth = price && market.money(satsToBtc(sats) * price);

    let lead = `${given} (${other}) is worth ${bold(worth)} ${atPrice}.`;
    if (unit === 'money')
      lead = `${market.money(value)} buys ${bold(given)}, which is ${bold(other)}, ${atPrice}.`;
    if (needsNoPrice)
      lead = sentences(
        `${given} is ${bold(other)}.`,
        price && `That is worth ${worth} ${atPrice}.`,
      );
    return { lead, body: content.wording('meaning', level) };
  },
};
