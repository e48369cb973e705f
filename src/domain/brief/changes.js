import { INTERVAL_MS } from '@satlight/core/candles';
import { BRIEF_STORIES, byCoverage } from '@satlight/core/news';
import { factorBetween, median, percentChange } from '@satlight/core/quote';
import { bandOf } from '@satlight/core/sentiment';
import { valueOn } from '@satlight/core/series';
import { DAY_MS, daysBetween, HOUR_MS, MINUTE_MS, utcDate } from '@satlight/core/time';
import { max, mean, min, sum } from 'd3-array';
import { lightFormat } from 'date-fns/lightFormat';

import { figuresAt } from '../ledger/replay.js';
import { lookAt } from './span.js';

const IN_STEP_MS = 15 * MINUTE_MS;
const LEAST_MOVE_PCT = 0.2;
const LEAST_MOOD_POINTS = 5;
const UNUSUAL_MOOD_POINTS = 15;
const LEAST_FEE_FACTOR = 1.5;
const UNUSUAL_FEE_FACTOR = 3;

// A change's `weight` runs from 0 to 100. Where there is a history, it is the share that was smaller.
export const SMALL = 25;
export const LARGE = 70;
export const UNUSUAL = 90;

/** How a size compares with earlier ones, whichever way each went. */
function amongEarlier(value, earlier) {
  const sizes = earlier.map(Math.abs);
  const smaller = sizes.filter((size) => size < Math.abs(value));
  return { usual: median(sizes), weight: Math.floor((100 * smaller.length) / sizes.length) };
}

/** The brief ends at the quote, unless that and the candles were fetched at different times. */
export function endOf(candles, quote) {
  const last = lookAt({ at: candles.at, priceUsd: candles.items.at(-1).c });
  const inStep = quote && Math.abs(Date.parse(quote.at) - last.at) < IN_STEP_MS;
  return inStep ? { ...lookAt(quote), change24hPct: quote.change24hPct } : last;
}

/** A day starts where the ticker's 24-hour change does, so that the two agree. */
const startPrice = (start, { priceUsd, change24hPct }) =>
  start.period === 'day' && change24hPct !== undefined
    ? priceUsd / (1 + change24hPct / 100)
    : start.priceUsd;

/** `drift(time)` scales a past dollar price, so that today's rate gives what it cost at that time. */
function moveOf({ items, warmUp, interval }, start, end, drift) {
  const stepMs = INTERVAL_MS[interval];
  const within = items.filter(({ t }) => t + stepMs / 2 > start.at);
  const dollarsThen = startPrice(start, end) ?? within[0]?.o ?? end.priceUsd;
  const [from, to] = [dollarsThen * drift(start.at), end.priceUsd];
  const prices = (part) => within.map((candle) => candle[part] * drift(candle.t));
  const pct = percentChange(from, to);

  const closes = [...warmUp, ...items.slice(0, items.length - within.length).map(({ c }) => c)];
  const steps = Math.max(1, Math.round((end.at - start.at) / stepMs));
  const earlier = closes.slice(steps).map((close, at) => percentChange(closes[at], close));
  return {
    kind: 'move',
    dollarsThen,
    from,
    to,
    pct,
    up: pct > 0,
    low: min([from, to, ...prices('l')]),
    high: max([from, to, ...prices('h')]),
    path: [from, ...prices('c').slice(0, -1), to],
    pastDays: Math.round((closes.length * stepMs) / DAY_MS),
    ...(earlier.length > steps ? amongEarlier(pct, earlier) : { usual: null, weight: SMALL }),
  };
}

/** The roundest price between two, in the user's currency: at 68,000, a multiple of 5,000. */
function roundLevel({ from, to, up }, rate) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.min(from, to) * rate * 0.4));
  const passed = [10, 1, 0.5]
    .map((steps) => steps * magnitude)
    .map((step) => ((up ? Math.floor : Math.ceil)((to * rate) / step) * step) / rate)
    .find((usd) => (usd - from) * (to - usd) > 0);
  return passed && { kind: 'round', usd: passed, up, weight: 55 };
}

/** The record close and the long averages that the price is now on the other side of. */
function historicLevels(closes, { dollarsThen: from, to }, start, end) {
  const before = ({ at }) => closes.values.slice(0, daysBetween(closes.start, utcDate(at)));
  const [then, now] = [before(start), before(end)];
  const record = max(then);

  const average = (days, weight) => {
    const usd = mean(now.slice(-days));
    const [wasAbove, up] = [from > mean(then.slice(-days)), to > usd];
    return wasAbove !== up && { kind: 'average', days, usd, up, weight };
  };
  return [
    from <= record && to > record && { kind: 'record', usd: record, up: true, weight: 100 },
    average(200, 80) || average(50, 50),
  ];
}

// What a feed gives when its history does not reach back to the start.
const OUT_OF_REACH = Symbol('out of reach');

function moodChange({ score, history }, start) {
  const from = history.find(({ date }) => date === utcDate(start.at - DAY_MS))?.score;
  if (from === undefined) return OUT_OF_REACH;
  const [was, band, points] = [bandOf(from), bandOf(score), Math.abs(score - from)];
  if (was === band && points < LEAST_MOOD_POINTS) return null;
  const weight = points >= UNUSUAL_MOOD_POINTS ? UNUSUAL : (was === band ? 30 : 50) + points;
  return { kind: 'mood', from, to: score, was, band, up: score > from, weight };
}

/** A trading day's flow is known only once that day is over. */
function etfChange({ flows }, start) {
  const days = flows.filter(({ date }) => Date.parse(date) + DAY_MS > start.at).length;
  const amounts = flows.map(({ netFlowBtc }) => netFlowBtc);
  if (days === 0) return null;
  if (amounts.length < 3 * days) return OUT_OF_REACH;

  const btc = sum(amounts.slice(-days));
  const earlier = amounts.slice(days - 1, -days).map((_, at) => sum(amounts.slice(at, at + days)));
  const change = { kind: 'etf', btc, days, up: btc > 0, ...amongEarlier(btc, earlier) };
  return change.weight >= SMALL && change;
}

function feeChange({ goingRate: to, month }, start) {
  const date = utcDate(start.at);
  const from = month && valueOn(month.daily, date);
  if (from === null) return OUT_OF_REACH;
  // Below 2 sat/vB, even a doubling is a few cents.
  const factor = factorBetween(Math.max(2, from), Math.max(2, to));
  if (factor < LEAST_FEE_FACTOR) return null;
  const isUnusual = factor >= UNUSUAL_FEE_FACTOR && month.verdict !== 'usual';
  const weight = isUnusual ? UNUSUAL : 35;
  return { kind: 'fees', date, from, to, usual: month.usualRate, up: to > from, weight };
}

/**
 * What happened between `start` and `end`: the price's `move`, the `changes` worth telling with
 * the most unusual first, and the most covered `stories`. Only the candles are needed. `unchecked`
 * names the other feeds that are missing, old or too short. `rate` is the display currency's, and
 * `rateAt(time)` what it was before.
 */
export function briefOf({ candles, news, ...feeds }, { start, end, rate, rateAt = () => rate }) {
  const move = moveOf(candles, start, end, (time) => rateAt(time) / rate);
  const moved = Math.abs(move.pct) >= LEAST_MOVE_PCT;
  const readers = {
    closes: [DAY_MS, (closes) => moved && historicLevels(closes, move, start, end)],
    sentiment: [DAY_MS, moodChange],
    etf: [DAY_MS, etfChange],
    fees: [HOUR_MS, feeChange],
  };
  const found = moved ? [move, roundLevel(move, rate)] : [];
  const isRecent = (feed, lastsMs) => end.at - Date.parse(feed?.at) < lastsMs;
  const unchecked = isRecent(news, HOUR_MS) ? [] : ['news'];
  for (const [name, [lastsMs, read]] of Object.entries(readers)) {
    const change = isRecent(feeds[name], lastsMs) ? read(feeds[name], start) : OUT_OF_REACH;
    if (change === OUT_OF_REACH) unchecked.push(name);
    else found.push(change);
  }

  const published = news?.items.filter(({ publishedAt }) => Date.parse(publishedAt) > start.at);
  return {
    start,
    end,
    move,
    unchecked,
    changes: found
      .flat()
      .filter(Boolean)
      .sort((a, b) => b.weight - a.weight),
    stories: byCoverage(published ?? []).slice(0, BRIEF_STORIES),
  };
}

/** What prices added to a position over a brief. Money paid in or taken out since is no gain. */
export function ownChange(position, { start, move }, rate) {
  const startDay = lightFormat(start.at, 'yyyy-MM-dd');
  const [from, to] = [move.from * rate, move.to * rate];
  const eve = position.days.findLastIndex(({ date }) => date < startDay);
  const day = position.days.findLastIndex(({ date }) => date <= startDay);
  const gainAt = (price, dayIndex) => figuresAt(position, price, dayIndex).gain;
  if (gainAt(to) === null) return null;

  // The first day's trades may have no time. Made nearer to today's price, they came after the start.
  const gapTo = (price) => Math.abs(gainAt(price, day) - gainAt(price, eve));
  return gainAt(to) - gainAt(from, gapTo(to) < gapTo(from) ? eve : day);
}
