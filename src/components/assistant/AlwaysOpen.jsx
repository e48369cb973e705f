import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Card, Row } from '@/components/ui';

import { ScamSheet } from './ScamSheet';

function Tile({ onPress, ...row }) {
  return (
    <Card flush className="grow basis-40 px-3" onPress={onPress}>
      <Row {...row} />
    </Card>
  );
}

/** The help that takes no message. */
export function AlwaysOpen() {
  const [showingScams, setShowingScams] = useState(false);

  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile
        icon="book"
        title="Definitions"
        detail="Look up a term"
        onPress={() => router.push('/search')}
      />
      <Tile
        icon="shield-checkmark"
        tone="gold"
        title="Scam help"
        detail="What to do now"
        onPress={() => setShowingScams(true)}
      />
      {showingScams && <ScamSheet onClose={() => setShowingScams(false)} />}
    </View>
  );
}
