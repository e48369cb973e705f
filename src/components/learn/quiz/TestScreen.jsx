import { router } from 'expo-router';
import { useState } from 'react';

import { Header, Screen } from '@/components/shell';
import { Button } from '@/components/ui';
import { testSize } from '@/domain/learn/exams';
import { TEST_PASS_MARK } from '@/domain/learn/progress';
import { percentRight } from '@/domain/learn/quiz';
import { useCourseTest } from '@/hooks/learn/useSitting';
import { useCourseStanding } from '@/hooks/learn/useStanding';
import { countOf } from '@/utils/format';
import { goBack } from '@/utils/navigation';

import { Unavailable } from '../course/Unavailable';
import { TodayCard } from '../progress/goal';
import { coursePath, finishedPath } from '../routes';
import { wholePercent } from '../wording';
import { Briefing } from './Briefing';
import { Actions, Outcome } from './Outcome';
import { QuestionScreen } from './QuestionScreen';

function Sitting({ course, header, onRetry }) {
  const test = useCourseTest(course);
  const backTo = coursePath(course.id);
  if (!test.finished)
    return (
      <QuestionScreen unsaved quiz={test} eyebrow={`Test · ${course.title}`} backTo={backTo} />
    );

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
    return <Unavailable resource={resource} what="course" shape="medal" backTo="/learn" />;

  const header = <Header leading="close" title="Course test" backTo={coursePath(courseId)} />;
  const begin = () => setTries(tries + 1);
  if (tries > 0) return <Sitting key={tries} course={course} header={header} onRetry={begin} />;

  return (
    <Screen header={header} footer={<Button title="Start the test" onPress={begin} />}>
      <Briefing
        icon="trophy"
        eyebrow="Show what you know"
        title={course.title}
        facts={[
          {
            icon: 'list',
            title: countOf(testSize(course), 'question'),
            detail: 'Drawn afresh from every lesson',
          },
          {
            icon: 'ribbon',
            title: `Pass at ${wholePercent(TEST_PASS_MARK)}`,
            detail: 'That passes all the lessons at once',
          },
          {
            icon: 'shield-checkmark',
            title: 'Nothing to lose',
            detail: 'A lower score undoes no pass',
          },
        ]}
      />
    </Screen>
  );
}
