import { router } from 'expo-router';
import { useState } from 'react';

import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Header, Screen } from '@/components/shell';
import { Button, RetryCard, TitledCard } from '@/components/ui';
import { placementCourses, placementResult } from '@/domain/learn/exams';
import { useWholeCourses } from '@/hooks/learn/useCourses';
import { useChoice } from '@/hooks/learn/useProgress';
import { usePlacement } from '@/hooks/learn/useSitting';
import { useStanding } from '@/hooks/learn/useStanding';
import { useSettings } from '@/hooks/useSettings';
import { goBack } from '@/utils/navigation';

import { Briefing } from '../quiz/Briefing';
import { Actions } from '../quiz/Outcome';
import { QuestionScreen } from '../quiz/QuestionScreen';
import { lessonPath } from '../routes';
import { Tally } from '../Tally';

const HEADER = <Header leading="close" title="Find your level" backTo="/learn" />;

const FACTS = [
  {
    icon: 'list',
    title: 'Ten questions at most',
    detail: 'They get harder or easier as you answer',
  },
  { icon: 'help-circle', title: 'No need to guess', detail: '“I’m not sure” places you better' },
  {
    icon: 'flag',
    title: 'A level and a first lesson',
    detail: 'Nothing changes unless you accept them',
  },
];

const leave = () => goBack('/learn');

function Proposal({ level, lesson, levels }) {
  const settings = useSettings();
  const [, setBookmark] = useChoice('lastLessonId');
  const { title, icon, detail } = LEVEL_DETAILS[level];
  const anyRight = levels.some(({ answers }) => answers.some(({ right }) => right));

  function accept() {
    settings.change({ level });
    if (!lesson) return leave();
    setBookmark(lesson.id);
    router.replace(lessonPath(lesson));
  }

  return (
    <Screen
      header={HEADER}
      footer={
        <Actions
          other={{ title: 'Not now', onPress: leave }}
          main={{ title: 'Start here', onPress: accept }}
        />
      }
    >
      <Briefing
        icon={icon}
        eyebrow="A good level for you"
        title={title}
        facts={[
          lesson && {
            icon: 'book',
            title: lesson.title,
            detail: `Your first lesson · ${lesson.minutes} min`,
          },
          { icon: 'sparkles', title: 'The assistant will match it', detail },
        ]}
      />
      {anyRight && (
        <TitledCard title="Right answers">
          {levels.map((group) => (
            <Tally
              key={group.level}
              title={LEVEL_DETAILS[group.level].title}
              count={group.answers.filter(({ right }) => right).length}
              of={group.answers.length}
            />
          ))}
        </TitledCard>
      )}
    </Screen>
  );
}

function Check({ standing, courses }) {
  const check = usePlacement(courses);
  return check.finished ? (
    <Proposal {...placementResult(standing, check.questions, check.answers)} />
  ) : (
    <QuestionScreen skippable unsaved quiz={check} eyebrow="Find your level" backTo="/learn" />
  );
}

export function PlacementScreen() {
  const standing = useStanding();
  const whole = useWholeCourses(placementCourses(standing.data?.courses ?? []));
  const [courses, setCourses] = useState(null);
  if (courses) return <Check standing={standing.data} courses={courses} />;

  const { status, error, refresh } = standing.data ? whole : standing;
  return (
    <Screen
      header={HEADER}
      footer={
        status !== 'failed' && (
          <Button
            title="Start the check"
            loading={status === 'loading'}
            onPress={() => setCourses(whole.data)}
          />
        )
      }
    >
      {status === 'failed' && <RetryCard what="the questions" error={error} onRetry={refresh} />}
      <Briefing
        icon="compass"
        eyebrow="About three minutes"
        title="Skip what you know"
        facts={FACTS}
      />
    </Screen>
  );
}
