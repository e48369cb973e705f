import { PAST_HALVINGS, subsidyAt } from '@satlight/core/halving';
import { daysBetween, utcDate } from '@satlight/core/time';

import { readFigure } from '../figures/index.js';
import { termsBeyond } from '../language/question.js';
import { findTopic } from '../../content/topics.js';
import { bold, dayName, exactly, format } from '../wording.js';
import { kindContent } from './content.js';

const content = kindContent('pastHalving');
const PLACES = ['first', 'second', 'third', 'fourth'];
const HALVING_TOPICS = ['halving', 'halving-history'];

function placeIn(question, previous) {
  const named = PLACES.findIndex((place) => content.says(question, place));
  if (content.says(question, 'halving')) return content.fits(question) ? named : -1;

  const steps = [...PLACES, 'before', 'after', 'detail', 'padding'].map(content.phrase);
  if (!HALVING_TOPICS.includes(previous?.topicId) || termsBeyond(question, ...steps).length > 0)
    return -1;
  const current = previous.place ?? PAST_HALVINGS.length;
  if (content.says(question, 'before')) return Math.max(0, current - 1);
  if (content.says(question, 'after')) return current + 1;
  return named < 0 && content.says(question, 'detail') ? (previous.place ?? -1) : named;
}

export const pastHalving = {
  content,
  takesListedQuestions: true,

  read(question, previous) {
    const place = placeIn(question, previous);
    if (place < 0) return undefined;
    const past = PAST_HALVINGS[place];
    return { place, date: past && utcDate(past.at), topicId: 'halving-history' };
  },

  async draft({ question, place, date }, desk) {
    const body = findTopic('halving').passages[desk.level];
    if (!date) {
      const figure = await readFigure('halving', desk, { later: place - PAST_HALVINGS.length });
      return { lead: figure.text, body, cards: [figure.card] };
    }
    const { height } = PAST_HALVINGS[place];
    return {
      lead: `The ${PLACES[place]} halving was on ${bold(dayName(date))} (UTC), at block ${format.number(height)}, ${format.number(daysBetween(date, question.today))} days ago. It cut the new coins in each block from ${exactly(subsidyAt(height - 1))} to ${exactly(subsidyAt(height))} BTC.`,
      body,
    };
  },
};
