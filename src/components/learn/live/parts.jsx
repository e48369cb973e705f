import { View } from 'react-native';

import { Resource, Skeleton, Text } from '@/components/ui';
import { format } from '@/utils/format';

const SKELETON = <Skeleton className="h-28" />;

export const LiveData = (props) => <Resource bare skeleton={SKELETON} {...props} />;

/** A block's main figure, with what it means beneath. Children stand beside it. */
export function Reading({ value, note, tone, children }) {
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="heading" tone={tone} figure className="shrink">
          {value}
        </Text>
        {children}
      </View>
      {note && <Text variant="detail">{note}</Text>}
    </View>
  );
}

/** The first, middle and last dates of a span, for a chart's axis. */
export const dateLabels = (fromMs, toMs, style) =>
  [fromMs, (fromMs + toMs) / 2, toMs].map((time) => format.date(time, style, { utc: true }));
