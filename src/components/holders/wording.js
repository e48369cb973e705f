import { MAX_SUPPLY_BTC } from '@satlight/core/money';

import { format } from '@/utils/format';

export const KINDS = [
  { value: 'country', title: 'Countries' },
  { value: 'company', title: 'Companies' },
];

const LEAST_PERCENT = 0.01;

export const btcText = (btc, options) => `${format.number(btc, options)} BTC`;

/** A share that is small but real is never shown as zero. */
export function shareText(part, whole = MAX_SUPPLY_BTC) {
  const percent = part && (part / whole) * 100;
  if (percent > 0 && percent < LEAST_PERCENT)
    return `<${format.percent(LEAST_PERCENT, { decimals: 2 })}`;
  return format.percent(percent, { decimals: percent > 0 && percent < 1 ? 2 : 1 });
}
