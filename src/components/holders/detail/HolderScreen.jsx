import { AskAbout } from '@/components/assistant/AskAbout';
import { Header, NotFound } from '@/components/shell';
import { Text, TitledCard } from '@/components/ui';
import { rankOf } from '@/domain/holders/lists';
import { useHolders } from '@/hooks/holders/useHolders';
import { format } from '@/utils/format';

import { HoldingsPage } from '../HoldingsPage';
import { BASES } from './balanceText';
import { HolderHistory } from './HolderHistory';
import { HolderSummary } from './HolderSummary';

const CAUTIONS = {
  country: 'Few governments publish what they hold, so trackers estimate it.',
  company: 'A tracker can be weeks behind the company’s own filings.',
};

function Provenance({ holder: { kind, basis, source, asOf } }) {
  return (
    <TitledCard order={3} title="Where the figure comes from">
      <Text variant="detail" weight="bold" tone="ink">
        {BASES[basis]}: {source}, {format.date(asOf)}
      </Text>
      {basis === 'observed' && (
        <Text variant="detail" className="-mt-2">
          {CAUTIONS[kind]}
        </Text>
      )}
    </TitledCard>
  );
}

export function HolderScreen({ id }) {
  const { data } = useHolders();
  const holder = data?.items.find((candidate) => candidate.id === id);
  if (data && !holder) return <NotFound />;

  const header = (
    <Header market title={holder?.name ?? 'Holdings'} backTo="/holdings">
      {holder && (
        <AskAbout
          variant="icon"
          about={{ kind: 'holder', id }}
          question={`${holder.name}: how much bitcoin does it hold?`}
        />
      )}
    </Header>
  );

  return (
    <HoldingsPage header={header}>
      {(holders) =>
        holder && (
          <>
            <HolderSummary holder={holder} rank={rankOf(holder, holders)} />
            {holder.origin && (
              <TitledCard order={1} title="How it came by its coins">
                <Text>{holder.origin}</Text>
              </TitledCard>
            )}
            <HolderHistory holder={holder} />
            <Provenance holder={holder} />
          </>
        )
      }
    </HoldingsPage>
  );
}
