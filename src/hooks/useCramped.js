import { useWindowDimensions } from 'react-native';

/** Whether a small phone, or large text, leaves a row no room for both its icon and its words. */
export function useCramped(neededWidth = 350) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < neededWidth;
}
