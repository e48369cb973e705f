import { FREE_CYCLE_HISTORY } from '@satlight/core/cycleWording';
import { router } from 'expo-router';
import { View } from 'react-native';

import { OverlayChart } from '@/components/markets/cycles/charts';
import { PlaceInHistory } from '@/components/markets/cycles/parts';
import { Resource, Skeleton, Text } from '@/components/ui';
import { useCycleHistory, useExplainedCycle } from '@/hooks/markets/useAnalytics';
import { format } from '@/utils/format';

import { Figure, Panes, Readings } from '../frame/parts';
import { ResourceCard } from '../frame/WidgetCard';

const FULL_FIGURES = ['drawdown', 'peaks', 'average200w', 'mayer', 'mvrv'];

const closeText = ({ date }) => `Close of ${format.date(date, 'day')}`;

const dayText = ({ sinceHalving }) =>
  sinceHalving && `Day ${format.number(sinceHalving.days)} after the halving`;

function Overlay({ bare }) {
  return (
    <View className={bare ? 'min-h-36 grow' : 'min-h-64 grow'}>
      <Resource
        bare
        ownAsOf
        of={useCycleHistory(FREE_CYCLE_HISTORY)}
        what="the earlier cycles"
        skeleton={<Skeleton className="h-32" />}
      >
        {({ series }) =>
          series.length > 0 && <OverlayChart bare={bare} runs={series} from="halving" />
        }
      </Resource>
    </View>
  );
}

function Small({ data, explain }) {
  return (
    <View className="grow justify-between gap-2">
      <View accessible>
        <Figure>{explain('drawdown').reading}</Figure>
        <Text variant="detail">from the high</Text>
      </View>
      <View className="gap-1">
        <PlaceInHistory short id="drawdown" cycle={data} />
        <Text variant="caption">{closeText(data)}</Text>
      </View>
    </View>
  );
}

const Medium = () => <Overlay bare />;

function Full({ explain }) {
  const items = FULL_FIGURES.map(explain)
    .filter(({ reading }) => reading)
    .map(({ title, reading }) => ({ name: title, value: reading }));
  return (
    <Panes details={<Readings items={items} />}>
      <Overlay />
    </Panes>
  );
}

function CycleWidget({ size }) {
  const resource = useExplainedCycle();
  const Design = { S: Small, M: Medium, Full }[size];
  const noteOf = size === 'Full' ? closeText : dayText;
  return (
    <ResourceCard
      of={resource}
      what="the cycle figures"
      title="Cycle"
      note={<Text variant="caption">{resource.data && noteOf(resource.data)}</Text>}
    >
      {() => <Design {...resource} />}
    </ResourceCard>
  );
}

export const cycle = {
  id: 'cycle',
  title: 'Market cycle',
  detail: 'Today against earlier cycles',
  icon: 'sync',
  firstSize: 'M',
  open: () => router.navigate('/cycles'),
  Content: CycleWidget,
};
