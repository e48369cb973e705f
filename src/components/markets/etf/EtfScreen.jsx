import { btcText, shareText } from '@/components/holders/wording';
import {
  AsOf,
  Resource,
  RowsSkeleton,
  Skeleton,
  Stat,
  StatRow,
  Text,
  TitledCard,
} from '@/components/ui';
import { useWorth } from '@/hooks/holders/useHolders';
import { useEtf, useQuote } from '@/hooks/useMarket';
import { format } from '@/utils/format';

import { DetailScreen } from '../DetailScreen';
import { FlowsCard } from './FlowsCard';
import { FundsCard } from './FundsCard';

const ASKS = [
  { about: { kind: 'topic', id: 'etf-flows' }, question: 'What do ETF flows tell us?' },
  { about: { kind: 'topic', id: 'spot-etf' }, question: 'What is a spot ETF?' },
].map((ask) => ({ ...ask, title: ask.question }));

const SKELETON = (
  <>
    <Skeleton className="h-96" />
    <RowsSkeleton />
  </>
);

function TotalHeld({ etf: { totalBtc, estimated, date } }) {
  const worthOf = useWorth();
  return (
    <TitledCard
      order={1}
      title={estimated ? 'Estimated total held' : 'Total held'}
      note={format.date(date)}
    >
      <Text variant="heading">{btcText(totalBtc)}</Text>
      <StatRow>
        <Stat label="Value" value={worthOf(totalBtc)} />
        <Stat label="Of the 21 million" value={shareText(totalBtc)} />
      </StatRow>
      <AsOf resource={useQuote()} prefix="Saved price" />
    </TitledCard>
  );
}

function Credits({ etf: { estimated, credit, fundsCredit } }) {
  return (
    <TitledCard order={3} title="Where the figures come from">
      {estimated && (
        <Text variant="detail" tone="ink">
          Flows and the total are published in US dollars. Their BTC figures are estimates, at each
          day’s closing price.
        </Text>
      )}
      <Text variant="detail">{[...new Set([credit, fundsCredit])].join('\n')}</Text>
    </TitledCard>
  );
}

export function EtfScreen() {
  return (
    <DetailScreen title="US spot ETFs" asks={ASKS} topicId="etf-flows">
      <Resource of={useEtf()} what="the ETF figures" skeleton={SKELETON}>
        {(etf) => (
          <>
            <FlowsCard etf={etf} />
            <TotalHeld etf={etf} />
            <FundsCard etf={etf} />
            <Credits etf={etf} />
          </>
        )}
      </Resource>
    </DetailScreen>
  );
}
