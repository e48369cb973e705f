import { satsToBtc } from './money.js';

const NO_VALUE = '–';
// The least amount that rounds to 1,000.00.
const WHOLE_FROM = 999.995;
const MAGNITUDES = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
];

// Building an Intl formatter costs far more than using one.
const formatters = new Map();

function formatterFor(locale, { style = 'decimal', currency, decimals, maxDecimals = decimals }) {
  const key = `${locale} ${style} ${currency} ${decimals} ${maxDecimals}`;
  if (!formatters.has(key)) {
    const options = {
      style,
      ...(currency && { currency }),
      ...(maxDecimals !== undefined && {
        minimumFractionDigits: decimals ?? 0,
        maximumFractionDigits: maxDecimals,
      }),
    };
    formatters.set(key, new Intl.NumberFormat(locale, options));
  }
  return formatters.get(key);
}

/**
 * Number and money formats for a locale. `decimals` fixes the decimal places, `maxDecimals` allows
 * up to that many, and `signed` puts a plus before a gain. What is not a number becomes a dash.
 * Signs and the K, M, B and T are added here because Hermes on iOS has neither in Intl.
 */
export function createFormat(locale) {
  function write(value, { signed, ...options }) {
    if (!Number.isFinite(value)) return NO_VALUE;
    const formatter = formatterFor(locale, options);
    const text = formatter.format(Math.abs(value));
    if ((value >= 0 && !signed) || text === formatter.format(0)) return text;
    return `${value < 0 ? '-' : '+'}${text}`;
  }

  const number = (value, { decimals, maxDecimals = decimals ?? 0, signed } = {}) =>
    write(value, { decimals, maxDecimals, signed });

  /** "$605.00", and from 1,000 up "$71,119". */
  function money(amount, currency, { decimals, signed } = {}) {
    const usual = Math.abs(amount) >= WHOLE_FROM ? 0 : undefined;
    return write(amount, { style: 'currency', currency, decimals: decimals ?? usual, signed });
  }

  /** As `money`, but a price under 1 keeps three significant digits: a sat is "$0.000711". */
  function price(amount, currency) {
    if (!(amount > 0 && amount < 1)) return money(amount, currency);
    const maxDecimals = Math.min(2 - Math.floor(Math.log10(amount)), 12);
    return write(amount, { style: 'currency', currency, decimals: 2, maxDecimals });
  }

  /** Takes a figure that is already in percent: 4.2 is "4.2%". */
  const percent = (value, { decimals = 1, signed } = {}) =>
    write((value ?? NaN) / 100, { style: 'percent', decimals, signed });

  /** A share of a whole, which reads 0% or 100% only if it is none or all of it. */
  function share(value) {
    const whole = (part) => percent(part, { decimals: 0 });
    if (value > 0 && value < 1) return `<${whole(1)}`;
    return value > 99 && value < 100 ? `>${whole(99)}` : whole(value);
  }

  /** "516K" or "1.29M", and with a currency "$1.42T". */
  function compact(value, { currency, signed } = {}) {
    if (!Number.isFinite(value)) return NO_VALUE;
    const size = Number(Math.abs(value).toPrecision(3));
    const [unit, suffix] = MAGNITUDES.find(([least]) => size >= least) ?? [1, ''];
    const digits = number(size / unit, { maxDecimals: 2 });
    // Formatting a 1 shows where this locale puts the sign and the currency around the digits.
    const one = digits === number(0) ? 0 : Math.sign(value);
    const frame = currency
      ? money(one, currency, { decimals: 0, signed })
      : number(one, { signed });
    return frame.replace(number(1), digits + suffix);
  }

  const withUnit = (text, unit) => (unit && text !== NO_VALUE ? `${text} ${unit}` : text);

  /** Whole sats as bitcoin, to the last sat: "0.00000037 BTC". `unit: false` drops the "BTC". */
  function btc(amountSats, { decimals, signed, unit = true } = {}) {
    const options = { decimals, maxDecimals: decimals ?? 8, signed };
    return withUnit(number(satsToBtc(amountSats ?? NaN), options), unit && 'BTC');
  }

  const sats = (amountSats, { signed, unit = true } = {}) =>
    withUnit(number(amountSats, { signed }), unit && (Math.abs(amountSats) === 1 ? 'sat' : 'sats'));

  return { money, price, number, percent, share, compact, btc, sats };
}
