import { Card, Icon, Text } from '@/components/ui';

export function PremiumCard({ message }) {
  return (
    <Card variant="feature" className="items-center gap-1.5">
      <Icon name="diamond" size={32} tone="featureGold" filled />
      <Text variant="title" tone="onFeature" role="heading" className="text-center">
        Satlight Premium
      </Text>
      <Text variant="detail" tone="onFeatureSoft" className="max-w-[340px] text-center">
        {message}
      </Text>
    </Card>
  );
}
