import { clsx } from 'clsx';
import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { Header, ListScreen, OfflineNotice } from '@/components/shell';
import { Appear, Button, Divider, EmptyState, IconButton, SectionTitle } from '@/components/ui';
import { exportCsv } from '@/domain/csv/layouts/satlight';
import { inLedgerOrder } from '@/domain/ledger/holdings';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useCramped } from '@/hooks/useCramped';
import { useTransactions } from '@/hooks/portfolio/useLedger';
import { usePortfolio } from '@/hooks/portfolio/usePortfolio';
import { useFileOffer } from '@/hooks/useFileOffer';

import { PlanLink } from './plan/PlanLink';
import { RateNotice } from './RateNotice';
import { addTransaction, editTransaction, openImport } from './routes';
import { SummaryCard } from './SummaryCard';
import { TransactionRow } from './TransactionRow';

/** A virtualised list has no one parent to be its card, so each row draws its part of one. */
const ListItem = memo(function ListItem({ transaction, first, last }) {
  return (
    <View
      className={clsx(
        'border-x border-line bg-card px-4',
        first && 'rounded-t-card border-t',
        last && 'rounded-b-card border-b',
      )}
    >
      {!first && <Divider />}
      <TransactionRow transaction={transaction} onPress={() => editTransaction(transaction.id)} />
    </View>
  );
});

function Overview({ portfolio, transactions }) {
  const offer = useFileOffer();
  return (
    <View>
      <View className="gap-3">
        <Appear>
          <SummaryCard portfolio={portfolio} />
        </Appear>
        <Appear order={1}>
          <PlanLink />
        </Appear>
      </View>
      <SectionTitle title="Transactions">
        <View className="flex-row gap-4">
          <Button title="Import" variant="link" size="small" onPress={openImport} />
          <Button
            title="Export"
            variant="link"
            size="small"
            onPress={() => offer('transactions', 'csv', exportCsv(transactions))}
          />
        </View>
      </SectionTitle>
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
      </EmptyState>
      <PlanLink />
    </View>
  );
}

function Actions() {
  const { hidden, toggle } = useAmounts();
  const cramped = useCramped();
  return (
    <>
      <IconButton
        icon={hidden ? 'eye-off' : 'eye'}
        label={hidden ? 'Show amounts' : 'Hide amounts'}
        onPress={toggle}
      />
      {cramped ? (
        <IconButton icon="add" label="Add" variant="primary" onPress={addTransaction} />
      ) : (
        <View className="overflow-hidden rounded-full">
          <Button title="Add" icon="add" size="small" onPress={addTransaction} />
        </View>
      )}
    </>
  );
}

export function PortfolioScreen() {
  const portfolio = usePortfolio();
  const transactions = useTransactions();
  const newestFirst = useMemo(() => inLedgerOrder(transactions).reverse(), [transactions]);
  const filled = !portfolio.isEmpty;

  return (
    <ListScreen
      header={
        <Header title="Portfolio" market={filled}>
          {filled && <Actions />}
        </Header>
      }
      notices={
        filled && (
          <>
            <OfflineNotice />
            <RateNotice portfolio={portfolio} />
          </>
        )
      }
      onRefresh={portfolio.quote.refresh}
      data={newestFirst}
      windowSize={7}
      renderItem={({ item, index }) => (
        <ListItem transaction={item} first={index === 0} last={index === newestFirst.length - 1} />
      )}
      ListHeaderComponent={
        filled ? <Overview portfolio={portfolio} transactions={transactions} /> : null
      }
      ListEmptyComponent={NothingYet}
    />
  );
}
