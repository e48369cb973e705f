import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/theme/useTheme';

const PULSE_MS = 480;
const DOT = { width: 8, height: 8, borderRadius: 4 };

function Dot({ order }) {
  const { colors } = useTheme();
  const lift = useSharedValue(0);
  const pulse = useAnimatedStyle(() => ({
    opacity: 0.55 + 0.45 * lift.get(),
    transform: [{ translateY: -3 * lift.get() }],
  }));

  useEffect(() => {
    const beat = withRepeat(withTiming(1, { duration: PULSE_MS }), -1, true);
    lift.set(withDelay((order * PULSE_MS) / 3, beat));
  }, [lift, order]);

  return <Animated.View style={[DOT, { backgroundColor: colors.brand }, pulse]} />;
}

export function TypingDots() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Writing the answer"
      className="h-[22px] flex-row items-center gap-1.5"
    >
      {[0, 1, 2].map((order) => (
        <Dot key={order} order={order} />
      ))}
    </View>
  );
}
