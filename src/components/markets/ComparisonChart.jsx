import { daysBetween, shiftDate } from '@satlight/core/time';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { dateLabels, Legend, LineChart, SERIES_TONES } from '@/components/charts';
import { Text } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';
import { format } from '@/utils/format';

import { currencyName, multipleText, returnText } from './returnText';

// Past a tenfold rise, a plain axis would flatten every other line.
const LOG_FROM_PCT = 900;
// Lines are drawn as growth, 1 at the start, because a log axis cannot hold 0% or less.
const START_LINE = [{ value: 1 }];
const growthText = (growth) => returnText((growth - 1) * 100, { short: true });

function chartOf({ start, end, lines }) {
  const log = lines.some(({ values }) => values.some((percent) => percent > LOG_FROM_PCT));
  // Oil once closed below zero, which a log axis can show only as a gap.
  const growthOf = (percent) => (log && percent <= -100 ? NaN : 1 + percent / 100);
  return {
    label: `Change since ${format.date(start)}: ${lines.map(({ name, returnPct }) => `${name} ${returnText(returnPct)}`).join(', ')}`,
    series: lines.map(({ values, slot }) => ({
      values: values.map(growthOf),
      tone: SERIES_TONES[slot],
      endDot: true,
    })),
    log,
    xLabels: dateLabels(start, end),
  };
}

/**
 * The data of `useComparison`, with a legend that reads out each line. With no `height` it fills
 * its parent. `interactive` adds the crosshair, and `bare` leaves out the axes.
 */
export function ComparisonChart({ comparison, height, interactive, bare }) {
  const [scrubbed, setScrubbed] = useState(null);
  const { xLabels, ...chart } = useMemo(() => chartOf(comparison), [comparison]);
  const wanted = useSettings().currency;
  const { start, end, lines, currency } = comparison;
  const day = Math.min(scrubbed ?? Infinity, daysBetween(start, end));

  return (
    <View className={height ? 'gap-2' : 'flex-1 gap-2'}>
      {interactive && (
        <Text variant="detail" weight="bold" tone="ink" figure>
          {format.date(start)} – {format.date(shiftDate(start, day))}
          {wanted !== 'USD' && <Text variant="caption"> · in {currencyName(currency)}</Text>}
          {chart.log && <Text variant="caption"> · log scale</Text>}
        </Text>
      )}
      <LineChart
        {...chart}
        {...(!bare && { xLabels, formatValue: chart.log ? multipleText : growthText })}
        height={height}
        guides={START_LINE}
        activeIndex={scrubbed === null ? null : day}
        onScrub={interactive ? setScrubbed : undefined}
      />
      <Legend
        items={lines.map(({ name, values, slot }) => ({
          title: `${name} ${returnText(values[day])}`,
          tone: SERIES_TONES[slot],
        }))}
      />
    </View>
  );
}
