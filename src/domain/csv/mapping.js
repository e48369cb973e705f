import { readNumber } from '@satlight/core/numbers';
import { greatest } from 'd3-array';

import {
  assetCode,
  assetsOf,
  isBitcoinUnit,
  isBlank,
  isMoney,
  SHARED_SIGNS,
  unitOf,
} from './cells.js';
import { looksLikeDate, looksLikeTime } from './dates.js';
import { ImportProblem, quoted } from './problems.js';
import { tidy } from './table.js';
import { wordReader } from './words.js';

/** What a spreadsheet's column can hold. */
export const ROLE_TITLES = {
  date: 'Date',
  time: 'Time',
  kind: 'Type, such as buy or sell',
  asset: 'Coin',
  amount: 'Amount of the coin',
  sats: 'Amount in sats',
  price: 'Price per BTC',
  total: 'Total, after the fee',
  value: 'Value, before the fee',
  currency: 'Currency',
  fee: 'Fee',
  feeAsset: 'Currency of the fee',
  status: 'Status',
  place: 'Place',
  note: 'Note',
  sent: 'Amount sent',
  sentAsset: 'Currency sent',
  received: 'Amount received',
  receivedAsset: 'Currency received',
  unused: 'Not used',
};

const fieldOf = (role) => (role === 'sats' ? 'amount' : role);

/** Gives a column a role, which any other column then loses. Only fees can have several. */
export const withRole = (roles, index, role) =>
  roles.map((other, at) => {
    if (at === index) return role;
    return role !== 'fee' && fieldOf(other) === fieldOf(role) ? 'unused' : other;
  });

const oneOf = (names) => new RegExp(`^(?:${names})$`);

// By a column's name once its unit is taken out. The first role that fits decides.
const ROLE_NAMES = Object.entries({
  unused:
    /\b(id|ref|reference|hash|txid|balance|cumulative|running|current|now|today|profit|gain|p&l|p\/l|roi)\b|^(#|no|nr|row|index|year|month|week)$/,
  share: /%|\b(percent|bps)\b|^fee rate$/,
  feeAsset: /^(fees?|commission) (currency|ccy|coin|asset|unit)\b/,
  total:
    /\b(incl\w*|with|after)\b.*\bfees?\b|^(total|(total |amount )?(paid|spent|cost|invested)|(total|net|fiat) amount|gesamt|summe|totaal)$/,
  value:
    /\b(excl\w*|without|before)\b.*\bfees?\b|^(subtotal|(total |fiat )?value|gross|quote amount)$/,
  fee: /\b(fees?|commissions?|charges?|brokerage|frais|comisi[oó]n|commissione|courtage)\b|geb(ü|ue)hr/,
  date: /^(\w+ )?(date|\w*datum|fecha|data)( ?(and |& |\/)?time)?$|^(timestamp|day|when|\w+ed (at|on))$/,
  time: oneOf('time|zeit|uhrzeit|heure|hora'),
  kind: oneOf(
    'side|buy/sell|kauf/verkauf|direction|(transaction |trade )?type|action|operation|typ|art|tipo',
  ),
  status: oneOf('status|state'),
  asset: oneOf(
    '(asset|coin|token)( name| symbol)?|symbol|ticker|pair|market|product|instrument|crypto(currency)?|base( currency| asset)?',
  ),
  currency: oneOf('((fiat|quote|price) )?(currency|ccy|cur)|fiat|währung|devise|moneda|valuta'),
  sentAsset: oneOf('(sent|sell|from|outgoing) (currency|asset)'),
  receivedAsset: oneOf('(received|buy|to|incoming) (currency|asset)'),
  sent: oneOf('(sent|sell|from|outgoing) (amount|quantity)|sell'),
  received: oneOf('(received|buy|to|incoming) (amount|quantity)|buy'),
  amount: oneOf(
    '|((base|filled|executed|asset|coin|crypto) )?(amount|quantity|qty)|units|coins|size|volume|(amount )?(bought|purchased|received)|menge|anzahl|stück(zahl)?|betrag|quantité|montant|cantidad|aantal',
  ),
  price: oneOf(
    '(\\S+ ){0,2}price( per( \\w+)?)?|(exchange )?rate|cost per|kurs|preis|prix|precio|koers',
  ),
  place: oneOf('exchange|wallet|platform|broker|place'),
  note: oneOf('notes?|comments?|memo|description|remarks?|notiz'),
});

const ANOTHER_COIN = /^(ETH|ETHEREUM|SOL|SOLANA|XRP|ADA|DOGE|LTC|BCH|DOT|BNB|LINK|AVAX|XMR)$/;

const isUnit = (word) => isMoney(word) || isBitcoinUnit(word) || SHARED_SIGNS.has(assetCode(word));

/** A name such as `Price (EUR/BTC)` as its `words` and its `unit`. Money wins over bitcoin. */
function splitName(name) {
  const parts = name.split(/[\s()[\]]+|\/(?=btc|\w{3}\b)/).filter(Boolean);
  const units = parts.filter(isUnit);
  const words = parts.filter((part) => !isUnit(part) && !/^(in|utc.*|gmt.*)$/.test(part));
  return { words: words.join(' '), unit: units.find((unit) => !isBitcoinUnit(unit)) ?? units[0] };
}

const roleNamed = (words) => ROLE_NAMES.find(([, names]) => names.test(words))?.[0];

/** The column for a fee that a header names in its own way, if it has exactly one. */
export function renamedFeeColumn(names) {
  const found = names
    .map((name, index) => ({ index, ...splitName(name) }))
    .filter(({ words }) => roleNamed(words) === 'fee');
  return found.length === 1 ? found : undefined;
}

function roleByName({ words, unit, cells }) {
  const role = roleNamed(words);
  const shownUnit = unit ?? unitOf(cells[0]);
  if (role === 'share' || (!words && !unit)) return undefined;
  if (role === 'amount' && isMoney(shownUnit)) return 'total';
  // `Total BTC` is a running balance.
  if (role === 'total' && isBitcoinUnit(shownUnit)) return 'unused';
  if (role === 'value' && isBitcoinUnit(shownUnit)) return 'amount';
  return role === 'time' && cells.some(looksLikeDate) ? 'date' : role;
}

const namesACoin = (cell) =>
  isBitcoinUnit(assetsOf(cell)[0]) || ANOTHER_COIN.test(assetsOf(cell)[0]);

function roleByCells(cells) {
  const most = (test) => cells.filter((cell) => test(cell)).length > cells.length / 2;
  const { meaningOf } = wordReader({});
  if (cells.some(namesACoin)) return 'asset';
  if (most(isMoney)) return 'currency';
  if (most((cell) => /\D/.test(cell) && looksLikeDate(cell))) return 'date';
  if (most(looksLikeTime)) return 'time';
  const namesTrades = cells.some((cell) => ['buy', 'sell'].includes(meaningOf(cell)));
  return namesTrades && most(meaningOf) ? 'kind' : undefined;
}

/** How plainly a column holds the coins. Beside a plainer one, a bare Amount is the money. */
function plainness({ words, unit, cells }) {
  if (isBitcoinUnit(unit ?? unitOf(cells[0]))) return 3;
  if (/^(amount|betrag|montant)$/.test(words)) return 0;
  // Brokers count coins in Stück, but beside another size it counts orders.
  return words.startsWith('stück') ? 1 : 2;
}

/** Each column's likeliest role, or undefined where nothing suggests one. */
function guessRoles(columns) {
  const roles = columns.map((column) => {
    const named = roleByName(column);
    // Of several columns called Currency, each belongs to the amount before it.
    const before = column.index > 0 && roleByName(columns[column.index - 1]);
    const isRepeated = columns.some((other) => other !== column && other.words === column.words);
    if (named === 'currency' && isRepeated && `${before}Asset` in ROLE_TITLES)
      return `${before}Asset`;
    // A Currency column may hold either the coin or the money.
    return named && named !== 'currency' ? named : (roleByCells(column.cells) ?? named);
  });
  const having = (role) => columns.filter(({ index }) => roles[index] === role);

  const coins = greatest(having('amount'), plainness);
  for (const column of having('amount')) {
    if (column !== coins) roles[column.index] = plainness(column) === 0 ? 'total' : undefined;
  }
  // Type may tell limit from market orders, while Side tells buys from sells.
  const side = having('kind').find(({ cells }) => roleByCells(cells) === 'kind');
  const chosen = (role) =>
    ({ kind: side?.index, total: roles.lastIndexOf(role) })[role] ?? roles.indexOf(role);
  return roles.map((role, index) =>
    ['fee', 'unused'].includes(role) || chosen(role) === index ? role : undefined,
  );
}

const TWO_SIDES = ['sent', 'sentAsset', 'received', 'receivedAsset'];

/** What a list of roles lacks to make a transaction: 'date', 'amount' or 'price'. */
export function missingFrom(roles) {
  const has = (role) => roles.includes(role);
  const twoSided = TWO_SIDES.every(has);
  return [
    !has('date') && 'date',
    !twoSided && !has('amount') && 'amount',
    !twoSided && !['price', 'total', 'value', 'kind'].some(has) && 'price',
  ].filter(Boolean);
}

/** Why a guess is not good enough to act on without the user, or undefined if it is. */
function doubtAbout(columns, roles) {
  const fees = columns.filter(({ index }) => roles[index] === 'fee');
  if (fees.length > 1) return 'Several columns look like fees, and may repeat one another.';
  const leftOver = (test) =>
    columns.find(
      ({ index, title, cells }) => !roles[index] && title && cells.length > 0 && cells.every(test),
    );

  const figures = leftOver(
    (cell) => readNumber(cell.replace('%', ''), '.') && (!unitOf(cell) || isUnit(unitOf(cell))),
  );
  if (figures && fees.length === 0) return `${quoted(figures.title)} might be a fee.`;
  const tickers = leftOver((cell) => /^[A-Z]{3,5}$/.test(cell));
  const namesCoin =
    roles.includes('asset') || !roles.includes('amount') || columns[roles.indexOf('amount')].unit;
  return tickers && !namesCoin ? `${quoted(tickers.title)} might name the coin.` : undefined;
}

function columnsOf({ titles, names, samples }) {
  const rows = samples.filter((cells) => cells.filter((cell) => cell.trim()).length > 1);
  return names.map((name, index) => ({
    index,
    title: titles[index].trim(),
    ...splitName(name),
    cells: rows.map((cells) => tidy(cells[index]?.trim() ?? '')).filter((cell) => !isBlank(cell)),
  }));
}

/** The header of a file in no known layout. A file with none gets one of empty names. */
function likelyHeader(candidates) {
  const hasDate = (cells) => cells.some((cell) => looksLikeDate(tidy(cell)));
  const rolesNamed = ({ names }) =>
    names.filter((name) => name && roleNamed(splitName(name).words)).length;
  const clearest = greatest(candidates, rolesNamed);
  if (clearest && rolesNamed(clearest) > 1 && !hasDate(clearest.titles)) return clearest;

  const firstRow = candidates.find(
    ({ titles }) => titles.filter(Boolean).length > 2 && hasDate(titles),
  );
  if (!firstRow) return clearest;
  const above = candidates.findLast(
    ({ index, separator }) => index < firstRow.index && separator === firstRow.separator,
  );
  if (above) return above;

  const { titles, index, samples } = firstRow;
  const names = titles.map(() => '');
  return { ...firstRow, index: index - 1, titles: names, names, samples: [titles, ...samples] };
}

const SAMPLES_SHOWN = 3;

/**
 * Maps the columns of a file in no known layout: by the user's `roles`, by those `remembered` for
 * its header, or by a guess. Gives the header, and the `mapping` that the user may correct.
 */
export function mapSpreadsheet(candidates, { roles: chosen, remembered = [] }) {
  const header = likelyHeader(candidates) ?? { titles: [], names: [], samples: [] };
  const columns = columnsOf(header);
  const key = header.names.some(Boolean) ? header.names.join('|') : null;
  const { roles: given, words } = chosen
    ? { roles: chosen }
    : (remembered.find((each) => each.key === key) ?? {});
  const guessed = given ?? guessRoles(columns);
  const roles = columns.map(({ index }) => guessed[index] ?? 'unused');
  const mapping = {
    key,
    roles,
    words,
    doubt: given ? undefined : doubtAbout(columns, guessed),
    columns: columns.map(({ title, cells }) => ({
      title,
      samples: [...new Set(cells)].slice(0, SAMPLES_SHOWN),
    })),
    // Where every column's name says what it holds, there is nothing to ask.
    isCertain:
      Boolean(given) ||
      columns.every(
        (column) => column.cells.length === 0 || roleByName(column) === roles[column.index],
      ),
  };

  const missing = missingFrom(roles)
    .map((field) => `missing ${field}`)
    .join(', ');
  if (missing) {
    throw new ImportProblem(
      missing,
      `Check the file’s columns: ${missing}. It needs Date, BTC, and Price or Total.`,
      columns.filter(({ cells }) => cells.length > 0).length > 2 && { mapping, needsMapping: true },
    );
  }
  if (mapping.doubt) {
    const message = `Check the file’s columns. ${mapping.doubt}`;
    throw new ImportProblem('columns', message, { mapping, needsMapping: true });
  }

  const byField = new Map();
  for (const { index, unit, words } of columns.filter(({ index }) => roles[index] !== 'unused')) {
    const field = fieldOf(roles[index]);
    // A fee can be in any asset, as in `Fee (BNB)`.
    const feeCoin = field === 'fee' && words.split(' ').find(namesACoin);
    const column = { index, unit: roles[index] === 'sats' ? 'sats' : unit || feeCoin || '' };
    byField.set(field, [...(byField.get(field) ?? []), column]);
  }
  return { ...header, columns: byField, mapping, layout: { name: 'Spreadsheet', handmade: true } };
}
