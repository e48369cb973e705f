import { router } from 'expo-router';
import { View } from 'react-native';

import {
  Lines,
  MoveBadge,
  MoveChart,
  MoveRange,
  PERIOD_TITLES,
  TopStories,
  Unchecked,
  UnusualBadge,
} from '@/components/brief/parts';
import { useOwnRows } from '@/components/brief/useOwnRows';
import { Text } from '@/components/ui';
import { useBrief } from '@/hooks/brief/useBrief';

import { Panes } from '../frame/parts';
import { ResourceCard } from '../frame/WidgetCard';

const MEDIUM_LINES = 3;

function Small({ brief }) {
  const { lead, others, move, stories } = brief;
  const more = others.length + stories.length + useOwnRows(brief).length;
  return (
    <View className="grow justify-between gap-2">
      <Text weight="bold">{lead.title}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        {lead.unusual ? <UnusualBadge change={lead} /> : <MoveBadge size="small" move={move} />}
        {more > 0 && <Text variant="caption">{more} more</Text>}
      </View>
    </View>
  );
}

function Medium({ brief }) {
  const { lead, others, move, stories } = brief;
  const headlines = stories.map(({ title }) => ({ icon: 'newspaper', title }));
  const lines = [...others.slice(0, 1), ...useOwnRows(brief), ...others.slice(1), ...headlines];
  return (
    <>
      <View className="grow flex-row items-center gap-3">
        <Text variant="title" className="flex-[3]">
          {lead.title}
        </Text>
        <View className="flex-[2]">
          <MoveChart move={move} height={56} />
        </View>
      </View>
      <Lines items={lines.slice(0, MEDIUM_LINES)} />
    </>
  );
}

function Full({ brief }) {
  const { lead, others, move, stories } = brief;
  const lines = [...others, ...useOwnRows(brief)];
  const details = (
    <>
      {lines.length > 0 && (
        <View className="gap-2.5 rounded-control bg-tint p-4">
          <Lines items={lines} />
        </View>
      )}
      <TopStories bare stories={stories} className="-my-2" />
      <Unchecked brief={brief} />
    </>
  );
  return (
    <Panes details={details}>
      <View>
        <Text variant="title">{lead.title}</Text>
        <Text variant="detail">{lead.text}</Text>
      </View>
      <View className="min-h-24 grow">
        <MoveChart move={move} />
      </View>
      <MoveRange move={move} />
    </Panes>
  );
}

function BriefWidget({ size }) {
  const resource = useBrief();
  const Design = { S: Small, M: Medium, Full }[size];
  const period = size !== 'S' && resource.data?.start.period;
  return (
    <ResourceCard
      of={resource}
      what="your brief"
      title={PERIOD_TITLES[period] ?? 'Your brief'}
      note={<UnusualBadge change={resource.data?.lead} />}
    >
      {(data) => <Design brief={data} />}
    </ResourceCard>
  );
}

export const brief = {
  id: 'brief',
  title: 'Your brief',
  detail: 'What changed since you last looked',
  icon: 'sunny',
  firstSize: 'M',
  open: () => router.navigate('/brief'),
  Content: BriefWidget,
};
