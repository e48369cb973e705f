import { router } from 'expo-router';
import { useState } from 'react';

import { Header, Screen } from '@/components/shell';
import { Button, EmptyState } from '@/components/ui';
import { testSize } from '@/domain/learn/exams';
import { TEST_PASS_MARK } from '@/domain/learn/progress';
import { percentRight } from '@/domain/learn/quiz';
import { useCourseTest } from '@/hooks/learn/useSitting';
import { useCourseStanding } from '@/hooks/learn/useStanding';
import { goBack } from '@/utils/navigation';

import { Unavailable } from '../course/Unavailable';
import { TodayCard } from '../progress/today';
import { coursePath, finishedPath } from '../routes';
import { wholePercent } from '../wording';
import { Actions, Outcome } from './Outcome';
import { QuestionScreen } from './QuestionScreen';

function Sitting({ course, header, onRetry }) {
  const test = useCourseTest(course);
  const backTo = coursePath(course.id);
  if (!test.finished)
    return <QuestionScreen quiz={test} eyebrow={`Test · ${course.title}`} backTo={backTo} />;

  const passed = percentRight(test.answers) >= TEST_PASS_MARK;
  const onward = passed
    ? { title: 'See your card', onPress: () => router.replace(finishedPath(course.id)) }
    : { title: 'Back to the course', onPress: () => goBack(backTo) };

  return (
    <Screen
      header={header}
      footer={<Actions other={!passed && { title: 'Retry', onPress: onRetry }} main={onward} />}
    >
      <Outcome
        quiz={test}
        celebrate={passed}
        title={passed ? 'Test passed' : 'Not yet'}
        message={
          passed
            ? 'Every lesson in this course is passed.'
            : `You need ${wholePercent(TEST_PASS_MARK)}. Nothing you had passed is lost.`
        }
      >
        <TodayCard />
      </Outcome>
    </Screen>
  );
}

export function TestScreen({ courseId }) {
  const resource = useCourseStanding(courseId);
  const [tries, setTries] = useState(0);
  const course = resource.standing;
  if (!course?.lessons[0].quiz)
    return <Unavailable resource={resource} what="course" backTo="/learn" />;

  const header = <Header leading="close" title="Course test" backTo={coursePath(courseId)} />;
  const begin = () => setTries(tries + 1);
  if (tries > 0) return <Sitting key={tries} course={course} header={header} onRetry={begin} />;

  return (
    <Screen header={header} footer={<Button title="Start the test" onPress={begin} />}>
      <EmptyState
        icon="trophy"
        title={course.title}
        message={`There are ${testSize(course)} questions, from across the course. Score ${wholePercent(TEST_PASS_MARK)} to pass all its lessons at once. A lower score undoes nothing.`}
      />
    </Screen>
  );
}
