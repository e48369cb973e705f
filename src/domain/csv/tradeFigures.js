import { MONEY_DECIMALS } from '@satlight/core/exact';
import { readNumber } from '@satlight/core/numbers';
import { SATS_PER_BTC } from '@satlight/core/money';
import Big from 'big.js';

import { assetCode, isBitcoinUnit } from './assets.js';
import { problemAt, unreadableCell } from './ImportProblem.js';
import { isBlank, unitOf } from './numbers.js';

const ZERO = Big(0);
const BTC_PER_SAT = Big(1).div(SATS_PER_BTC);

const sum = (amounts) => amounts.reduce((total, amount) => total.plus(amount), ZERO);
const toMoney = (amount) => amount.round(MONEY_DECIMALS, Big.roundHalfUp).toNumber();

/** The cells whose numbers show the file's decimal mark. */
export const numberCellsOf = ({ btc, value, price, fees }) =>
  [btc, value, price, ...fees.map((fee) => fee.amount)].flat();

/** A trade's fees, summed by what they were paid in. */
function feesOf({ fees, currency }, read) {
  const totals = { money: ZERO, btc: ZERO, other: ZERO };
  for (const { amount, asset } of fees.filter((fee) => !isBlank(fee.amount))) {
    const code = unitOf(amount) || assetCode(asset) || currency;
    const size = read('fee', amount).abs();
    // Many currencies are written with a bare `$`.
    if (code === currency || amount.includes('$')) totals.money = totals.money.plus(size);
    else if (code === 'BTC') totals.btc = totals.btc.plus(size);
    else if (code === 'SATS') totals.btc = totals.btc.plus(size.times(BTC_PER_SAT));
    else totals.other = totals.other.plus(size);
  }
  return totals;
}

/** Works out a draft's `{ type, sats, price, fee }` exactly. Undefined if it is under one sat. */
export function tradeFigures(draft, decimalMark) {
  function read(field, text) {
    const number = readNumber(text, decimalMark);
    if (!number) throw unreadableCell(draft.line, field, text);
    return number;
  }
  const readAll = (field, texts) => sum([texts].flat().map((text) => read(field, text)));

  const { amountUnit = 'BTC' } = draft;
  if (!isBitcoinUnit(amountUnit)) throw problemAt(draft.line, 'the amount is not in BTC or sats');

  const signedAmount = readAll('amount', draft.btc);
  const type = draft.type ?? (signedAmount.lt(0) ? 'sell' : 'buy');
  const traded = signedAmount.abs().times(amountUnit === 'SATS' ? BTC_PER_SAT : 1);
  const toSats = (btc) => btc.times(SATS_PER_BTC).round(0, Big.roundHalfUp).toNumber();
  if (toSats(traded) === 0) return undefined;

  const fees = feesOf(draft, read);
  const afterFee = (amount, fee) => (type === 'buy' ? amount.minus(fee) : amount.plus(fee));

  const values = [draft.value].flat().filter((text) => !isBlank(text));
  const price =
    values.length > 0
      ? afterFee(readAll('total', values).abs(), draft.feeInValue ? fees.money : ZERO).div(traded)
      : read('price', draft.price).abs();
  const sats = toSats(afterFee(traded, fees.btc));
  if (price.lt(0) || sats <= 0) throw problemAt(draft.line, 'the fee is larger than the trade');

  return {
    type,
    sats,
    price: toMoney(price),
    fee: toMoney(fees.money.plus(fees.btc.times(price))),
    feeLeftOut: fees.other.gt(0),
  };
}
