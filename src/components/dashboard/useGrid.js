import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useBottomClearance } from '@/components/shell';
import { widgetWidths } from '@/domain/dashboards/grid';
import { layout } from '@/theme/tokens';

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
