import { finerInterval, INTERVALS, isAllowedPair } from '@satlight/core/candles';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { RangePicker } from '@/components/charts';
import { INTERVAL_NAMES } from '@/components/charts/candles/figures';
import { Button, Chip, Segmented, Text, Touchable } from '@/components/ui';

const OVERLAY_TITLES = {
  ema20: 'EMA 20',
  ema50: 'EMA 50',
  rsi: 'RSI',
  macd: 'MACD',
  events: 'Events',
};

export function IntervalPicker({ choices: { interval, range, change }, className }) {
  const options = INTERVALS.map((value) => ({
    value,
    title: value,
    label: `${value}, ${INTERVAL_NAMES[value]} candles`,
    disabled: !isAllowedPair(value, range),
  }));
  return (
    <Segmented
      label="Interval"
      options={options}
      value={interval}
      className={className}
      onChange={(value) => change({ interval: value })}
    />
  );
}

export function ChartRangePicker({ choices: { range, change }, className }) {
  return (
    <RangePicker
      value={range}
      className={className}
      onChange={(value) => change({ range: value })}
    />
  );
}

export function LogToggle({ choices: { log, change } }) {
  return (
    <Touchable
      role="checkbox"
      label="Log scale"
      aria-checked={log}
      className="min-h-11 min-w-11 justify-center"
      onPress={() => change({ log: !log })}
    >
      <View
        className={clsx(
          'items-center rounded-[11px] border px-2 py-2',
          log ? 'border-brandLine bg-tint' : 'border-transparent',
        )}
      >
        <Text variant="detail" weight="bold" tone={log ? 'brand' : 'soft'}>
          Log
        </Text>
      </View>
    </Touchable>
  );
}

/** A chip for each overlay that the range has enough candles for. */
export function OverlayChips({ priceChart: { choices, overlays, offers } }) {
  return Object.entries(OVERLAY_TITLES)
    .filter(([name]) => offers(name))
    .map(([name, title]) => (
      <Chip
        key={name}
        title={title}
        selected={Boolean(overlays[name])}
        onPress={() => choices.toggleOverlay(name)}
      />
    ));
}

export function FinerOffer({ choices: { interval, range, change } }) {
  const finer = finerInterval(interval, range);
  if (!finer) return null;
  return (
    <Button
      title={`Show ${INTERVAL_NAMES[finer]} candles for more detail`}
      icon="search"
      variant="link"
      size="small"
      onPress={() => change({ interval: finer })}
    />
  );
}
