import { useId } from 'react';
import { View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

function Glow({ color, opacity, ...centre }) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id} gradientUnits="userSpaceOnUse" r="340" {...centre}>
          <Stop offset="0" stopColor={color} stopOpacity={opacity} />
          <Stop offset="1" stopColor={color} stopOpacity="0" />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </>
  );
}

/** The page's ground, with its two glows. */
export function Backdrop({ children }) {
  const { colors } = useTheme();
  return (
    <View className="flex-1 bg-background">
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Glow cx="100%" cy="0%" color={colors.glow} opacity={0.24} />
          <Glow cx="0%" cy="80%" color={colors.goldFill} opacity={0.13} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
