import { View } from 'react-native';

import { Text } from '@/components/ui';

import { DateField, TextField } from '../form/fields';

export function PlanFields({ control, earliestStart }) {
  return (
    <View className="gap-3">
      <TextField
        control={control}
        name="dailyUsd"
        label="Daily amount"
        placeholder="1 to 99"
        inputMode="numeric"
        trailing={
          <Text variant="detail" weight="bold" className="pr-3">
            USD a day
          </Text>
        }
      />
      <DateField control={control} name="startDate" label="Start date" min={earliestStart} />
    </View>
  );
}
