import { shiftDate } from '@satlight/core/time';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Divider, SectionTitle, Text } from '@/components/ui';
import { passesIn, weekOf } from '@/domain/learn/activity';
import { format } from '@/utils/format';

import { GoalSheet, STREAK_RULE } from './goal';
import { goalLine, WeekStrip } from './week';

export function WeekSummary({ activity, lessons }) {
  const [editing, setEditing] = useState(false);
  const lastWeek = weekOf(activity, shiftDate(activity.today, -7), activity.goal);
  const figures = {
    Steps: ({ steps }) => steps,
    'Goals met': ({ goalsMet }) => goalsMet,
    Lessons: (week) => passesIn(week, lessons),
  };

  return (
    <Card className="gap-3">
      <SectionTitle title="This week" note={goalLine(activity)} />
      <WeekStrip activity={activity} />
      <View className="flex-row gap-2">
        {Object.entries(figures).map(([label, countIn]) => (
          <View key={label} accessible className="flex-1">
            <Text variant="detail" weight="bold">
              {label}
            </Text>
            <Text variant="title">{format.number(countIn(activity.week))}</Text>
            <Text variant="caption">{format.number(countIn(lastWeek))} last week</Text>
          </View>
        ))}
      </View>
      <Divider />
      <Text variant="detail">{STREAK_RULE}</Text>
      <Button
        title="Set your daily goal"
        variant="quiet"
        size="small"
        onPress={() => setEditing(true)}
      />
      {editing && <GoalSheet onClose={() => setEditing(false)} />}
    </Card>
  );
}
