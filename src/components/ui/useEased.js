import { useEffect } from 'react';
import { Easing, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

/** A shared value that moves from 0 to `target`. Reanimated makes it jump under reduced motion. */
export function useEased(target, { duration = motion.settle, delay = 0 } = {}) {
  const value = useSharedValue(0);

  useEffect(() => {
    value.set(withDelay(delay, withTiming(target, { duration, easing: Easing.out(Easing.cubic) })));
  }, [value, target, duration, delay]);

  return value;
}
