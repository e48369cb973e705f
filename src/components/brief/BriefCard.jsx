import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Card, Resource, SectionTitle, Skeleton, Text } from '@/components/ui';
import { useBrief } from '@/hooks/brief/useBrief';

import {
  Lines,
  MoveChart,
  MoveRange,
  PERIOD_TITLES,
  TopStories,
  Unchecked,
  UnusualBadge,
} from './parts';
import { useOwnRows } from './useOwnRows';

function Summary({ brief }) {
  const { lead, others, move, stories } = brief;
  return (
    <>
      <View>
        <Text variant="subtitle">{lead.title}</Text>
        <Text variant="detail">{lead.text}</Text>
      </View>
      <MoveChart move={move} height={56} />
      <MoveRange move={move} />
      <Lines items={[...others, ...useOwnRows(brief)]} />
      {stories.length > 0 && <TopStories bare stories={stories} className="border-t border-line" />}
      <Unchecked brief={brief} />
      <Button
        title="Open your brief"
        variant="quiet"
        size="small"
        onPress={() => router.navigate('/brief')}
      />
    </>
  );
}

/** The assistant's answer to "what did I miss?". */
export function BriefCard() {
  const brief = useBrief();
  return (
    <Card className="gap-2.5">
      <SectionTitle title={PERIOD_TITLES[brief.data?.start.period ?? 'visit']}>
        <UnusualBadge change={brief.data?.lead} />
      </SectionTitle>
      <Resource bare of={brief} what="your brief" skeleton={<Skeleton className="h-40" />}>
        {(data) => <Summary brief={data} />}
      </Resource>
    </Card>
  );
}
