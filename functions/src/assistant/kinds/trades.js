import { valuesOf } from '../language/amounts.js';
import { coinsFor, ONE_COIN, stakeIn } from './stake.js';

/** "I paid $600 for 0.01 BTC". */
function fromTotalPaid({ prices, stakes }) {
  const paid = stakes.find(({ unit }) => unit === 'money');
  const coins = stakes.find(({ unit }) => unit !== 'money');
  if (prices.length > 0 || !paid || !coins) return undefined;
  return { buys: [{ stake: coins, price: paid.value / coinsFor(coins) }], isAverage: true };
}

/** "If I buy $500 now and it goes to 150k". */
function fromToday({ prices, stakes }, says) {
  if (prices.length !== 1 || stakes.length === 0 || !says('fromToday')) return undefined;
  return { buys: [{ stake: stakes[0] }], exit: prices[0] };
}

/** "I bought 1 BTC at 20k and sold 0.25 at 60k". */
function partSale({ prices, stakes }, says) {
  const sizes = valuesOf({ amounts: stakes }, 'btc');
  if (sizes.length !== 2 || prices.length !== 2 || !says('sale')) return undefined;
  const stake = { unit: 'btc', value: Math.min(...sizes) };
  return { buys: [{ stake, price: prices[0] }], exit: prices[1], held: Math.max(...sizes) };
}

function buyCount({ prices, stakes }, says) {
  if (says('averaging') && !says('sale')) return prices.length;
  const entries = says('sale') ? prices.length - 1 : prices.length;
  return Math.max(1, Math.min(stakes.length, entries));
}

/** Pairs each amount with a price, in order. A price left over is the exit. */
function inOrder(given, says) {
  const { prices, stakes } = given;
  const count = buyCount(given, says);
  const buys = prices
    .slice(0, count)
    .map((price, at) => ({ price, stake: stakes[at] ?? stakes[0] ?? ONE_COIN }));
  return { buys, exit: prices.slice(count).at(-1), isAverage: count > 1 };
}

/** The `buys` that a question describes, and its `exit` price if it gives one. */
export function tradesIn(question, says) {
  const said = valuesOf(question, 'price');
  const prices = says('saleFirst') ? said.toReversed() : said;
  const stakes = question.amounts.map((amount) => stakeIn({ amounts: [amount] })).filter(Boolean);
  const trades = [fromTotalPaid, fromToday, partSale, inOrder]
    .map((read) => read({ prices, stakes }, says))
    .find(Boolean);
  return { ...trades, hasSize: stakes.length > 0 };
}
