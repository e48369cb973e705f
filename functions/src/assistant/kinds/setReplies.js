import { findTopic } from '../../content/topics.js';
import { kindContent } from './content.js';

/** A kind whose content holds the whole reply to each of its cases. */
function setReplyKind(name) {
  const content = kindContent(name);
  return {
    content,

    read(question) {
      const [found] = content.casesFor(question);
      return found && { say: found.say, topicId: found.topic };
    },

    draft: ({ say, topicId }, { level }) => ({
      lead: say[level],
      body: findTopic(topicId)?.passages[level],
    }),
  };
}

export const smallTalk = setReplyKind('smallTalk');
export const unknowable = setReplyKind('unknowable');
