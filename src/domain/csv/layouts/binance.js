import { quoteOfPair } from '../assets.js';
import { skipKind, skipPair } from '../skips.js';
import { tradeType } from './words.js';

function readFill({ pair, side, btc, value, price, fee, feeAsset }) {
  const type = tradeType(side);
  if (!type) return skipKind(side);
  const fees = [{ amount: fee, asset: feeAsset }];
  return skipPair(pair) ?? { type, currency: quoteOfPair(pair), btc, value, price, fees };
}

export const binance = {
  name: 'Binance',
  needs: ['date', 'pair', 'side', 'btc', 'value'],
  columns: {
    date: [/^date ?\(utc\)$/, 'time'],
    pair: 'pair',
    side: 'side',
    price: 'price',
    btc: 'executed',
    value: 'amount',
    fee: 'fee',
  },
  // Here `25-08-21` starts with the year.
  read: (row) => ({ ...readFill(row), date: row.date.replace(/^\d\d-\d\d-\d\d(?!\d)/, '20$&') }),
};

export const binanceOld = {
  name: 'Binance',
  needs: ['date', 'pair', 'side', 'btc', 'value'],
  columns: {
    date: /^date ?\(utc\)$/,
    pair: 'market',
    side: 'type',
    price: 'price',
    btc: 'amount',
    value: 'total',
    fee: 'fee',
    feeAsset: 'fee coin',
  },
  read: readFill,
};
