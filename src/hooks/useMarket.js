import { QUOTE_STALE_MS } from '@satlight/core/quote';
import {
  assetSchema,
  assetsSchema,
  candlesSchema,
  cycleSchema,
  etfSchema,
  eventsSchema,
  feesSchema,
  halvingSchema,
  onChainSchema,
  quoteSchema,
  rateHistorySchema,
  ratesSchema,
  sentimentSchema,
} from '@satlight/core/schemas/market';
import { HOUR_MS, MINUTE_MS } from '@satlight/core/time';
import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { resourceQuery, useResource } from './useResource';

const LIVE = { pollMs: 15_000, oldAfterMs: QUOTE_STALE_MS };
const EACH_MINUTE = { pollMs: MINUTE_MS, oldAfterMs: 15 * MINUTE_MS };
const EVERY_FEW_MINUTES = { pollMs: 5 * MINUTE_MS, oldAfterMs: HOUR_MS };
const HOURLY = { freshMs: HOUR_MS, oldAfterMs: 24 * HOUR_MS };

const hookFor = (path, schema, pace) =>
  function useEndpoint(options) {
    return useResource(path, { schema, ...pace, ...options });
  };

export const useQuote = hookFor('quote', quoteSchema, LIVE);
export const useOnChain = hookFor('onchain', onChainSchema, EACH_MINUTE);
export const useFees = hookFor('fees', feesSchema, EACH_MINUTE);
export const useHalving = hookFor('halving', halvingSchema, EACH_MINUTE);
export const useCycle = hookFor('cycle', cycleSchema, EVERY_FEW_MINUTES);
export const useSentiment = hookFor('sentiment', sentimentSchema, EVERY_FEW_MINUTES);
export const useEtf = hookFor('etf', etfSchema, HOURLY);
export const useRates = hookFor('rates', ratesSchema, HOURLY);
export const useEvents = hookFor('events', eventsSchema, { freshMs: HOUR_MS });
export const useAssets = hookFor('assets', assetsSchema, { freshMs: HOUR_MS });

export const useCandles = (interval, range, options) =>
  useResource(`candles?interval=${interval}&range=${range}`, {
    schema: candlesSchema,
    ...EVERY_FEW_MINUTES,
    ...options,
  });

/** All the daily closes of a comparison asset, or of 'bitcoin'. With no id, nothing is fetched. */
export const useAsset = (id, options) =>
  useResource(`assets/${id}`, { schema: assetSchema, ...HOURLY, enabled: Boolean(id), ...options });

const rateHistory = (currency) => [
  `rates/${currency}`,
  { schema: rateHistorySchema, ...HOURLY, enabled: currency !== 'USD' },
];

export const useRateHistory = (currency) => useResource(...rateHistory(currency));

const combineHistories = (queries) => ({
  histories: queries.map(({ data }) => data),
  loading: queries.some(({ isLoading }) => isLoading),
});

/** The rate history of each currency, undefined for the dollar and until it has loaded. */
export const useRateHistories = (currencies) =>
  useQueries({
    queries: currencies.map((currency) => resourceQuery(...rateHistory(currency))),
    combine: combineHistories,
    subscribed: useIsFocused(),
  });
