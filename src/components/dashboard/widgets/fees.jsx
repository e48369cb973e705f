import { FEE_TIERS } from '@satlight/core/fees';
import { router } from 'expo-router';
import { View } from 'react-native';

import { MonthChart, NextBlocks, rateText, VerdictBadge } from '@/components/markets/fees/pictures';
import { AsOf, Text } from '@/components/ui';
import { useExplainedFees } from '@/hooks/markets/useAnalytics';

import { Figure, Panes, Readings } from '../frame/parts';
import { ResourceCard } from '../frame/WidgetCard';

const SHORT_WAITS = { fastest: '10 min', halfHour: '30 min', economy: 'No hurry' };

function Small({ data, costAt }) {
  return (
    <View className="grow justify-between gap-2">
      <View accessible>
        <Figure>{costAt(data.goingRate)}</Figure>
        <Text variant="detail">for a usual payment</Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <VerdictBadge month={data.month} />
        <Text variant="caption" figure>
          {rateText(data.goingRate)}
        </Text>
      </View>
    </View>
  );
}

function Medium({ data, words, costAt }) {
  return (
    <View className="grow gap-2">
      <Text weight="bold">{words.headline}</Text>
      <View className="grow flex-row gap-2">
        {Object.entries(SHORT_WAITS).map(([id, wait]) => (
          <View
            key={id}
            accessible
            className="flex-1 items-center justify-center rounded-control bg-tint py-3"
          >
            <Text variant="caption">{wait}</Text>
            <Figure upTo="subtitle" share={0.28}>
              {costAt(data.tiers[id])}
            </Figure>
            <Text variant="caption" className="text-center" figure>
              {rateText(data.tiers[id])}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function Full({ data, words, costAt }) {
  const tiers = FEE_TIERS.map(({ id, wait }) => ({ name: wait, value: costAt(data.tiers[id]) }));
  const delayed =
    !data.refreshFailed && [data.blocks, data.month].find((part) => part?.refreshFailed);
  return (
    <Panes details={<Readings items={tiers} />}>
      <View accessible>
        <Figure upTo="display">{costAt(data.goingRate)}</Figure>
        <Text variant="detail">
          {words.headline} · {rateText(data.goingRate)}
        </Text>
      </View>
      {delayed && <AsOf part={delayed} />}
      {data.blocks && <NextBlocks blocks={data.blocks.items} />}
      {data.month && (
        <View className="min-h-36 grow">
          <MonthChart fees={data} />
        </View>
      )}
    </Panes>
  );
}

function FeesWidget({ size }) {
  const resource = useExplainedFees();
  const Design = { S: Small, M: Medium, Full }[size];
  return (
    <ResourceCard
      of={resource}
      what="the fees"
      title="Fees"
      note={<VerdictBadge month={resource.data?.month} />}
    >
      {() => <Design {...resource} />}
    </ResourceCard>
  );
}

export const fees = {
  id: 'fees',
  title: 'Network fees',
  detail: 'What it costs to move coins now',
  icon: 'flash',
  firstSize: 'S',
  open: () => router.navigate('/fees'),
  Content: FeesWidget,
};
