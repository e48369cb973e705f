import { View } from 'react-native';

import { Appear } from '@/components/ui';

import { Widget } from './frame/Widget';

export function Grid({ cells, onConfigure, onEdit, onOptions }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {cells.map((cell) => {
        const { widget, type, place, lock, width, fullHeight } = cell;
        const minHeight = widget.size === 'Full' && !lock ? fullHeight : undefined;
        return (
          <Appear key={widget.id} order={place} style={{ width, minHeight }}>
            <Widget
              {...cell}
              onEdit={onEdit}
              onConfigure={(changes) => onConfigure(widget, changes)}
              onOptions={type.Settings && !lock ? () => onOptions(widget.id) : undefined}
            />
          </Appear>
        );
      })}
    </View>
  );
}
