import { router } from 'expo-router';
import { View } from 'react-native';

import { Card, IconBox, Text } from '@/components/ui';
import { format } from '@/utils/format';

function Shortcut({ icon, tone, title, detail, path }) {
  return (
    <Card
      flush
      className="min-w-[45%] grow flex-row items-center gap-2.5 p-3"
      onPress={() => router.push(path)}
    >
      <IconBox icon={icon} tone={tone} />
      <View className="shrink">
        <Text weight="bold">{title}</Text>
        <Text variant="detail">{detail}</Text>
      </View>
    </Card>
  );
}

export function Shortcuts({ standing: { due, passed, lessons } }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      <Shortcut
        icon="refresh"
        tone="gold"
        title="Review"
        detail={due.length > 0 ? `${format.number(due.length)} due today` : 'None due'}
        path="/review"
      />
      <Shortcut
        icon="ribbon"
        title="Progress"
        detail={`${passed} of ${lessons.length}`}
        path="/progress"
      />
    </View>
  );
}
