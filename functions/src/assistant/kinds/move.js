import { readFigure } from '../figures/index.js';
import { says } from '../language/cues.js';
import { isAboutHistory } from '../language/question.js';
import { unlessMissing } from '../marketView.js';
import { paragraphs, sentences } from '../../content/prose.js';
import { kindContent } from './content.js';
import { headlineList, readHeadlines } from './news.js';

const content = kindContent('move');
const LISTED_STORIES = { beginner: 2, intermediate: 3, advanced: 3 };

/** Gives the move and the day's headlines side by side, and claims no cause. */
export const move = {
  content,

  read(question, previous) {
    const followsThePrice = previous?.figureIds?.includes('price') && says(question, 'whyAlone');
    return (
      (content.fits(question) || followsThePrice) &&
      !isAboutHistory(question) && { topicId: 'price-drivers' }
    );
  },

  async draft(_reading, desk) {
    const { market, level } = desk;
    const [price, stories] = await Promise.all([
      readFigure('price', desk),
      unlessMissing(readHeadlines(market, LISTED_STORIES[level])),
    ]);
    return {
      lead: paragraphs(
        price.text,
        sentences(
          content.wording('noCause', level),
          content.wording(stories ? 'headlines' : 'noHeadlines', level),
        ),
        stories && headlineList(stories, market.nowMs),
      ),
      body: content.wording('meaning', level),
      cards: [price.card],
      stories,
    };
  },
};
