import { router } from 'expo-router';
import { View } from 'react-native';

import {
  Button,
  ProgressBar,
  Resource,
  Row,
  RowGroup,
  SectionTitle,
  Skeleton,
  Text,
} from '@/components/ui';
import { lessonsOfCourse, lessonsOnTopic, practiceQuestions } from '@/domain/learn/review';
import { useQuestions, useReview, useRounds } from '@/hooks/learn/useSitting';
import { useStanding } from '@/hooks/learn/useStanding';
import { useToday } from '@/hooks/useClock';
import { countOf } from '@/utils/format';
import { openTab } from '@/utils/navigation';

import { AnswerVerdict, Explained, Options, Verdict } from '../answering';
import { unlockCourses } from '../course/Unavailable';
import { nextTitleIn, QuizSteps } from '../quiz/QuizSteps';
import { resumePath } from '../routes';
import { actionFor, remainderOf } from '../wording';

// Cards for the assistant's answers. The phone fills them in, so progress never leaves it.

const ROUND_SIZE = 3;
const SKELETON = <Skeleton className="h-32" />;

const Action = (props) => <Button variant="quiet" size="small" {...props} />;
const openReview = () => router.navigate('/review');

function TutorCard({ title, note, of: resource, children }) {
  return (
    <View role="group" aria-label={title} className="gap-3 border-t border-line pt-3">
      <SectionTitle title={title} note={note} />
      <Resource bare ownAsOf of={resource} what="your lessons" skeleton={SKELETON}>
        {children}
      </Resource>
    </View>
  );
}

function Suggestion({ lesson, course, onPath }) {
  const place = onPath ? 'On your path' : `Lesson ${lesson.number} of ${course.title}`;
  return (
    <>
      <View>
        <Row
          icon={course.icon}
          title={lesson.title}
          detail={`${place} · ${remainderOf(lesson)}`}
          className="-mt-3"
        />
        <ProgressBar label={course.title} percent={course.percent} />
      </View>
      <Text variant="detail">{lesson.summary}</Text>
      <Action
        title={actionFor(lesson)}
        icon="play"
        onPress={() => router.navigate(resumePath(lesson))}
      />
    </>
  );
}

function NextLesson() {
  return (
    <TutorCard title="Next for you" of={useStanding()}>
      {({ next, due }) => (
        <>
          {next ? (
            <Suggestion {...next} />
          ) : (
            <Text>You’ve passed every lesson that is open to you.</Text>
          )}
          {due.length > 0 && (
            <Action
              title={`Review ${countOf(due.length, 'question')}`}
              icon="refresh"
              onPress={openReview}
            />
          )}
        </>
      )}
    </TutorCard>
  );
}

function Round({ questions, onMore }) {
  const quiz = useReview(questions);
  const [question, given] = [questions[quiz.index], quiz.answers[quiz.index]];
  if (quiz.finished) {
    const right = quiz.answers.filter((answer) => answer.right).length;
    return (
      <>
        <Verdict
          verdict={right === questions.length ? 'right' : 'noted'}
          title={`${right} of ${questions.length} right`}
          message="Your answers count as review, and use no messages."
        />
        {onMore && <Action title="Ask me more" icon="refresh" onPress={onMore} />}
      </>
    );
  }

  return (
    <>
      <QuizSteps quiz={quiz} />
      <Text variant="eyebrow">{question.lesson.title}</Text>
      <Text variant="subtitle">{question.question}</Text>
      <Options
        key={quiz.index}
        {...question}
        order={quiz.order}
        given={given}
        onAnswer={quiz.answer}
      />
      {given && (
        <>
          <AnswerVerdict question={question} given={given} />
          <Action title={nextTitleIn(quiz)} onPress={quiz.advance} />
        </>
      )}
    </>
  );
}

/** Questions on a `course` or a `topic`, or else on whatever has been begun, or else on the next lesson. */
function QuizMe({ course, topic }) {
  const today = useToday();
  const rounds = useRounds((standing) => {
    const begun = standing.openLessons.filter(({ record }) => record);
    const general = begun.length > 0 || !standing.next ? begun : [standing.next.lesson];
    return practiceQuestions(
      lessonsOfCourse(standing, course) ?? lessonsOnTopic(standing, topic) ?? general,
      today,
    ).slice(0, ROUND_SIZE);
  });
  const { round, nextCount, begin } = rounds;

  return (
    <TutorCard title="Quick quiz" of={rounds}>
      {() =>
        round ? (
          <Round key={round.number} questions={round.questions} onMore={nextCount > 0 && begin} />
        ) : (
          <>
            <Text>The questions on this are part of an advanced course.</Text>
            <Action title="Unlock with Premium" icon="lock-open" onPress={unlockCourses} />
          </>
        )
      }
    </TutorCard>
  );
}

const missedIn = ({ due }) => due.filter(({ card }) => card.missed).reverse();

function Mistakes() {
  const standing = useStanding().data;
  const latest = useQuestions((data) => missedIn(data).slice(0, ROUND_SIZE));
  const count = standing ? missedIn(standing).length : 0;

  return (
    <TutorCard title="What you got wrong" note={count > 0 && `${count} to put right`} of={latest}>
      {(questions) =>
        questions.length > 0 ? (
          <>
            <RowGroup bare className="-my-3">
              {questions.map((question, index) => (
                <View key={index} className="gap-1 py-3">
                  <Text variant="caption">{question.lesson.title}</Text>
                  <Explained question={question} choice={question.lastChoice} />
                </View>
              ))}
            </RowGroup>
            <Action title="Try them again" icon="refresh" onPress={openReview} />
          </>
        ) : (
          <>
            <Text>
              Nothing is waiting to be put right. A question that you miss shows here until you get
              it.
            </Text>
            <Action title="Find a lesson" onPress={() => openTab('/learn')} />
          </>
        )
      }
    </TutorCard>
  );
}

/** By the name of the skill whose card each is. A card's arguments are its props. */
export const TUTOR_CARDS = { nextLesson: NextLesson, quizMe: QuizMe, mistakes: Mistakes };
