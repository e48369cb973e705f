import { writtenUnit } from '@satlight/core/numbers';
import currencyCodes from 'currency-codes';

const DOLLAR_COINS = 'USDT USDC BUSD GUSD FDUSD TUSD USDP PYUSD RLUSD USDG USD1 DAI'.split(' ');

// Of ISO 4217's X codes only these four are money; the rest are metals and accounting units.
const isNational = (code) => !code.startsWith('X') || ['XAF', 'XCD', 'XOF', 'XPF'].includes(code);
const CURRENCIES = new Set(currencyCodes.codes().filter(isNational));

const OTHER_NAMES = {
  BTC: ['XBT', 'XXBT', 'BITCOIN', 'BITCOINS', '₿'],
  ETH: ['XETH'],
  SATS: ['SAT', 'SATOSHI', 'SATOSHIS'],
  USD: ['$', 'US$', '$US', ...DOLLAR_COINS],
  EUR: ['€', 'EURO', 'EUROS', 'EURC', 'EURI'],
  GBP: ['£'],
  AUD: ['A$', 'AU$'],
  BRL: ['R$'],
  CAD: ['C$', 'CA$', '$CA'],
  CHF: ['FR', 'SFR'],
  CZK: ['KČ'],
  HKD: ['HK$'],
  INR: ['₹'],
  KRW: ['₩'],
  MXN: ['MX$'],
  NZD: ['NZ$'],
  PLN: ['ZŁ'],
  SGD: ['S$'],
  TRY: ['₺'],
};

/** Signs that several currencies use, so that only the user can say which is meant. */
export const SHARED_SIGNS = new Map([
  ['KR', ['SEK', 'NOK', 'DKK', 'ISK']],
  ['¥', ['JPY', 'CNY']],
]);

const CODE_BY_NAME = new Map(
  Object.entries(OTHER_NAMES).flatMap(([code, names]) => names.map((name) => [name, code])),
);

/** The one code for an asset, however a file spells it: `xbt` is BTC; `ZUSD` and `USD (Dollar)` are USD. */
export function assetCode(name = '') {
  if (name === 'BTC' || CURRENCIES.has(name)) return name;
  const [upper] = name.toUpperCase().split(' (');
  if (upper.startsWith('Z') && CURRENCIES.has(upper.slice(1))) return upper.slice(1);
  return CODE_BY_NAME.get(upper) ?? upper;
}

export const isBitcoin = (name) => assetCode(name) === 'BTC';
export const isBitcoinUnit = (name) => ['BTC', 'SATS'].includes(assetCode(name));
export const isMoney = (name) => CURRENCIES.has(assetCode(name));

/**
 * The two assets of a pair such as `BTC/EUR`, `XXBTZUSD` or `ETHBTC`, or the one of a plain name.
 * `BTCSTUSDT` and `WBTC` only look like pairs of bitcoin.
 */
export function assetsOf(pair) {
  const quote = /^(?:xxbt|xbt|btc) ?(\w+)$/i.exec(pair)?.[1];
  if (isMoney(quote)) return ['BTC', assetCode(quote)];
  const [, ...both] = /^(\w+) ?[/_-] ?(\w+)$/.exec(pair) ??
    /^(\w{3,}?)(xxbt|xbt|btc)$/i.exec(pair) ?? [pair, pair];
  return both.map((name) => assetCode(name));
}

/** The asset that a cell such as `0.5 BTC` or `€20` names, or '' if it names none. */
export const unitOf = (text) => assetCode(writtenUnit(text));

/** Empty, or what spreadsheets and exports show for nothing. */
export const isBlank = (text = '') => /^(?:[\s$€£–—-]*|n\/?a|null|none)$/i.test(text);

/** Text that is no number counts too, so that it is reported and never taken for nothing. */
export const isNonZero = (text) => !isBlank(text) && !/^[^\d#]*0[0.,]*(e[+-]?\d+|\D*)$/i.test(text);

export const isNegative = (text = '') => /^\D*[-−–(]|-$/.test(text);
