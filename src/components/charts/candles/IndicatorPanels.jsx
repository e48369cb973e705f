import { extent } from 'd3-array';
import { Rect } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';

import { ValueAxis } from '../axes';
import { LineMark } from '../marks';
import { valueScale } from '../scales';
import { BarsMark } from './parts';
import { TITLE_ROW } from './plot';

const RSI_BAND = [30, 70];

const panelScale = (values, { top, bottom }) =>
  valueScale(extent(values)).range([bottom - 4, top + TITLE_ROW]);

export function RsiPanel({ plot }) {
  const { colors } = useTheme();
  const values = plot.valuesOf('rsi');
  const y = panelScale([...RSI_BAND, ...values], plot.panels.rsi);
  const [low, high] = RSI_BAND.map(y);

  return (
    <>
      <Rect y={high} width={plot.plotWidth} height={low - high} fill={colors.tint} />
      <ValueAxis {...plot} y={y} ticks={RSI_BAND} formatValue={format.number} />
      <LineMark values={values} x={plot.x} y={y} width={plot.lineWidth} />
    </>
  );
}

export function MacdPanel({ plot }) {
  const { chart, columns, x, barWidth } = plot;
  const [line, signal, histogram] = ['macd', 'signal', 'histogram'].map(plot.valuesOf);
  const y = panelScale([0, ...line, ...signal, ...histogram], plot.panels.macd);
  const bars = {
    from: () => y(0),
    to: ({ index }) => y(chart.indicators.histogram[index]),
    width: barWidth,
    opacity: 0.5,
  };

  return (
    <>
      <ValueAxis {...plot} y={y} ticks={[0]} formatValue={format.number} />
      <BarsMark {...bars} tone="up" columns={columns.filter((_, at) => histogram[at] >= 0)} />
      <BarsMark {...bars} tone="down" columns={columns.filter((_, at) => histogram[at] < 0)} />
      <LineMark values={signal} x={x} y={y} tone="rose" width={plot.lineWidth} />
      <LineMark values={line} x={x} y={y} tone="sky" width={plot.lineWidth} />
    </>
  );
}
