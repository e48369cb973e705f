import { View } from 'react-native';

import { Header, Screen } from '@/components/shell';
import { Card, IconBox, Text } from '@/components/ui';

export function LegalScreen({ title, summary, sections }) {
  return (
    <Screen header={<Header title={title} />}>
      <Card variant="feature" className="gap-1">
        <Text variant="eyebrow" tone="onFeatureSoft">
          In short
        </Text>
        <Text variant="subtitle" tone="onFeature">
          {summary}
        </Text>
      </Card>
      {sections.map(({ icon, heading, paragraphs }) => (
        <Card key={heading} className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconBox icon={icon} />
            <Text weight="bold" role="heading" aria-level={2} className="flex-1">
              {heading}
            </Text>
          </View>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="soft" selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
