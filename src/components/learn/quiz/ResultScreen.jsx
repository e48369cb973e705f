import { min } from 'd3-array';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Header, Screen } from '@/components/shell';
import { Icon, ProgressBar, Row, RowGroup, Text, TitledCard } from '@/components/ui';
import { lessonMastery } from '@/domain/learn/mastery';
import { lessonAfter } from '@/domain/learn/nextLesson';
import { PASS_MARK } from '@/domain/learn/quiz';
import { cardsOf } from '@/domain/learn/review';
import { useStanding } from '@/hooks/learn/useStanding';
import { useToday } from '@/hooks/useClock';
import { haptics } from '@/utils/haptics';

import { MASTERY } from '../mastery/Orbit';
import { TodayCard } from '../progress/goal';
import { coursePath, finishedPath, lessonPath } from '../routes';
import { PathCard } from '../start/StartCard';
import { dayInWords, wholePercent } from '../wording';
import { Actions, Outcome } from './Outcome';

function wordsFor(score, { completedAt, quizScore }) {
  const best = `Your best is ${wholePercent(quizScore)}.`;
  if (score >= PASS_MARK) return { title: 'Lesson passed', message: quizScore > score && best };
  return completedAt
    ? { title: 'Your pass still stands', message: best }
    : { title: 'Not yet', message: `You need ${wholePercent(PASS_MARK)} to pass.` };
}

function Move({ label, from, to }) {
  const moved = Boolean(from) && from !== to;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${moved ? `from ${from} to ` : ''}${to}`}
      className="flex-row items-center gap-1.5"
    >
      <Text variant="detail" tone="ink" className="flex-1">
        {label}
      </Text>
      {moved && (
        <>
          <Text variant="detail">{from}</Text>
          <Icon name="arrow-forward" size={14} tone="soft" />
        </>
      )}
      <Text variant="detail" weight="heavy" tone={moved ? 'brand' : 'ink'}>
        {to}
      </Text>
    </View>
  );
}

function WhatMoved({ course, lesson }) {
  const today = useToday();
  const { attempt, attempts, passedOnAttempt, quizScore } = lesson.record;
  const { best = null, mastery } = attempt.before ?? {};
  const percentBefore = (100 * (course.passed - 1)) / course.lessons.length;
  const nextReview = min(cardsOf(lesson), ({ card }) =>
    card.missed || card.due < today ? today : card.due,
  );

  return (
    <TitledCard title="What moved" order={1}>
      <View className="gap-1.5">
        <Move
          label={course.title}
          from={passedOnAttempt === attempts && wholePercent(percentBefore)}
          to={wholePercent(course.percent)}
        />
        <ProgressBar label={course.title} percent={course.percent} />
      </View>
      <Move
        label="Mastery"
        from={MASTERY[mastery]?.title}
        to={MASTERY[lessonMastery(lesson, today)].title}
      />
      {best !== null && (
        <Move label="Best score" from={wholePercent(best)} to={wholePercent(quizScore)} />
      )}
      {nextReview && <Move label="Next review" to={`Due ${dayInWords(nextReview, today)}`} />}
    </TitledCard>
  );
}

export function ResultScreen({ course, lesson, quiz }) {
  const path = useStanding().data?.path;
  const onPath = path?.steps.some((step) => step.lesson?.id === lesson.id);
  const passed = quiz.score >= PASS_MARK;
  const next = lessonAfter(course, lesson);
  const openNext = () => router.replace(lessonPath(next));
  const finish = () => {
    haptics.success();
    router.replace(finishedPath(course.id));
  };

  const retry = { title: 'Retry', icon: 'refresh', onPress: quiz.open };
  const reread = { title: 'Read again', onPress: () => router.replace(lessonPath(lesson)) };
  const carryOn = onPath
    ? { title: 'Continue your path', onPress: () => router.dismissTo('/path') }
    : { title: 'Next lesson', onPress: openNext };
  const onward = next ? carryOn : { title: 'Finish the course', onPress: finish };

  return (
    <Screen
      header={<Header leading="close" title={lesson.title} backTo={coursePath(course.id)} />}
      footer={
        passed ? <Actions other={retry} main={onward} /> : <Actions other={reread} main={retry} />
      }
    >
      <Outcome quiz={quiz} celebrate={passed} {...wordsFor(quiz.score, lesson.record)}>
        <WhatMoved course={course} lesson={lesson} />
        <TodayCard />
        {onPath && passed && <PathCard path={path} onPress={carryOn.onPress} />}
        {next && passed && !onPath && (
          <RowGroup>
            <Row
              icon="book"
              title={next.title}
              detail={`Up next · ${next.minutes} min`}
              onPress={openNext}
            />
          </RowGroup>
        )}
      </Outcome>
    </Screen>
  );
}
