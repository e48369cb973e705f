import { memo } from 'react';
import { View } from 'react-native';

import { BackupReminder } from '@/components/backup/BackUp';
import { RestoreButton } from '@/components/backup/Restore';
import { AgeNotices, Header, ListScreen } from '@/components/shell';
import {
  Appear,
  Button,
  Card,
  CardPart,
  EmptyState,
  Icon,
  IconButton,
  SectionTitle,
  Text,
} from '@/components/ui';
import { ledgerCsv } from '@/domain/csv/exports';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useCustody, useLedger } from '@/hooks/portfolio/useLedger';
import { usePortfolio } from '@/hooks/portfolio/usePortfolio';
import { useCramped } from '@/hooks/useCramped';
import { useFileOffer } from '@/hooks/useFileOffer';
import { useRefreshShown } from '@/hooks/useRefreshShown';
import { format } from '@/utils/format';

import { PlanLink } from './plan/PlanLink';
import { RateNotice } from './RateNotice';
import {
  addTransaction,
  editTransaction,
  openGains,
  openImport,
  openPlaces,
  openWhatIf,
} from './routes';
import { SummaryCard } from './SummaryCard';
import { TransactionFilter, useFilteredList } from './TransactionFilter';
import { TransactionRow } from './TransactionRow';

function MonthTitle({ month, sats }) {
  const { btc } = useAmounts();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pb-2 pt-3">
      <Text weight="bold" role="heading" aria-level={3}>
        {format.date(month, 'month')}
      </Text>
      <Text variant="detail" figure>
        {btc(sats, { signed: true })}
      </Text>
    </View>
  );
}

const ListItem = memo(function ListItem({ item: { month, sats, transaction, first, last } }) {
  if (month) return <MonthTitle month={month} sats={sats} />;
  return (
    <CardPart first={first} last={last}>
      <TransactionRow
        transaction={transaction}
        dateStyle="day"
        onPress={() => editTransaction(transaction.id)}
      />
    </CardPart>
  );
});

const renderItem = ({ item }) => <ListItem item={item} />;

function Report({ icon, title, detail, onPress }) {
  return (
    <Card flush className="grow basis-20 items-center px-1 py-3" onPress={onPress}>
      <Icon name={icon} size={22} tone="brand" />
      <Text weight="bold" className="pt-1">
        {title}
      </Text>
      <Text variant="caption" className="text-center">
        {detail}
      </Text>
    </Card>
  );
}

/** The reports share one row, so that the transactions stay near the top. */
function Reports() {
  const { ledger, ownPct } = useCustody();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Report icon="receipt" title="Gains" detail="By tax year" onPress={openGains} />
      <Report icon="git-compare" title="What if" detail="Gold, stocks" onPress={openWhatIf} />
      {ledger.places.length > 0 && (
        <Report
          icon="key"
          title="Places"
          detail={ownPct === null ? 'Where it is' : `${format.share(ownPct)} in wallets`}
          onPress={openPlaces}
        />
      )}
    </View>
  );
}

function Overview({ portfolio, list }) {
  const ledger = useLedger();
  const offer = useFileOffer();
  return (
    <View>
      <View className="gap-3">
        <Appear>
          <SummaryCard portfolio={portfolio} />
        </Appear>
        <BackupReminder />
        <Appear order={1}>
          <PlanLink />
        </Appear>
        <Appear order={2}>
          <Reports />
        </Appear>
      </View>
      <View className="pt-1">
        <SectionTitle title="Transactions">
          <View className="flex-row items-center gap-3">
            <Button title="Import" variant="link" size="small" onPress={openImport} />
            <Button
              title="Export"
              variant="link"
              size="small"
              onPress={() => offer('transactions', 'csv', ledgerCsv(ledger))}
            />
            <IconButton
              icon={list.filter ? 'close' : 'search'}
              label="Search and filter"
              aria-expanded={Boolean(list.filter)}
              variant="plain"
              tone="brand"
              className="-mx-2"
              onPress={list.toggle}
            />
          </View>
        </SectionTitle>
      </View>
      {list.filter && <TransactionFilter {...list} />}
    </View>
  );
}

function NothingYet() {
  return (
    <View className="grow">
      <EmptyState
        icon="wallet"
        title="Track your bitcoin"
        message="See what it’s worth and what it cost. Your records never leave this device."
      >
        <Button title="Add your first buy" icon="add" onPress={addTransaction} />
        <Button title="Import from a file" variant="quiet" onPress={openImport} />
        <RestoreButton />
      </EmptyState>
      <PlanLink />
    </View>
  );
}

function AddButton() {
  return useCramped() ? (
    <IconButton icon="add" label="Add" variant="primary" onPress={addTransaction} />
  ) : (
    <View className="overflow-hidden rounded-full">
      <Button title="Add" icon="add" size="small" onPress={addTransaction} />
    </View>
  );
}

export function PortfolioScreen() {
  const portfolio = usePortfolio();
  const list = useFilteredList(portfolio.transactions);
  const { hidden, toggle } = useAmounts();
  const refresh = useRefreshShown();
  const filled = !portfolio.isEmpty;

  return (
    <ListScreen
      header={
        <Header title="Portfolio" market={filled}>
          {(filled || hidden) && (
            <IconButton
              icon={hidden ? 'eye-off' : 'eye'}
              label={hidden ? 'Show amounts' : 'Hide amounts'}
              onPress={toggle}
            />
          )}
          {filled && <AddButton />}
        </Header>
      }
      notices={
        filled && (
          <>
            <AgeNotices />
            <RateNotice portfolio={portfolio} />
          </>
        )
      }
      onRefresh={refresh}
      data={list.items}
      windowSize={7}
      renderItem={renderItem}
      ListHeaderComponent={filled ? <Overview portfolio={portfolio} list={list} /> : null}
      ListEmptyComponent={filled ? null : NothingYet}
    />
  );
}
