import { useState } from 'react';
import { View } from 'react-native';

import { Button, RowGroup, Text, TitledCard } from '@/components/ui';
import { stepsOf } from '@/domain/holders/steps';
import { format } from '@/utils/format';

import { BASES, describeStep, exactBtc } from './balanceText';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

function Step({ step }) {
  const { title, tone, remark } = describeStep(step);
  return (
    <View accessible className="gap-0.5 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="bold" tone={tone}>
          {title}
        </Text>
        <Text variant="detail" tone="ink" figure>
          {exactBtc(step.btc)}
        </Text>
      </View>
      {remark && <Text variant="detail">{remark}</Text>}
      <Text variant="caption">
        {format.date(step.date)} · {BASES[step.basis]} · {step.source}
      </Text>
    </View>
  );
}

export function Changes({ history }) {
  const [count, setCount] = useState(FIRST_SHOWN);

  return (
    <TitledCard order={2} title="Changes" note="Balance after">
      <RowGroup bare className="-my-3">
        {stepsOf(history)
          .slice(-count)
          .reverse()
          .map((step) => (
            <Step key={step.date} step={step} />
          ))}
      </RowGroup>
      {count < history.length && (
        <Button
          title="Show earlier changes"
          variant="quiet"
          size="small"
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
    </TitledCard>
  );
}
