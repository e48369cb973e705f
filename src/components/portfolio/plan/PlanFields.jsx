import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Segmented, Text } from '@/components/ui';
import { format } from '@/utils/format';
import { RHYTHMS } from '@/utils/portfolioText';

import { DateField, TextField } from '../form/fields';

const EVERY = Object.entries(RHYTHMS).map(([value, title]) => ({ value, title }));

/** Another rhythm or currency has other limits, so an amount that is typed is checked again. */
function Term({ control, name, values, ...segmented }) {
  const { field } = useController({
    control,
    name,
    rules: { deps: values.amount ? ['amount'] : [] },
  });
  return <Segmented value={field.value} onChange={field.onChange} {...segmented} />;
}

function buyDaysText({ every, startDate }) {
  if (every === 'day' || !startDate) return null;
  if (every === 'week') return `Your buy day is every ${format.date(startDate, 'weekday')}.`;
  const day = Number(startDate.slice(-2));
  return `Your buy day is day ${day} of each month${day > 28 ? ', or the last day of a shorter one' : ''}.`;
}

export function PlanFields({ control, values, range, currencies, earliestStart }) {
  const buyDays = buyDaysText(values);
  return (
    <View className="gap-3">
      <Term even control={control} values={values} name="every" label="Rhythm" options={EVERY} />
      <TextField
        control={control}
        name="amount"
        label={`${RHYTHMS[values.every]} amount`}
        placeholder={range?.map((amount) => format.number(amount)).join(' to ')}
        inputMode="numeric"
        trailing={
          currencies.length > 1 ? (
            <Term
              snug
              control={control}
              values={values}
              name="currency"
              label="Currency"
              options={currencies.map((value) => ({ value, title: value }))}
            />
          ) : (
            <Text variant="detail" weight="bold" className="pr-3">
              {values.currency} a {values.every}
            </Text>
          )
        }
      />
      <DateField control={control} name="startDate" label="Start date" min={earliestStart} />
      {buyDays && <Text variant="detail">{buyDays}</Text>}
    </View>
  );
}
