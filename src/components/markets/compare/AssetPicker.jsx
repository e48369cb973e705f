import { TIERS } from '@satlight/core/tiers';
import { View } from 'react-native';

import { Chip, ChipRow, SectionTitle, Text } from '@/components/ui';
import { useTier } from '@/hooks/useTier';

export function AssetPicker({ assets, chosen, onToggle }) {
  const { tier, limits } = useTier();
  const atFreeLimit = tier === 'free' && chosen.length >= limits.comparisonAssets;

  return (
    <View className="gap-1">
      <SectionTitle
        title="Bitcoin against"
        note={`${chosen.length} of ${limits.comparisonAssets}`}
      />
      <ChipRow>
        {assets.map(({ id, name }) => (
          <Chip
            key={id}
            title={name}
            selected={chosen.includes(id)}
            iconAfter={chosen.includes(id) ? 'close' : undefined}
            onPress={() => onToggle(id)}
          />
        ))}
      </ChipRow>
      {chosen.length === 0 && (
        <Text variant="caption">Pick an asset to draw it beside Bitcoin.</Text>
      )}
      {atFreeLimit && (
        <Text variant="caption">
          To switch, remove this one first. Premium compares {TIERS.premium.comparisonAssets} at
          once.
        </Text>
      )}
    </View>
  );
}
