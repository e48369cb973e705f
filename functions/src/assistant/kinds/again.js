import { says } from '../language/cues.js';
import { termsBeyond } from '../language/question.js';
import { kindContent } from './content.js';

const content = kindContent('again');

/** "Simpler, please" or "Explain this" is the reading before it, so this kind drafts nothing. */
export const again = {
  content,

  read(question, previous) {
    // "Why?" after the price asks why it moved.
    if (!previous || (previous.figureIds?.includes('price') && says(question, 'whyAlone')))
      return undefined;
    const vague = ['simpler', 'deeper', 'padding', ...(previous.titleTerms ? ['shown'] : [])];
    const rest = termsBeyond(question, ...vague.map(content.phrase));
    if (rest.some((term) => !previous.titleTerms?.includes(term))) return undefined;

    if (previous.titleTerms) return previous;
    if (content.says(question, 'simpler')) return { ...previous, levelStep: -1 };
    return content.says(question, 'deeper') && { ...previous, levelStep: 1 };
  },
};
