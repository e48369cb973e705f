import { btcToSats, satsToBtc } from '@satlight/core/money';

import { isFragment, withReferent } from '../followUp.js';
import { valuesOf } from '../language/amounts.js';
import { unlessMissing } from '../marketView.js';
import { sentences } from '../../content/prose.js';
import { doubtAbout } from '../search/doubt.js';
import { bold, format } from '../wording.js';
import { kindContent } from './content.js';
import { coinsFor } from './stake.js';

const content = kindContent('conversion');
const PIZZA_COINS = { unit: 'btc', value: 10_000 };
const MOST_BARE_COINS = 21;

const meansThePizzas = (question) => content.phrase('pizzas').test(withReferent(question));

const wantsMoney = (question) => question.currency || content.says(question, 'worth');

function amountIn(question) {
  if (meansThePizzas(question)) return PIZZA_COINS;
  const coins = valuesOf(question, 'btc', 'bare').filter((value) => value <= MOST_BARE_COINS);
  if (coins.length > 0 && content.says(question, 'shortfall')) {
    const [held, goal = 1] = coins;
    if (held !== goal) return { unit: 'btc', value: Math.abs(goal - held), ends: [held, goal] };
  }

  const isAShare = content.says(question, 'percentOf');
  const given = question.amounts.find(
    ({ unit, isImplied }) => (isAShare || !isImplied) && ['btc', 'sats', 'money'].includes(unit),
  );
  const [percent = 100] = isAShare ? valuesOf(question, 'percent') : [];
  if (given) return { ...given, value: (given.value * percent) / 100 };
  if (content.says(question, 'oneOfMoney')) return { unit: 'money', value: 1 };
  if (content.phrase('oneSat').test(withReferent(question))) return { unit: 'sats', value: 1 };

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

function moneyInCoins({ amount, price, atPrice }, { money }) {
  const sats = btcToSats(amount.value / price);
  return `${money(amount.value)} buys ${bold(format.btc(sats))}, which is ${bold(format.sats(sats))}, ${atPrice}.`;
}

function coinsConverted({ amount, price, atPrice, needsNoPrice }, { money }) {
  const sats = btcToSats(coinsFor(amount));
  const units = [format.btc(sats), format.sats(sats)];
  const [given, other] = amount.unit === 'btc' ? units : units.toReversed();
  const worth = price && money(satsToBtc(sats) * price);
  return needsNoPrice
    ? sentences(`${given} is ${bold(other)}.`, price && `That is worth ${worth} ${atPrice}.`)
    : `${given} (${other}) is worth ${bold(worth)} ${atPrice}.`;
}

export const conversion = {
  content,
  hasVariations: true,
  isASum: true,

  read(question, previous) {
    const amount = isAsked(question, previous) && amountIn(question);
    if (!amount) return undefined;
    // "What does 1 BTC cost?" asks for the price.
    const isOneCoin = amount.unit === 'btc' && amount.value === 1 && question.amounts.length === 1;
    if (isOneCoin && !content.says(question, 'inCoins') && !content.says(question, 'fetches'))
      return undefined;
    const latest = question.variation ?? question;
    // "And 0.3?" wants the same unit as the question before it.
    const asked = isFragment(latest) && previous ? [latest, previous.question] : [latest];
    const inCoins = asked.some((one) => content.says(one, 'inCoins')) && !wantsMoney(latest);
    return {
      amount,
      inCoins,
      givenPrice: valuesOf(question, 'price').at(-1),
      topicId: 'satoshi-unit',
    };
  },

  async draft({ amount, inCoins, givenPrice }, { market, level }) {
    const needsNoPrice = amount.unit !== 'money' && inCoins && !givenPrice;
    const price =
      givenPrice ?? (await (needsNoPrice ? unlessMissing(market.price()) : market.price()));
    const atPrice = price && `at ${givenPrice ? 'a' : "today's"} price of ${market.money(price)}`;
    const write = amount.unit === 'money' ? moneyInCoins : coinsConverted;
    return {
      lead: sentences(
        write({ amount, price, atPrice, needsNoPrice }, market),
        amount.ends && `That is the gap between ${amount.ends.join(' and ')} BTC.`,
      ),
      body: content.wording('meaning', level),
    };
  },
};
