import { isBitcoin, isMoney } from '../assets.js';
import { unitOf } from '../numbers.js';
import { skip, skipKind } from '../skips.js';
import { tradeType } from './words.js';

/** Newer files give each unit a column; older ones write it in the cell. */
export const bitstamp = {
  name: 'Bitstamp',
  needs: ['date', 'kind', 'side', 'btc', 'value'],
  columns: {
    date: 'datetime',
    kind: 'type',
    side: ['subtype', 'sub type'],
    btc: 'amount',
    asset: 'amount currency',
    value: 'value',
    currency: 'value currency',
    price: 'rate',
    priceCurrency: 'rate currency',
    fee: 'fee',
    feeAsset: 'fee currency',
  },
  read({ kind, side, btc, value, price, fee, feeAsset, ...row }) {
    const inBtc = isBitcoin(row.asset || unitOf(btc));
    const currency = row.currency || row.priceCurrency || unitOf(value || price);
    const type = /^market$/i.test(kind) && tradeType(side);
    if (!type) return skipKind(kind, inBtc);
    if (!inBtc) return isBitcoin(currency) ? skip('swap', true) : skip('otherCoin');
    if (currency && !isMoney(currency)) return skip('swap', true);
    return { type, currency, btc, value, price, fees: [{ amount: fee, asset: feeAsset }] };
  },
};
