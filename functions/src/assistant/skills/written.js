// The skills that give out what editors wrote.
import { z } from 'zod';

import { bullets, paragraphsOf } from '../../content/prose.js';
import { findTopic, replies, situations } from '../../content/topics.js';
import { findCourseOutline, findLessonOutline } from '../../courses/catalog.js';
import { unlessMissing } from '../marketView.js';
import { atEachLevel, worded } from '../wording.js';
import { namedIn, stemsOf } from '../words.js';
import { cycle } from './cycles.js';
import { readFigures } from './figure.js';

const id = z.string().max(200);

/** An answer about a cycle measure ends on that measure's reading, and any other on its topic's figure. */
async function liveBeside(question, figure, market) {
  const [measure] = namedIn('measure', stemsOf(question));
  if (measure) {
    const read = await unlessMissing(cycle.run({ measure }, market));
    return read && { say: atEachLevel((level) => paragraphsOf(read.say[level])[0]) };
  }
  const read = figure && (await readFigures([figure], market));
  return read?.figures.length > 0 && read;
}

export const topic = {
  name: 'topic',
  description: 'Reads a topic, or by its number one of the answers that a search found in it.',
  args: z.object({ id, answer: z.int().min(0).max(99).optional() }),
  isWritten: true,
  knows: (args) => Boolean(findTopic(args.id)),
  async run(args, market) {
    const { answers, passages, simpler, figure } = findTopic(args.id);
    const { say: direct, asks: [question] = [''] } = answers[args.answer] ?? {};
    const live = await liveBeside(question, figure, market);
    return {
      say: direct ?? passages,
      withPassage: Boolean(direct),
      simpler,
      topicId: args.id,
      ...(live && { closing: live.say, figures: live.figures, isTimeless: true }),
    };
  },
};

const fromShelf = (name, description, find) => ({
  name,
  description,
  args: z.object({ id }),
  isWritten: true,
  knows: (args) => Boolean(find(args.id)),
  async run(args) {
    const found = find(args.id);
    return { say: found.passages, simpler: found.simpler, topicId: found.topic };
  },
});

export const situation = fromShelf(
  'situation',
  'Reads a practical answer that a search found.',
  situations.find,
);
export const reply = fromShelf('reply', undefined, replies.find);

export const definitionsOf = (topics) =>
  bullets(topics.map((one) => `**[${one.title}](topic:${one.id}):** ${one.definition}`));

export const versus = {
  name: 'versus',
  args: z.object({ topics: z.array(id).min(2).max(2) }),
  knows: (args) => args.topics.every(findTopic),
  async run(args) {
    const topics = args.topics.map(findTopic);
    return { ...worded('app.versus', { list: definitionsOf(topics) }), topicId: topics[0].id };
  },
};

// Lessons and courses are described from their public outlines, so no premium text can reach an answer.
export const lesson = {
  name: 'lesson',
  args: z.object({ id }),
  knows: (args) => Boolean(findLessonOutline(...args.id.split('/'))),
  async run(args) {
    const found = findLessonOutline(...args.id.split('/'));
    return {
      say: atEachLevel(() => `**${found.title}:** ${found.summary}`),
      topicId: found.topics[0],
      withPassage: true,
      lesson: found,
    };
  },
};

export const course = {
  name: 'course',
  args: z.object({ id }),
  knows: (args) => Boolean(findCourseOutline(args.id)),
  async run(args) {
    const found = findCourseOutline(args.id);
    const list = bullets(
      found.lessons.map((one) => `[${one.title}](lesson:${found.id}/${one.id})`),
    );
    return {
      ...worded('app.course', { title: found.title, list }),
      topicId: found.lessons[0].topics[0],
    };
  },
};
