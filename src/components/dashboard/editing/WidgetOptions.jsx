import { View } from 'react-native';

import { Button, SectionTitle, Segmented, Sheet, Text } from '@/components/ui';
import { SIZES } from '@/domain/dashboards/records';
import { haptics } from '@/utils/haptics';

import { movesFrom } from '../moves';

const OPTIONS = SIZES.map((value) => ({ value, title: value }));

export function SizePicker({ cell: { widget, type }, actions, className }) {
  function resize(size) {
    haptics.tap();
    actions.resize(widget.id, size);
  }

  return (
    <Segmented
      even
      label={`${type.title} size`}
      options={OPTIONS}
      value={widget.size}
      className={className}
      onChange={resize}
    />
  );
}

/** One widget's own settings, its size and its place. Each change applies at once. */
export function WidgetOptions({ cell, count, actions, onClose }) {
  const { widget, type, config, place, lock } = cell;
  const moves = movesFrom(place, count, (target) => actions.move(widget.id, target));

  return (
    <Sheet title={type.title} onClose={onClose}>
      {type.Settings && !lock && (
        <type.Settings
          config={config}
          onConfigure={(changes) => actions.configure(widget, changes)}
        />
      )}
      <SectionTitle title="Size" />
      <SizePicker cell={cell} actions={actions} />
      <SectionTitle title="Place">
        <Text variant="caption" role="status">
          {place + 1} of {count}
        </Text>
      </SectionTitle>
      <View className="flex-row gap-3">
        {moves.map((move) => (
          <Button key={move.title} {...move} variant="quiet" size="small" className="flex-1" />
        ))}
      </View>
    </Sheet>
  );
}
