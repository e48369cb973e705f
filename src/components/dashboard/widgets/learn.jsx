import { router } from 'expo-router';
import { View } from 'react-native';

import { MASTERY, Orbit } from '@/components/learn/mastery/Orbit';
import { DayRing, goalLine, streakLine, WeekStrip } from '@/components/learn/progress/week';
import { resumePath } from '@/components/learn/routes';
import { actionFor, remainderOf } from '@/components/learn/wording';
import { Button, IconButton, Text } from '@/components/ui';
import { subjectOf } from '@/domain/learn/mastery';
import { useActivity } from '@/hooks/learn/useActivity';
import { useStanding } from '@/hooks/learn/useStanding';
import { countOf } from '@/utils/format';
import { openTab } from '@/utils/navigation';

import { Figure, Panes, Readings } from '../frame/parts';
import { ResourceCard, WidgetCard } from '../frame/WidgetCard';

const ALL_PASSED = 'Every open lesson is passed';

const resume = (lesson) => () => router.navigate(resumePath(lesson));

function Small({ activity }) {
  return (
    <WidgetCard title="Learn">
      <View className="grow items-center justify-center gap-1">
        <DayRing showUnlit count={activity.steps} goal={activity.goal} size={56} />
        <Figure upTo="title">{countOf(activity.streak, 'day')}</Figure>
        <Text variant="caption" className="text-center">
          {goalLine(activity)}
        </Text>
      </View>
    </WidgetCard>
  );
}

function Medium({ activity, standing: { next, due } }) {
  const details = [next && remainderOf(next.lesson), due.length > 0 && `${due.length} to review`];
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="subtitle">{next?.lesson.title ?? ALL_PASSED}</Text>
          <Text variant="detail">
            {[next?.course.title, ...details].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {next && (
          <IconButton
            icon="play"
            filled
            variant="primary"
            label={actionFor(next.lesson)}
            onPress={resume(next.lesson)}
          />
        )}
      </View>
      <WeekStrip activity={activity} />
    </>
  );
}

function Full({ activity, standing: { next, due, passed, lessons, path } }) {
  const subject = next && subjectOf(next.course, activity.today);
  const readings = [
    { name: 'Lessons passed', value: `${passed} of ${lessons.length}` },
    path && { name: 'Your path', value: `${path.done} of ${path.steps.length}` },
    subject && { name: subject.title, value: MASTERY[subject.mastery].title },
    { name: 'To review', value: countOf(due.length, 'question') },
  ];

  return (
    <Panes
      details={
        <>
          <Text weight="bold">{streakLine(activity)}</Text>
          <WeekStrip activity={activity} />
          <Readings items={readings.filter(Boolean)} />
        </>
      }
    >
      <View className="grow items-center justify-center gap-2">
        {subject && <Orbit subject={subject} size={120} />}
        <Text variant="title" className="text-center">
          {next?.lesson.title ?? ALL_PASSED}
        </Text>
        <Text variant="detail" className="text-center">
          {next?.lesson.summary}
        </Text>
      </View>
      {next && (
        <Button
          title={actionFor(next.lesson)}
          icon="play"
          variant="quiet"
          onPress={resume(next.lesson)}
        />
      )}
    </Panes>
  );
}

function WithCourses({ activity, Design }) {
  return (
    <ResourceCard
      of={useStanding()}
      what="the courses"
      title="Learn"
      note={<Text variant="caption">{goalLine(activity)}</Text>}
    >
      {(standing) => <Design activity={activity} standing={standing} />}
    </ResourceCard>
  );
}

function LearnWidget({ size }) {
  const activity = useActivity();
  return size === 'S' ? (
    <Small activity={activity} />
  ) : (
    <WithCourses activity={activity} Design={size === 'M' ? Medium : Full} />
  );
}

export const learn = {
  id: 'learn',
  title: 'Learning',
  detail: 'Your streak, goal and next lesson',
  icon: 'school',
  firstSize: 'M',
  open: () => openTab('/learn'),
  Content: LearnWidget,
};
