import { router } from 'expo-router';
import { View } from 'react-native';

import { Header, Screen } from '@/components/shell';
import { Button, Row, RowGroup } from '@/components/ui';
import { lessonAfter } from '@/domain/learn/nextLesson';
import { PASS_MARK } from '@/domain/learn/quiz';
import { haptics } from '@/utils/haptics';

import { coursePath, finishedPath, lessonPath } from '../routes';
import { ShareOfLessons } from '../ShareOfLessons';
import { wholePercent } from '../wording';
import { Outcome } from './Outcome';

function wordsFor(score, { completedAt, quizScore }) {
  const best = `Your best is ${wholePercent(quizScore)}.`;
  if (score >= PASS_MARK) return { title: 'Lesson passed', message: quizScore > score && best };
  return completedAt
    ? { title: 'Your pass still stands', message: best }
    : { title: 'Not yet', message: `You need ${wholePercent(PASS_MARK)} to pass.` };
}

export function ResultScreen({ course, lesson, quiz }) {
  const passed = quiz.score >= PASS_MARK;
  const next = lessonAfter(course, lesson);
  const openNext = () => router.replace(lessonPath(next));
  const finish = () => {
    haptics.success();
    router.replace(finishedPath(course.id));
  };

  const retry = { title: 'Retry', icon: 'refresh', onPress: quiz.open };
  const reread = { title: 'Read again', onPress: () => router.replace(lessonPath(lesson)) };
  const onward = next
    ? { title: 'Next lesson', onPress: openNext }
    : { title: 'Finish the course', onPress: finish };
  const [secondary, primary] = passed ? [retry, onward] : [reread, retry];

  return (
    <Screen
      header={<Header leading="close" title={lesson.title} backTo={coursePath(course.id)} />}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button variant="quiet" {...secondary} />
          <Button className="grow" {...primary} />
        </View>
      }
    >
      <Outcome quiz={quiz} celebrate={passed} {...wordsFor(quiz.score, lesson.record)}>
        <RowGroup>
          <View className="py-4">
            <ShareOfLessons title={course.title} of={course} />
          </View>
          {next && (
            <Row
              icon="book"
              title={next.title}
              detail={`Up next · ${next.minutes} min`}
              onPress={openNext}
            />
          )}
        </RowGroup>
      </Outcome>
    </Screen>
  );
}
