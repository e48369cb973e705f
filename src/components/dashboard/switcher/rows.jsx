import { View } from 'react-native';

import { IconButton, PremiumBadge, RadioMark, Row } from '@/components/ui';
import { countOf } from '@/utils/format';

const wordsFor = ({ name, widgets }) => ({
  title: name,
  detail: countOf(widgets.length, 'widget'),
});

export function DashboardRow({ dashboard, shown, lock, onChoose, onUnlock, onRename }) {
  return (
    <View className="-mr-2 flex-row items-center">
      <Row
        {...wordsFor(dashboard)}
        role="radio"
        aria-checked={shown}
        leading={<RadioMark selected={shown} />}
        trailing={Boolean(lock) && <PremiumBadge />}
        className="flex-1"
        onPress={() => (lock ? onUnlock(lock) : onChoose(dashboard.id))}
      />
      <IconButton
        icon="create"
        label={`Edit ${dashboard.name}`}
        variant="plain"
        onPress={onRename}
      />
    </View>
  );
}

export function ReorderRow({ dashboard, moves }) {
  return (
    <Row
      {...wordsFor(dashboard)}
      trailing={moves.map(({ title, ...move }) => (
        <IconButton key={title} {...move} label={`${title}: ${dashboard.name}`} />
      ))}
    />
  );
}
