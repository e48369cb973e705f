import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { FixedScreen, Header, useBottomClearance } from '@/components/shell';
import { Appear, Text } from '@/components/ui';
import { haptics } from '@/utils/haptics';

import { Feedback } from './Feedback';
import { Option } from './Option';
import { QuizSteps } from './QuizSteps';

const ROOM_ABOVE_ANSWER = 88;

function verdictOn(choice, question, given) {
  if (given && choice === question.answer) return 'right';
  return choice === given?.choice && !given.right ? 'wrong' : 'open';
}

/** The current question of a quiz or a review, and the feedback once it is answered. */
export function QuestionScreen({ quiz, eyebrow, backTo }) {
  const scroller = useRef(null);
  const rightOption = useRef(null);
  const clearance = useBottomClearance();
  const { questions, index, order, answers } = quiz;
  const [question, given] = [questions[index], answers[index]];

  function choose(choice) {
    const right = choice === question.answer;
    haptics[right ? 'success' : 'failure']();
    quiz.answer({ choice, right });
  }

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
            <View role="radiogroup" aria-label="Answers" className="gap-3">
              {order.map((choice, place) => (
                <Appear key={choice} order={place}>
                  <Option
                    ref={choice === question.answer ? rightOption : null}
                    title={question.options[choice]}
                    verdict={verdictOn(choice, question, given)}
                    chosen={choice === given?.choice}
                    onPress={given ? undefined : () => choose(choice)}
                  />
                </Appear>
              ))}
            </View>
          </View>
        </ScrollView>
        {given && (
          <Feedback
            question={question}
            right={given.right}
            nextTitle={index === questions.length - 1 ? 'See result' : 'Next question'}
            onNext={quiz.advance}
          />
        )}
      </View>
    </FixedScreen>
  );
}
