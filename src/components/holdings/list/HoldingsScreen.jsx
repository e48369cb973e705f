import { router } from 'expo-router';
import { useState } from 'react';

import { Header } from '@/components/shell';
import {
  Button,
  EmptyState,
  IconButton,
  RowGroup,
  SearchField,
  Segmented,
  Text,
} from '@/components/ui';
import { chooseHolders, totalsBy } from '@/domain/holdings/lists';
import { useWorth } from '@/hooks/holdings/useHolders';

import { HoldingsPage } from '../HoldingsPage';
import { TotalCard } from '../TotalCard';
import { KINDS } from '../wording';
import { Filters } from './Filters';
import { HolderRow } from './HolderRow';

const NO_FILTERS = { region: null, sector: null };

function HolderList({ holders, onShowAll }) {
  const worthOf = useWorth();
  if (holders.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No one matches"
        message="Satlight lists governments and the largest public companies."
      >
        <Button title="Show all" onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <>
      <RowGroup>
        {holders.map((holder) => (
          <HolderRow key={holder.id} holder={holder} worth={worthOf(holder.btc)} />
        ))}
      </RowGroup>
      <Text variant="caption" className="px-4 text-center">
        Figures come from public trackers, which can lag or disagree. Those for countries are
        estimates.
      </Text>
    </>
  );
}

function Browse({ holders, choice, onChange }) {
  const { kind } = choice;
  const chosen = chooseHolders(holders, choice);
  const by = kind === 'company' && !choice.sector ? 'sector' : 'region';
  const compare = () => router.navigate({ pathname: '/holdings/compare', params: { kind, by } });

  return (
    <>
      <TotalCard title={`By ${by}`} totals={totalsBy(chosen, by)}>
        <Button title="Compare" variant="link" size="small" className="-my-3.5" onPress={compare} />
      </TotalCard>
      <Filters holders={chooseHolders(holders, { kind })} choice={choice} onChange={onChange} />
      <HolderList holders={chosen} onShowAll={() => onChange(NO_FILTERS)} />
    </>
  );
}

export function HoldingsScreen() {
  const [choice, setChoice] = useState({ kind: 'country', order: 'largest', ...NO_FILTERS });
  const [search, setSearch] = useState(null);
  const searching = search !== null;
  const change = (changes) => setChoice({ ...choice, ...changes });

  return (
    <HoldingsPage
      header={
        <Header market title="Holdings">
          <IconButton
            icon={searching ? 'close' : 'search'}
            label={searching ? 'Close search' : 'Search'}
            onPress={() => setSearch(searching ? null : '')}
          />
        </Header>
      }
      controls={
        searching ? (
          <SearchField
            autoFocus
            label="Country, company or ticker"
            value={search}
            onChangeText={setSearch}
          />
        ) : (
          <Segmented
            label="Holders"
            options={KINDS}
            value={choice.kind}
            onChange={(kind) => change({ kind, ...NO_FILTERS })}
          />
        )
      }
    >
      {(holders) =>
        searching ? (
          <HolderList
            holders={chooseHolders(holders, { search })}
            onShowAll={() => setSearch(null)}
          />
        ) : (
          <Browse holders={holders} choice={choice} onChange={change} />
        )
      }
    </HoldingsPage>
  );
}
