import { max, min } from 'd3-array';
import { View } from 'react-native';
import { z } from 'zod';

import { ChartFrame, LineMark, RangePicker } from '@/components/charts';
import { SpreadLabels, ValueAxis, X_AXIS_HEIGHT } from '@/components/charts/axes';
import {
  chartSummary,
  INTERVAL_NAMES,
  priceText,
  volumeText,
} from '@/components/charts/candles/figures';
import { CandleMarks, VolumeMarks } from '@/components/charts/candles/parts';
import { AXIS_WIDTH } from '@/components/charts/candles/plot';
import { valueScale, valueTicks } from '@/components/charts/scales';
import { returnText, returnTone } from '@/components/markets/returnText';
import { Text } from '@/components/ui';
import { barWidth, columnsOf } from '@/domain/chart/columns';
import { changeOver } from '@/domain/chart/rangeFigures';
import { timeScale } from '@/domain/chart/view';
import { useLiveCandles } from '@/hooks/markets/usePriceChart';
import { format } from '@/utils/format';
import { openTab } from '@/utils/navigation';

import { Figure, Panes, Reading, Readings } from '../frame/parts';
import { ResourceCard } from '../frame/WidgetCard';

// Each range has the interval that gives it a few dozen candles.
const INTERVALS = { '1D': '1h', '1W': '4h', '1M': '1d', '1Y': '1w' };
const SMALL_CANDLES = 14;
const PARTS = { 'Day’s open': 'o', High: 'h', Low: 'l', Last: 'c' };

/** The `newest` candles of a chart. A `detailed` one adds axes, volume and the EMA 20. */
function CandleStrip({ chart, newest = chart.candles.length, detailed }) {
  const { candles, indicators, range } = chart;
  const view = { start: Math.max(0, 1 - newest / candles.length), end: 1 };
  const timeIn = (width) => timeScale(view, candles.length, Math.floor(width));
  const dateOf = ({ t }) =>
    range === '1D'
      ? format.date(t, 'time')
      : format.date(t, range === '1Y' ? 'shortMonth' : 'day', { utc: true });

  function draw({ width, height }) {
    const plotWidth = detailed ? width - AXIS_WIDTH : width;
    const bottom = detailed ? height - X_AXIS_HEIGHT : height;
    const floor = detailed ? bottom * 0.82 : bottom;
    const time = timeIn(plotWidth);
    const columns = columnsOf(candles, time);
    const average = detailed ? columns.map(({ index }) => indicators.ema20[index]) : [];
    const prices = [...columns.flatMap(({ l, h }) => [l, h]), ...average];
    const y = valueScale([min(prices), max(prices)]).range([floor - 4, 6]);
    const bars = { columns, width: barWidth(time.pitch) };
    if (!detailed) return <CandleMarks {...bars} y={y} />;

    const axis = { y, plotWidth, width, height };
    const volumeY = valueScale([0, max(columns, ({ v }) => v) || 1]).range([bottom, floor]);
    return (
      <>
        <ValueAxis
          {...axis}
          ticks={valueTicks(y)}
          formatValue={(tick) => priceText(tick, { round: true })}
        />
        <VolumeMarks {...bars} y={volumeY} />
        <LineMark values={average} x={(at) => columns[at].x} y={y} tone="goldFill" width={1.5} />
        <CandleMarks {...bars} y={y} />
        <SpreadLabels
          {...axis}
          labels={[0, candles.length / 2, -1].map((at) => dateOf(candles.at(at)))}
        />
      </>
    );
  }

  return <ChartFrame label={chartSummary(chart, timeIn(newest))}>{draw}</ChartFrame>;
}

const changeOf = (name, candles) => {
  const change = changeOver(candles);
  return { name, value: returnText(change), tone: returnTone(change) };
};

function Small({ chart }) {
  return (
    <>
      <View className="min-h-16 grow">
        <CandleStrip chart={chart} newest={SMALL_CANDLES} />
      </View>
      <Reading {...changeOf(`${SMALL_CANDLES} days`, chart.candles.slice(-SMALL_CANDLES))} />
    </>
  );
}

function Medium({ chart }) {
  const latest = chart.candles.at(-1);
  return (
    <>
      <View className="min-h-24 grow">
        <CandleStrip chart={chart} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2 rounded-control bg-tint px-3 py-2">
        {Object.entries(PARTS).map(([name, part]) => (
          <View key={part} accessible>
            <Text variant="caption">{name}</Text>
            <Text variant="detail" weight="bold" tone="ink" figure>
              {priceText(latest[part])}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

function Full({ chart, range, onRange }) {
  const { candles, indicators, currency } = chart;
  const latest = candles.at(-1);
  const readings = [
    changeOf('Change over these candles', candles),
    { name: 'EMA 20', value: format.money(indicators.ema20.at(-1), currency), tone: 'gold' },
    { name: 'RSI 14', value: format.number(indicators.rsi.at(-1), { decimals: 1 }) },
    { name: 'Last candle’s volume', value: volumeText(latest.v) },
  ];

  return (
    <Panes details={<Readings items={readings} />}>
      <Figure upTo="display">{format.money(latest.c, currency)}</Figure>
      <View className="min-h-48 grow">
        <CandleStrip detailed chart={chart} />
      </View>
      <RangePicker ranges={Object.keys(INTERVALS)} value={range} onChange={onRange} />
    </Panes>
  );
}

function CandlesWidget({ size, config, onConfigure }) {
  const range = size === 'Full' ? config.range : '1M';
  const resource = useLiveCandles(INTERVALS[range], range);
  const Design = { S: Small, M: Medium, Full }[size];
  const { interval = INTERVALS[range], currency } = resource.data ?? {};

  return (
    <ResourceCard
      of={resource}
      what="the candles"
      title={`${INTERVAL_NAMES[interval]} candles`}
      note={
        currency && (
          <Text variant="caption">
            {range} · {currency}
          </Text>
        )
      }
    >
      {(chart) => (
        <Design chart={chart} range={range} onRange={(chosen) => onConfigure({ range: chosen })} />
      )}
    </ResourceCard>
  );
}

export const candles = {
  id: 'candles',
  title: 'Candles',
  detail: 'Each day’s open, high, low and close',
  icon: 'stats-chart',
  firstSize: 'M',
  configSchema: z.object({ range: z.enum(Object.keys(INTERVALS)).catch('1M') }),
  open: () => openTab('/markets'),
  Content: CandlesWidget,
};
