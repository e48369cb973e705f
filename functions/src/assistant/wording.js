import { createFormat } from '@satlight/core/format';

/** Answers are in English, so their numbers are too, whatever the phone's region. */
export const format = createFormat('en-US');

const inUtc = (options) => {
  const formatter = new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
  return (time) => formatter.format(new Date(time));
};

export const dayName = inUtc({ dateStyle: 'long' });
export const monthName = inUtc({ month: 'long', year: 'numeric' });
export const timeName = inUtc({ dateStyle: 'long', timeStyle: 'short' });

export const INTERVAL_NAMES = { '1h': 'hourly', '4h': '4-hour', '1d': 'daily', '1w': 'weekly' };

export const bold = (text) => `**${text}**`;

/** "up 4.2%" or "down 4.2%". */
export const upOrDown = (percent, options) =>
  `${percent < 0 ? 'down' : 'up'} ${format.percent(Math.abs(percent), options)}`;

/** "4.2% above" or "4.2% below". */
export const aboveOrBelow = (percent, options) =>
  `${format.percent(Math.abs(percent), options)} ${percent < 0 ? 'below' : 'above'}`;

/** Three significant digits, for a beginner: 516,340 is "516,000". */
export const roughly = (value) => format.number(Number(value.toPrecision(3)), { maxDecimals: 2 });

/** A whole amount has no cents, and a tiny one keeps its digits unless `options` say otherwise. */
export function moneyText(amount, currency, options) {
  if (options) return format.money(amount, currency, options);
  return Number.isInteger(amount)
    ? format.money(amount, currency, { decimals: 0 })
    : format.price(amount, currency);
}

const MAGNITUDES = { K: 'thousand', M: 'million', B: 'billion', T: 'trillion' };

/** "$1.42T" as "$1.42 trillion", which also reads well aloud. */
export const inWords = (compact) =>
  compact.replace(/[KMBT]$/, (letter) => ` ${MAGNITUDES[letter]}`);

export const exactly = (value) => format.number(value, { maxDecimals: 8 });

export const percentText = (percent) => `${format.number(percent, { maxDecimals: 1 })}%`;

export const moveName = (percent) => (percent < 0 ? 'fall' : 'rise');

/** "on 12 March 2020 (the Covid crash)", "in March 2020" or "in 2020". */
export function periodName({ size, from, to, name }) {
  if (size === 'day') return `on ${dayName(from)}${name ? ` (${name})` : ''}`;
  if (size === 'span' || size === 'range') return `from ${dayName(from)} to ${dayName(to)}`;
  return `in ${size === 'month' ? monthName(from) : from.slice(0, 4)}`;
}
