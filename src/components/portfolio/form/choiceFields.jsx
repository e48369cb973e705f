import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow, RowGroup, Segmented, SwitchRow, Text, Touchable } from '@/components/ui';
import { INCOME_LABELS, isTrade } from '@/domain/ledger/transaction';
import { coversDay } from '@/domain/plan/plan';
import { usePlans } from '@/hooks/portfolio/usePlans';
import { format } from '@/utils/format';
import { placeText, REASONS, TYPES, wholeMoney } from '@/utils/portfolioText';

import { OptionSheet } from '../OptionSheet';
import { PlacePicker } from '../places/PlaceSheets';
import { ChosenField } from './fields';

const OTHER_TYPES = Object.entries(TYPES)
  .filter(([type]) => !isTrade({ type }))
  .map(([value, { title, detail, icon, tone }]) => ({ value, title, detail, icon, tone }));

/** Buy and Sell, with every other type one tap further. */
export function TypeField({ control, rules, onType }) {
  const { field } = useController({ control, name: 'type', rules });
  const [choosing, setChoosing] = useState(false);
  const isOther = !isTrade({ type: field.value });

  function choose(type) {
    field.onChange(type);
    onType(type);
  }

  return (
    <>
      <Segmented
        even
        label="Type"
        options={[
          { value: 'buy', title: TYPES.buy.title },
          { value: 'sell', title: TYPES.sell.title },
          { value: 'other', title: isOther ? TYPES[field.value].title : 'Other' },
        ]}
        value={isOther ? 'other' : field.value}
        onChange={(value) => (value === 'other' ? setChoosing(true) : choose(value))}
      />
      <OptionSheet
        visible={choosing}
        title="What happened?"
        options={OTHER_TYPES}
        value={field.value}
        onChange={choose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

export function ReasonField({ control }) {
  const { field } = useController({ control, name: 'reason' });
  return (
    <View>
      <ChipRow>
        {Object.entries(REASONS).map(([reason, title]) => (
          <Chip
            key={reason}
            title={title}
            selected={reason === field.value}
            onPress={() => field.onChange(reason === field.value ? null : reason)}
          />
        ))}
      </ChipRow>
      <Text variant="caption">
        {INCOME_LABELS.includes(field.value)
          ? 'This counts as income.'
          : 'This isn’t counted as income.'}{' '}
        Its cost is its value on the day, unless you enter another price.
      </Text>
    </View>
  );
}

/** `onPlace` hears of each place chosen, since a new one has to be saved with the transaction. */
export function PlaceField({ control, name, label, onPlace, className }) {
  const { field, fieldState } = useController({ control, name, rules: { deps: ['toPlace'] } });
  const [choosing, setChoosing] = useState(false);
  const shown = placeText(field.value);

  function choose(place) {
    if (place) onPlace(place);
    field.onChange(place?.name ?? null);
  }

  return (
    <ChosenField
      label={label}
      shown={shown}
      isEmpty={!field.value}
      icon="chevron-down"
      error={fieldState.error}
      className={className}
    >
      <Touchable
        label={`${label}, ${shown}`}
        className="absolute inset-0 rounded-control border-brand active:border"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <PlacePicker
          title={label}
          value={field.value}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </ChosenField>
  );
}

/** Counts a buy toward the plan that ran on its day. */
export function PlanSwitch({ control }) {
  const { field } = useController({ control, name: 'dcaPlanId' });
  const date = useWatch({ control, name: 'date' });
  const { plans, current } = usePlans();
  const plan = plans.findLast((candidate) => coversDay(candidate, date));

  if (!plan) {
    const wasMeantFor = current?.id === field.value;
    return (
      wasMeantFor && (
        <Text variant="detail">
          Your plan didn’t run on this day, so this buy won’t count toward it.
        </Text>
      )
    );
  }
  return (
    <RowGroup>
      <SwitchRow
        title="Count toward my plan"
        detail={`${wholeMoney(plan.amount, plan.currency)} a ${plan.every} from ${format.date(plan.startDate)}`}
        on={field.value !== null}
        onChange={(on) => field.onChange(on ? plan.id : null)}
      />
    </RowGroup>
  );
}
