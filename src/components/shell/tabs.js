import { createContext, useContext } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme/tokens';

export const TABS = [
  { name: 'index', title: 'Dashboard', icon: 'grid' },
  { name: 'markets', title: 'Markets', icon: 'stats-chart' },
  { name: 'assistant', title: 'Assistant', icon: 'sparkles' },
  { name: 'learn', title: 'Learn', icon: 'school' },
  { name: 'portfolio', title: 'Portfolio', icon: 'wallet' },
];

export const InTabsContext = createContext(false);

export const useKeyboardOpen = () => useKeyboardState((keyboard) => keyboard.isVisible);

/** The distance from the screen's bottom edge to the lowest control. */
export const useBottomMargin = () => Math.max(useSafeAreaInsets().bottom, layout.margin);

/** The room to leave under content, so that it clears the tab bar and the home bar. */
export function useBottomClearance() {
  const inTabs = useContext(InTabsContext);
  const margin = useBottomMargin();
  if (useKeyboardOpen()) return layout.gap;
  return inTabs ? margin + layout.tabBarHeight + layout.gap : margin;
}
