import { View } from 'react-native';

import { Badge, Card, Choice, RadioMark, Resource, Row, Skeleton, Text } from '@/components/ui';
import { useCramped } from '@/hooks/useCramped';
import { format } from '@/utils/format';

/** From 1,000 up `format.money` drops the cents, which a price must keep. */
export const priceText = (amount, currency) =>
  format.money(amount, currency, {
    decimals: amount >= 1000 && !Number.isInteger(amount) ? 2 : undefined,
  });

function PlanChoice({ plan, ...choice }) {
  const { title, price, currency, months, perMonth, savingPct } = plan;
  const stacked = useCramped();
  return (
    <Choice
      {...choice}
      leading={<RadioMark selected={choice.selected} />}
      title={title}
      detail={months > 1 && `${format.money(perMonth, currency)} a month`}
      trailing={
        <View className={stacked ? 'flex-col-reverse items-end' : 'flex-row items-center gap-2'}>
          {savingPct > 0 && (
            <Badge tone="gold" title={`Save ${format.percent(savingPct, { decimals: 0 })}`} />
          )}
          <Text weight="bold" figure>
            {priceText(price, currency)}
          </Text>
        </View>
      }
    />
  );
}

function Unavailable() {
  return (
    <Card flush className="px-4">
      <Row
        icon="storefront"
        title="Purchases are unavailable"
        detail="This version of Satlight has no store to buy from. Everything in the free plan still works."
      />
    </Card>
  );
}

export function PlanChoices({ plans, chosen, onChoose }) {
  return (
    <Resource
      of={plans}
      what="the plans"
      skeleton={[1, 2].map((key) => (
        <Skeleton key={key} className="h-[74px]" />
      ))}
      empty={(items) => items.length === 0 && <Unavailable />}
    >
      {(items) => (
        <View role="radiogroup" aria-label="Plan" className="gap-3">
          {items.map((plan) => (
            <PlanChoice
              key={plan.id}
              plan={plan}
              selected={plan === chosen}
              onPress={() => onChoose(plan.id)}
            />
          ))}
        </View>
      )}
    </Resource>
  );
}
