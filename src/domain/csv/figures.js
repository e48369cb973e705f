import { MONEY_DECIMALS } from '@satlight/core/exact';
import { SATS_PER_BTC } from '@satlight/core/money';
import { readNumber } from '@satlight/core/numbers';
import Big from 'big.js';

import { isSwap, isTrade } from '../ledger/transaction.js';
import { assetCode, isBitcoinUnit, isBlank, isNonZero, SHARED_SIGNS, unitOf } from './cells.js';
import { ImportProblem, problemAt, unreadableCell } from './problems.js';
import { MEANINGS } from './words.js';

const ZERO = Big(0);
const BTC_IN = { BTC: Big(1), SATS: Big(1).div(SATS_PER_BTC) };

// A spread, or a fee that the file does not list, parts price × amount from the total by less.
const AGREE_WITHIN = { share: 0.1, rounding: 0.01 };

const sum = (amounts) => amounts.reduce((total, amount) => total.plus(amount), ZERO);
const toMoney = (amount) => amount.round(MONEY_DECIMALS, Big.roundHalfUp).toNumber();
const toSats = (btc) => btc.times(SATS_PER_BTC).round(0, Big.roundHalfUp).toNumber();
const filled = (cells) => [cells].flat().filter((text) => !isBlank(text));

/** A draft's fees, summed by what they were paid in. `usual` is that of a fee that names nothing. */
function feesOf({ fees, against }, currency, usual, read) {
  const totals = { money: ZERO, btc: ZERO, others: [] };
  for (const { amount, asset } of fees.filter((fee) => !isBlank(fee.amount))) {
    const code = unitOf(amount) || (isBlank(asset) ? usual : assetCode(asset));
    const size = read('fee', amount).abs();
    // Many currencies are written with a bare `$`.
    if (code === currency || amount.includes('$') || SHARED_SIGNS.has(code))
      totals.money = totals.money.plus(size);
    else if (isBitcoinUnit(code)) totals.btc = totals.btc.plus(size.times(BTC_IN[code]));
    // One in a swap's other coin changes neither the BTC nor what it was worth.
    else if (code !== against && size.gt(0)) totals.others.push(`${size.toFixed()} ${code}`);
  }
  return totals;
}

/**
 * A buy, sell or swap. Its price is the money traded ÷ the BTC traded, since a quoted one can leave
 * out the spread. A fee in BTC changes the amount, and is valued at that price.
 */
function exchanged({ draft, layout, kind, way, written, fees, read }) {
  const afterFee = (amount, fee) => (way === 'in' ? amount.minus(fee) : amount.plus(fee));
  const traded = layout.btcAfterFee?.includes(way) ? afterFee(written, fees.btc.neg()) : written;
  const isTotal = filled(draft.value).length === 0;
  const money = filled(isTotal ? draft.total : draft.value);
  const needsPrice = isTrade(kind) && !layout.own;
  if (money.length === 0 && isBlank(draft.price) && !needsPrice) {
    const feeSats = way === 'out' ? toSats(fees.btc) : 0;
    const sats = toSats(afterFee(traded, fees.btc)) - feeSats;
    return { sats, feeSats, price: null, fee: 0 };
  }

  if ([draft.price, draft.value, draft.total].every((cell) => cell === undefined))
    throw new ImportProblem(
      'missing price',
      'Check the file’s columns: missing price. Its buys and sells need a Price or a Total.',
    );

  const hasFeeInIt = isTotal || layout.moneyAfterFee?.includes(way);
  const stated = read('total', money).abs();
  const value = afterFee(stated, hasFeeInIt ? fees.money : ZERO);
  const price = money.length > 0 ? value.div(traded) : read('price', draft.price ?? '').abs();
  const sats = toSats(afterFee(traded, fees.btc));
  if (price.lt(0) || sats <= 0) throw problemAt(draft.line, 'the fee is larger than the trade');

  const quoted = money.length > 0 && draft.quotesPrice && read('price', draft.price).abs();
  const leeway = value.times(AGREE_WITHIN.share).plus(fees.money).plus(AGREE_WITHIN.rounding);
  const quoteMisses = (amount, by) => quoted.times(traded).minus(amount).abs().gt(by);
  const disagrees = quoted && quoteMisses(value, leeway);
  // The price may be the total ÷ the coins, or the total may be the price × the coins.
  const isUnclear = layout.handmade && isTotal && quoted && fees.money.gt(AGREE_WITHIN.rounding);
  return {
    sats,
    mayLackFee: isUnclear && !quoteMisses(stated, AGREE_WITHIN.rounding),
    price: toMoney(price),
    fee: toMoney(fees.money.plus(fees.btc.times(price))),
    quotedPrice: disagrees ? toMoney(quoted) : undefined,
  };
}

/** Any other movement. A wallet's amounts, and some services', already have the fee in them. */
function moved({ draft, layout, way, written, fees, read }) {
  const isAfterFee = layout.btcAfterFee?.includes(way);
  // A withdrawal that comes back brings its fee back too.
  const feeIn = layout.signed && draft.meaning === 'withdrawal' ? fees.btc.neg() : fees.btc;
  const [lessIn, lessOut] = isAfterFee ? [ZERO, fees.btc] : [feeIn, ZERO];
  const sats = toSats(written.minus(way === 'in' ? lessIn : lessOut));
  const lost = draft.left
    ? toSats(read('amount', draft.left).abs().times(BTC_IN[draft.unit])) - sats
    : 0;
  const feeSats = way === 'out' ? Math.max(toSats(fees.btc), lost) : 0;
  if (sats < 0) throw problemAt(draft.line, 'the fee is larger than the amount');
  if (sats === 0) return { type: 'fee', half: null, sats: feeSats, price: null, fee: 0 };

  // Services write 0 for a value that they do not know. People mean it.
  const worth = [draft.value, draft.total].find(isNonZero);
  const isPriced = layout.own || layout.handmade ? !isBlank(draft.price) : isNonZero(draft.price);
  const price = isPriced ? read('price', draft.price) : worth && read('total', worth).div(written);
  return {
    sats,
    feeSats,
    price: price ? toMoney(price.abs()) : null,
    fee: 0,
  };
}

/**
 * Works out a draft's type and figures exactly, or undefined if it moves less than one sat.
 * `quotedPrice` is the row's own price where its total disagrees with that.
 */
export function figuresOf(draft, { layout, decimalMark, usualUnit, currency }) {
  const read = (field, cells) =>
    sum(
      [cells].flat().map((text) => {
        const number = readNumber(text, decimalMark[field] ?? decimalMark.usual);
        if (!number) throw unreadableCell(draft.line, field, text);
        return number;
      }),
    );

  const unit = draft.unit || usualUnit;
  if (!isBitcoinUnit(unit)) throw problemAt(draft.line, 'the amount is not in BTC or sats');
  const signed = read('amount', draft.coins).times(BTC_IN[unit]);
  const way = draft.way ?? (signed.gt(0) ? 'in' : 'out');
  const kind = MEANINGS[draft.meaning][way];
  const isExchange = isTrade(kind) || isSwap(kind);
  if (isExchange && toSats(signed) === 0) return undefined;

  // A bare fee on a service's withdrawal is in the coin. In a spreadsheet it is money, as on trades.
  const feeUnit = draft.feeUnit ?? (isExchange || layout.handmade ? currency : unit);
  const fees = feesOf(draft, currency, feeUnit, read);
  if (layout.kind === 'wallet' && !isExchange && fees.money.gt(0))
    throw problemAt(draft.line, 'the network fee is not in BTC or sats');
  const row = { draft, layout, kind, way, written: signed.abs(), fees, read };
  const figures = Object.assign({}, kind, isExchange ? exchanged(row) : moved(row));
  const inMoney =
    figures.fee === 0 && toMoney(fees.money) > 0 ? [`${fees.money.toFixed()} ${currency}`] : [];
  figures.feeLeftOut = [...inMoney, ...fees.others].join(', ');
  return figures.sats > 0 ? figures : undefined;
}
