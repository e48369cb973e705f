import { INTERVALS, isAllowedPair, RANGES } from '@satlight/core/candles';
import { clsx } from 'clsx';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { RangePicker } from '@/components/charts';
import { INTERVAL_NAMES } from '@/components/charts/candles/figures';
import { Chip, Segmented, Text, Touchable } from '@/components/ui';
import { CHIP_OVERLAYS, overlayTitle } from '@/domain/chart/overlays';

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

/**
 * A row that just fits across most phones. On a narrower one it scrolls, and costs no height. It
 * opens at its end if the choice is there.
 */
function Strip({ atEnd, children }) {
  const scroller = useRef(null);
  return (
    <ScrollView
      ref={scroller}
      onLayout={() => atEnd && scroller.current?.scrollToEnd({ animated: false })}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName="grow gap-1"
    >
      {children}
    </ScrollView>
  );
}

export function ChartRangePicker({ choices: { range, change } }) {
  return (
    <Strip atEnd={RANGES.slice(-2).includes(range)}>
      <RangePicker
        flat
        value={range}
        className="grow"
        onChange={(value) => change({ range: value })}
      />
    </Strip>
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
export function OverlayChips({ priceChart: { choices, overlays, hidden } }) {
  return (
    <Strip>
      {CHIP_OVERLAYS.filter((name) => !hidden.includes(name)).map((name) => (
        <Chip
          key={name}
          title={overlayTitle(name)}
          selected={Boolean(overlays[name])}
          onPress={() => choices.toggleOverlay(name)}
        />
      ))}
    </Strip>
  );
}
