import { isBlank, isNonZero } from '../numbers.js';
import { skip, skipKind } from '../skips.js';
import { isFinished, tradeType } from './words.js';

export const strike = {
  name: 'Strike',
  needs: ['date', 'kind', 'value', 'btc'],
  columns: {
    date: ['date & time (utc)', 'time (utc)'],
    kind: 'transaction type',
    status: 'status',
    value: /^amount (?!btc)(\w{3,4})$/,
    fee: /^fee (?!btc)(\w{3,4})$/,
    btc: 'amount btc',
    btcFee: 'fee btc',
    price: ['btc price', 'exchange rate'],
    note: 'note',
  },
  read({ kind, status, value, fee, btc, btcFee, price, units }) {
    const type = tradeType(kind);
    if (!isFinished(status)) return skip('unfinished');
    if (!type) return skipKind(kind, isNonZero(btc));
    // A target order has one row when it is placed, with no BTC, and one when it fills, with no money.
    if (isBlank(btc)) return skip('unfinished');

    const fees = [
      { amount: fee, asset: units.fee },
      { amount: btcFee, asset: 'BTC' },
    ];
    const paid = /^[-0.,]+$/.test(value) ? '' : value;
    return { type, currency: units.value, btc, value: paid, price, fees, feeInValue: true };
  },
};
