import { router } from 'expo-router';
import { createContext, useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { layout } from '@/theme/tokens';
import { openTab } from '@/utils/navigation';

export const TABS = [
  { name: 'index', title: 'Dashboard', icon: 'grid' },
  { name: 'markets', title: 'Markets', icon: 'stats-chart' },
  { name: 'assistant', title: 'Assistant', icon: 'sparkles' },
  { name: 'learn', title: 'Learn', icon: 'school' },
  { name: 'portfolio', title: 'Portfolio', icon: 'wallet' },
];

export function openPath(path) {
  if (TABS.some(({ name }) => name === (path.slice(1) || 'index'))) openTab(path);
  else router.navigate(path);
}

export const InTabsContext = createContext(false);

// An iPhone's inset has room above the home bar. Android's ends at the edge of its buttons.
const ABOVE_SYSTEM_BAR = Platform.OS === 'android' ? 8 : 0;

/** The distance from the screen's bottom edge to the lowest control. */
export const useBottomMargin = () =>
  Math.max(useSafeAreaInsets().bottom + ABOVE_SYSTEM_BAR, layout.margin);

/** The room to leave under content, so that it clears the tab bar and the home bar. */
export function useBottomClearance() {
  const inTabs = useContext(InTabsContext);
  const margin = useBottomMargin();
  if (useKeyboardHeight() > 0) return layout.gap;
  return inTabs ? margin + layout.tabBarHeight + layout.gap : margin;
}
