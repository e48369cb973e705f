import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { CurrencySheet } from '@/components/preferences/CurrencySheet';
import { Badge, Button, Text } from '@/components/ui';

import { TextField } from './fields';

const LABEL = 'Price per BTC';

/** The price and its currency. `source` says where the price comes from until it is typed in. */
export function PriceField({ control, source, placeholder, onType }) {
  const {
    field: { value: currency, onChange },
  } = useController({ control, name: 'currency' });
  const [choosing, setChoosing] = useState(false);

  return (
    <View className="gap-1">
      <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="detail" weight="bold" tone="ink">
          {LABEL}
        </Text>
        {source && <Badge title={source} />}
      </View>
      <TextField
        hideLabel
        control={control}
        name="price"
        label={LABEL}
        placeholder={placeholder}
        inputMode="decimal"
        selectTextOnFocus={Boolean(source)}
        trailing={
          <Button
            title={currency}
            label={`Currency, ${currency}`}
            iconAfter="chevron-down"
            variant="quiet"
            size="small"
            className="min-w-[108px]"
            onPress={() => setChoosing(true)}
          />
        }
        onType={onType}
      />
      <CurrencySheet
        visible={choosing}
        value={currency}
        onChange={onChange}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}
