import { useState } from 'react';

import { RadioMark, Resource, Row, RowGroup, SearchField, Sheet, Text } from '@/components/ui';
import { currencyName, isCurrency, searchCurrencies } from '@/domain/currencies';
import { useRates } from '@/hooks/useMarket';

import { COMMON_CURRENCIES, currencyLabel } from './currencies';

function OpenSheet({ value, onChange, onClose }) {
  const rates = useRates();
  const [search, setSearch] = useState('');

  const offered = new Set([
    value,
    ...COMMON_CURRENCIES,
    ...Object.keys(rates.data?.rates ?? {}).sort(),
  ]);
  const matches = searchCurrencies([...offered].filter(isCurrency), search);

  const choose = (code) => {
    onChange(code);
    onClose();
  };

  return (
    <Sheet
      tall
      title="Currency"
      top={<SearchField label="Search currencies" value={search} onChangeText={setSearch} />}
      onClose={onClose}
    >
      {matches.length > 0 && (
        <RowGroup role="radiogroup" aria-label="Currency">
          {matches.map((code) => (
            <Row
              key={code}
              role="radio"
              aria-checked={code === value}
              title={currencyName(code)}
              detail={currencyLabel(code)}
              trailing={<RadioMark selected={code === value} />}
              onPress={() => choose(code)}
            />
          ))}
        </RowGroup>
      )}
      <Resource of={rates} what="more currencies" ownAsOf>
        {() =>
          matches.length === 0 && (
            <Text tone="soft" className="py-8 text-center">
              No currency matches that. Try its three-letter code.
            </Text>
          )
        }
      </Resource>
    </Sheet>
  );
}

/** A searchable list of the currencies that the server has a rate for. */
export const CurrencySheet = ({ visible, ...props }) => (visible ? <OpenSheet {...props} /> : null);
