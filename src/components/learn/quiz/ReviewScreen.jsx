import { Header, Screen } from '@/components/shell';
import { Button, EmptyState, Resource } from '@/components/ui';
import { practiceQuestions, SITTING_SIZE } from '@/domain/learn/review';
import { useReview, useRounds } from '@/hooks/learn/useSitting';
import { useToday } from '@/hooks/useClock';
import { goBack, openTab } from '@/utils/navigation';

import { SKELETONS } from '../course/Unavailable';
import { TodayCard } from '../progress/goal';
import { Actions, Outcome } from './Outcome';
import { QuestionScreen } from './QuestionScreen';

const HEADER = <Header leading="close" title="Review" backTo="/learn" />;

function Sitting({ questions, moreCount, onMore }) {
  const sitting = useReview(questions);
  if (!sitting.finished) {
    const { lesson } = questions[sitting.index];
    return (
      <QuestionScreen
        reviewed
        quiz={sitting}
        eyebrow={`Review · ${lesson.title}`}
        backTo="/learn"
      />
    );
  }

  const anyRight = sitting.answers.some(({ right }) => right);
  return (
    <Screen
      header={HEADER}
      footer={
        <Actions
          other={moreCount > 0 && { title: `Review ${moreCount} more`, onPress: onMore }}
          main={{ title: 'Done', onPress: () => goBack('/learn') }}
        />
      }
    >
      <Outcome
        celebrate={anyRight}
        quiz={sitting}
        title="Review done"
        message={
          anyRight
            ? 'Each right answer waits longer before it comes back.'
            : 'Read the answers below, then try them again.'
        }
      >
        <TodayCard />
      </Outcome>
    </Screen>
  );
}

/** What is due, or with a `courseId` the weakest questions of the lessons begun in that course. */
export function ReviewScreen({ courseId }) {
  const today = useToday();
  const isBegun = (lesson) => lesson.courseId === courseId && lesson.record;
  const rounds = useRounds(({ due, openLessons }) =>
    (courseId ? practiceQuestions(openLessons.filter(isBegun), today) : due).slice(0, SITTING_SIZE),
  );
  const { round, nextCount, begin } = rounds;

  if (round)
    return (
      <Sitting
        key={round.number}
        questions={round.questions}
        moreCount={nextCount}
        onMore={begin}
      />
    );
  return (
    <Screen header={HEADER}>
      <Resource of={rounds} what="your review" skeleton={SKELETONS.question}>
        {() => (
          <EmptyState
            icon="checkmark-done"
            title="Nothing to review"
            message="Quiz questions come back here just before you would forget them."
          >
            <Button title="Find a lesson" onPress={() => openTab('/learn')} />
          </EmptyState>
        )}
      </Resource>
    </Screen>
  );
}
