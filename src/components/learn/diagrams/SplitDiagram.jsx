import { sum } from 'd3-array';
import { View } from 'react-native';

import { SERIES_TONES, ShareBar } from '@/components/charts';
import { Icon } from '@/components/ui';
import { format } from '@/utils/format';

import { Measure } from './Measure';

export function SplitDiagram({ parts }) {
  const total = sum(parts, ({ value }) => value);
  const toned = parts.map((part, index) => ({ ...part, tone: SERIES_TONES[index] }));
  const shares = parts.map(
    ({ label, value }) => `${label}: ${format.percent((100 * value) / total)}`,
  );

  return (
    <View className="gap-3 pt-1">
      <ShareBar label={shares.join(', ')} parts={toned} />
      <View className="gap-2 rounded-control bg-card p-3">
        {toned.map(({ label, text, tone }) => (
          <Measure key={tone} label={label} text={text}>
            <Icon name="ellipse" size={12} tone={tone} filled />
          </Measure>
        ))}
      </View>
    </View>
  );
}
