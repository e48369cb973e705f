import currencyCodes from 'currency-codes';

const DOLLAR_COINS = ['USDT', 'USDC', 'BUSD', 'GUSD'];

// Of ISO 4217's X codes only these four are money; the rest are metals and accounting units.
const isNational = (code) => !code.startsWith('X') || ['XAF', 'XCD', 'XOF', 'XPF'].includes(code);
const CURRENCIES = new Set(currencyCodes.codes().filter(isNational));

const OTHER_NAMES = {
  BTC: ['XBT', 'XXBT', 'BITCOIN', '₿'],
  SATS: ['SAT', 'SATOSHI', 'SATOSHIS'],
  USD: ['$', 'US$', ...DOLLAR_COINS],
  EUR: ['€', 'EURO', 'EUROS'],
  GBP: ['£'],
  AUD: ['A$', 'AU$'],
  BRL: ['R$'],
  CAD: ['C$', 'CA$'],
  INR: ['₹'],
  JPY: ['¥'],
  KRW: ['₩'],
  NZD: ['NZ$'],
  PLN: ['ZŁ'],
};

const CODE_BY_NAME = new Map(
  Object.entries(OTHER_NAMES).flatMap(([code, names]) => names.map((name) => [name, code])),
);

/** The one code for an asset, however a file spells it: `xbt` is BTC; `ZUSD` and `$` are USD. */
export function assetCode(name = '') {
  const upper = name.toUpperCase();
  if (upper.startsWith('Z') && CURRENCIES.has(upper.slice(1))) return upper.slice(1);
  return CODE_BY_NAME.get(upper) ?? upper;
}

export const isBitcoin = (name) => assetCode(name) === 'BTC';
export const isBitcoinUnit = (name) => ['BTC', 'SATS'].includes(assetCode(name));
export const isMoney = (name) => CURRENCIES.has(assetCode(name));

/** What BTC is priced in, for a pair such as `XXBTZUSD` or `BTC/EUR`. Undefined for other coins. */
export const quoteOfPair = (pair) => /^(?:xxbt|xbt|btc)[\s/_-]*(\w+)$/i.exec(pair)?.[1];
