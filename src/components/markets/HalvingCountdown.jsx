import { DAY_MS, HOUR_MS, MINUTE_MS } from '@satlight/core/time';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { useServerClock } from '@/hooks/useClock';
import { countOf, format } from '@/utils/format';

/** The whole days, hours and minutes until a time, counting down. */
export function useTimeLeft(time) {
  const minutes = useServerClock((now) =>
    Math.max(0, Math.floor((Date.parse(time) - now) / MINUTE_MS)),
  );
  const leftMs = minutes * MINUTE_MS;
  return {
    days: Math.floor(leftMs / DAY_MS),
    hours: Math.floor((leftMs % DAY_MS) / HOUR_MS),
    minutes: (leftMs % HOUR_MS) / MINUTE_MS,
  };
}

const unitFor = (count, unit) => (count === 1 ? unit : `${unit}s`);

function Roughly({ estDate }) {
  const { days, hours, minutes } = useTimeLeft(estDate);
  const counts = { day: days, hour: 24 * days + hours, minute: 60 * hours + minutes };
  const unit = Object.keys(counts).find((name) => counts[name] >= 2) ?? 'minute';
  return (
    <View accessible>
      <Text variant="heading" figure>
        {format.number(counts[unit])}
      </Text>
      <Text variant="detail">
        {unitFor(counts[unit], unit)} ·{' '}
        {unit === 'day' ? format.date(estDate, 'month') : format.moment(estDate)}
      </Text>
    </View>
  );
}

function Clock({ estDate }) {
  const { days, hours, minutes } = useTimeLeft(estDate);
  return (
    <View accessible role="timer" className="flex-row gap-2">
      {Object.entries({ day: days, hour: hours, minute: minutes }).map(([unit, count]) => (
        <View key={unit} className="flex-1 items-center rounded-control bg-tint py-3">
          <Text variant="title" figure maxFontSizeMultiplier={1.2}>
            {format.number(count)}
          </Text>
          <Text variant="caption">{unitFor(count, unit)}</Text>
        </View>
      ))}
    </View>
  );
}

/** The wait for the next halving: in one unit, which fits half a row, or `detailed` to the minute. */
export function HalvingCountdown({ halving: { estDate, blocksLeft, progress }, detailed }) {
  return (
    <View className="grow justify-between gap-3">
      {detailed ? <Clock estDate={estDate} /> : <Roughly estDate={estDate} />}
      <View className="gap-2">
        <ProgressBar label="Progress to the next halving" percent={progress * 100} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" figure>
            {countOf(blocksLeft, 'block')} left
          </Text>
          {detailed && <Text variant="caption">Around {format.date(estDate)}</Text>}
        </View>
      </View>
    </View>
  );
}
