import { satsToBtc } from '@satlight/core/money';
import { percentChange } from '@satlight/core/quote';

import { format } from '../wording.js';

/** "I bought 0.2" means coins, and "I put in 500" means money. */
const BARE_COINS_BELOW = 10;

export const ONE_COIN = { unit: 'btc', value: 1 };

/** How much a question says was bought, as an amount of 'btc', 'sats' or 'money'. */
export function stakeIn({ amounts }) {
  const stake = amounts.find(({ unit }) => ['btc', 'sats', 'money', 'bare'].includes(unit));
  if (!(stake?.value > 0)) return undefined;
  if (stake.unit !== 'bare') return stake;
  return { ...stake, unit: stake.value < BARE_COINS_BELOW ? 'btc' : 'money' };
}

export const coinsFor = ({ unit, value }, price) =>
  ({ btc: value, sats: satsToBtc(value), money: value / price })[unit];

/** "a gain of $95.00 (+15.7%)". */
export const outcomeOf = (market, cost, value) =>
  `a ${value < cost ? 'loss' : 'gain'} of ${market.money(Math.abs(value - cost), {})} (${format.percent(percentChange(cost, value), { signed: true })})`;
