// Each reader resolves to the record that its endpoint sends, the same object for as long as the
// data is unchanged. It throws a 503 ApiError if its feed has never been fetched.
export { getAsset, getAssets } from './assets.js';
export { getCandles } from './candles.js';
export { getCycle, getCycleHistory } from './cycle.js';
export { getEtf } from './etf.js';
export { getFees } from './fees.js';
export { getEvents, getHalving, getPastHalvings } from './halvings.js';
export { getHeadlines, getNews, getStory } from './news.js';
export { getOnChain } from './onchain.js';
export { getQuote } from './quote.js';
export { getRateHistory, getRates } from './rates.js';
export { getSentiment } from './sentiment.js';
export { getStatus } from './status.js';
