// What the screens and the assistant say about each cycle figure. Lists of three run from beginner
// to advanced.
import { LEVELS } from './levels.js';
import { percentChange } from './quote.js';

function wordsFor({ format, money, date }) {
  const share = (percent) => format.percent(Math.abs(percent), { decimals: 0 });
  // Rounded to a whole percent, a small change would read "up 0%".
  const decimalsFor = (percent) => (percent !== 0 && Math.abs(percent) < 1 ? 1 : 0);
  const size = (percent) => format.percent(Math.abs(percent), { decimals: decimalsFor(percent) });
  const signed = (percent) =>
    format.percent(percent, { decimals: decimalsFor(percent), signed: true });
  const year = (day) => day.slice(0, 4);
  return {
    money,
    date,
    // A record is the dollar's: another currency may have had its own on another day.
    dollars: (usd) => format.money(usd, 'USD'),
    share,
    size,
    signed,
    year,
    number: format.number,
    fine: (percent) => format.percent(percent, { signed: true }),
    ratio: (value) => format.number(value, { decimals: 2 }),
    days: (count) => `${format.number(count)} ${count === 1 ? 'day' : 'days'}`,
    gap: (percent) => `${size(percent)} ${percent < 0 ? 'below' : 'above'}`,
    moved: (percent) => `${percent < 0 ? 'down' : 'up'} ${size(percent)}`,
    rank: ({ percentile, since }) =>
      `${percentile < 50 ? 'lower' : 'higher'} than on ${share(Math.floor(Math.max(percentile, 100 - percentile)))} of days since ${year(since)}`,
    against: ({ earlier }) =>
      earlier.length === 0
        ? '; no earlier one ran this long'
        : `, against ${earlier.map((run) => `${signed(run.returnPct)} after ${year(run.date)}`).join(', ')}`,
  };
}

/** `value` is a figure's part of a `cycle` reply, which may be null, and `topicId` what teaches it. */
export const CYCLE_FIGURES = {
  halvings: {
    title: 'Since the halving',
    topicId: 'market-cycles',
    value: ({ sinceHalving }) => sinceHalving,
    reading: (run, w) => w.signed(run.returnPct),
    says: (run, _cycle, w) => [
      `The price is ${w.moved(run.returnPct)} in the ${w.days(run.days)} since the last halving.`,
      `${w.days(run.days)} after the ${w.year(run.date)} halving, the price is ${w.moved(run.returnPct)}${w.against(run)}.`,
      `Day ${w.number(run.days)} of this epoch closed ${w.fine(run.returnPct)} from the halving day${w.against(run)}.`,
    ],
    cannotTell: [
      'It can’t tell you what comes next. There have been only a few halvings, and each time was different.',
      'A handful of cycles is too few to show a rule. The gains shrank each time, and interest rates or new buyers may explain them as well as the halving does.',
      'So small a sample cannot separate a halving effect from global liquidity or adoption. The schedule is public, and each cut removes less supply relative to the stock.',
    ],
  },
  peaks: {
    title: 'Since the peak',
    topicId: 'bull-and-bear-markets',
    value: ({ sincePeak }) => sincePeak,
    reading: (run, w) => w.days(run.days),
    says: (run, { highUsd }, w) =>
      run.days === 0
        ? [
            `The price has just ended a day at a new high of ${w.dollars(highUsd)}.`,
            `The last close, ${w.dollars(highUsd)}, was a record, so there is no fall to compare yet.`,
            `${w.date(run.date)} set the closing high, ${w.dollars(highUsd)}, which restarts this run at day 0.`,
          ]
        : [
            `It is ${w.days(run.days)} since the record close of ${w.dollars(highUsd)}.`,
            `${w.days(run.days)} after its record close, the price is ${w.moved(run.returnPct)}${w.against(run)}.`,
            `Day ${w.number(run.days)} from the closing high of ${w.date(run.date)} reads ${w.fine(run.returnPct)}${w.against(run)}.`,
          ],
    cannotTell: [
      'It can’t tell you if the low is behind us. A top is clear only long after it has passed.',
      'Earlier peaks were picked with hindsight. Many record closes looked like a top and were passed within weeks, and nothing says that this one will be regained.',
      'Earlier runs are selected for having stayed under water for a year, while the current one is not, so the comparison is biased towards depth. It dates neither a trough nor a recovery.',
    ],
  },
  drawdown: {
    title: 'Fall from the high',
    topicId: 'drawdown',
    place: 'drawdown',
    value: ({ drawdownPct }) => drawdownPct,
    reading: (percent, w) => w.fine(percent),
    says: (percent, { highUsd, places: { drawdown } }, w) => [
      percent === 0
        ? 'The price is at a record high.'
        : `The price is ${w.gap(percent)} its record close of ${w.dollars(highUsd)}.`,
      `Against its record close of ${w.dollars(highUsd)} the price stands at ${w.signed(percent)}, and it was further down on ${w.share(drawdown.percentile)} of days since ${w.year(drawdown.since)}.`,
      `The close-to-close drawdown is ${w.fine(percent)}; ${w.share(drawdown.percentile)} of days were deeper, and the deepest was ${w.fine(drawdown.low)}.`,
    ],
    cannotTell: [
      'It can’t tell you how far a fall will go. A price that is down by half can halve again.',
      'A deep fall does not make the price cheap, and past recoveries promise none. Daily closes also hide the worst moments within a day.',
      'Drawdown is measured from a single prior extreme, so it carries no valuation. The record is that of an asset that survived, and the historical maximum is no bound.',
    ],
  },
  average200w: {
    title: '200-week average',
    topicId: 'simple-moving-average',
    place: 'average200w',
    value: ({ average200w }) => average200w,
    reading: (usd, w) => w.money(usd),
    says: (usd, { closeUsd, places }, w) => [
      `The price is ${w.gap(percentChange(usd, closeUsd))} its average for about the last four years.`,
      `The last close was ${w.gap(percentChange(usd, closeUsd))} its 200-week average, which is ${w.rank(places.average200w)}.`,
      `Price is ${w.ratio(closeUsd / usd)} times the mean of 1,400 daily closes, in a range of ${w.ratio(places.average200w.low)} to ${w.ratio(places.average200w.high)}.`,
    ],
    cannotTell: [
      'It is not a floor. The price has dropped below it and stayed there for months.',
      'It is often called a floor, but the price spent much of late 2022 under it. It rises only as long as new prices are above those of four years before.',
      'It lags by about two years and has been tested in only a few bear markets. Its steady rise reflects early exponential growth, which cannot be extrapolated.',
    ],
  },
  mayer: {
    title: 'Mayer multiple',
    topicId: 'simple-moving-average',
    place: 'mayer',
    value: ({ mayerMultiple }) => mayerMultiple,
    reading: (multiple, w) => w.ratio(multiple),
    says: (multiple, { closeUsd, places: { mayer } }, w) => [
      `The price is ${w.gap(percentChange(1, multiple))} its average for the last 200 days.`,
      `The last close was ${w.ratio(multiple)} times its 200-day average, ${w.rank(mayer)}.`,
      `Price over its 200-day mean of ${w.money(closeUsd / multiple)} is ${w.ratio(multiple)}, at percentile ${w.number(mayer.percentile)} of a range from ${w.ratio(mayer.low)} to ${w.ratio(mayer.high)}.`,
    ],
    cannotTell: [
      'It can’t tell you when to buy or sell. It can stay high or low for a long time.',
      'It shows how stretched the price is, not what it is worth. It can return to 1 because the average catches up, with no move in the price at all.',
      'It is a momentum ratio with no anchor outside the price. Its extremes have narrowed as volatility fell, so percentiles and fitted thresholds such as 2.4 lean on the early years.',
    ],
  },
  realised: {
    title: 'Realised price',
    topicId: 'realised-cap',
    place: 'mvrv',
    value: ({ realisedPrice }) => realisedPrice,
    reading: (usd, w) => w.money(usd),
    says: (usd, { closeUsd }, w) => [
      `As a rough guide, the average coin cost its owner ${w.money(usd)}.`,
      `Coins last moved at ${w.money(usd)} on average, and the price is ${w.gap(percentChange(usd, closeUsd))} that.`,
      `Realised capitalisation per coin is ${w.money(usd)}, which puts the close ${w.fine(percentChange(usd, closeUsd))} from the aggregate on-chain cost basis.`,
    ],
    cannotTell: [
      'It can’t tell what people really paid. A coin counts as bought each time it moves, even if it was not sold.',
      'Moving coins between your own wallets counts as a purchase, while trades inside an exchange or a fund do not count at all. The price has fallen below it before.',
      'Self-transfers reprice outputs, custodial trades never do, and lost coins hold it down at their early prices. It is a proxy for cost basis, not a support level.',
    ],
  },
  mvrv: {
    title: 'MVRV',
    topicId: 'mvrv',
    place: 'mvrv',
    value: ({ mvrv }) => mvrv,
    reading: (ratio, w) => w.ratio(ratio),
    says: (ratio, { places: { mvrv } }, w) => [
      `The average coin is worth ${w.size(percentChange(1, ratio))} ${ratio < 1 ? 'less' : 'more'} than when it last moved.`,
      `All coins together are worth ${w.ratio(ratio)} times their value when they last moved, ${w.rank(mvrv)}.`,
      `Market value over realised value is ${w.ratio(ratio)}, at percentile ${w.number(mvrv.percentile)} of a range from ${w.ratio(mvrv.low)} to ${w.ratio(mvrv.high)}.`,
    ],
    cannotTell: [
      'It can’t tell you if people will sell. It shows only how much they have gained or lost on paper.',
      'High readings came near past tops and low ones near bottoms, but each top came at a lower reading than the last. It gives no timing.',
      'Peak readings have decayed each cycle, so fixed bands are fitted in hindsight. Its short-run variance is almost all price, and custodial flows bypass the denominator.',
    ],
  },
  months: {
    title: 'Monthly returns',
    topicId: 'volatility',
    place: 'months',
    value: ({ thisMonth }) => thisMonth,
    reading: ({ returnPct }, w) => w.fine(returnPct),
    says: ({ returnPct, risenMonths, earlierMonths }, { date, places: { months } }, w) => [
      `The price is ${w.moved(returnPct)} from the start of the month to ${w.date(date)}.`,
      `The month stood at ${w.fine(returnPct)} on ${w.date(date)}, and ${w.number(risenMonths)} of the ${w.number(earlierMonths)} before it ended higher.`,
      `Month to date is ${w.fine(returnPct)}, at percentile ${w.number(months.percentile)} of monthly returns that run from ${w.signed(months.low)} to ${w.signed(months.high)}.`,
    ],
    cannotTell: [
      'It can’t tell you which month is best to buy in. A month that was good for years can be bad the next time.',
      'Each calendar month has only one result a year, so a run of good Octobers can be luck. A few huge early months also dominate any average.',
      'With so few observations per month, fat tails and twelve months to choose from, apparent seasonality is what chance would produce.',
    ],
  },
  holding: {
    title: 'Holding periods',
    topicId: 'volatility',
    value: ({ heldAYear }) => heldAYear,
    reading: ({ profitPct }, w) => w.share(profitPct),
    says: ({ profitPct, worstPct, medianPct, periods }, { since }, w) => [
      `Buying and then waiting a year has paid off ${w.share(profitPct)} of the time.`,
      `Of all one-year holds since ${w.year(since)}, ${w.share(profitPct)} ended in profit, and the worst ended at ${w.signed(worstPct)}.`,
      `Across ${w.number(periods)} overlapping 365-day windows, ${w.share(profitPct)} were positive, with a median of ${w.signed(medianPct)} and a minimum of ${w.signed(worstPct)}.`,
    ],
    cannotTell: [
      'These are not your odds. They come from years when Bitcoin grew from almost nothing, which can’t happen twice.',
      'This is the past, not a chance of profit. It covers Bitcoin’s growth from a few dollars, and leaves out fees, tax and inflation.',
      'The windows overlap, so the longest rest on about three independent samples from one growth regime. Returns are nominal, before costs, and subject to survivorship bias.',
    ],
  },
};

/** The one history that needs no subscription. */
export const FREE_CYCLE_HISTORY = 'halvings';

/**
 * A figure of a `cycle` reply in words: `{ title, reading, sentence, cannotTell }`. The middle two
 * are absent while the figure is unknown. `write` is `{ format, money(usd), date(day) }`.
 */
export function explainCycle(id, cycle, level, write) {
  const figure = CYCLE_FIGURES[id];
  const value = figure.value(cycle);
  const words = wordsFor(write);
  const step = LEVELS.indexOf(level);
  return {
    title: figure.title,
    cannotTell: figure.cannotTell[step],
    ...(value !== null && {
      reading: figure.reading(value, words),
      sentence: figure.says(value, cycle, words)[step],
    }),
  };
}
