import { AccessibilityInfo } from 'react-native';

import { haptics } from '@/utils/haptics';

const STEPS = [
  { step: -1, title: 'Move up', icon: 'arrow-up' },
  { step: 1, title: 'Move down', icon: 'arrow-down' },
];

/** The two ways to reorder without dragging, each `{ title, icon, disabled, onPress }`. */
export const movesFrom = (place, count, moveTo) =>
  STEPS.map(({ step, ...move }) => {
    const target = place + step;
    return {
      ...move,
      disabled: target < 0 || target >= count,
      onPress() {
        moveTo(target);
        haptics.tap();
        AccessibilityInfo.announceForAccessibility(`Moved to place ${target + 1} of ${count}`);
      },
    };
  });
