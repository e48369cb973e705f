import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import { LineChart } from '@/components/charts';
import { StoryRow } from '@/components/news/StoryRow';
import { Badge, ChangeBadge, Icon, Row, RowGroup, Text } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { format } from '@/utils/format';
import { openTab } from '@/utils/navigation';

export const PERIOD_TITLES = {
  visit: 'Since you last looked',
  day: 'The last 24 hours',
  week: 'The last 7 days',
};

const openChart = () => openTab('/markets');

const KINDS = {
  move: { icon: 'pulse', open: openChart },
  quiet: { icon: 'pulse', open: openChart },
  round: { icon: 'flag', open: openChart },
  average: { icon: 'analytics', open: openChart },
  record: { icon: 'trophy', open: openChart },
  mood: { icon: 'speedometer', open: () => router.navigate('/sentiment') },
  etf: { icon: 'business', open: () => router.navigate('/etf') },
  fees: { icon: 'flash', open: () => router.navigate('/fees') },
};

export const openChange = ({ kind }) => KINDS[kind].open();

export function UnusualBadge({ change, tone = 'gold' }) {
  return change?.unusual ? <Badge title="Unusual" icon="flash" tone={tone} /> : null;
}

export function MoveBadge({ move: { pct }, ...badge }) {
  const title = format.percent(pct, { signed: true });
  return <ChangeBadge change={Math.round(pct * 10)} title={title} {...badge} />;
}

/** The price over the brief. Without a `height` it fills the room that it is given. */
export function MoveChart({ move: { path, from, to, low, high }, tone, height }) {
  const { fromUsd } = useMoney();
  const series = useMemo(() => [{ values: path, tone, area: true, endDot: true }], [path, tone]);
  const label = `Bitcoin from ${fromUsd(from)} to ${fromUsd(to)}, between ${fromUsd(low)} and ${fromUsd(high)}.`;
  return <LineChart label={label} series={series} height={height} />;
}

export function MoveRange({ move, onFeature }) {
  const { fromUsd } = useMoney();
  const figures = { Then: move.from, Low: move.low, High: move.high, Now: move.to };
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
      {Object.entries(figures).map(([name, usd]) => (
        <View key={name} accessible>
          <Text variant="caption" tone={onFeature ? 'onFeatureSoft' : 'soft'}>
            {name}
          </Text>
          <Text variant="detail" weight="bold" tone={onFeature ? 'onFeature' : 'ink'} figure>
            {fromUsd(usd)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ChangeRows({ changes, bare }) {
  return (
    <RowGroup bare={bare}>
      {changes.map(({ kind, title, text, unusual }) => (
        <Row
          key={kind}
          icon={KINDS[kind].icon}
          tone={unusual ? 'gold' : 'brand'}
          title={title}
          detail={text}
          onPress={KINDS[kind].open}
        />
      ))}
    </RowGroup>
  );
}

/** Changes, or the user's own rows, by their titles alone. */
export function Lines({ items }) {
  return items.map(({ kind, icon = KINDS[kind].icon, tone, title }) => (
    <View key={title} className="flex-row items-center gap-2">
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="detail" tone="ink" className="flex-1">
        {title}
      </Text>
    </View>
  ));
}

export function TopStories({ stories, ...group }) {
  return (
    <RowGroup {...group}>
      {stories.map((story) => (
        <StoryRow key={story.id} story={story} className="py-3" />
      ))}
    </RowGroup>
  );
}

const FEED_NAMES = {
  closes: 'long-term levels',
  sentiment: 'sentiment',
  etf: 'ETF flows',
  fees: 'fees',
  news: 'news',
};

/** Silence in a brief means that nothing moved, so a feed that could not be read is named. */
export function Unchecked({ brief: { unchecked } }) {
  if (unchecked.length === 0) return null;
  return (
    <Text variant="caption" weight="bold" tone="gold">
      Not checked: {unchecked.map((name) => FEED_NAMES[name]).join(', ')}.
    </Text>
  );
}
