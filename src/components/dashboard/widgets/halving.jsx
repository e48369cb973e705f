import { HALVING_INTERVAL, issuedAt, subsidyAt } from '@satlight/core/halving';
import { range } from 'd3-array';
import { router } from 'expo-router';
import { View } from 'react-native';

import { BarChart } from '@/components/charts';
import { shareText } from '@/components/holders/wording';
import { HalvingCountdown } from '@/components/markets/HalvingCountdown';
import { rewardAt } from '@/components/markets/onchain/Halvings';
import { Text } from '@/components/ui';
import { useHalving } from '@/hooks/useMarket';
import { format } from '@/utils/format';

import { Panes, Readings } from '../frame/parts';
import { ResourceCard } from '../frame/WidgetCard';

const ERAS_SHOWN = 5;

/** The reward of the last few eras between halvings, ending with this one and the next. */
function Rewards({ nextHeight }) {
  const eras = range(0, nextHeight + 1, HALVING_INTERVAL).slice(-ERAS_SHOWN);
  const current = eras.length - 2;

  return (
    <View className="grow gap-2 pt-2">
      <Text variant="eyebrow">New BTC in each block</Text>
      <View className="min-h-24 grow">
        <BarChart
          label={`The reward halves each time: ${eras.map((height) => rewardAt(height)).join(', ')}`}
          values={eras.map(subsidyAt)}
          toneOf={(_, era) => (era > current ? 'goldFill' : 'brand')}
          opacityOf={(_, era) => (era < current ? 0.25 : 1)}
        />
      </View>
      <View aria-hidden className="-mx-[3%] flex-row">
        {eras.map((height, era) => (
          <View key={height} className="flex-1 items-center">
            <Text variant="detail" weight="bold" tone="ink" maxFontSizeMultiplier={1.1} figure>
              {rewardAt(height, { unit: false })}
            </Text>
            <Text variant="caption">{['Now', 'Next'][era - current]}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function Full({ halving }) {
  const { blockHeight, nextHeight } = halving;
  return (
    <Panes
      details={
        <Readings
          items={[
            { name: 'Latest block', value: format.number(blockHeight) },
            { name: 'Reward now', value: rewardAt(blockHeight) },
            { name: 'Reward after', value: rewardAt(nextHeight) },
            { name: 'Mined of the 21 million', value: shareText(issuedAt(blockHeight)) },
          ]}
        />
      }
    >
      <View>
        <HalvingCountdown detailed halving={halving} />
      </View>
      <Rewards nextHeight={nextHeight} />
    </Panes>
  );
}

function HalvingWidget({ size }) {
  const resource = useHalving();
  const block = resource.data && `At block ${format.number(resource.data.nextHeight)}`;

  return (
    <ResourceCard
      of={resource}
      what="the countdown"
      title="Next halving"
      note={<Text variant="caption">{block}</Text>}
    >
      {(data) =>
        size === 'Full' ? (
          <Full halving={data} />
        ) : (
          <HalvingCountdown halving={data} detailed={size === 'M'} />
        )
      }
    </ResourceCard>
  );
}

export const halving = {
  id: 'halving',
  title: 'Halving countdown',
  detail: 'Time until new supply halves',
  icon: 'hourglass',
  firstSize: 'S',
  open: () => router.navigate('/on-chain'),
  Content: HalvingWidget,
};
