import { View } from 'react-native';

import { TimeField } from '@/components/portfolio/form/fields';
import { Card, FieldError, SwitchRow } from '@/components/ui';
import { CAN_REMIND, useReminderPermission } from '@/hooks/useReminders';

const REFUSED = 'Reminders need notifications. Allow them in your device’s settings.';

/** A reminder at a `time`, as HH:mm:ss, or null while it is off. A browser has none to offer. */
export function ReminderSwitch({ time, usualTime, onChange, ...row }) {
  const { ask, refused } = useReminderPermission();
  if (!CAN_REMIND) return null;

  return (
    <Card flush className="px-4">
      <SwitchRow
        icon="notifications"
        on={time !== null}
        onChange={async (on) => onChange(on && (await ask()) ? usualTime : null)}
        {...row}
      />
      {time && (
        <TimeField label="Reminder time" value={time} className="mb-4" onChange={onChange} />
      )}
      {refused && (
        <View className="mb-4">
          <FieldError message={REFUSED} />
        </View>
      )}
    </Card>
  );
}
