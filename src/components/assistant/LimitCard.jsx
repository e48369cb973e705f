import { View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/ui';
import { useAllowance } from '@/hooks/assistant/useAsk';

export function LimitCard() {
  const { limit, isFree, explainLimit } = useAllowance();

  return (
    <Card variant="feature" className="gap-3">
      <View className="flex-row items-center gap-3">
        <Icon name={isFree ? 'diamond' : 'moon'} size={28} tone="featureGold" filled />
        <View className="flex-1">
          <Text weight="heavy" tone="onFeature">
            You’ve used today’s {limit} messages
          </Text>
          <Text variant="detail" tone="onFeatureSoft">
            They come back at midnight. Questions about a scam are still answered.
          </Text>
        </View>
      </View>
      {isFree && (
        <Button title="Get more with Premium" variant="onFeature" onPress={() => explainLimit()} />
      )}
    </Card>
  );
}
