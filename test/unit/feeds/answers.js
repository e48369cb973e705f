/** A `get` that answers every call with one body, and keeps the calls in `get.calls`. */
export function answering(body) {
  const calls = [];
  async function get(path, query) {
    calls.push({ path, ...query });
    return typeof body === 'string' ? body : JSON.stringify(body);
  }
  return Object.assign(get, { calls });
}

export const spanOf = (interval, from, to) => ({
  asset: 'bitcoin',
  interval,
  from: Date.parse(from),
  to: Date.parse(to),
});

const days = { from: '2026-01-01', to: '2026-01-09' };
const ASSET_OF = { bitstamp: 'ether', fred: 'sp500', cboe: 'sp500' };

/** Every method of a source as `[name, call(get)]`, with arguments that suit it. */
export function callsOf(source) {
  const args = {
    candles: spanOf('1d', days.from, days.to),
    closes: { asset: ASSET_OF[source.id] ?? 'gold', ...days },
    rates: days,
    realisedPrices: days,
    blockTime: { height: 1_050_000 },
    rateHistory: { currency: 'EUR', ...days },
  };
  return Object.entries(source)
    .filter(([, method]) => typeof method === 'function')
    .map(([name, method]) => [`${source.id}.${name}`, (get) => method(get, args[name])]);
}
