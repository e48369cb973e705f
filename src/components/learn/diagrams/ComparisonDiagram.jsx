import { View } from 'react-native';

import { Text } from '@/components/ui';

const COLUMN_TONES = ['brand', 'gold'];

function Pair({ texts, heading }) {
  return (
    <View className="flex-row gap-3">
      {texts.map((text, index) => (
        <Text
          key={index}
          variant="detail"
          weight={heading ? 'heavy' : 'medium'}
          tone={heading ? COLUMN_TONES[index] : 'ink'}
          className="flex-1"
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

/** Each row's label sits above its pair, since three columns of text do not fit a phone. */
export function ComparisonDiagram({ columns, rows }) {
  return (
    <View className="gap-1.5">
      <View className="px-3 pb-0.5">
        <Pair heading texts={columns} />
      </View>
      {rows.map(({ label, values }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={[label, ...values.map((value, side) => `${columns[side]}: ${value}`)].join(
            '. ',
          )}
          className="gap-0.5 rounded-control bg-card px-3 py-2.5"
        >
          <Text variant="caption" weight="bold">
            {label}
          </Text>
          <Pair texts={values} />
        </View>
      ))}
    </View>
  );
}
