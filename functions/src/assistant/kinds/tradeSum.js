import { btcToSats } from '@satlight/core/money';
import { percentChange } from '@satlight/core/quote';

import { valuesOf } from '../language/amounts.js';
import { daysIn } from '../language/question.js';
import { sentences } from '../../content/prose.js';
import { bold, exactly, format, moveName, percentText } from '../wording.js';
import { sumsKind } from './sums.js';

const FUNDINGS_A_DAY = 3;

const givenIn = (question, says) => ({
  sums: valuesOf(question, 'price', 'money', 'bare').filter((value) => value >= 10),
  stake: valuesOf(question, 'money', 'bare')[0],
  percent: valuesOf(question, 'percent')[0],
  times: valuesOf(question, 'times')[0],
  days: daysIn(question),
  isShort: says('short'),
  stopThenTarget: says('stopThenTarget'),
  targetThenStop: says('targetThenStop'),
  spotFirst: says('spotFirst'),
  toAnnual: says('toAnnual'),
});

/** A trade is a short when its stop lies above its target, whatever it is called. */
function isShortTrade({ sums, stopThenTarget, targetThenStop, isShort }) {
  if (stopThenTarget === targetThenStop) return isShort;
  const highestFirst = sums.indexOf(Math.max(...sums)) < sums.indexOf(Math.min(...sums));
  return highestFirst === stopThenTarget;
}

/** Of three sums, the entry and the stop are the two that lie closest together. */
function entryAndStop(sums) {
  const [low, middle, high] = sums.toSorted((a, b) => a - b);
  return middle / low < high / middle
    ? { levels: [low, middle], other: high }
    : { levels: [middle, high], other: low };
}

const areThreeSums = (sums) => sums.length === 3 && new Set(sums).size === 3;

/** The arithmetic of a trade that the question sets out. It never says whether to make it. */
export const tradeSum = sumsKind('tradeSum', givenIn, [
  {
    topicId: 'liquidation',
    note: 'liquidation',
    fits: ({ times }, says) => times >= 1 && says('liquidation'),
    async write({ times, sums, isShort }, market) {
      const entry = sums.length > 0 ? Math.max(...sums) : await market.price();
      const move = (isShort ? 100 : -100) / times;
      return `A ${exactly(times)}x ${isShort ? 'short' : 'long'} is wiped out by a ${moveName(move)} of about ${bold(percentText(Math.abs(move)))}. From ${market.money(entry)}, that is ${bold(market.money(entry * (1 + move / 100)))}.`;
    },
  },
  {
    topicId: 'leverage',
    fits: ({ times, percent }, says) => times >= 1 && percent && says('leverage'),
    write: ({ times, percent, stake }, { money }) =>
      sentences(
        `At ${exactly(times)}x, a ${exactly(percent)}% move gains or loses ${bold(percentText(times * percent))} of the margin.`,
        stake && `On ${money(stake)} of margin, that is ${money((stake * times * percent) / 100)}.`,
        times * percent >= 100 && 'Against you, it means liquidation.',
      ),
  },
  {
    topicId: 'leverage',
    fits: ({ times, stake }, says) => times >= 1 && stake && says('exposure'),
    write: ({ times, stake }, { money }) =>
      `${money(stake)} of margin at ${exactly(times)}x is a position of ${bold(money(stake * times))}.`,
  },
  {
    topicId: 'funding-rate',
    fits: ({ percent }, says) => percent && says('funding'),
    write: ({ percent, stake }, { money }) =>
      sentences(
        stake &&
          `On ${money(stake)}, that is ${bold(money((stake * percent) / 100))} each time, or ${bold(money((stake * percent * FUNDINGS_A_DAY) / 100))} a day.`,
        `Funding of ${exactly(percent)}% every 8 hours is ${exactly(percent * FUNDINGS_A_DAY)}% a day, or ${bold(`${exactly(percent * FUNDINGS_A_DAY * 365)}%`)} a year without compounding.`,
      ),
  },
  {
    topicId: 'futures',
    fits: ({ sums, days }, says) => sums.length === 2 && days && says('basis'),
    write({ sums, days, spotFirst }, { money }) {
      const [spot, future] = spotFirst ? sums : sums.toReversed();
      const basis = percentChange(spot, future);
      return `The basis is ${bold(percentText((basis * 365) / days))} a year: ${percentText(basis)} over ${days} days, with spot at ${money(spot)} and the future at ${money(future)}.`;
    },
  },
  {
    topicId: 'volatility',
    fits: ({ percent }, says) => percent && says('volatility'),
    write({ percent, toAnnual }) {
      const daily = toAnnual ? percent : percent / Math.sqrt(365);
      return `Volatility of ${bold(percentText(daily))} a day is ${bold(percentText(daily * Math.sqrt(365)))} a year, as it grows with the square root of time.`;
    },
  },
  {
    topicId: 'position-sizing',
    note: 'stops',
    fits: ({ sums }, says) => areThreeSums(sums) && says('rewardToRisk'),
    write(given, { money }) {
      const isShort = isShortTrade(given);
      const [stop, entry, target] = given.sums.toSorted((a, b) => (isShort ? b - a : a - b));
      const ratio = format.number((target - entry) / (entry - stop), { maxDecimals: 2 });
      return `Reward to risk is ${bold(`${ratio}:1`)}, for a ${isShort ? 'short' : 'long'} from ${money(entry)} with a stop at ${money(stop)} and a target of ${money(target)}.`;
    },
  },
  {
    topicId: 'position-sizing',
    note: 'stops',
    fits: ({ sums }, says) => areThreeSums(sums) && says('size'),
    write({ sums, percent }, { money }) {
      const { levels, other } = entryAndStop(sums);
      const risk = percent ? (other * percent) / 100 : other;
      const share = percent ? `, ${exactly(percent)}% of ${money(other)},` : '';
      return `A position of ${bold(format.btc(btcToSats(risk / (levels[1] - levels[0]))))} loses ${money(risk)}${share} between ${money(levels[1])} and ${money(levels[0])}.`;
    },
  },
]);
