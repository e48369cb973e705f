import { format } from '@/utils/format';

/** A signed percentage of any size: "+4.2%", "+1,250%", "+652K%". `short` drops a ".0". */
export function returnText(percent, { short } = {}) {
  if (percent >= 10_000) return `${format.compact(percent, { signed: true })}%`;
  const whole = percent >= 1000 || (short && Math.round(percent * 10) % 10 === 0);
  return format.percent(percent, { signed: true, decimals: whole ? 0 : 1 });
}

/** A return that reads 0.0% has no colour. */
export function returnTone(percent) {
  if (Math.abs(percent) < 0.05) return undefined;
  return percent < 0 ? 'down' : 'up';
}

export const currencyName = (currency) => (currency === 'USD' ? 'US dollars' : currency);

export const multipleText = (growth) => `${format.compact(growth)}×`;

export const hashRateText = (exahashes) =>
  `${format.number(exahashes, { maxDecimals: exahashes < 10 ? 2 : 0 })} EH/s`;
