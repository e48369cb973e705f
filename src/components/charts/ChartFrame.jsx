import { useState } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

/**
 * Measures the room it is given and draws `children({ width, height })` there. With no `height`
 * it fills its parent. `label` is the one-sentence summary for screen readers.
 */
export function ChartFrame({ label, height, onSize, children }) {
  const [size, setSize] = useState(null);

  const measure = ({ nativeEvent: { layout } }) => {
    // A hidden screen measures as nothing; keeping the last size spares a redraw on return.
    if (layout.width === 0) return;
    setSize({ width: layout.width, height: layout.height });
    onSize?.(layout);
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={height ? { height } : { flex: 1 }}
      onLayout={measure}
    >
      <View className="absolute">{size && <Svg {...size}>{children(size)}</Svg>}</View>
    </View>
  );
}
