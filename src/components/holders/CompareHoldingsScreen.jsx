import { useState } from 'react';
import { View } from 'react-native';

import { Header } from '@/components/shell';
import { ProgressBar, RowGroup, Segmented, Text } from '@/components/ui';
import { chooseHolders, totalOf, totalsBy } from '@/domain/holders/lists';
import { useWorth } from '@/hooks/holders/useHolders';

import { HoldingsPage } from './HoldingsPage';
import { TotalCard } from './TotalCard';
import { btcText, KINDS, shareText } from './wording';

const SCOPES = [{ value: null, title: 'All' }, ...KINDS];
const GROUPINGS = [
  { value: 'region', title: 'By region' },
  { value: 'sector', title: 'By sector' },
];

const oneOf = (options, asked) =>
  (options.find(({ value }) => value === asked) ?? options[0]).value;

function GroupRow({ group: { name, btc, members }, total, worth }) {
  const [largest, ...others] = members;
  return (
    <View className="gap-2 py-3.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight="bold" className="shrink">
          {name}
        </Text>
        <Text weight="bold" figure className="ml-auto">
          {btcText(btc)}
        </Text>
      </View>
      <ProgressBar label={`${name}, share of the total`} percent={btc && (btc / total) * 100} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="detail" className="shrink">
          {others.length > 0 ? `${largest.name} and ${others.length} more` : largest.name}
        </Text>
        <Text variant="detail" figure className="ml-auto">
          {worth} · {shareText(btc, total)}
        </Text>
      </View>
    </View>
  );
}

export function CompareHoldingsScreen({ asked }) {
  const [kind, setKind] = useState(oneOf(SCOPES, asked.kind));
  const [by, setBy] = useState(oneOf(GROUPINGS, asked.by));
  const worthOf = useWorth();

  return (
    <HoldingsPage
      header={<Header market title="Compare holdings" backTo="/holdings" />}
      controls={<Segmented label="Holders" options={SCOPES} value={kind} onChange={setKind} />}
    >
      {(holders) => {
        const groups = totalsBy(chooseHolders(holders, { kind }), by);
        return (
          <>
            <TotalCard title="Held in all" totals={groups} />
            <Segmented label="Sum" options={GROUPINGS} value={by} onChange={setBy} />
            <RowGroup>
              {groups.map((group) => (
                <GroupRow
                  key={group.name}
                  group={group}
                  total={totalOf(groups)}
                  worth={worthOf(group.btc)}
                />
              ))}
            </RowGroup>
          </>
        );
      }}
    </HoldingsPage>
  );
}
