import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { AgeNotices, Header, Screen } from '@/components/shell';
import {
  Button,
  Card,
  Resource,
  Row,
  RowGroup,
  RowsSkeleton,
  SectionTitle,
  Segmented,
  Skeleton,
  Text,
} from '@/components/ui';
import { useBrief, useHasVisited } from '@/hooks/brief/useBrief';
import { useRefreshShown } from '@/hooks/useRefreshShown';
import { format } from '@/utils/format';

import {
  ChangeRows,
  MoveBadge,
  MoveChart,
  MoveRange,
  openChange,
  PERIOD_TITLES,
  TopStories,
  Unchecked,
  UnusualBadge,
} from './parts';
import { useOwnRows } from './useOwnRows';

const PERIODS = [
  { value: 'visit', title: 'Last visit' },
  { value: 'day', title: '24 hours' },
  { value: 'week', title: '7 days' },
];

const SKELETON = (
  <>
    <Skeleton className="h-72" />
    <RowsSkeleton />
  </>
);

function Lead({ brief: { lead, move, start } }) {
  return (
    <Card variant="feature" className="gap-3" onPress={() => openChange(lead)}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="eyebrow" tone="onFeatureSoft">
          Since {format.moment(start.at)}
        </Text>
        <UnusualBadge change={lead} tone="onFeature" />
      </View>
      <View className="gap-1">
        <Text variant="heading" tone="onFeature">
          {lead.title}
        </Text>
        <Text tone="onFeatureSoft">{lead.text}</Text>
      </View>
      {lead.kind !== 'move' && (
        <View className="flex-row items-center gap-2 pt-1">
          <Text variant="eyebrow" tone="onFeatureSoft">
            The price
          </Text>
          <MoveBadge onFeature size="small" move={move} />
        </View>
      )}
      <MoveChart move={move} tone="featureGold" height={88} />
      <MoveRange onFeature move={move} />
    </Card>
  );
}

function Section({ title, note, children }) {
  return (
    <View className="gap-2 pt-2">
      <SectionTitle title={title} note={note} />
      {children}
    </View>
  );
}

function Brief({ brief }) {
  const own = useOwnRows(brief);
  return (
    <>
      <Lead brief={brief} />
      {brief.others.length > 0 && (
        <Section title="What else changed">
          <ChangeRows changes={brief.others} />
        </Section>
      )}
      {own.length > 0 && (
        <Section title="For you" note="Worked out on this device">
          <RowGroup>
            {own.map((row) => (
              <Row key={row.icon} {...row} />
            ))}
          </RowGroup>
        </Section>
      )}
      {brief.stories.length > 0 && (
        <Section title="Most covered">
          <TopStories stories={brief.stories} />
          <Text variant="caption">
            These ran in the same period. That doesn’t mean they moved the price.
          </Text>
        </Section>
      )}
      <Unchecked brief={brief} />
      <Button
        title="All the news"
        icon="newspaper"
        variant="quiet"
        onPress={() => router.navigate('/news')}
      />
    </>
  );
}

export function BriefScreen() {
  const periods = useHasVisited() ? PERIODS : PERIODS.slice(1);
  const [chosen, setChosen] = useState();
  const period = chosen ?? periods[0].value;
  const brief = useBrief(period);

  return (
    <Screen
      header={<Header market title={PERIOD_TITLES[period]} pageTitle="Your brief" />}
      notices={
        brief.data && (
          <AgeNotices message="You’re offline. This is the last brief that was saved." />
        )
      }
      onRefresh={useRefreshShown()}
    >
      <Segmented even label="Period" options={periods} value={period} onChange={setChosen} />
      <Resource of={brief} what="your brief" skeleton={SKELETON}>
        {(data) => <Brief brief={data} />}
      </Resource>
    </Screen>
  );
}
