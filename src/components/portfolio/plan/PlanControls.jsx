import { useState } from 'react';
import { View } from 'react-native';

import { ReminderSwitch } from '@/components/preferences/ReminderSwitch';
import { Banner, Button, ConfirmSheet, Sheet, SheetGuard, Text } from '@/components/ui';
import { isPaused } from '@/domain/plan/plan';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { usePlanForm } from '@/hooks/portfolio/usePlanForm';
import { usePlanActions, usePlanReminder } from '@/hooks/portfolio/usePlans';
import { format } from '@/utils/format';

import { PlanFields } from './PlanFields';

/** A change of amount that is still to come. */
export function NextPlan({ plan: { amount, currency, every, startDate } }) {
  const { whole } = useAmounts();
  const { cancelNext } = usePlanActions();
  return (
    <Banner
      icon="calendar"
      tone="brand"
      message={`Changes to ${whole(amount, currency)} a ${every} on ${format.date(startDate)}.`}
    >
      <Button
        title="Cancel"
        label="Cancel the change"
        variant="link"
        size="small"
        onPress={cancelNext}
      />
    </Banner>
  );
}

export function PlanReminder() {
  const [time, setTime] = usePlanReminder();
  return (
    <ReminderSwitch
      title="Remind me on buy days"
      time={time}
      usualTime="09:00:00"
      onChange={setTime}
    />
  );
}

function NewAmountSheet({ startDate, earliestStart, onClose }) {
  const { fields, save } = usePlanForm({ startDate, earliestStart, onSaved: onClose });
  return (
    <Sheet
      title="Change the amount"
      footer={<Button title="Save plan" onPress={save} />}
      onClose={onClose}
    >
      <Text tone="soft">
        A new amount starts a new plan. This one runs until the start date, and stays under past
        plans.
      </Text>
      <PlanFields {...fields} />
      <SheetGuard unsaved={fields.values.amount !== ''} />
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
        {isPaused(plan) ? (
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
