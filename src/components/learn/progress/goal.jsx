import { useState } from 'react';
import { View } from 'react-native';

import { ReminderSwitch } from '@/components/preferences/ReminderSwitch';
import { Button, Card, Choice, Sheet, Text } from '@/components/ui';
import { USUAL_GOAL } from '@/domain/learn/activity';
import { useActivity } from '@/hooks/learn/useActivity';
import { useChoice } from '@/hooks/learn/useProgress';

import { goalLine, streakLine, WeekStrip } from './week';

const GOALS = [
  { steps: 3, title: 'Light', icon: 'leaf', detail: 'a few questions' },
  { steps: USUAL_GOAL, title: 'Steady', icon: 'walk', detail: 'one lesson' },
  { steps: 15, title: 'Keen', icon: 'rocket', detail: 'a lesson and a review' },
];

export const STREAK_RULE =
  'A step is a lesson read to its end, an exercise or an answer. One step a day keeps your streak, whatever your goal.';

function StudyReminder() {
  // Progress keeps the time without its seconds.
  const [time, setTime] = useChoice('reminderTime');
  return (
    <ReminderSwitch
      title="Remind me"
      detail="Never on a day you’ve already studied"
      time={time && `${time}:00`}
      usualTime="19:00:00"
      onChange={(chosen) => setTime(chosen && chosen.slice(0, 5))}
    />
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
      <StudyReminder />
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
