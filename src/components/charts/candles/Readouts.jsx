import { percentChange } from '@satlight/core/quote';
import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { format } from '@/utils/format';

import { priceText, volumeText } from './figures';
import { AVERAGES } from './plot';

const toneOf = (change) => (change < 0 ? 'down' : 'up');

// Larger text would wrap as the figures change, and move the chart under the finger.
function Reading({ title, tone, maxFontSizeMultiplier = 1.2, children }) {
  const text = { variant: 'caption', maxFontSizeMultiplier };
  return (
    <Text {...text}>
      {title && `${title} `}
      <Text weight="bold" tone={tone} figure {...text}>
        {children}
      </Text>
    </Text>
  );
}

/** One candle's figures, and the averages that are drawn over it. */
export const CandleReadout = memo(function CandleReadout({ chart, overlays, index }) {
  const { o, h, l, c, v } = chart.candles[index];
  const tone = toneOf(c - o);

  return (
    <View accessible testID="readout" className="flex-row flex-wrap gap-x-2">
      <View className="flex-row flex-wrap gap-x-1.5 max-[639px]:w-full">
        {Object.entries({ O: o, H: h, L: l, C: c }).map(([title, price]) => (
          <Reading key={title} title={title} tone={tone}>
            {priceText(price)}
          </Reading>
        ))}
        <View className="hidden min-[360px]:flex">
          <Reading tone={tone}>{format.percent(percentChange(o, c), { signed: true })}</Reading>
        </View>
      </View>
      <Reading title="V">{volumeText(v)}</Reading>
      {AVERAGES.filter(({ name }) => overlays[name]).map(({ name, title, textTone }) => (
        <Reading key={name} title={title} tone={textTone}>
          {priceText(chart.indicators[name][index])}
        </Reading>
      ))}
    </View>
  );
});

const signed = (value) => priceText(value, { signed: true });

const PANEL_READINGS = {
  rsi: ({ rsi }, index) => [
    { title: 'RSI 14', tone: 'brand', children: format.number(rsi[index], { decimals: 1 }) },
  ],
  macd: ({ macd, signal, histogram }, index) => [
    { title: 'MACD', tone: 'sky', children: signed(macd[index]) },
    { title: 'Signal', tone: 'rose', children: signed(signal[index]) },
    { title: 'Hist', tone: toneOf(histogram[index]), children: signed(histogram[index]) },
  ],
};

/** The title of an indicator's panel, with its values at one candle. */
export const PanelReadout = memo(function PanelReadout({ name, top, chart, index }) {
  return (
    <View accessible className="pointer-events-none absolute flex-row gap-2 pt-1" style={{ top }}>
      {PANEL_READINGS[name](chart.indicators, index).map((reading, place) => (
        <Reading key={place} {...reading} maxFontSizeMultiplier={1} />
      ))}
    </View>
  );
});
