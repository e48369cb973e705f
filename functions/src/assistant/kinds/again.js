import { termsBeyond } from '../language/question.js';
import { kindContent } from './content.js';

const content = kindContent('again');

/** "Simpler, please" or "Explain this" is the reading before it, so this kind drafts nothing. */
export const again = {
  content,

  read(question, previous) {
    if (!previous) return undefined;
    const vague = ['simpler', 'deeper', 'padding', ...(previous.titleTerms ? ['shown'] : [])];
    const rest = termsBeyond(question, ...vague.map(content.phrase));
    if (rest.some((term) => !previous.titleTerms?.includes(term))) return undefined;

    if (content.says(question, 'simpler') && rest.length === 0)
      return { ...previous, levelStep: -1 };
    if (previous.titleTerms) return previous;
    return content.says(question, 'deeper') && { ...previous, levelStep: 1 };
  },
};
