import { kindContent } from './content.js';

const content = kindContent('holdings');

export const holdings = {
  content,

  read: (question) => content.fits(question) && { topicId: 'profit-and-loss' },

  draft: (_reading, { level }) => ({
    lead: content.wording('answer', level),
    body: content.wording('meaning', level),
    portfolioCard: true,
  }),
};
