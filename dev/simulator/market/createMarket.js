import { DAY_MS } from '@satlight/core/time';

import { yesterday } from '../time.js';
import { candleOfClose } from './candles.js';
import { createChain } from './chain.js';
import { createCoinHistory } from './coinHistory.js';
import { createCoinMarket } from './coinMarket.js';
import { BITCOIN, ETHER } from './coins.js';
import { createDailySeries } from './dailySeries.js';
import { createEtfFlows } from './etfFlows.js';
import { withMood } from './mood.js';
import { CURRENCIES, SERIES } from './outlines.js';

const createEach = (outlines, recorded = {}) =>
  Object.fromEntries(
    Object.entries(outlines).map(([name, outline]) => [
      name,
      createDailySeries({ name, ...outline, recorded: recorded[name] }),
    ]),
  );

/** A token that trades at a series' daily close. */
const tokenFor = (series, lastWholeDay) => ({
  candles: ({ count, end = Infinity }) =>
    series.rowsBetween(0, Math.min(end, lastWholeDay())).slice(-count).map(candleOfClose),
});

/** Every figure that the simulated sources report, as of the clock's time. */
export function createMarket(clock, recorded = {}) {
  const history = withMood(createCoinHistory('bitcoin', BITCOIN, recorded.bitcoin), clock);
  const bitcoin = createCoinMarket(history, clock);
  const ether = createCoinMarket(createCoinHistory('ether', ETHER, recorded.ether), clock);
  const chain = createChain(bitcoin.lastTradeAt, recorded.blockHeights);
  const series = createEach(SERIES, recorded.series);
  const lastWholeDay = () => yesterday(clock.now());
  const resume = () => [bitcoin, ether].forEach((coin) => coin.release());

  return {
    bitcoin,
    ether,
    goldToken: tokenFor(series.gold, lastWholeDay),
    chain,
    series,
    currencies: createEach(CURRENCIES, recorded.currencies),
    etfFlowsUpTo: createEtfFlows({
      totalBtc: series.etfTotalBtc,
      bitcoin,
      recorded: recorded.etfFlowsUsdMillions,
    }),
    lastWholeDay,
    setSentiment: history.setSentiment,
    freeze(bitcoinPrices) {
      bitcoin.hold(bitcoinPrices);
      if (clock.now() > ether.firstDay + DAY_MS) ether.hold();
    },
    resume,
    reset() {
      resume();
      chain.reset();
      history.setSentiment(undefined);
    },
  };
}
