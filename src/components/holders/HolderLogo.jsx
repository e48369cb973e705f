import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { logoAddress } from '@/hooks/holders/useHolders';

function initialsOf(name) {
  const [first, second] = name.replace(/^The /, '').split(' ');
  return (second ? first[0] + second[0] : first.slice(0, 2)).toUpperCase();
}

/** Initials, which the logo covers once it has loaded. */
export function HolderLogo({ holder, size = 40 }) {
  const [failed, setFailed] = useState(false);
  const uri = logoAddress(holder);

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border border-line bg-tint"
      style={{ width: size, height: size }}
    >
      <Text
        variant={size > 40 ? 'subtitle' : 'detail'}
        weight="heavy"
        tone="brand"
        maxFontSizeMultiplier={1.2}
      >
        {initialsOf(holder.name)}
      </Text>
      {uri && !failed && (
        <Image
          source={uri}
          accessibilityLabel={holder.name}
          style={StyleSheet.absoluteFill}
          onError={() => setFailed(true)}
        />
      )}
    </View>
  );
}
