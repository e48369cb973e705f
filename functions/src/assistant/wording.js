import { createFormat } from '@satlight/core/format';
import { LEVELS } from '@satlight/core/levels';
import Mustache from 'mustache';

import { wordingsOf } from '../content/wordings.js';

/** Answers are in English, so their numbers are too, whatever the phone's region. */
export const format = createFormat('en-US');

function inUtc(options) {
  let formatter;
  return (time) =>
    (formatter ??= new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' })).format(
      new Date(time),
    );
}

export const dayName = inUtc({ dateStyle: 'long' });
export const monthName = inUtc({ month: 'long', year: 'numeric' });
export const timeName = inUtc({ dateStyle: 'long', timeStyle: 'short' });

/** "up 4.2%" or "down 4.2%". */
export const upOrDown = (percent, options) =>
  `${percent < 0 ? 'down' : 'up'} ${format.percent(Math.abs(percent), options)}`;

/** "4.2% above" or "4.2% below". */
export const aboveOrBelow = (percent) =>
  `${format.percent(Math.abs(percent))} ${percent < 0 ? 'below' : 'above'}`;

/** Three significant digits, for a beginner: 516,340 is "516,000". */
export const roughly = (value) => format.number(Number(value.toPrecision(3)), { maxDecimals: 2 });

export const exactly = (value) => format.number(value, { maxDecimals: 8 });

export const atEachLevel = (textAt) =>
  Object.fromEntries(LEVELS.map((level) => [level, textAt(level)]));

/**
 * A skill's result, from an entry of content/wordings such as `sums.convert`: its `facts`, and as
 * `say` the entry's three texts with those filled in.
 */
export function worded(path, facts = {}) {
  const [file, name] = path.split('.');
  const { topic, alone, followUps, ...templates } = wordingsOf(file)[name];
  const fill = (level) =>
    Mustache.render(templates[level], facts, {}, { escape: String }).replace(/ {2,}/g, ' ').trim();
  return { facts, say: atEachLevel(fill), topicId: topic, withPassage: !alone, followUps };
}

const SPARKLINE_POINTS = 60;

/** A card whose series is thinned to a sparkline that still ends on the newest value. */
export function figureCard({ series = [], ...card }) {
  const values = [...series].filter(Number.isFinite);
  const step = Math.ceil(values.length / SPARKLINE_POINTS);
  const points = values.filter((_, at) => (values.length - 1 - at) % step === 0);
  return { ...card, series: points.map((value) => Number(value.toPrecision(6))) };
}
