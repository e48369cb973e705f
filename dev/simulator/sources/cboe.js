import { utcDate } from '@satlight/core/time';
import { Router } from 'express';

function toLine([time, close]) {
  const [year, month, day] = utcDate(time).split('-');
  return `${month}/${day}/${year},${close.toFixed(6)}`;
}

export const cboe = ({ series, lastWholeDay }) =>
  Router().get('/api/global/us_indices/daily_prices/SPX_History.csv', (_req, res) => {
    const lines = series.sp500.rowsBetween(0, lastWholeDay()).map(toLine);
    res.type('csv').send(['DATE,SPX', ...lines, ''].join('\n'));
  });
