import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { Button, Card, Choice, Row, RowGroup, Sheet, SwitchRow, Text } from '@/components/ui';
import { USUAL_GOAL } from '@/domain/learn/activity';
import { useActivity } from '@/hooks/learn/useActivity';
import { useChoice } from '@/hooks/learn/useProgress';
import { useToday } from '@/hooks/useClock';
import { CAN_REMIND, useReminderPermission } from '@/hooks/useReminders';
import { format } from '@/utils/format';

import { goalLine, streakLine, WeekStrip } from './week';

const USUAL_TIME = '19:00';
const GOALS = [
  { steps: 3, title: 'Light', icon: 'leaf', detail: 'a few questions' },
  { steps: USUAL_GOAL, title: 'Steady', icon: 'walk', detail: 'one lesson' },
  { steps: 15, title: 'Keen', icon: 'rocket', detail: 'a lesson and a review' },
];

export const STREAK_RULE =
  'A step is a lesson read to its end, an exercise or an answer. One step a day keeps your streak, whatever your goal.';

function TimeRow({ time, onChange }) {
  const picker = {
    mode: 'time',
    value: parseISO(`${useToday()}T${time}`),
    onValueChange: (_event, date) => onChange(lightFormat(date, 'HH:mm')),
  };

  return Platform.OS === 'android' ? (
    <Row
      icon="time"
      title="Time"
      value={format.date(picker.value, 'time')}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <Row icon="time" title="Time" trailing={<DateTimePicker {...picker} display="compact" />} />
  );
}

function Reminder() {
  const [time, setTime] = useChoice('reminderTime');
  const ask = useReminderPermission();

  return (
    <RowGroup>
      <SwitchRow
        icon="notifications"
        title="Remind me"
        detail="Never on a day you’ve already studied"
        on={time !== null}
        onChange={async (on) => setTime(on && (await ask()) ? USUAL_TIME : null)}
      />
      {time && <TimeRow time={time} onChange={setTime} />}
    </RowGroup>
  );
}

export function GoalSheet({ onClose }) {
  const [goal, setGoal] = useChoice('goal');

  return (
    <Sheet
      title="Your daily goal"
      footer={<Button title="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Text tone="soft">{STREAK_RULE}</Text>
      <View role="radiogroup" aria-label="Daily goal" className="gap-2">
        {GOALS.map(({ steps, detail, ...row }) => (
          <Choice
            key={steps}
            {...row}
            detail={`${steps} steps: ${detail}`}
            selected={steps === goal}
            onPress={() => setGoal(steps)}
          />
        ))}
      </View>
      {CAN_REMIND && <Reminder />}
    </Sheet>
  );
}

/** Today's goal and this week's days. It opens the goal and the reminder. */
export function TodayCard() {
  const activity = useActivity();
  const [editing, setEditing] = useState(false);

  return (
    <>
      <Card className="gap-3" onPress={() => setEditing(true)}>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text weight="bold">{goalLine(activity)}</Text>
            <Text variant="detail">{streakLine(activity)}</Text>
          </View>
          <Text variant="detail" weight="bold" tone="brand">
            Set goal
          </Text>
        </View>
        <WeekStrip activity={activity} />
      </Card>
      {editing && <GoalSheet onClose={() => setEditing(false)} />}
    </>
  );
}
