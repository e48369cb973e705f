import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/useTheme';

/** Paints its parent, which clips it with `overflow-hidden`. */
export function GradientFill({ name = 'brand' }) {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[name]}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
