import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, SearchField, Text } from '@/components/ui';
import { byMonth, filtered, NO_FILTER, TYPE_FILTERS } from '@/domain/ledger/list';
import { moneyOf } from '@/domain/ledger/transaction';
import { toggled } from '@/domain/toggled';
import { useLedger } from '@/hooks/portfolio/useLedger';
import { countOf, format } from '@/utils/format';
import { exactMoney, TYPES } from '@/utils/portfolioText';

// Written on a transaction's first search, so that a long ledger opens without this work.
const texts = new WeakMap();

function textOf(transaction) {
  if (!texts.has(transaction)) {
    const { type, date, sats, currency, label, place, toPlace, note } = transaction;
    const money = moneyOf(transaction);
    const words = [TYPES[type].title, TYPES[type].past, label, place, toPlace, note, currency];
    const figures = [
      date,
      format.date(date, 'month'),
      format.btc(sats),
      money?.toFixed(2),
      exactMoney(money, currency),
    ];
    texts.set(transaction, [...words, ...figures].join(' ').toLowerCase());
  }
  return texts.get(transaction);
}

/** The list's `items` under a `filter`, which is null until the user opens it. */
export function useFilteredList(transactions) {
  const [filter, setFilter] = useState(null);
  const { items, count } = useMemo(() => {
    const shown = filter ? filtered(transactions, filter, textOf) : transactions;
    return { items: byMonth(shown), count: shown.length };
  }, [transactions, filter]);
  return { items, count, filter, setFilter, toggle: () => setFilter(filter ? null : NO_FILTER) };
}

export function TransactionFilter({ filter, setFilter, count }) {
  const { transactions, places } = useLedger();
  const present = useMemo(
    () => Object.keys(TYPE_FILTERS).filter((title) => transactions.some(TYPE_FILTERS[title])),
    [transactions],
  );

  // A chosen chip stays after its last transaction goes, so that it can be turned off.
  const chips = (kind, titles, icon) =>
    [...new Set([...titles, ...filter[kind]])].map((title) => (
      <Chip
        key={title}
        title={title}
        icon={icon}
        selected={filter[kind].includes(title)}
        onPress={() => setFilter({ ...filter, [kind]: toggled(filter[kind], title) })}
      />
    ));

  return (
    <View className="gap-1">
      <SearchField
        label="Search transactions"
        value={filter.search}
        onChangeText={(search) => setFilter({ ...filter, search })}
      />
      <ChipRow>
        {chips('types', present)}
        {chips(
          'places',
          places.map(({ name }) => name),
          'location',
        )}
      </ChipRow>
      <Text variant="detail" aria-live="polite">
        {count > 0 ? countOf(count, 'transaction') : 'Nothing matches. Try fewer words or filters.'}
      </Text>
    </View>
  );
}
