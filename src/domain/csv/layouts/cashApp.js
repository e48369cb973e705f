import { unitOf } from '../numbers.js';
import { skip, skipKind } from '../skips.js';
import { isFinished, tradeType } from './words.js';

export const cashApp = {
  name: 'Cash App',
  needs: ['date', 'kind', 'value', 'btc'],
  columns: {
    date: 'date',
    kind: 'transaction type',
    currency: 'currency',
    value: 'amount',
    fee: 'fee',
    price: 'asset price',
    btc: 'asset amount',
    status: 'status',
  },
  read({ kind, currency, value, fee, price, btc, status }) {
    const action = /^bitcoin (?:recurring )?(.*)$/i.exec(kind)?.[1];
    const type = tradeType(action);
    if (!type) return skipKind(kind, action !== undefined);
    if (!isFinished(status)) return skip('unfinished');
    return {
      type,
      currency: currency || unitOf(value),
      btc,
      value,
      price,
      fees: [{ amount: fee }],
    };
  },
};
