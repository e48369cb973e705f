import { proseOf } from '@satlight/core/lessons';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { AskAbout } from '@/components/assistant/AskAbout';
import { Markdown } from '@/components/reading/Markdown';
import { Header, Screen } from '@/components/shell';
import { Button, IconButton, ProgressBar, Text } from '@/components/ui';
import { blocksAround } from '@/domain/learn/search';
import { useQuiz } from '@/hooks/learn/useSitting';
import { useReadingPlace } from '@/hooks/learn/useReadingPlace';
import { useReadAloud } from '@/hooks/useReadAloud';

import { Diagram, Picture } from '../diagrams/figures';
import { Exercise } from '../exercises/Exercise';
import { LiveBlock } from '../live/LiveBlock';
import { SaveLiveFigures } from '../live/SaveLiveFigures';
import { coursePath, quizPath } from '../routes';
import { Sandbox } from '../sandboxes/Sandbox';

function Block({ lesson, text, diagram, exercise, live, sandbox, picture }) {
  if (diagram) return <Diagram {...diagram} />;
  if (exercise) return <Exercise lesson={lesson} {...exercise} />;
  if (live) return <LiveBlock {...live} />;
  if (sandbox) return <Sandbox {...sandbox} />;
  if (picture) return <Picture {...picture} />;
  return text ? <Markdown text={text} size="reading" /> : null;
}

// The screen redraws as the learner scrolls, and the lesson need not.
const LessonBody = memo(function LessonBody({ body, figures, excerpt, passageRef, ...lesson }) {
  return blocksAround({ body, figures }, excerpt).map((block, index) =>
    block.found ? (
      <View key={index} ref={passageRef} className="-mx-2 rounded-control bg-goldTint p-2">
        <Block {...block} />
      </View>
    ) : (
      <Block key={index} lesson={lesson} {...block} />
    ),
  );
});

function quizButtonFor({ status, questionNumber, resultUnseen }) {
  if (resultUnseen) return { title: 'See your result', icon: 'ribbon' };
  if (questionNumber) return { title: 'Resume the quiz', icon: 'play' };
  if (status === 'retry') return { title: 'Retry the quiz', icon: 'refresh' };
  if (status === 'passed') return { title: 'Retake the quiz', icon: 'refresh', variant: 'quiet' };
  return { title: 'Mark complete', icon: 'checkmark' };
}

export function LessonScreen({ course, lesson, excerpt }) {
  const quiz = useQuiz(lesson);
  const { position, passageRef, scrollProps } = useReadingPlace(lesson);
  const { speaking, toggle } = useReadAloud(`${lesson.title}\n\n${proseOf(lesson)}`);

  const openQuiz = () => {
    if (!lesson.resultUnseen) quiz.open();
    // A quiz can link to its lesson, so go back to one that is open instead of stacking another.
    router.dismissTo(quizPath(lesson));
  };

  return (
    <Screen
      header={
        <Header
          title={`Lesson ${lesson.number} of ${course.lessons.length}`}
          backTo={coursePath(course.id)}
        >
          <IconButton
            icon={speaking ? 'stop' : 'volume-medium'}
            label={speaking ? 'Stop reading' : 'Read aloud'}
            variant={speaking ? 'primary' : 'outline'}
            filled={speaking}
            onPress={toggle}
          />
        </Header>
      }
      notices={<ProgressBar label="Reading progress" percent={100 * position} />}
      footer={<Button {...quizButtonFor(lesson)} onPress={openQuiz} />}
      {...scrollProps}
    >
      <Text variant="heading" role="heading" aria-level={2}>
        {lesson.title}
      </Text>
      <SaveLiveFigures course={course} />
      <LessonBody
        id={lesson.id}
        courseId={course.id}
        body={lesson.body}
        figures={lesson.figures}
        excerpt={excerpt}
        passageRef={passageRef}
      />
      <AskAbout
        about={{ kind: 'lesson', id: `${course.id}/${lesson.id}` }}
        question={`Explain the lesson “${lesson.title}”`}
      />
    </Screen>
  );
}
