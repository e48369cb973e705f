import { percentChange } from '@satlight/core/quote';
import { lastDateOf } from '@satlight/core/series';
import { shiftDate } from '@satlight/core/time';
import { extent, max, range } from 'd3-array';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { dateLabels, DotMark, Legend, LineChart, SERIES_TONES } from '@/components/charts';
import { Text } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';

import { multipleText, returnText } from '../returnText';

const RUN_TONES = [...SERIES_TONES, 'up', 'soft'];
const YEAR_DAYS = 365.25;
const AT_ONE = [{ value: 1 }];

const growthText = (growth) => returnText(Math.round(percentChange(1, growth)), { short: true });
const ratioText = (ratio) => format.number(ratio, { maxDecimals: 2 });
const dollarText = (usd) => format.money(usd, 'USD');
const shortDollarText = (usd) => format.compact(usd, { currency: 'USD' });
const fallText = (percent) => returnText(percent, { short: true });

function overlayOf(runs) {
  const shown = runs.slice(-RUN_TONES.length);
  const years = Math.ceil(max(shown, ({ values }) => values.length) / YEAR_DAYS);
  const days = range(years * YEAR_DAYS);
  const [low, high] = extent(shown.flatMap(({ values }) => values));
  return {
    // Reaching up to a power of ten gives a log axis round labels.
    logDomain: [low, 10 ** Math.ceil(Math.log10(high))],
    xLabels: range(years + 1).map((year) => (year ? `${year} yr` : 'Day 0')),
    series: shown.map(({ start, values }, place) => ({
      year: start.slice(0, 4),
      values: days.map((day) => values[day] ?? NaN),
      tone: RUN_TONES[shown.length - 1 - place],
      width: place === shown.length - 1 ? 2.5 : 1,
    })),
  };
}

function Readout({ title, note }) {
  return (
    <Text variant="detail" weight="bold" tone="ink" figure>
      {title}
      {note && <Text variant="caption"> · {note}</Text>}
    </Text>
  );
}

/** Each run's return on a day, the newest first. Equal columns keep still under a moving finger. */
function RunLegend({ series, day }) {
  const { colors } = useTheme();
  return (
    <View className="flex-row flex-wrap gap-y-1">
      {[...series].reverse().map(({ year, values, tone }) => (
        <View key={tone} accessible className="min-w-[25%] pr-1">
          <View className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[tone] }} />
            <Text variant="caption">{year}</Text>
          </View>
          <Text variant="detail" weight="bold" tone="ink" figure>
            {growthText(values[day])}
          </Text>
        </View>
      ))}
    </View>
  );
}

/**
 * Each cycle from its own first day, a `halving` or a `peak`. The present one stops at its last
 * close. With no `height` it fills its parent, and `bare` leaves out the axes.
 */
export function OverlayChart({ runs, from, height, interactive, bare }) {
  const [scrubbed, setScrubbed] = useState(null);
  const { series, xLabels, logDomain } = useMemo(() => overlayOf(runs), [runs]);
  const today = runs.at(-1).values.length - 1;
  const day = scrubbed ?? today;
  const log = from === 'halving';
  const results = series.map(({ year, values }) => `${year} ${growthText(values[today])}`);

  return (
    <View className={height ? 'gap-2' : 'flex-1 gap-2'}>
      {!bare && (
        <Readout title={`Day ${format.number(day)} after each ${from}`} note={log && 'log scale'} />
      )}
      <LineChart
        label={`The price ${today} days after each ${from}: ${results.join(', ')}`}
        {...(!bare && { xLabels, formatValue: log ? multipleText : growthText })}
        height={height}
        series={series}
        log={log}
        domain={log ? logDomain : undefined}
        activeIndex={day}
        onScrub={interactive ? setScrubbed : undefined}
      >
        {({ x, y }) => <DotMark x={x(today)} y={y(series.at(-1).values[today])} />}
      </LineChart>
      <RunLegend series={series} day={day} />
    </View>
  );
}

const RATIO = { write: ratioText, guides: AT_ONE };
const DOLLARS = {
  write: dollarText,
  axis: shortDollarText,
  log: true,
  note: 'US dollars, log scale',
};

const TIMELINES = {
  drawdown: { lines: [{ name: 'From the high', tone: 'down' }], write: fallText },
  average200w: {
    ...DOLLARS,
    lines: [{ name: 'Price' }, { name: '200-week average', tone: 'goldFill', width: 2.5 }],
  },
  mayer: { ...RATIO, lines: [{ name: 'Price ÷ 200-day average' }] },
  realised: {
    ...DOLLARS,
    lines: [{ name: 'Price' }, { name: 'Realised price', tone: 'goldFill', width: 2.5 }],
  },
  mvrv: { ...RATIO, lines: [{ name: 'Price ÷ realised price' }] },
};

/** A figure through time. Its daily `series` all cover the same days. */
export function TimelineChart({ id, series: daily }) {
  const [scrubbed, setScrubbed] = useState(null);
  const { lines, write, axis = write, note, ...scale } = TIMELINES[id];
  const { series, xLabels } = useMemo(
    () => ({
      series: daily.map(({ values }, at) => ({
        values,
        tone: 'brand',
        width: 1,
        endDot: true,
        ...lines[at],
      })),
      xLabels: dateLabels(daily[0].start, lastDateOf(daily[0])),
    }),
    [daily, lines],
  );
  const [{ start, values }] = daily;
  const day = scrubbed ?? values.length - 1;
  const items = series.map((line) => ({
    title: `${line.name} ${write(line.values[day])}`,
    tone: line.tone,
  }));

  return (
    <View className="gap-2">
      <Readout title={format.date(shiftDate(start, day))} note={note} />
      <LineChart
        {...scale}
        label={`History since ${format.date(start, 'year')}. ${items.map(({ title }) => title).join(', ')}`}
        height={260}
        series={series}
        xLabels={xLabels}
        formatValue={axis}
        activeIndex={scrubbed}
        onScrub={setScrubbed}
      />
      <Legend items={items} />
    </View>
  );
}
