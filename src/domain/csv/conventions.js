// How a file writes its figures, as its cells show or the user says.
import { provenMark, readNumber, writtenUnit } from '@satlight/core/numbers';

import { assetCode, isBitcoinUnit, isBlank, isMoney, isNonZero, SHARED_SIGNS } from './cells.js';
import { ImportProblem, quoted, unreadableCell } from './problems.js';

// The network relays no smaller payment.
const DUST_SATS = 294;

const marksIn = (cells) => [...new Set(cells.map(provenMark).filter(Boolean))];

/**
 * The file's `usual` decimal mark, undefined if it shows both, and that of its amounts. Hardly anyone
 * trades 1,250 BTC, so only other amounts or the user can prove that `1.250` means it.
 */
export function settleDecimalMark(drafts, { separator, layout }, { amountMark }) {
  const [mark, rival] = marksIn(
    drafts.flatMap(({ coins, value, total, price, fees }) =>
      [coins, value, total, price, fees.map((fee) => fee.amount)].flat(),
    ),
  );
  const usual = rival ? undefined : (mark ?? (separator === ';' ? ',' : '.'));
  const amounts = drafts.filter(({ unit }) => unit !== 'SATS').flatMap(({ coins }) => coins);
  const unclear = amounts.find(
    (text) => /\d[.,]\d/.test(text) && !provenMark(text) && !text.includes(usual),
  );
  if (amountMark || !unclear || layout.btcOrSats) return { usual, amount: amountMark };
  const [amount, other] = marksIn(amounts);
  if (amount && !other && (unclear.includes(amount) || layout.own)) return { usual, amount };

  const [, whole, written, rest] = /(\d+)([.,])(\d+)/.exec(unclear);
  throw new ImportProblem('decimal mark', `How much bitcoin is ${quoted(unclear)}?`, {
    options: [
      { title: `Between ${whole} and ${Number(whole) + 1} BTC`, answer: { amountMark: written } },
      { title: `${whole}${rest} BTC`, answer: { amountMark: written === '.' ? ',' : '.' } },
    ],
  });
}

/** For a wallet that writes whichever unit its user chose: whole numbers are sats. */
export function settleUnit(drafts, { layout }, mark) {
  if (!layout.btcOrSats) return 'BTC';
  const amounts = drafts.flatMap(({ coins }) => coins).map((text) => readNumber(text, mark)?.abs());
  const areWhole = amounts.every((amount) => !amount || amount.round().eq(amount));
  return areWhole && amounts.some((amount) => amount?.gte(DUST_SATS)) ? 'SATS' : 'BTC';
}

const signOf = (draft, field) =>
  [writtenUnit([draft[field]].flat()[0]), draft.units[field]].filter(
    (sign) => sign && !isBitcoinUnit(sign),
  );

/** The currency that a draft names, or undefined. In a spreadsheet a bare `$` names none. */
export function namedCurrency(draft, layout, answers) {
  if (draft.currency !== '$' && isMoney(draft.currency)) return assetCode(draft.currency);
  const filled = ['value', 'total', 'price'].filter((field) => !isBlank([draft[field]].flat()[0]));
  const signs = [
    ...[draft.currency, draft.against].filter((name) => isMoney(name)),
    ...[...filled, 'price', 'total', 'value'].flatMap((field) => signOf(draft, field)),
    ...draft.fees
      .flatMap(({ amount, asset }) => [writtenUnit(amount), asset])
      .filter((name) => isMoney(name)),
    ...(isBlank(draft.currency) || draft.against || isBitcoinUnit(draft.currency)
      ? []
      : [draft.currency]),
  ];
  const sign = signs.find((each) => each !== '$') ?? (layout.handmade ? undefined : signs[0]);
  if (!sign || isMoney(sign)) return sign && assetCode(sign);

  const codes = SHARED_SIGNS.get(assetCode(sign));
  if (!codes) throw unreadableCell(draft.line, 'currency', sign);
  if (answers.currency) return answers.currency;
  throw new ImportProblem('currency', `Which currency is ${quoted(sign)}?`, {
    options: codes.map((currency) => ({ title: currency, answer: { currency } })),
  });
}

/** The currency of a remark above the header, such as `All amounts in EUR`. */
export function currencyInTitle(text, { index }) {
  const title = text.split('\n', Math.max(index, 0)).join(' ');
  const code = /\b(?:in|[Cc]urrency)\W+([A-Z]{3})\b/.exec(title)?.[1];
  return isMoney(code) ? assetCode(code) : undefined;
}

/** Whether a row has a price to hold against its total, in the same currency. */
export function quotesPrice(draft, currency) {
  const [sign = currency] = signOf(draft, 'price');
  return isNonZero(draft.price) && (!isMoney(sign) || sign === '$' || assetCode(sign) === currency);
}
