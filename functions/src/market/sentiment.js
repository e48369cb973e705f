import { bandOf, SENTIMENT_DAYS, sentimentOf } from '@satlight/core/sentiment';
import { DAY_MS, utcDate } from '@satlight/core/time';

import { derive } from '../cache/derive.js';
import { readHistory } from './candles.js';
import { required } from './required.js';

const HISTORY_DAYS = 30;

const toSentiment = derive(({ value, at }) => {
  // A candle is complete only if its day had ended when it was fetched.
  const days = value.filter(({ t }) => t + DAY_MS <= Date.parse(at));
  const firstEnd = Math.max(SENTIMENT_DAYS, days.length - HISTORY_DAYS + 1);
  const readings = [];
  for (let end = firstEnd; end <= days.length; end++) {
    const { score, components } = sentimentOf(days.slice(end - SENTIMENT_DAYS, end));
    readings.push({ date: utcDate(days[end - 1].t), score: Math.round(score), components });
  }
  if (readings.length === 0) return null;

  const latest = readings.at(-1);
  const history = readings.map(({ date, score }) => ({ date, score }));
  return { ...latest, band: bandOf(latest.score), history, at };
});

export const getSentiment = async () =>
  required(toSentiment(await readHistory('1d')), 'a year of prices');
