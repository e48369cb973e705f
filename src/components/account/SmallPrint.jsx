import { router } from 'expo-router';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';

const TITLES = { sources: 'Data sources', privacy: 'Privacy', terms: 'Terms' };

/** A line of small text that ends in links to the named `pages`. */
export function SmallPrint({ lead, pages }) {
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <Text variant="caption" className="pr-1.5">
        {lead}
      </Text>
      {pages.map((page) => (
        <View key={page} className="flex-row items-center">
          <Text variant="caption" aria-hidden>
            ·
          </Text>
          <Touchable
            role="link"
            className="min-h-11 min-w-11 items-center justify-center px-1.5"
            onPress={() => router.navigate(`/${page}`)}
          >
            <Text variant="caption" weight="bold" tone="brand">
              {TITLES[page]}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
