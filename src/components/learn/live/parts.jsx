import { View } from 'react-native';

import { Resource, Skeleton, Text } from '@/components/ui';
import { useAsset } from '@/hooks/useMarket';

const SKELETON = <Skeleton className="h-28" />;

export const NOT_AVAILABLE = <Text>This figure isn’t available just now.</Text>;

export const LiveData = (props) => <Resource bare skeleton={SKELETON} {...props} />;

/** `children(closes)` draws from all of Bitcoin's daily closes. */
export function PastPrices(props) {
  return <LiveData of={useAsset('bitcoin')} what="past prices" {...props} />;
}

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
