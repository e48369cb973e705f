import { assetCode, isBitcoin, isMoney, quoteOfPair } from '../assets.js';
import { isNonZero } from '../numbers.js';
import { skip, skipKind, skipPair } from '../skips.js';
import { tradeType } from './words.js';

export const krakenTrades = {
  name: 'Kraken',
  needs: ['date', 'pair', 'kind', 'btc'],
  columns: {
    date: 'time',
    pair: 'pair',
    kind: 'type',
    btc: 'vol',
    value: 'cost',
    price: 'price',
    fee: 'fee',
  },
  read({ pair, kind, btc, value, price, fee }) {
    const type = tradeType(kind);
    if (!type) return skipKind(kind);
    return (
      skipPair(pair) ?? {
        type,
        currency: quoteOfPair(pair),
        btc,
        value,
        price,
        fees: [{ amount: fee }],
      }
    );
  },
};

const isTradeRow = ({ id, kind }) => id !== '' && /^(trade|spend|receive)$/i.test(kind);

// An ending such as `EUR.HOLD` or `XBT.F` names a wallet, not another asset.
const assetOf = (row) => assetCode(row.asset.split('.')[0]);

export const krakenLedgers = {
  name: 'Kraken',
  needs: ['date', 'reference', 'kind', 'asset', 'amount'],
  columns: {
    id: 'txid',
    reference: 'refid',
    date: 'time',
    kind: 'type',
    asset: 'asset',
    amount: 'amount',
    fee: 'fee',
  },
  tradeKey: (row) => isTradeRow(row) && row.reference,
  read(first, rows) {
    if (first.id === '') return skip('unfinished');
    if (!isTradeRow(first)) return skipKind(first.kind, isBitcoin(assetOf(first)));
    if (!rows.map(assetOf).includes('BTC')) return skip('otherCoin');

    const traded = rows.filter((row) => isNonZero(row.amount) || isMoney(assetOf(row)));
    const [currency, ...others] = new Set(traded.map(assetOf).filter((asset) => asset !== 'BTC'));
    if (!currency) return skip('unfinished', true);
    if (!isMoney(currency) || others.length > 0) return skip('swap', true);

    const amountsOf = (asset) =>
      rows.filter((row) => assetOf(row) === asset).map((row) => row.amount);
    return {
      currency,
      btc: amountsOf('BTC'),
      value: amountsOf(currency),
      fees: rows.map((row) => ({ amount: row.fee, asset: assetOf(row) })),
    };
  },
};
