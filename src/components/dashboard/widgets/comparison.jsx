import { TIERS } from '@satlight/core/tiers';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { RangePicker } from '@/components/charts';
import { AssetPicker } from '@/components/markets/compare/AssetPicker';
import { ReturnsTable } from '@/components/markets/compare/ReturnsTable';
import { ComparisonChart } from '@/components/markets/ComparisonChart';
import { returnText, returnTone } from '@/components/markets/returnText';
import { Button, FieldError, Resource, Skeleton, Text } from '@/components/ui';
import { toggled } from '@/domain/toggled';
import { COMPARE_RANGES } from '@/hooks/markets/useCompareChoices';
import { useComparison } from '@/hooks/markets/useComparison';
import { useAssets } from '@/hooks/useMarket';
import { countOf } from '@/utils/format';

import { Figure, Reading } from '../frame/parts';
import { ResourceCard } from '../frame/WidgetCard';

const MOST_ASSETS = TIERS.premium.comparisonAssets;

function Range({ config, onConfigure }) {
  const choose = (range) => onConfigure({ range });
  return <RangePicker ranges={COMPARE_RANGES} value={config.range} onChange={choose} />;
}

function Small({ data }) {
  const [bitcoin, ...others] = data.lines;
  return (
    <View className="grow justify-between gap-2">
      <View accessible>
        <Figure tone={returnTone(bitcoin.returnPct)}>{returnText(bitcoin.returnPct)}</Figure>
        <Text variant="detail">{bitcoin.name}</Text>
      </View>
      <View className="gap-0.5 border-t border-line pt-2">
        {others.map(({ name, returnPct }) => (
          <Reading
            key={name}
            name={name}
            value={returnText(returnPct)}
            tone={returnTone(returnPct)}
          />
        ))}
      </View>
    </View>
  );
}

function Medium({ data }) {
  return (
    <View className="min-h-28 grow">
      <ComparisonChart bare comparison={data} />
    </View>
  );
}

function Full({ data, ...setup }) {
  return (
    <View className="grow gap-4">
      <View className="min-h-52 grow">
        <ComparisonChart comparison={data} />
      </View>
      <Range {...setup} />
      <ReturnsTable bare comparison={data} />
    </View>
  );
}

function ComparisonWidget({ size, ...setup }) {
  const { assets, range } = setup.config;
  const resource = useComparison(assets, range);
  const missing = resource.failedIds.length;
  const Design = { S: Small, M: Medium, Full }[size];

  return (
    <ResourceCard of={resource} what="the comparison" title={`Compare · ${range}`}>
      {(data) => (
        <>
          <Design data={data} {...setup} />
          {missing > 0 && (
            <>
              <FieldError message={`Couldn’t load ${countOf(missing, 'asset')}.`} />
              <Button title="Retry" variant="quiet" size="small" onPress={resource.refresh} />
            </>
          )}
        </>
      )}
    </ResourceCard>
  );
}

function ComparisonSettings({ config, onConfigure }) {
  const [refused, setRefused] = useState(false);
  const catalog = useAssets();
  const chosen = config.assets.filter((id) => catalog.data?.items.some((asset) => asset.id === id));

  function toggle(id) {
    const assets = toggled(chosen, id);
    setRefused(assets.length > MOST_ASSETS);
    if (assets.length <= MOST_ASSETS) onConfigure({ assets });
  }

  return (
    <>
      <Resource ownAsOf of={catalog} what="the assets" skeleton={<Skeleton className="h-28" />}>
        {({ items }) => <AssetPicker assets={items} chosen={chosen} onToggle={toggle} />}
      </Resource>
      <FieldError
        message={refused && `A widget compares ${MOST_ASSETS} assets. Remove one first.`}
      />
      <Range config={config} onConfigure={onConfigure} />
    </>
  );
}

export const comparison = {
  id: 'comparison',
  title: 'Comparison',
  detail: 'Against gold and stocks',
  icon: 'git-compare',
  firstSize: 'M',
  needs: 'comparisonWidget',
  configSchema: z.object({
    assets: z.array(z.string().regex(/^\w+$/)).max(MOST_ASSETS).catch(['gold', 'sp500']),
    range: z.enum(COMPARE_RANGES).catch('1Y'),
  }),
  open: ({ assets, range }) => router.navigate(`/compare?assets=${assets}&range=${range}`),
  Content: ComparisonWidget,
  Settings: ComparisonSettings,
};
