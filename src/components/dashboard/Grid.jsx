import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useBottomClearance } from '@/components/shell';
import { Appear } from '@/components/ui';
import { widgetWidths } from '@/domain/dashboards/grid';
import { layout } from '@/theme/tokens';

import { Widget } from './frame/Widget';

const PAGE_TOP_PADDING = 4;

function useMeasured(side, estimate) {
  const [length, setLength] = useState(estimate);
  // A hidden screen measures as nothing.
  return [
    length,
    ({ nativeEvent }) => nativeEvent.layout[side] && setLength(nativeEvent.layout[side]),
  ];
}

/** Gives each cell its `width`, and the `fullHeight` at which a widget fills the screen. */
export function useGrid(cells) {
  const screen = useWindowDimensions();
  const [width, measureGrid] = useMeasured('width', screen.width - 2 * layout.margin);
  const [height, measurePage] = useMeasured('height', screen.height);
  const fullHeight = height - useBottomClearance() - PAGE_TOP_PADDING;
  const sizes = cells.map(({ widget }) => widget.size);
  const widths = widgetWidths(sizes, { width, gap: layout.gap, fontScale: screen.fontScale });

  return {
    cells: cells.map((cell) => ({ ...cell, width: widths[cell.place], fullHeight })),
    measureGrid,
    measurePage,
  };
}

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
