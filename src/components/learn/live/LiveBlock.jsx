import { View } from 'react-native';

import { DemoPill } from '@/components/shell';
import { Badge, Card, Text } from '@/components/ui';

import { LIVE_KINDS } from './kinds';

export function LiveBlock({ kind, caption }) {
  const { title, Body, feeds, handsOn } = LIVE_KINDS[kind];

  return (
    <Card role="figure" aria-label={title} className="gap-3">
      <View className="flex-row flex-wrap items-center gap-2">
        {handsOn ? (
          <Badge title="Try it" icon="hand-left" />
        ) : (
          <Badge title="Latest" icon="pulse" tone="up" />
        )}
        <Text variant="eyebrow" className="min-w-20 flex-1">
          {title}
        </Text>
        {feeds.length > 0 && <DemoPill />}
      </View>
      <Body />
      <Text variant="detail">{caption}</Text>
    </Card>
  );
}
