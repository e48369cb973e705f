import { bandOf } from '@satlight/core/sentiment';
import { router } from 'expo-router';

import { format } from '@/utils/format';

const SIDES = [
  { value: 'above', title: 'Rises above' },
  { value: 'below', title: 'Falls below' },
];

/** How each kind of alert looks, and the `screen` that shows its figure. */
export const ALERT_KINDS = {
  price: {
    title: 'Price',
    icon: 'pricetag',
    screen: '/markets',
    label: 'Price of one bitcoin',
    unfinished: 'Bitcoin reaches my price',
    directions: SIDES,
    sayNow: (price, { currency }) => `The latest price is ${format.money(price, currency)}`,
  },
  move: {
    title: 'Big move',
    icon: 'pulse',
    screen: '/markets',
    label: 'Change in 24 hours',
    unfinished: 'Bitcoin makes a big move',
    unit: '%',
    directions: [
      { value: 'either', title: 'Either way' },
      { value: 'up', title: 'Up' },
      { value: 'down', title: 'Down' },
    ],
    sayNow: (change) =>
      `It has moved ${format.percent(change, { signed: true })} since this time yesterday`,
  },
  high: {
    title: 'New high',
    icon: 'trophy',
    screen: '/markets',
    about: 'This fires when the price in US dollars passes the highest that it has ever been.',
  },
  fee: {
    title: 'Low fees',
    icon: 'speedometer',
    screen: '/fees',
    label: 'Fee rate',
    unfinished: 'Fees are low',
    unit: 'sat/vB',
    about:
      'Sending bitcoin costs less when the network is quiet. This is the rate to confirm in about half an hour.',
    sayNow: (rate) => `The going rate is ${format.number(rate, { maxDecimals: 2 })} sat/vB`,
  },
  sentiment: {
    title: 'Sentiment',
    icon: 'thermometer',
    screen: '/sentiment',
    about: 'Sentiment describes the market’s mood, and changes once a day.',
    sayNow: (score) => `The latest is ${bandOf(score)}, at ${score}`,
  },
  rsi: {
    title: 'RSI',
    icon: 'analytics',
    screen: '/markets',
    label: 'Daily RSI',
    unfinished: 'Daily RSI reaches my level',
    directions: SIDES,
    about:
      'RSI runs from 0 to 100. Traders call a reading over 70 overbought, and one under 30 oversold.',
    sayNow: (rsi) => `The latest is ${format.number(rsi, { decimals: 1 })}`,
  },
};

/** Opens the form with any part of an alert filled in, such as `{ kind: 'price', price: 62000 }`. */
export const proposeAlert = ({ restHours, ...alert } = {}) =>
  router.navigate({
    pathname: '/alerts/new',
    params: { ...alert, ...(restHours && { restHours }) },
  });
