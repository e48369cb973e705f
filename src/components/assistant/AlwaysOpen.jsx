import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Tile } from '@/components/ui';

import { ScamSheet } from './ScamSheet';

/** The help that takes no message. */
export function AlwaysOpen() {
  const [showingScams, setShowingScams] = useState(false);

  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile
        icon="book"
        title="Definitions"
        detail="Look up a term"
        onPress={() => router.navigate('/search')}
      />
      <Tile
        icon="shield-checkmark"
        tone="gold"
        title="Scam help"
        detail="What to do"
        onPress={() => setShowingScams(true)}
      />
      {showingScams && <ScamSheet onClose={() => setShowingScams(false)} />}
    </View>
  );
}
