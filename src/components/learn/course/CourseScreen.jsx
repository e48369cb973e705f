import { router } from 'expo-router';

import { AskAbout } from '@/components/assistant/AskAbout';
import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Header, Screen } from '@/components/shell';
import { Appear, AsOf, Button, RetryCard, RowGroup } from '@/components/ui';
import { useCourseStanding } from '@/hooks/learn/useStanding';

import { SaveLiveFigures } from '../live/SaveLiveFigures';
import { finishedPath, resumePath } from '../routes';
import { verbFor } from '../wording';
import { CourseIntro } from './CourseIntro';
import { LessonRow } from './LessonRow';
import { ResetCourse } from './ResetCourse';
import { Unavailable, UnlockButton } from './Unavailable';

function MainAction({ course: { id, locked, next } }) {
  if (locked) return <UnlockButton />;
  return next ? (
    <Button
      title={`${verbFor(next)} lesson ${next.number}`}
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
