import { isAllowedPair } from '@satlight/core/candles';
import { percentChange } from '@satlight/core/quote';

import { findCourseOutline, findLessonOutline } from '../../courses/catalog.js';
import { findHolder } from '../../holders/catalog.js';
import { candlesOf } from '../figures/chart.js';
import { figureContent } from '../figures/index.js';
import { parseQuestion } from '../language/question.js';
import { unlessMissing } from '../marketView.js';
import { priceFor, priceOf, summaryOf } from '../priceHistory.js';
import { bullets, paragraphs, sentences } from '../../content/prose.js';
import { rankTopics } from '../search/rankTopics.js';
import { topicsNamedIn } from '../search/topicIndex.js';
import { findTopic } from '../../content/topics.js';
import { bold, dayName, upOrDown } from '../wording.js';
import { kindContent } from './content.js';
import { figure } from './figure.js';
import { holders, topicForHolder } from './holders.js';
import { citation } from './news.js';
import { returns, topicForAsset } from './returns.js';
import { topic } from './topic.js';

const content = kindContent('shown');
const CHARTS = ['price', 'rsi', 'macd', 'ema'];

/** Describes a record that a screen showed, then explains the topic behind it. */
const shown = {
  content,
  draft: async ({ describe, topicId, stories, lessons }, { market, level }) => ({
    lead: await describe(market, level),
    body: findTopic(topicId)?.passages[level],
    stories,
    lessons,
  }),
};

async function describeRange(market, interval, range) {
  const { items } = await candlesOf(market, interval, range);
  const [open, close] = await Promise.all([
    priceOf(market, items[0], 'o'),
    priceOf(market, items.at(-1)),
  ]);
  const summary = await summaryOf(market, items, {
    size: 'span',
    from: items[0].t,
    to: market.nowMs,
  });
  return `The price is ${bold(upOrDown(percentChange(open, close)))} over this chart. ${summary}`;
}

// Lessons and courses are described from their public outlines, so no premium text can reach an answer.
const SUBJECTS = {
  topic: ({ id }) => findTopic(id) && { kind: topic, topicId: id, title: '' },

  chart({ id, interval = '1d', range }) {
    if (id === 'price' && range && isAllowedPair(interval, range)) {
      const describe = (market) => describeRange(market, interval, range);
      return { title: id, interval, topicId: 'candlesticks', describe };
    }
    const topicId = CHARTS.includes(id) && figureContent().figures[id].topic;
    return topicId && { kind: figure, figureIds: [id], interval, title: id, topicId };
  },

  async compare({ id, range = '1Y' }, snapshot) {
    const asset = await snapshot('asset', id);
    return (
      asset && {
        kind: returns,
        assetIds: [id],
        range,
        title: `${asset.name} performance`,
        topicId: topicForAsset(id),
      }
    );
  },

  holder({ id }) {
    const holder = findHolder(id);
    return holder && { kind: holders, holder, title: holder.name, topicId: topicForHolder(holder) };
  },

  lesson({ id }) {
    const lesson = findLessonOutline(...id.split('/'));
    const describe = () => `${bold(`${lesson.title}:`)} ${lesson.summary}`;
    return (
      lesson && { title: lesson.title, topicId: lesson.topics[0], lessons: [lesson], describe }
    );
  },

  course({ id }) {
    const course = findCourseOutline(id);
    const link = (lesson) => `[${lesson.title}](lesson:${id}/${lesson.id})`;
    const describe = () =>
      paragraphs(`${bold(course.title)} has these lessons:`, bullets(course.lessons.map(link)));
    return course && { title: course.title, topicId: course.lessons[0].topics[0], describe };
  },

  async event({ id }, snapshot) {
    const event = (await snapshot('events'))?.items.find((one) => one.id === id);
    async function describe(market) {
      const close = await unlessMissing(
        priceFor(market, { size: 'day', from: event.date, to: event.date }),
      );
      return sentences(
        bold(`${dayName(event.date)}.`),
        event.story,
        close && `Bitcoin closed that day at ${market.money(close.price)}.`,
      );
    }
    return event && { title: event.label, date: event.date, describe };
  },

  async story({ id }, snapshot) {
    const story = await snapshot('story', id);
    const describe = ({ nowMs }, level) =>
      `${content.wording('story', level)} ${citation(story, nowMs)}.`;
    return story && { title: story.title, stories: [story], describe };
  },
};

/** A reading of what the screen behind "Ask about this" showed, or nothing if its id is unknown. */
export async function readShown(about, snapshot, setting) {
  const subject = await SUBJECTS[about.kind](about, snapshot);
  if (!subject) return undefined;
  const question = { ...parseQuestion(subject.title, setting), currency: undefined };
  const matches = rankTopics(question);
  const named = topicsNamedIn(question.terms);
  return {
    kind: shown,
    question: { ...question, matches, named, likely: {} },
    titleTerms: question.terms,
    topicId: matches.find((match) => named.includes(match.topic))?.topic.id,
    ...subject,
  };
}
