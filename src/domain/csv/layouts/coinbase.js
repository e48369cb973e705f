import { isBitcoin, isMoney } from '../assets.js';
import { unitOf } from '../numbers.js';
import { skip, skipKind } from '../skips.js';
import { tradeType } from './words.js';

export const coinbase = {
  name: 'Coinbase',
  needs: ['date', 'kind', 'asset', 'btc'],
  columns: {
    date: 'timestamp',
    kind: 'transaction type',
    asset: 'asset',
    btc: 'quantity transacted',
    currency: /^(?:spot )?price currency$/,
    price: /^(?:(\w{3}) )?(?:spot )?price at transaction$/,
    value: /^(?:(\w{3}) )?subtotal$/,
    fee: /^(?:(\w{3}) )?fees(?: and\/or spread)?$/,
    summary: 'notes',
  },
  read({ kind, asset, btc, currency, price, value, fee, summary = '', units }) {
    const type = tradeType(kind.replace(/^advanced? trade /i, ''));
    const paidInBtc = /(-|to [\d.,]+ )BTC\b/i.test(summary);
    if (!type) return skipKind(kind, isBitcoin(asset) || paidInBtc);
    if (!isBitcoin(asset)) return paidInBtc ? skip('swap', true) : skip('otherCoin');

    // A swap is valued in dollars like any trade. Only its note names the pair.
    const quote = /\bon BTC-(\w+)/i.exec(summary)?.[1];
    if (quote && !isMoney(quote)) return skip('swap', true);

    return {
      type,
      currency: currency || units.value || units.price || unitOf(value),
      btc,
      value,
      price,
      fees: [{ amount: fee }],
    };
  },
};
