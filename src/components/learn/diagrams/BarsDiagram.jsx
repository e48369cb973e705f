import { clsx } from 'clsx';
import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';

import { Measure } from './Measure';

/** Bars that run sideways from zero. Beside a negative one, the positive ones are green. */
export function BarsDiagram({ bars, track = 'bg-card' }) {
  const [lowest, highest] = extent([0, ...bars.map(({ value }) => value)]);
  const percentAt = scaleLinear([lowest, highest], highest > 0 ? [0, 100] : [100, 0]);
  const positive = lowest < 0 ? 'bg-up' : 'bg-brand';

  return (
    <View className="gap-2.5">
      {bars.map(({ label, value, text }, index) => (
        <View key={index} className="gap-1">
          <Measure label={label} text={text} />
          <View className={clsx('h-2.5 rounded-full', track)}>
            <View
              className={clsx(
                'absolute h-full rounded-full',
                value < 0 ? 'bg-down' : positive,
                value !== 0 && 'min-w-[3px]',
              )}
              style={{
                left: `${Math.min(percentAt(value), percentAt(0))}%`,
                width: `${Math.abs(percentAt(value) - percentAt(0))}%`,
              }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
