import { Path } from 'react-native-svg';

import { placeOfTime } from '@/domain/chart/ownMarks';
import { clamp } from '@/domain/clamp';
import { useTheme } from '@/theme/useTheme';

import { DotMark, LineMark } from '../marks';

/** A trend line between its two points, which runs on dashed to the newest candle. */
export function TrendMark({ plot: { chart, stage, panes }, points }) {
  const ends = points.map(({ t, price }) => ({
    x: stage.middleOf(placeOfTime(chart, t)),
    y: panes.price.y(price),
  }));
  const [from, to] = ends;
  const onStage = (x) => clamp(x, stage.left, stage.right);

  // An end may be years away, so only the part that is on the stage is drawn.
  function stretch(start, end, dashed) {
    const xs = [start, end].map(onStage);
    const heightAt = (x) => from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x);
    const line = { values: xs, x: (at) => xs[at], y: heightAt, dashed };
    return xs[0] < xs[1] && <LineMark {...line} tone="ink" width={dashed ? 1 : 1.5} />;
  }

  return (
    <>
      {to && stretch(from.x, to.x, false)}
      {to && stretch(to.x, Infinity, true)}
      {ends.map((end, at) => end.x === onStage(end.x) && <DotMark key={at} {...end} tone="ink" />)}
    </>
  );
}

// Each triangle's tip is at the price of the trade.
const SIDES = [
  { type: 'buy', tone: 'up', triangle: 'l6 10h-12z' },
  { type: 'sell', tone: 'down', triangle: 'l6-10h-12z' },
];
const TRADE_SPACING = 6;

export function TradeMarks({ plot: { own, stage, panes } }) {
  const { colors } = useTheme();
  const shown = own.trades.filter(({ index }) => index >= stage.first && index <= stage.last);

  return SIDES.map(({ type, tone, triangle }) => {
    let path = '';
    let freeFrom = -Infinity;
    for (const trade of shown) {
      const x = stage.x(trade.index);
      // Years of daily buys would otherwise bury the candles.
      if (trade.type !== type || x < freeFrom) continue;
      path += `M${x + 0.5} ${Math.round(panes.price.y(trade.price))}${triangle}`;
      freeFrom = x + TRADE_SPACING;
    }
    return <Path key={type} d={path} fill={colors[tone]} stroke={colors.card} strokeWidth={1.5} />;
  });
}
