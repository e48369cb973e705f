import { UNKNOWN_TO_ECB } from '../market/outlines.js';

/** Cross rates between the dollar, the other currencies and the metals, on each working day. */
export function createExchangeRates({ currencies, series, lastWholeDay }, { ecbOnly } = {}) {
  const metals = { XAU: series.gold, XAG: series.silver };
  const currencyCodes = ['USD', ...Object.keys(currencies)].filter(
    (code) => !(ecbOnly && UNKNOWN_TO_ECB.includes(code)),
  );

  function perDollar(code, day) {
    if (code === 'USD') return 1;
    return metals[code] ? 1 / metals[code].valueOn(day) : currencies[code].valueOn(day);
  }

  function ratesOn(day, base, quotes) {
    const rateOf = (quote) => Number((perDollar(quote, day) / perDollar(base, day)).toPrecision(9));
    return quotes.map((quote) => [quote, rateOf(quote)]).filter(([, rate]) => rate > 0);
  }

  return {
    isKnown: (code) => [...currencyCodes, ...Object.keys(metals)].includes(code),

    /** `[day, [[quote, rate], …]]` for the days of a range, or with no `from`, for its last. */
    table({ base, quotes = currencyCodes.filter((code) => code !== base), from, to = Infinity }) {
      const calendar = metals[base] ?? currencies.EUR;
      const rows = calendar.rowsBetween(from ?? 0, Math.min(to, lastWholeDay()));
      return rows
        .slice(from === undefined ? -1 : 0)
        .map(([day]) => [day, ratesOn(day, base, quotes)]);
    },
  };
}
