import { AskAbout } from '@/components/assistant/AskAbout';
import { Header, MarketNotices, Screen } from '@/components/shell';
import { useRefreshShown } from '@/hooks/useRefreshShown';

import { LearnMore } from './LearnMore';

/** A page under Markets. The first of its `asks` is also the header's action. */
export function DetailScreen({ title, asks, topicId, children }) {
  const refresh = useRefreshShown();
  const header = (
    <Header market title={title} backTo="/markets">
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
