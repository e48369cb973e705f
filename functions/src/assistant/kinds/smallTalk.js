import { kindContent } from './content.js';

const content = kindContent('smallTalk');

export const smallTalk = {
  content,

  read(question) {
    const found = content.caseFor(question);
    return found && { say: found.say };
  },

  draft: ({ say }, { level }) => ({ lead: say[level] }),
};
