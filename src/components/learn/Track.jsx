import Slider from '@react-native-community/slider';

import { useTheme } from '@/theme/useTheme';

/** The system's slider, over the whole numbers up to `last`. `spoken` is its value in words. */
export function Track({ label, spoken, at, last, onChange }) {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: spoken }}
      style={{ flex: 1, height: 44 }}
      tapToSeek
      step={1}
      maximumValue={last}
      value={at}
      minimumTrackTintColor={colors.brand}
      maximumTrackTintColor={colors.brandLine}
      thumbTintColor={colors.brand}
      onValueChange={onChange}
    />
  );
}
