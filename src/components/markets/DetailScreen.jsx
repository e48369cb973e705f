import { View } from 'react-native';

import { AskAbout } from '@/components/assistant/AskAbout';
import { LessonLink } from '@/components/learn/LessonLink';
import { Header, MarketNotices, Screen } from '@/components/shell';
import {
  Appear,
  Button,
  Card,
  ChipRow,
  Icon,
  PremiumBadge,
  Row,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useRefreshShown } from '@/hooks/useRefreshShown';
import { openPaywall } from '@/utils/navigation';

/** The way from a market screen to the assistant and to its lesson. `asks` are AskAbout's props. */
export function LearnMore({ asks, topicId }) {
  return (
    <Card flush className="gap-2 px-4 pb-2 pt-4">
      <SectionTitle title="Make sense of it" />
      <View>
        <ChipRow>
          {asks.map((ask) => (
            <AskAbout key={ask.question} {...ask} />
          ))}
        </ChipRow>
        <LessonLink topicId={topicId} />
      </View>
    </Card>
  );
}

/** A page under Markets. The first of its `asks` is also the header's action. */
export function DetailScreen({ title, backTo = '/markets', asks, topicId, children }) {
  const refresh = useRefreshShown();
  const header = (
    <Header market title={title} backTo={backTo}>
      <AskAbout variant="icon" {...asks[0]} title="Ask the assistant" />
    </Header>
  );

  return (
    <Screen header={header} notices={<MarketNotices />} onRefresh={refresh}>
      {children}
      <LearnMore asks={asks} topicId={topicId} />
    </Screen>
  );
}

/** The limits of the figure above it. */
export function CannotTell({ children }) {
  return (
    <View accessible className="gap-1 rounded-control bg-tint p-3">
      <View className="flex-row items-center gap-1.5">
        <Icon name="eye-off" size={14} />
        <Text variant="eyebrow" tone="brand" className="shrink">
          What it can’t tell you
        </Text>
      </View>
      <Text variant="detail">{children}</Text>
    </View>
  );
}

/** Stands in for a history that the tier's `limit` locks. Other props describe it, as a Row's. */
export function HistoryOffer({ limit, ...row }) {
  return (
    <Appear order={1}>
      <Card className="gap-1">
        <SectionTitle title="History">
          <PremiumBadge />
        </SectionTitle>
        <Row icon="analytics" tone="gold" {...row} />
        <Button title="Unlock the history" onPress={() => openPaywall(limit)} />
      </Card>
    </Appear>
  );
}
