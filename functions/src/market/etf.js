import { HOUR_MS, isoTime, utcDate } from '@satlight/core/time';

import { defineFeed } from '../cache/defineFeed.js';
import { derive } from '../cache/derive.js';
import { now } from '../clock.js';
import { tftc } from '../feeds/sources/tftc.js';
import { readEtfFile } from './content.js';
import { recentDates } from './dailyHistory.js';

const readFlows = defineFeed({
  key: 'etf',
  periodMs: 3 * HOUR_MS,
  async refresh(ask) {
    const { from, to } = recentDates();
    function accept(reply) {
      const { date } = reply.flows.at(-1);
      if (date < from || date > to) throw new Error(`The flows end on ${date}`);
      return reply;
    }
    return (await ask.first([tftc], 'etfFlows', {}, accept)).value;
  },
});

/** The editors' file, in the form of a saved feed. */
function curatedFlows({ date, credit, funds, netFlowBtc }) {
  const days = Object.keys(netFlowBtc).sort();
  const flows = days.map((day) => ({ date: day, netFlowBtc: netFlowBtc[day], netFlowUsd: null }));
  const totalBtc = Math.round(funds.reduce((sum, { btc }) => sum + btc, 0));
  return { value: { credit, totalBtc, flows, fundFlows: {} }, at: isoTime(date) };
}

const toEtf = derive((fetched) => {
  const curated = readEtfFile();
  // The file takes over from a feed that last answered before the file's date.
  const superseded = fetched?.at < curated.date && curated.date <= utcDate(now());
  const estimated = fetched !== null && !superseded;
  const { value, ...stamp } = estimated ? fetched : curatedFlows(curated);
  const { credit, totalBtc, flows, fundFlows } = value;
  return {
    ...flows.at(-1),
    totalBtc,
    estimated,
    credit,
    flows,
    funds: curated.funds
      .map((fund) => ({ ...fund, netFlowBtc: fundFlows[fund.ticker] ?? null }))
      .sort((a, b) => b.btc - a.btc),
    fundsDate: curated.date,
    fundsCredit: curated.credit,
    ...stamp,
  };
});

export const getEtf = async () => toEtf(await readFlows());
