import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Header, ListScreen, MarketNotices } from '@/components/shell';
import {
  Button,
  CardPart,
  EmptyState,
  IconButton,
  SearchField,
  Segmented,
  Text,
} from '@/components/ui';
import { chooseHolders, totalsBy } from '@/domain/holders/lists';
import { useHolders, useWorth } from '@/hooks/holders/useHolders';
import { useRefreshShown } from '@/hooks/useRefreshShown';

import { WithHolders } from '../HoldingsPage';
import { TotalCard } from '../TotalCard';
import { KINDS } from '../wording';
import { Filters } from './Filters';
import { HolderRow } from './HolderRow';

const NO_FILTERS = { region: null, sector: null };

const FOOTNOTE = (
  <Text variant="caption" className="px-4 pt-3 text-center">
    Figures come from public trackers, which can lag or disagree. Those for countries are estimates.
  </Text>
);

function NoMatch({ onShowAll }) {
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

function Browse({ holders, chosen, choice, onChange }) {
  const { kind } = choice;
  const by = kind === 'company' && !choice.sector ? 'sector' : 'region';
  const compare = () => router.navigate({ pathname: '/holdings/compare', params: { kind, by } });

  return (
    <>
      <TotalCard title={`By ${by}`} totals={totalsBy(chosen, by)}>
        <Button title="Compare" variant="link" size="small" className="-my-3.5" onPress={compare} />
      </TotalCard>
      <Filters holders={chooseHolders(holders, { kind })} choice={choice} onChange={onChange} />
    </>
  );
}

export function HoldingsScreen() {
  const [choice, setChoice] = useState({ kind: 'country', order: 'largest', ...NO_FILTERS });
  const [search, setSearch] = useState(null);
  const searching = search !== null;
  const change = (changes) => setChoice({ ...choice, ...changes });
  const holders = useHolders().data?.items;
  const chosen = chooseHolders(holders ?? [], searching ? { search } : choice);
  const worthOf = useWorth();

  return (
    <ListScreen
      header={
        <Header market title="Holdings">
          <IconButton
            icon={searching ? 'close' : 'search'}
            label={searching ? 'Close search' : 'Search'}
            onPress={() => setSearch(searching ? null : '')}
          />
        </Header>
      }
      notices={<MarketNotices />}
      onRefresh={useRefreshShown()}
      data={chosen}
      windowSize={7}
      renderItem={({ item, index }) => (
        <CardPart first={index === 0} last={index === chosen.length - 1}>
          <HolderRow holder={item} worth={worthOf(item.btc)} />
        </CardPart>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {searching ? (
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
          )}
          <WithHolders>
            {(all) =>
              !searching && (
                <Browse holders={all} chosen={chosen} choice={choice} onChange={change} />
              )
            }
          </WithHolders>
        </View>
      }
      ListEmptyComponent={
        holders && <NoMatch onShowAll={() => (searching ? setSearch(null) : change(NO_FILTERS))} />
      }
      ListFooterComponent={chosen.length > 0 ? FOOTNOTE : null}
    />
  );
}
