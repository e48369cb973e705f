import Big from 'big.js';

import { median } from './quote.js';

/** One input and two outputs, in native SegWit. */
export const TYPICAL_PAYMENT_VBYTES = 140;

/** Each further native SegWit input takes 68 vB, and each output 31. */
export const paymentVbytes = (inputs = 1, outputs = 2) =>
  TYPICAL_PAYMENT_VBYTES + 68 * (inputs - 1) + 31 * (outputs - 2);

export const networkFeeSats = (vbytes, satsPerVbyte) =>
  Big(vbytes).times(satsPerVbyte).round(0, Big.roundUp).toNumber();

export const typicalFeeSats = (satsPerVbyte) =>
  networkFeeSats(TYPICAL_PAYMENT_VBYTES, satsPerVbyte);

/** From the dearest. `blocks` is how many a payment at that tier expects to wait. */
export const FEE_TIERS = [
  { id: 'fastest', title: 'Fast', blocks: 1, wait: 'About 10 minutes' },
  { id: 'halfHour', title: 'Standard', blocks: 3, wait: 'About 30 minutes' },
  { id: 'hour', title: 'Slow', blocks: 6, wait: 'About an hour' },
  { id: 'economy', title: 'No hurry', blocks: 144, wait: 'Hours, or a day' },
];

// Sources round rates near 1 sat/vB each in their own way, and the difference is a few cents.
const LEAST_TELLING_RATE = 1;
const UNUSUAL_PCT = 75;
const DEAR_FACTOR = 1.5;

/**
 * A rate against evenly spaced `pastRates`. `dearerPct` and `cheaperPct` are the shares of that time
 * that cost more and less. In a month of flat fees a hair's difference is no `verdict`.
 */
export function judgeFee(rate, pastRates) {
  const telling = (satVb) => Math.max(LEAST_TELLING_RATE, satVb);
  const shareThat = (test) => (100 * pastRates.map(telling).filter(test).length) / pastRates.length;
  const usualRate = median(pastRates);
  const dearerPct = shareThat((past) => past > telling(rate));
  const cheaperPct = shareThat((past) => past < telling(rate));

  const isCheap = rate <= LEAST_TELLING_RATE || dearerPct >= UNUSUAL_PCT;
  const isDear = cheaperPct >= UNUSUAL_PCT && rate > telling(usualRate) * DEAR_FACTOR;
  return {
    verdict: isCheap ? 'cheap' : isDear ? 'dear' : 'usual',
    usualRate,
    dearerPct,
    cheaperPct,
  };
}
