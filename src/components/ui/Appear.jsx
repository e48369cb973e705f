import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

/** A shared value that moves from 0 to `target`. Reanimated makes it jump under reduced motion. */
export function useEased(target, { duration = motion.settle, delay = 0 } = {}) {
  const value = useSharedValue(0);

  useEffect(() => {
    value.set(withDelay(delay, withTiming(target, { duration, easing: Easing.out(Easing.cubic) })));
  }, [value, target, duration, delay]);

  return value;
}

const LAST_STAGGERED = 4;

/** Fades its children in from a short distance, after those with a lower `order`. */
export function Appear({ order = 0, fromX = 0, fromY = 8, style, children }) {
  const shown = useEased(1, {
    duration: motion.quick,
    delay: Math.min(order, LAST_STAGGERED) * motion.stagger,
  });
  const entrance = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [
      { translateX: (1 - shown.get()) * fromX },
      { translateY: (1 - shown.get()) * fromY },
    ],
  }));

  return <Animated.View style={[style, entrance]}>{children}</Animated.View>;
}
