import { clsx } from 'clsx';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { clamp } from '@/domain/clamp';
import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';

import { GradientFill } from './GradientFill';
import { Text } from './Text';
import { useEased } from './Appear';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const BAR_FILL = { height: '100%', borderRadius: 3, overflow: 'hidden' };

const useShare = (percent) => useEased(clamp(percent / 100, 0, 1));

const spoken = (label, percent) => ({
  accessible: true,
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': Math.max(100, Math.round(percent)),
  'aria-valuenow': Math.round(percent),
});

export function ProgressBar({ percent, label, className }) {
  const share = useShare(percent);
  const width = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }));

  return (
    <View
      className={clsx('h-1.5 overflow-hidden rounded-full bg-track', className)}
      {...spoken(label, percent)}
    >
      <Animated.View style={[BAR_FILL, width]}>
        <GradientFill />
      </Animated.View>
    </View>
  );
}

export function ProgressRing({ percent, label, size = 76, onFeature }) {
  const { colors } = useTheme();
  const share = useShare(percent);
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: size * 0.45,
    strokeWidth: size * 0.09,
    fill: 'none',
  };
  const length = 2 * Math.PI * ring.r;
  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - share.get()) }));

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size }}
      {...spoken(label, percent)}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={onFeature ? colors.featureGlass : colors.track} />
          {percent > 0 && (
            <AnimatedCircle
              {...ring}
              animatedProps={arc}
              stroke={onFeature ? colors.featureGold : colors.brand}
              strokeDasharray={length}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <Text
        variant={size > 100 ? 'heading' : 'subtitle'}
        weight="heavy"
        tone={onFeature ? 'onFeature' : 'ink'}
        maxFontSizeMultiplier={1.2}
      >
        {format.share(percent)}
      </Text>
    </View>
  );
}
