import { percentChange } from '@satlight/core/quote';
import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { format } from '@/utils/format';

import { priceText, volumeText } from './figures';
import { averagesIn } from './plot';
import { Pointed, usePointed } from './pointer';

const toneOf = (change) => (change < 0 ? 'down' : 'up');

/** A figure of the candle at the crosshair. `text` and `toneAt` are given that candle's index. */
function Reading({ title, text, tone, toneAt = () => tone, maxFontSizeMultiplier = 1.2 }) {
  // A figure that wrapped as it changed would move the chart under the finger.
  const type = { variant: 'caption', maxFontSizeMultiplier };
  return (
    <Text {...type} numberOfLines={1} className="shrink">
      {title && `${title} `}
      <Text weight="bold" tone={usePointed(toneAt)} figure {...type}>
        <Pointed text={text} />
      </Text>
    </Text>
  );
}

function lineReadings({ candles, indicators }, overlays, cost) {
  const priceOf = (name) => (index) => priceText(indicators[name][index]);
  return [
    { title: 'V', room: 2, text: (index) => volumeText(candles[index].v) },
    ...averagesIn(overlays).map(({ name, title, tone }) => ({
      title,
      room: 3,
      // The line's gold is too pale for text.
      tone: tone === 'goldFill' ? 'gold' : tone,
      text: priceOf(name),
    })),
    overlays.bands && {
      title: 'Bands',
      room: 4,
      tone: 'brand',
      text: (index) => `${priceOf('bandLow')(index)}–${priceOf('bandHigh')(index)}`,
    },
    cost && { title: 'Your average cost', room: 4, tone: 'gold', text: () => priceText(cost) },
  ].filter(Boolean);
}

// How much of the readings' `room` a line has on the narrowest phone.
const LINE_ROOM = 8;

function inLines(readings) {
  const lines = [];
  let left = 0;
  for (const { room, ...reading } of readings) {
    if (room > left) {
      lines.push([]);
      left = LINE_ROOM;
    }
    lines.at(-1).push(reading);
    left -= room;
  }
  return lines;
}

const LINE = 'flex-row gap-x-1.5 max-[639px]:w-full';

/** One candle's figures, and those of the lines that are drawn over it. */
export const CandleReadout = memo(function CandleReadout({ chart, overlays, cost }) {
  const { candles } = chart;
  const changeAt = (index) => percentChange(candles[index].o, candles[index].c);
  const toneAt = (index) => toneOf(changeAt(index));
  const lines = inLines(lineReadings(chart, overlays, cost));

  return (
    <View
      accessible
      testID="readout"
      className="flex-row flex-wrap gap-x-2 web:will-change-transform"
    >
      <View className={LINE}>
        {['o', 'h', 'l', 'c'].map((part) => (
          <Reading
            key={part}
            title={part.toUpperCase()}
            toneAt={toneAt}
            text={(index) => priceText(candles[index][part])}
          />
        ))}
        <View className="hidden min-[360px]:flex">
          <Reading
            toneAt={toneAt}
            text={(index) => format.percent(changeAt(index), { signed: true })}
          />
        </View>
      </View>
      {lines.map((readings, line) => (
        <View key={line} className={LINE}>
          {readings.map((reading) => (
            <Reading key={reading.title} {...reading} />
          ))}
        </View>
      ))}
    </View>
  );
});

const signed = (series) => (index) => priceText(series[index], { signed: true });

const PANEL_READINGS = {
  rsi: ({ rsi }) => [
    { title: 'RSI 14', tone: 'brand', text: (index) => format.number(rsi[index], { decimals: 1 }) },
  ],
  macd: ({ macd, signal, histogram }) => [
    { title: 'MACD', tone: 'sky', text: signed(macd) },
    { title: 'Signal', tone: 'rose', text: signed(signal) },
    { title: 'Hist', toneAt: (index) => toneOf(histogram[index]), text: signed(histogram) },
  ],
};

/** The title of an indicator's panel, with its values at one candle. */
export const PanelReadout = memo(function PanelReadout({ name, top, chart }) {
  return (
    <View
      accessible
      className="pointer-events-none absolute w-full flex-row gap-2 pt-1 web:will-change-transform"
      style={{ top }}
    >
      {PANEL_READINGS[name](chart.indicators).map((reading) => (
        <Reading key={reading.title} {...reading} maxFontSizeMultiplier={1} />
      ))}
    </View>
  );
});
