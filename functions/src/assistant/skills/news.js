import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { z } from 'zod';

import { bullets, escapeMarkdown, paragraphs } from '../../content/prose.js';
import { termsIn } from '../../content/terms.js';
import { MissingFigure, unlessMissing } from '../marketView.js';
import { atEachLevel, worded } from '../wording.js';
import { stemsOf } from '../words.js';
import { readFigures } from './figure.js';
import { pastPrice } from './history.js';
import { definitionsOf } from './written.js';

const SEARCHED_STORIES = 100;
const LISTED_STORIES = 3;
const LONGEST_TITLE_WORDS = 20;

function citation({ id, title, source, publishedAt }, nowMs) {
  const words = title.split(/\s+/);
  const short =
    words.length > LONGEST_TITLE_WORDS
      ? `${words.slice(0, LONGEST_TITLE_WORDS).join(' ')}…`
      : title;
  const age = formatDistanceStrict(publishedAt, nowMs, { addSuffix: true });
  return `[${escapeMarkdown(short)}](story:${id}) (${escapeMarkdown(source)}, ${age})`;
}

const listOfStories = (stories, nowMs) => bullets(stories.map((one) => citation(one, nowMs)));

export const news = {
  name: 'news',
  description: 'The latest headlines, or those that hold any of some keywords.',
  args: z.object({ keywords: z.array(z.string().max(40)).max(8).default([]) }),
  async run({ keywords }, market) {
    const recent = await market.read('headlines', SEARCHED_STORIES);
    if (recent.length === 0) throw new MissingFigure('news');
    const wanted = keywords.flatMap((keyword) => stemsOf(keyword));
    const mentions = ({ title, tags }) =>
      stemsOf([title, ...tags].join(' ')).some((word) => wanted.includes(word));
    const matching = wanted.length > 0 ? recent.filter(mentions) : [];
    const stories = (matching.length > 0 ? matching : recent).slice(0, LISTED_STORIES);
    const facts = {
      matches: matching.length > 0,
      noMatch: wanted.length > 0 && matching.length === 0,
      list: listOfStories(stories, market.nowMs),
    };
    return { ...worded('news.news', facts), stories };
  },
};

export const whyMoved = {
  name: 'whyMoved',
  description: 'The latest price move beside the latest headlines. It cannot tell a cause.',
  args: z.object({}),
  async run(_args, market) {
    const [price, stories = []] = await Promise.all([
      readFigures(['price'], market),
      unlessMissing(market.read('headlines', LISTED_STORIES - 1)),
    ]);
    const result = worded('news.whyMoved', { list: listOfStories(stories, market.nowMs) });
    return {
      ...result,
      say: atEachLevel((level) => paragraphs(price.say[level], result.say[level])),
      figures: price.figures,
      stories,
    };
  },
};

const ID = z.object({ id: z.string().max(200) });

export const story = {
  name: 'story',
  description: 'One story by its id, with the terms in its headline and their background.',
  args: ID,
  async run({ id }, market) {
    const found = await market.read('story', id);
    const terms = termsIn([found.title, ...found.tags].join(' '));
    const result = worded('news.story', {
      citation: citation(found, market.nowMs),
      terms: definitionsOf(terms),
    });
    return { ...result, topicId: terms[0]?.id ?? result.topicId, stories: [found] };
  },
};

export const event = {
  name: 'event',
  description: 'An event that is marked on the chart, by its id.',
  args: ID,
  async run({ id }, market) {
    const found = (await market.read('events')).items.find((one) => one.id === id);
    if (!found) throw new MissingFigure('event');
    const price = await unlessMissing(pastPrice.run({ from: found.date }, market));
    const facts = {
      date: found.date,
      story: found.story,
      close: Number(price?.facts.close),
    };
    return {
      ...worded('news.event', facts, market),
      topicId: termsIn(found.label)[0]?.id,
      date: found.date,
    };
  },
};
