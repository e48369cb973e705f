import { useState } from 'react';

import { Header, Screen } from '@/components/shell';
import { Button, EmptyState, Resource } from '@/components/ui';
import { useDueQuestions, useSitting } from '@/hooks/learn/useReview';
import { goBack, openTab } from '@/utils/navigation';

import { Outcome } from './Outcome';
import { QuestionScreen } from './QuestionScreen';

const HEADER = <Header leading="close" title="Review" backTo="/learn" />;

function Sitting({ questions, moreCount, onMore }) {
  const sitting = useSitting(questions);
  const question = questions[sitting.index];
  if (question) {
    return (
      <QuestionScreen
        quiz={sitting}
        eyebrow={`Review · ${question.lesson.title}`}
        backTo="/learn"
      />
    );
  }

  const anyRight = sitting.answers.some(({ right }) => right);
  return (
    <Screen
      header={HEADER}
      footer={
        <>
          {moreCount > 0 && (
            <Button title={`Review ${moreCount} more`} variant="quiet" onPress={onMore} />
          )}
          <Button title="Done" onPress={() => goBack('/learn')} />
        </>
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
      />
    </Screen>
  );
}

export function ReviewScreen() {
  const due = useDueQuestions();
  // Each answer changes what is due, so a sitting keeps the questions that it began with.
  const [sitting, setSitting] = useState(null);
  const begin = () => setSitting({ number: (sitting?.number ?? 0) + 1, questions: due.data });
  if (!sitting && due.data?.length > 0) begin();

  if (sitting) {
    return (
      <Sitting
        key={sitting.number}
        questions={sitting.questions}
        moreCount={due.data?.length}
        onMore={begin}
      />
    );
  }
  return (
    <Screen header={HEADER}>
      <Resource of={due} what="your review">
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
