import { router } from 'expo-router';
import { View } from 'react-native';

import { Tile } from '@/components/ui';
import { format } from '@/utils/format';

export function Shortcuts({ standing: { due, passed, lessons } }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile
        icon="refresh"
        tone="gold"
        title="Review"
        detail={due.length > 0 ? `${format.number(due.length)} due today` : 'None due'}
        onPress={() => router.navigate('/review')}
      />
      <Tile
        icon="flask"
        title="Practice"
        detail="Sandboxes"
        onPress={() => router.navigate('/practice')}
      />
      <Tile
        icon="planet"
        title="Mastery"
        detail="Your map"
        onPress={() => router.navigate('/mastery')}
      />
      <Tile
        icon="ribbon"
        title="Progress"
        detail={`${passed} of ${lessons.length}`}
        onPress={() => router.navigate('/progress')}
      />
    </View>
  );
}
