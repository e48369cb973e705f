import { MAX_TRANSACTIONS } from '../ledger/transaction.js';
import {
  assetCode,
  assetsOf,
  isBitcoinUnit,
  isBlank,
  isMoney,
  isNegative,
  isNonZero,
  unitOf,
} from './cells.js';
import { areSerials, eitherWayDate, looksLikeDate } from './dates.js';
import { ImportProblem, problemAt, unreadableCell } from './problems.js';
import { forEachRow } from './table.js';
import { askAboutKind, MEANINGS, wordReader } from './words.js';

const SKIP_REASONS = {
  otherAsset: 'Cash and other assets',
  internal: 'Moves inside one account',
  unfinished: 'Orders that did not finish',
  margin: 'Trades with borrowed money',
  repeated: 'Listed twice in the file',
  dust: 'Less than one sat',
  heading: 'Headings and totals',
};

const LINES_NAMED = 8;
const ROWS_TO_SHOW_A_DATE = 200;

export const linesText = (lines) =>
  `${lines.length === 1 ? 'Line' : 'Lines'} ${lines.slice(0, LINES_NAMED).join(', ')}${lines.length > LINES_NAMED ? '…' : ''}`;

/** Counts skipped rows by reason, and keeps only the first lines of each. */
export function addSkip(skips, reason, line, count) {
  const label = SKIP_REASONS[reason];
  if (!skips.some((skip) => skip.label === label)) skips.push({ label, count: 0, lines: [] });
  const skip = skips.find((each) => each.label === label);
  skip.count += count;
  if (skip.lines.length <= LINES_NAMED) skip.lines.push(line);
}

const OPPOSITE = { in: 'out', out: 'in' };
const wayOf = (amount) => (isNegative(amount) ? 'out' : 'in');

// Each of the three shapes of file gives a row's bitcoin side, or nothing if it has none: the cells
// that add up to its `coins`, perhaps the `way` that they went, and what they were traded `against`.

/** One amount of one asset, or of the first of a pair. */
function oneAmount(row, { handmade }, meaning) {
  const { amount = '', pair, asset, units } = row;
  const coins = [amount].flat();
  const writtenIn = unitOf(coins[0]);
  const mayNameCoin =
    handmade && !units.amount && /\d ?[A-Z]{3,5}$/.test(coins[0]) && !isMoney(writtenIn);
  const named = pair || asset || (mayNameCoin && writtenIn);
  if (!named && (pair ?? asset) === '' && isNonZero(coins[0]))
    throw unreadableCell(row.line, 'coin', '');
  const [base, quote] = named ? assetsOf(named) : ['BTC'];

  if (quote === 'BTC')
    return {
      coins: [row.value || row.total],
      way: OPPOSITE[MEANINGS[meaning]?.usual],
      against: base,
      feeUnit: 'BTC',
      row: { price: '', value: '', total: '' },
    };
  if (base !== 'BTC' && /(btc|xbt).*[^\w ./:()-]|[^\w ./:()-].*(btc|xbt)/is.test(named))
    throw unreadableCell(row.line, 'coin', named);
  // On an exchange, SATS is the name of a token.
  if (base !== 'BTC' && !(handmade && base === 'SATS')) return undefined;
  const unit = writtenIn || (base === 'SATS' && base) || assetCode(units.amount);
  const paidIn = assetCode(row.currency);
  const isSwap = /^[A-Z]{3,5}$/.test(paidIn) && !isMoney(paidIn) && paidIn !== 'BTC';
  return { coins, unit, against: isSwap ? paidIn : quote };
}

/** What was sent and what was received. */
function twoSides(row, { signed }) {
  const [sent, received] = ['sent', 'received'].map((side) => {
    const [amount, named] = [row[side], row[`${side}Asset`]];
    const isZero = !isBlank(amount) && !isNonZero(amount);
    return { amount, asset: isZero ? '' : isBlank(named) ? unitOf(amount) : assetCode(named) };
  });
  const [coin, other] = isBitcoinUnit(sent.asset) ? [sent, received] : [received, sent];
  if (!isBitcoinUnit(coin.asset)) return undefined;
  if (isBitcoinUnit(other.asset))
    return { coins: [received.amount], unit: other.asset, left: sent.amount, way: 'out' };

  const side = coin === sent ? 'out' : 'in';
  return {
    coins: [coin.amount],
    unit: coin.asset,
    way: signed && !(other.asset && coin === sent) ? wayOf(coin.amount) : side,
    against: other.asset,
    row: isMoney(other.asset) && { value: other.amount, currency: other.asset },
  };
}

/** Rows that each change the balance of one asset, and are one trade together. */
function entries(rows) {
  const assetOf = (row) => assetCode(row.asset);
  const amountsOf = (asset) =>
    rows
      .filter((row) => assetOf(row) === asset && (isBlank(row.amount) || isNonZero(row.amount)))
      .map((row) => row.amount);
  const coins = amountsOf('BTC');
  if (coins.length === 0) return undefined;

  const others = [...new Set(rows.map(assetOf))].filter(
    (asset) => asset !== 'BTC' && amountsOf(asset).length > 0,
  );
  // Where several assets changed at once, nothing says which of them paid for the bitcoin.
  const [against] = others.length === 1 ? others : [];
  const { value, units } = rows.find((row) => assetOf(row) === 'BTC');
  const money = isMoney(against)
    ? { value: amountsOf(against), currency: against }
    : { value, units };
  return { coins, against, meaning: isMoney(against) ? 'trade' : 'swap', row: money };
}

const paidInBitcoin = ({ amount, asset }) =>
  isNonZero(amount) && isBitcoinUnit(unitOf(amount) || asset);

/** The reason to skip some rows, or the draft of their transaction, whose figures are still text. */
function draftOf(rows, layout, words) {
  const [first] = rows;
  const hasDigits = /\d/.test([first.date, first.amount, first.sent, first.received].join());
  if (first.isHeading || !hasDigits || (first.date === '' && first.kind === '')) return 'heading';
  const worded =
    (first.tag && words.meaningOf(first.tag)) ||
    (first.kind === undefined ? undefined : words.meaningOf(first.kind));
  const isTwoSided = first.sent !== undefined;
  const side = first.group
    ? entries(rows)
    : (isTwoSided ? twoSides : oneAmount)(first, layout, worded);
  const fees = rows.flatMap((row) => row.fees);

  // A list with no types is one of trades, in which a negative amount is a sell.
  const isPlainList = layout.handmade && !isTwoSided && first.kind === undefined;
  const isTrade = ['buy', 'sell'].includes(worded);
  const hasMoney = ![first.price, first.value, first.total].every(isBlank);
  const movesCoins =
    side && (isTwoSided || side.coins.some(isNonZero) || isTrade || (isPlainList && hasMoney));
  if (!movesCoins && !fees.some(paidInBitcoin)) return 'otherAsset';
  if (!words.isFinished(first.status)) return 'unfinished';
  if (worded === 'internal' || worded === 'margin') return worded;
  if (first.overflows)
    throw problemAt(
      first.line,
      'there are more cells than columns, as when a comma is not in quotes',
    );

  const draft = Object.assign(first, side?.row, { rowCount: rows.length, fees, cell: undefined });
  if (!movesCoins) return Object.assign(draft, { coins: [], meaning: 'fee', way: 'out' });

  const bySign = layout.signed || isPlainList || side.coins.some(isNegative);
  const way = side.way ?? (bySign && !isTrade ? undefined : MEANINGS[worded]?.usual);
  if (!way && !bySign) throw askAboutKind(first.kind ?? '');
  return Object.assign(draft, side, {
    way,
    meaning: side.meaning ?? meaningOf(side, isPlainList ? 'trade' : worded, isTwoSided),
  });
}

/** What a row's figures show wins over its word for itself. */
function meaningOf({ against, left }, worded, isTwoSided) {
  if (left) return 'transfer';
  const isExchange = isTwoSided || /^(trade|buy|sell|swap)/.test(worded);
  if (against && isExchange) return isMoney(against) ? 'trade' : 'swap';
  return worded ?? 'deposit';
}

/** Some files time the two halves of a trade a second apart, which leaves each in a group alone. */
function joinLoneHalves(groups) {
  const joined = [];
  for (const rows of groups) {
    const last = joined.at(-1);
    const areHalves =
      rows.length === 1 &&
      last?.length === 1 &&
      last[0].kind === rows[0].kind &&
      last[0].date.slice(0, -5) === rows[0].date.slice(0, -5) &&
      wayOf(last[0].amount) !== wayOf(rows[0].amount);
    if (areHalves) last.push(rows[0]);
    else joined.push(rows);
  }
  return joined;
}

/**
 * Sorts a file's rows into `skips` and `drafts`. Every row's date, a skipped one's too, may show
 * whether the day or the month is first, so `eitherWayDates` has all that leave it open.
 */
export function readDrafts(text, header, answeredWords) {
  const { layout } = header;
  const words = wordReader(layout, answeredWords);
  const [drafts, skips, eitherWayDates, groups] = [[], [], new Set(), new Map()];
  let undated = 0;

  function sort(rows) {
    const outcome = draftOf(rows, layout, words);
    if (typeof outcome === 'string') addSkip(skips, outcome, rows[0].line, rows.length);
    else if (drafts.push(outcome) > MAX_TRANSACTIONS) {
      throw new ImportProblem(
        'too many trades',
        'The file has more than the 15,000 transactions that Satlight can keep.',
      );
    }
  }

  forEachRow(text, header, (row) => {
    if (undated >= 0)
      undated = looksLikeDate(row.date) || areSerials([row.date]) ? -1 : undated + 1;
    if (undated > ROWS_TO_SHOW_A_DATE)
      throw new ImportProblem(
        'missing date',
        'None of the first 200 rows has a date. Is this the right file?',
      );

    if (eitherWayDate(row.date)) eitherWayDates.add(eitherWayDate(row.date));
    if (row.isHeading) return sort([row]);
    for (const [field, value] of Object.entries(layout.implied ?? {})) row[field] ||= value;
    Object.assign(row, layout.amend?.(row));
    if (!row.group) return sort([row]);
    if (!groups.has(row.group)) groups.set(row.group, []);
    return groups.get(row.group).push(row);
  });
  joinLoneHalves(groups.values()).forEach(sort);

  return { drafts, skips, eitherWayDates };
}
