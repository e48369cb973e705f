import { shiftDate } from '@satlight/core/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Header, Screen } from '@/components/shell';
import {
  Button,
  Card,
  Divider,
  Resource,
  Row,
  RowGroup,
  SectionTitle,
  Skeleton,
  Text,
} from '@/components/ui';
import { passesIn, weekOf } from '@/domain/learn/activity';
import { useActivity } from '@/hooks/learn/useActivity';
import { useStanding } from '@/hooks/learn/useStanding';
import { format } from '@/utils/format';

import { FeatureStats } from '../featureParts';
import { resumePath } from '../routes';
import { Tally } from '../Tally';
import { actionFor, wholePercent } from '../wording';
import { ActivityCalendar } from './ActivityCalendar';
import { GoalSheet, STREAK_RULE } from './goal';
import { AnotherLook, FinishedCourses } from './listCards';
import { goalLine, WeekStrip } from './week';

function WeekSummary({ activity, lessons }) {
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

const SKELETON = ['h-20', 'h-48', 'h-44'].map((size) => <Skeleton key={size} className={size} />);

function Overview({ standing }) {
  const activity = useActivity();
  const { passed, average, percent, levels, next } = standing;

  return (
    <>
      <Card variant="feature">
        <FeatureStats
          stats={[
            [format.number(activity.streak), 'day streak'],
            [format.number(passed), passed === 1 ? 'lesson passed' : 'lessons passed'],
            [wholePercent(average), 'quiz average'],
          ]}
        />
      </Card>
      {passed === 0 && next && (
        <Button
          title={actionFor(next.lesson, 'your first lesson')}
          icon="play"
          onPress={() => router.navigate(resumePath(next.lesson))}
        />
      )}
      <WeekSummary activity={activity} lessons={standing.lessons} />
      <ActivityCalendar activity={activity} />
      <Card className="gap-3">
        <SectionTitle title="By level" note={`${wholePercent(percent)} overall`} />
        {levels.map((group) => (
          <Tally
            key={group.level}
            title={LEVEL_DETAILS[group.level].title}
            count={group.passed}
            of={group.lessons.length}
          />
        ))}
      </Card>
      <AnotherLook standing={standing} />
      <RowGroup>
        <Row
          icon="planet"
          title="Mastery"
          detail="What is solid, and what is fading"
          onPress={() => router.navigate('/mastery')}
        />
      </RowGroup>
      <FinishedCourses standing={standing} />
    </>
  );
}

export function ProgressScreen() {
  const standing = useStanding();

  return (
    <Screen header={<Header title="Your progress" backTo="/learn" />} onRefresh={standing.refresh}>
      <Resource of={standing} what="the courses" skeleton={SKELETON}>
        {(data) => <Overview standing={data} />}
      </Resource>
    </Screen>
  );
}
