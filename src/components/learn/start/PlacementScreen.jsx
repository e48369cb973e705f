import { router } from 'expo-router';
import { useState } from 'react';

import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Header, Screen } from '@/components/shell';
import {
  Button,
  Card,
  EmptyState,
  RetryCard,
  Row,
  RowGroup,
  Text,
  TitledCard,
} from '@/components/ui';
import { placementCourses, placementResult } from '@/domain/learn/exams';
import { useWholeCourses } from '@/hooks/learn/useCourses';
import { useChoice } from '@/hooks/learn/useProgress';
import { usePlacement } from '@/hooks/learn/useSitting';
import { useStanding } from '@/hooks/learn/useStanding';
import { useSettings } from '@/hooks/useSettings';
import { goBack } from '@/utils/navigation';

import { Medal } from '../course/Medal';
import { Actions } from '../quiz/Outcome';
import { QuestionScreen } from '../quiz/QuestionScreen';
import { lessonPath } from '../routes';
import { Tally } from '../Tally';

const HEADER = <Header leading="close" title="Find your level" backTo="/learn" />;

const leave = () => goBack('/learn');

function Proposal({ level, lesson, levels }) {
  const settings = useSettings();
  const [, setBookmark] = useChoice('lastLessonId');
  const { title, icon, detail } = LEVEL_DETAILS[level];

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
      <Card variant="feature" className="items-center gap-1">
        <Medal icon={icon} />
        <Text variant="eyebrow" tone="onFeatureSoft">
          A good level for you
        </Text>
        <Text variant="heading" tone="onFeature" role="heading" aria-level={2}>
          {title}
        </Text>
      </Card>
      <RowGroup>
        {lesson && (
          <Row
            icon="book"
            title={lesson.title}
            detail={`Your first lesson · ${lesson.minutes} min`}
          />
        )}
        <Row icon="sparkles" title="The assistant will match it" detail={detail} />
      </RowGroup>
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
    </Screen>
  );
}

function Check({ standing, courses }) {
  const check = usePlacement(courses);
  return check.finished ? (
    <Proposal {...placementResult(standing, check.questions, check.answers)} />
  ) : (
    <QuestionScreen skippable quiz={check} eyebrow="Find your level" backTo="/learn" />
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
      <EmptyState
        icon="compass"
        title="Ten questions at most"
        message="They get harder or easier as you answer. At the end you’re offered a level and a first lesson, and you can say no to both."
      >
        {status === 'failed' && <RetryCard what="the questions" error={error} onRetry={refresh} />}
      </EmptyState>
    </Screen>
  );
}
