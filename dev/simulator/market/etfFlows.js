import { pairs, sum } from 'd3-array';

import { seededNormal } from './random.js';

const FUNDS = [
  { ticker: 'IBIT', share: 55 },
  { ticker: 'FBTC', share: 17 },
  { ticker: 'GBTC', share: 6 },
  { ticker: 'ARKB', share: 7 },
  { ticker: 'BITB', share: 5 },
  { ticker: 'HODL', share: 2 },
  { ticker: 'BTCO', share: 1 },
  { ticker: 'EZBC', share: 1 },
  { ticker: 'BRRR', share: 0.5 },
  { ticker: 'BTCW', share: 0.3 },
  { ticker: 'BTC', share: 4, opened: '2024-07-31' },
  { ticker: 'MSBT', share: 1.5, opened: '2026-04-08' },
];

// Funds report to a tenth of a million.
const asReported = (usd) => Math.round(usd / 1e5) * 1e5;

function inventFlows(day, flowUsd) {
  const normal = seededNormal('etf', day);
  const funds = FUNDS.filter(({ opened }) => !opened || Date.parse(opened) <= day);
  const perFundUsd = Object.fromEntries(
    funds.map(({ ticker, share }) => {
      const ownWay = 2e6 * Math.sqrt(share) * normal();
      return [ticker, asReported((flowUsd * share) / 100 + ownWay)];
    }),
  );
  return { day, netUsd: sum(Object.values(perFundUsd)), perFundUsd };
}

function recordedFlows({ t, total, ...funds }) {
  const toUsd = (millions) => Math.round(millions * 1e6);
  const perFund = Object.entries(funds).map(([ticker, millions]) => [ticker, toUsd(millions)]);
  return { day: t, netUsd: toUsd(total), perFundUsd: Object.fromEntries(perFund) };
}

/** Each trading day's flows up to a day: those recorded, then those that the total held implies. */
export function createEtfFlows({ totalBtc, bitcoin, recorded = [] }) {
  const lastRecorded = recorded.at(-1)?.t ?? -Infinity;

  return (lastDay) => [
    ...recorded.filter(({ t }) => t >= bitcoin.firstDay && t <= lastDay).map(recordedFlows),
    ...pairs(totalBtc.rowsBetween(0, lastDay))
      .filter(([, [day]]) => day >= bitcoin.firstDay && day > lastRecorded)
      .map(([[, before], [day, held]]) => inventFlows(day, (held - before) * bitcoin.closeOn(day))),
  ];
}
