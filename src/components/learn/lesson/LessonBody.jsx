import { blocksOf } from '@satlight/core/lessons';
import { memo } from 'react';

import { Markdown } from '@/components/reading/Markdown';

import { Diagram } from '../diagrams/Diagram';
import { Picture } from '../diagrams/Picture';
import { LiveBlock } from '../live/LiveBlock';

function Block({ text, diagram, live, picture }) {
  if (diagram) return <Diagram {...diagram} />;
  if (live) return <LiveBlock {...live} />;
  if (picture) return <Picture {...picture} />;
  return text ? <Markdown text={text} size="reading" /> : null;
}

// The screen redraws as the learner scrolls, and the lesson need not.
export const LessonBody = memo(function LessonBody(lesson) {
  return blocksOf(lesson).map((block, index) => <Block key={index} {...block} />);
});
