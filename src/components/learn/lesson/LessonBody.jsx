import { memo } from 'react';
import { View } from 'react-native';

import { Markdown } from '@/components/reading/Markdown';
import { blocksAround } from '@/domain/learn/search';

import { Diagram, Picture } from '../diagrams/figures';
import { Exercise } from '../exercises/Exercise';
import { LiveBlock } from '../live/LiveBlock';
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
export const LessonBody = memo(function LessonBody({
  body,
  figures,
  excerpt,
  passageRef,
  ...lesson
}) {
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
