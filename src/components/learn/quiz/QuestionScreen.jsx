import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { FixedScreen, Header, LeaveGuard, useBottomClearance } from '@/components/shell';
import { Appear, Button, Text } from '@/components/ui';

import { Options } from '../answering';
import { Feedback } from './Feedback';
import { nextTitleIn, QuizSteps } from './QuizSteps';

const ROOM_ABOVE_ANSWER = 88;

/**
 * The current question of a quiz, a test or a review, and the feedback once it is answered. A
 * sitting is `unsaved` if its answers count only at its end.
 */
export function QuestionScreen({ quiz, lesson, eyebrow, reviewed, skippable, unsaved, backTo }) {
  const scroller = useRef(null);
  const rightOption = useRef(null);
  const clearance = useBottomClearance();
  const { questions, index, order, answers } = quiz;
  const [question, given] = [questions[index], answers[index]];

  // On a small phone the feedback would otherwise cover the right answer.
  function showAnswer() {
    if (!given) return;
    rightOption.current?.measureLayout(scroller.current.getInnerViewRef(), (_x, y) =>
      scroller.current?.scrollTo({ y: y - ROOM_ABOVE_ANSWER }),
    );
  }

  return (
    <FixedScreen
      header={
        <Header
          pageTitle="Quiz"
          leading="close"
          backTo={backTo}
          middle={<QuizSteps quiz={quiz} />}
        />
      }
    >
      <View key={index} className="w-full max-w-reading flex-1 self-center">
        <ScrollView ref={scroller} tabIndex={0} onLayout={showAnswer}>
          <View className="gap-3 px-4 pt-3" style={{ paddingBottom: clearance }}>
            {eyebrow && <Text variant="eyebrow">{eyebrow}</Text>}
            <Text variant="title" role="heading" className="mb-1">
              {question.question}
            </Text>
            <Appear>
              <Options
                {...question}
                order={order}
                given={given}
                rightRef={rightOption}
                onAnswer={quiz.answer}
              />
            </Appear>
            {skippable && !given && (
              <Button
                title="I’m not sure"
                variant="link"
                onPress={() => quiz.answer({ right: false })}
              />
            )}
          </View>
        </ScrollView>
        {given && (
          <Feedback
            question={question}
            lesson={lesson ?? question.lesson}
            given={given}
            reviewed={reviewed}
            nextTitle={nextTitleIn(quiz)}
            onNext={quiz.advance}
          />
        )}
      </View>
      <LeaveGuard
        unsaved={Boolean(unsaved) && answers.length > 0 && answers.length < questions.length}
        title="Leave before the end?"
        message="Your answers so far won’t be marked."
        confirmTitle="Leave"
        cancelTitle="Carry on"
      />
    </FixedScreen>
  );
}
