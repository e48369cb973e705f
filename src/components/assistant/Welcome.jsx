import { ScrollView, View } from 'react-native';

import { Appear, Banner, Button, Logo, Text } from '@/components/ui';
import { useAllowance } from '@/hooks/assistant/useAsk';
import { useStatus } from '@/hooks/useStatus';

import { AlwaysOpen } from './AlwaysOpen';
import { LimitCard } from './LimitCard';
import { Suggestions } from './Suggestions';

const SOURCES = {
  builtin: ', from Satlight’s own material and today’s market',
  model: ', written by an AI model on today’s market',
};

function Greeting() {
  const engine = useStatus().data?.engine;
  return (
    <View className="flex-row items-center gap-3 py-1">
      <Logo size={56} />
      <View className="flex-1">
        <Text variant="subtitle" weight="heavy" role="heading" aria-level={2}>
          What would you like to know?
        </Text>
        <Text variant="detail">Answers at your level{SOURCES[engine]}.</Text>
      </View>
    </View>
  );
}

/** An empty thread. `onUndo` brings back one that was just cleared. */
export function Welcome({ onUndo }) {
  const { left } = useAllowance();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-4 pb-3 pt-1"
    >
      {onUndo && (
        <Banner icon="create" tone="brand" message="New thread started.">
          <Button title="Undo" variant="link" size="small" onPress={onUndo} />
        </Banner>
      )}
      <Appear>
        <Greeting />
      </Appear>
      <Appear order={1}>{left === 0 ? <LimitCard /> : <Suggestions />}</Appear>
      <Appear order={2}>
        <AlwaysOpen />
      </Appear>
    </ScrollView>
  );
}
