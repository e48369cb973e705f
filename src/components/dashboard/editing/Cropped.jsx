import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

const FADE = { position: 'absolute', left: 0, right: 0, bottom: 0, height: 36 };

/** Shows its children as a picture of a set height, which fades out where they run past it. */
export function Cropped({ height, children }) {
  const { card } = useTheme().colors;
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <View aria-hidden inert className="overflow-hidden" style={{ height }}>
      <View
        className="absolute w-full"
        style={{ minHeight: height }}
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
      {contentHeight > height + 1 && <LinearGradient colors={[`${card}00`, card]} style={FADE} />}
    </View>
  );
}
