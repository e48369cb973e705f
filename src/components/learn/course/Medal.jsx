import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, G, Rect, Svg } from 'react-native-svg';

import { Icon, Text, useEased } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';

const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

/** An icon in gold, with rays that burst out from behind it. */
export function Medal({ icon }) {
  const { colors } = useTheme();
  const opened = useEased(1, { duration: 900, delay: 150 });
  const burst = useAnimatedStyle(() => ({
    opacity: opened.get(),
    transform: [{ scale: 0.5 + opened.get() / 2 }, { rotate: `${(opened.get() - 1) * 40}deg` }],
  }));

  return (
    <View aria-hidden className="h-44 w-44 items-center justify-center">
      <Animated.View style={[StyleSheet.absoluteFill, burst]}>
        <Svg width="100%" height="100%" viewBox="-88 -88 176 176">
          <Circle r={56} fill={colors.featureGlass} />
          {RAY_ANGLES.map((angle) => (
            <G key={angle} transform={`rotate(${angle})`}>
              <Rect
                x={-2}
                y={-84}
                width={4}
                height={angle % 60 ? 10 : 18}
                rx={2}
                fill={colors.featureGold}
              />
              <Circle cx={18} cy={-67} r={2} fill={colors.onFeatureSoft} />
            </G>
          ))}
        </Svg>
      </Animated.View>
      <View className="h-[88px] w-[88px] items-center justify-center rounded-full bg-featureGold">
        <Icon name={icon} size={42} tone="featureInk" filled />
      </View>
    </View>
  );
}

/** The words under a medal. */
export function MedalTitle({ eyebrow, title }) {
  return (
    <View className="gap-1">
      <Text variant="eyebrow" tone="onFeatureSoft" className="text-center">
        {eyebrow}
      </Text>
      <Text
        variant="heading"
        tone="onFeature"
        role="heading"
        aria-level={2}
        className="text-center"
      >
        {title}
      </Text>
    </View>
  );
}
