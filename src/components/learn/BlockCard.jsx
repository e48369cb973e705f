import { View } from 'react-native';

import { DemoPill } from '@/components/shell';
import { Badge, Card, Text } from '@/components/ui';

/** The frame of a live block, an exercise or a sandbox. `market` says that it shows market figures. */
export function BlockCard({ badge, title, market, done, children }) {
  return (
    <Card role="figure" aria-label={title} className="gap-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge {...(done ? { title: 'Done', icon: 'checkmark-circle', tone: 'up' } : badge)} />
        <Text variant="eyebrow" className="max-w-full grow">
          {title}
        </Text>
        {market && <DemoPill />}
      </View>
      {children}
    </Card>
  );
}
