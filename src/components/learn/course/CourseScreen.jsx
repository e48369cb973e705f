import { router } from 'expo-router';

import { AskAbout } from '@/components/assistant/AskAbout';
import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Header, Screen } from '@/components/shell';
import { Appear, AsOf, Button, RetryCard, Row, RowGroup } from '@/components/ui';
import { TEST_PASS_MARK } from '@/domain/learn/progress';
import { useCourseStanding } from '@/hooks/learn/useStanding';

import { SaveLiveFigures } from '../live/SaveLiveFigures';
import { finishedPath, resumePath, testPath } from '../routes';
import { actionFor, wholePercent } from '../wording';
import { CourseIntro } from './CourseIntro';
import { LessonRow } from './LessonRow';
import { ResetCourse } from './ResetCourse';
import { Unavailable, UnlockButton } from './Unavailable';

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
