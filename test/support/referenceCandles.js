import { readReferenceCsv } from './reference.js';

export const readReferenceCandles = (interval) =>
  readReferenceCsv('data', `btc-usd-${interval}.csv`).map(({ t, o, h, l, c, v }) => ({
    t: Date.parse(t),
    o: Number(o),
    h: Number(h),
    l: Number(l),
    c: Number(c),
    v: Number(v),
  }));
