import { isoTime } from '@satlight/core/time';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { readFigure } from '../figures/index.js';
import { termsBeyond } from '../language/question.js';
import { termsOf } from '../language/words.js';
import { MissingFigure, sayIfMissing } from '../marketView.js';
import { bullets, escapeMarkdown, paragraphs } from '../../content/prose.js';
import { kindContent } from './content.js';

const content = kindContent('news');
const SEARCHED_STORIES = 100;
const LISTED_STORIES = { beginner: 3, intermediate: 5, advanced: 5 };
const LONGEST_TITLE_WORDS = 20;

function shortTitle(title) {
  const words = title.split(/\s+/);
  return words.length > LONGEST_TITLE_WORDS
    ? `${words.slice(0, LONGEST_TITLE_WORDS).join(' ')}…`
    : title;
}

export function citation({ id, title, source, publishedAt }, nowMs) {
  const age = formatDistanceStrict(publishedAt, isoTime(nowMs), { addSuffix: true });
  return `[${escapeMarkdown(shortTitle(title))}](story:${id}) (${escapeMarkdown(source)}, ${age})`;
}

export const headlineList = (stories, nowMs) =>
  bullets(stories.map((story) => citation(story, nowMs)));

export async function readHeadlines(market, count) {
  const stories = await market.read('headlines', count);
  if (stories.length === 0) throw new MissingFigure('news');
  return stories;
}

export const news = {
  content,

  read(question) {
    if (!content.fits(question)) return undefined;
    const hasSubject = content.says(question, 'onASubject');
    return {
      subject: hasSubject ? termsBeyond(question, content.phrase('general')) : [],
      withPrice: content.says(question, 'price'),
    };
  },

  async draft({ subject, withPrice }, desk) {
    const { market, level } = desk;
    const price = withPrice && (await readFigure('price', desk).catch(sayIfMissing));
    const recent = await readHeadlines(market, SEARCHED_STORIES);
    const mentions = ({ title, tags }) =>
      termsOf([title, ...tags].join(' ')).some((term) => subject.includes(term));
    const matching = subject.length > 0 ? recent.filter(mentions) : [];
    const stories = (matching.length > 0 ? matching : recent).slice(0, LISTED_STORIES[level]);
    const opening =
      matching.length > 0 ? 'matching' : subject.length > 0 ? 'noneMatching' : 'latest';

    return {
      cards: [price.card],
      lead: paragraphs(
        price.text,
        content.wording(opening, level),
        headlineList(stories, market.nowMs),
      ),
      body: content.wording('more', level),
      stories,
    };
  },
};
