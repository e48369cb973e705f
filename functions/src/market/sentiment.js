import { bandOf, SENTIMENT_DAYS, sentimentOf } from '@satlight/core/sentiment';
import { utcDate } from '@satlight/core/time';

import { required } from '../cache/defineFeed.js';
import { derive } from '../cache/derive.js';
import { readClosedDays } from './candles.js';

const HISTORY_DAYS = 30;

const toSentiment = derive(({ value: days, ...stamp }) => {
  const firstEnd = Math.max(SENTIMENT_DAYS, days.length - HISTORY_DAYS + 1);
  const readings = [];
  for (let end = firstEnd; end <= days.length; end++) {
    const { score, components } = sentimentOf(days.slice(end - SENTIMENT_DAYS, end));
    readings.push({ date: utcDate(days[end - 1].t), score: Math.round(score), components });
  }
  if (readings.length === 0) return null;

  const latest = readings.at(-1);
  const history = readings.map(({ date, score }) => ({ date, score }));
  return { ...latest, band: bandOf(latest.score), history, ...stamp };
});

export const getSentiment = async () =>
  required(toSentiment(await readClosedDays()), 'a year of prices');
