import { quoteOfPair } from '../assets.js';
import { isNonZero } from '../numbers.js';
import { skipKind, skipPair } from '../skips.js';
import { tradeType } from './words.js';

export const gemini = {
  name: 'Gemini',
  needs: ['date', 'kind', 'pair', 'btc'],
  columns: {
    date: 'date',
    time: 'time (utc)',
    kind: 'type',
    pair: 'symbol',
    btc: 'btc amount btc',
    btcFee: 'fee (btc) btc',
  },
  read({ kind, pair, btc, btcFee, cell }) {
    const type = tradeType(kind);
    if (!type) return skipKind(kind, isNonZero(btc));

    const currency = quoteOfPair(pair);
    const value = cell(`${currency} amount ${currency}`);
    const fees = [
      { amount: cell(`fee (${currency}) ${currency}`) },
      { amount: btcFee, asset: 'BTC' },
    ];
    return skipPair(pair) ?? { type, currency, btc, value, fees };
  },
};
