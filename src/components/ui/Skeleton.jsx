import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/theme/useTheme';

import { RowGroup } from './Row';

const SWEEP_MS = 1300;

/** A shimmering block. Size it like the content that it stands for. */
export function Skeleton({ className, style }) {
  const { colors } = useTheme();
  const clear = `${colors.background}00`;
  const offset = useSharedValue(-100);
  const sweep = useAnimatedStyle(() => ({ transform: [{ translateX: `${offset.get()}%` }] }));

  useEffect(() => {
    offset.set(withRepeat(withTiming(100, { duration: SWEEP_MS }), -1));
  }, [offset]);

  return (
    <View className={clsx('overflow-hidden rounded-xl bg-track', className)} style={style}>
      <Animated.View style={[StyleSheet.absoluteFill, sweep]}>
        <LinearGradient
          colors={[clear, colors.background, clear]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

export function RowsSkeleton({ count = 4 }) {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <Skeleton className="h-10 w-10" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-2/3" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
