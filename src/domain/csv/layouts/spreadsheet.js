import { assetCode, isBitcoin, isBitcoinUnit, isMoney, quoteOfPair } from '../assets.js';
import { isBlank, isNonZero, unitOf } from '../numbers.js';
import { skip, skipKind } from '../skips.js';
import { tradeType } from './words.js';

/** Matches one of `names`, alone or followed by a unit that `allows`, bracketed or not. */
function withUnit(names, allows) {
  const pattern = new RegExp(
    String.raw`^(?:${names})(?: ?[([](.+?)(?:/btc)?[)\]]| (?:in )?(\S+))?$`,
  );
  return (name) => {
    const match = pattern.exec(name);
    const unit = match?.[1] ?? match?.[2] ?? '';
    return match && (!unit || allows(unit)) ? unit : undefined;
  };
}

function namesOtherCoin(amount) {
  const ticker = /\d ?([A-Z]{3,5})$/.exec(amount)?.[1];
  return ticker !== undefined && !isBitcoinUnit(ticker) && !isMoney(ticker);
}

const NEEDED = { date: ['date'], amount: ['btc'], price: ['price', 'total'] };

export const missingFrom = (columns) =>
  Object.keys(NEEDED).filter((name) => !NEEDED[name].some((field) => columns.has(field)));

export const spreadsheet = {
  name: 'Spreadsheet',
  columns: {
    date: /^(?:date|trade date|timestamp)(?: ?\(.*\)| utc)?$/,
    time: /^time(?: ?\(.*\)| utc)?$/,
    // Beside a column that is plainly the coins, a bare Amount is usually the money.
    btc: [
      /^(btc|sats|satoshis)(?: amount)?$/,
      withUnit('btc amount|btc|quantity', isBitcoinUnit),
      /^amount ?[([]?(btc|sats)[)\]]?$/,
      withUnit('amount', isBitcoinUnit),
    ],
    price: withUnit('price per btc|btc price|price|rate', isMoney),
    total: withUnit('total|paid|spent', isMoney),
    fee: withUnit('fees?', (unit) => !/^(currency|coin|asset|rate|type)$/.test(unit)),
    feeAsset: /^fee (?:currency|coin|asset)$/,
    kind: ['side', 'type', 'action', 'transaction type', 'buy/sell'],
    currency: 'currency',
    asset: ['asset', 'coin', 'symbol', 'pair'],
    note: ['note', 'notes'],
  },
  read({ btc, price, total, fee, feeAsset, kind, currency, asset, units }) {
    const quote = quoteOfPair(asset);
    const inBtc = !namesOtherCoin(btc) && (!asset || isBitcoin(asset) || quote !== undefined);
    const type = tradeType(kind);
    if (kind !== undefined && !type) return skipKind(kind, inBtc && isNonZero(btc));
    if (!inBtc) return skip('otherCoin');
    if (!type && [btc, price, total].every(isBlank)) return skip('other');

    const [money, moneyUnit] = isBlank(total) ? [price, units.price] : [total, units.total];
    const named = (isBitcoin(currency) ? '' : currency) || quote;
    if (named && !isMoney(named)) return skip('swap', true);

    const inHeader = [moneyUnit, units.price, units.total, units.fee].find(isMoney);
    const inCells = unitOf(money) || [price, fee].map(unitOf).find(isMoney);
    return {
      type,
      currency: named || inHeader || inCells || 'USD',
      btc,
      amountUnit: assetCode([unitOf(btc), units.btc].find(isBitcoinUnit) ?? (unitOf(btc) || 'BTC')),
      value: total,
      price,
      fees: [{ amount: fee, asset: feeAsset || units.fee }],
      feeInValue: true,
    };
  },
};
