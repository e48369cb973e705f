import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { AskAbout } from '@/components/assistant/AskAbout';
import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Header, Screen } from '@/components/shell';
import {
  Appear,
  AsOf,
  Button,
  ConfirmSheet,
  Icon,
  PremiumBadge,
  ProgressRing,
  RetryCard,
  Row,
  RowGroup,
  Text,
} from '@/components/ui';
import { TEST_PASS_MARK } from '@/domain/learn/progress';
import { PASS_MARK } from '@/domain/learn/quiz';
import { useCourseStanding } from '@/hooks/learn/useStanding';
import { useCramped } from '@/hooks/useCramped';
import { countOf } from '@/utils/format';

import { SaveLiveFigures } from '../live/SaveLiveFigures';
import { finishedPath, resumePath, testPath } from '../routes';
import { actionFor, wholePercent } from '../wording';
import { LessonRow } from './LessonRow';
import { Unavailable, UnlockButton } from './Unavailable';

function Fact({ icon, title }) {
  const cramped = useCramped();
  return (
    <View className="flex-row items-center gap-1.5 rounded-full border border-line bg-card px-3 py-1.5">
      {!cramped && <Icon name={icon} size={15} tone="soft" />}
      <Text variant="detail" weight="bold">
        {title}
      </Text>
    </View>
  );
}

function CourseIntro({ course: { title, summary, percent, lessons, minutes, locked } }) {
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start gap-1">
          {locked && <PremiumBadge />}
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="detail">{summary}</Text>
        </View>
        <ProgressRing label="Course progress" percent={percent} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Fact icon="book" title={countOf(lessons.length, 'lesson')} />
        <Fact icon="time" title={`${minutes} min`} />
        <Fact icon="ribbon" title={`Pass at ${wholePercent(PASS_MARK)}`} />
      </View>
    </>
  );
}

function ResetCourse({ title, onReset }) {
  const [confirming, setConfirming] = useState(false);

  return (
    <>
      <Button
        title="Reset this course"
        variant="link"
        size="small"
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        danger
        visible={confirming}
        title={`Reset ${title}?`}
        message="This clears its passes, scores and review questions, and can’t be undone. Your streak and your other courses stay as they are."
        confirmTitle="Reset course"
        onConfirm={onReset}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}

function MainAction({ course: { id, locked, next } }) {
  if (locked) return <UnlockButton />;
  return next ? (
    <Button
      title={actionFor(next, `lesson ${next.number}`)}
      onPress={() => router.navigate(resumePath(next))}
    />
  ) : (
    <Button
      title="See your summary"
      icon="ribbon"
      onPress={() => router.navigate(finishedPath(id))}
    />
  );
}

function TestRow({ course: { id, finished, testScore } }) {
  const offer = finished
    ? 'See what has stayed with you'
    : `Know it already? ${wholePercent(TEST_PASS_MARK)} passes it all`;
  return (
    <Row
      icon="trophy"
      tone={testScore >= TEST_PASS_MARK ? 'up' : 'gold'}
      title="Course test"
      detail={testScore === undefined ? offer : `Your best is ${wholePercent(testScore)}`}
      onPress={() => router.navigate(testPath(id))}
    />
  );
}

export function CourseScreen({ courseId }) {
  const resource = useCourseStanding(courseId);
  const course = resource.standing;
  if (!course) return <Unavailable resource={resource} what="course" backTo="/learn" />;

  return (
    <Screen
      header={<Header title={`${LEVEL_DETAILS[course.level].title} course`} backTo="/learn" />}
      footer={<MainAction course={course} />}
      onRefresh={resource.refresh}
    >
      <SaveLiveFigures course={course} />
      <CourseIntro course={course} />
      <AsOf resource={resource} />
      {resource.status === 'failed' && !course.locked && (
        <RetryCard what="the lessons" error={resource.error} onRetry={resource.refresh} />
      )}
      <Appear order={1}>
        <RowGroup>
          {course.lessons.map((lesson) => (
            <LessonRow key={lesson.id} lesson={lesson} locked={course.locked} />
          ))}
        </RowGroup>
      </Appear>
      <Appear order={2}>
        <RowGroup>
          {!course.locked && <TestRow course={course} />}
          <AskAbout
            variant="row"
            title="Stuck on something?"
            detail="Ask about this course"
            about={{ kind: 'course', id: course.id }}
            question={`Explain the main ideas of “${course.title}”`}
          />
        </RowGroup>
      </Appear>
      {course.lessons.some(({ record }) => record) && (
        <ResetCourse title={course.title} onReset={resource.reset} />
      )}
    </Screen>
  );
}
