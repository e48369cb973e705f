import Sortable from 'react-native-sortables';

import { useBottomClearance } from '@/components/shell';
import { layout, motion } from '@/theme/tokens';
import { haptics } from '@/utils/haptics';

import { EditableWidget, HOLD_MS } from './EditableWidget';

const SCROLL_ZONE = 72;

export function EditGrid({ cells, actions, scroller, onOptions }) {
  // The page runs on under the tab bar, so its lower edge is that much higher for a finger.
  const clearance = useBottomClearance();

  return (
    <Sortable.Flex
      gap={layout.gap}
      scrollableRef={scroller}
      autoScrollActivationOffset={[SCROLL_ZONE, SCROLL_ZONE + clearance]}
      autoScrollMaxOverscroll={[layout.gap, clearance]}
      dragActivationDelay={HOLD_MS}
      activationAnimationDuration={motion.quick}
      activeItemScale={1.03}
      activeItemShadowOpacity={0.12}
      inactiveItemOpacity={0.75}
      enableActiveItemSnap={false}
      overDrag="vertical"
      reorderTriggerOrigin="touch"
      onDragStart={() => haptics.tap()}
      onOrderChange={() => haptics.tap()}
      onDragEnd={({ fromIndex, toIndex }) => actions.move(cells[fromIndex].widget.id, toIndex)}
    >
      {cells.map((cell) => (
        <EditableWidget
          key={cell.widget.id}
          cell={cell}
          count={cells.length}
          actions={actions}
          onOptions={() => onOptions(cell.widget.id)}
        />
      ))}
    </Sortable.Flex>
  );
}
