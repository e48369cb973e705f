import { isBitcoin } from '../assets.js';
import { isNonZero } from '../numbers.js';
import { skip, skipKind } from '../skips.js';
import { isFinished, tradeType } from './words.js';

export const swanTransfers = {
  name: 'Swan',
  needs: ['date', 'kind', 'btc'],
  columns: {
    date: 'date',
    kind: 'event',
    status: 'status',
    value: ['transaction usd', 'usd'],
    fee: 'fee usd',
    btc: 'unit count',
    asset: 'asset type',
    price: 'btc price',
  },
  read({ kind, status, value, fee, btc, asset = 'BTC', price }) {
    if (tradeType(kind) !== 'buy') return skipKind(kind, isBitcoin(asset) && isNonZero(btc));
    if (!isFinished(status)) return skip('unfinished');
    if (!isBitcoin(asset)) return skip('otherCoin');
    return { type: 'buy', currency: 'USD', btc, value, price, fees: [{ amount: fee }] };
  },
};
