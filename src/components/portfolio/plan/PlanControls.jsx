import { useState } from 'react';
import { View } from 'react-native';

import { Button, ConfirmSheet, Sheet, Text } from '@/components/ui';
import { statusOf } from '@/domain/plan/plan';
import { usePlanForm } from '@/hooks/portfolio/usePlanForm';
import { usePlanActions } from '@/hooks/portfolio/usePlans';

import { PlanFields } from './PlanFields';

function NewAmountSheet({ startDate, earliestStart, onClose }) {
  const { control, save } = usePlanForm(startDate, earliestStart);
  return (
    <Sheet
      title="Change the amount"
      footer={<Button title="Save plan" onPress={save} />}
      onClose={onClose}
    >
      <Text tone="soft">
        A new amount starts a new plan. This one ends, and its days so far stay under past plans.
      </Text>
      <PlanFields control={control} earliestStart={earliestStart} />
    </Sheet>
  );
}

export function PlanControls({ plan, progress: { nextOpenDay, earliestChange } }) {
  const { pause, resume, end } = usePlanActions();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <View>
      <View className="flex-row gap-3">
        {statusOf(plan) === 'paused' ? (
          <Button title="Resume" icon="play" className="flex-1" onPress={resume} />
        ) : (
          <Button
            title="Pause"
            icon="pause"
            variant="quiet"
            className="flex-1"
            onPress={() => pause(nextOpenDay)}
          />
        )}
        <Button
          title="End plan"
          variant="danger"
          className="flex-1"
          onPress={() => setSheet('end')}
        />
      </View>
      <Button title="Change the amount" variant="link" onPress={() => setSheet('amount')} />
      {sheet === 'amount' && (
        <NewAmountSheet
          startDate={[nextOpenDay, earliestChange].sort().at(-1)}
          earliestStart={earliestChange}
          onClose={close}
        />
      )}
      <ConfirmSheet
        danger
        visible={sheet === 'end'}
        title="End this plan?"
        message="Today will be its last day. Your buys stay in the portfolio, and you can start a new plan at any time."
        confirmTitle="End plan"
        onConfirm={end}
        onClose={close}
      />
    </View>
  );
}
