import { stepLevel } from '@satlight/core/levels';
import {
  FREE_REPEATS,
  MAX_ANSWER_CHARACTERS,
  MAX_THREAD_MESSAGES,
} from '@satlight/core/schemas/assistant';

const isQuestion = ({ role }) => role === 'user';

/** Whether an answer counts: it has text, and it reached its end or the user stopped it. */
export const isDelivered = ({ status, text }) =>
  ['done', 'stopped'].includes(status) && text !== '';

export const questionOf = (messages, answer) => messages.find(({ id }) => id === answer.questionId);

/** The newest messages that fit in a thread, opening with a question. */
export function trimThread(messages) {
  const newest = messages.slice(-MAX_THREAD_MESSAGES);
  return newest.slice(Math.max(0, newest.findIndex(isQuestion)));
}

/** What the server is sent: each earlier question that was answered, its last answer, then this one. */
export function threadUpTo(messages, question) {
  const earlier = messages.slice(0, messages.indexOf(question));
  const exchanges = earlier.filter(isQuestion).flatMap((asked) => {
    const answer = earlier.findLast((reply) => reply.questionId === asked.id && isDelivered(reply));
    return answer ? [asked, answer] : [];
  });

  return trimThread([...exchanges, question]).map(({ id, role, text, reading }) => ({
    id,
    role,
    text: text.slice(0, MAX_ANSWER_CHARACTERS),
    ...(reading && id === exchanges.at(-1).id && { reading }),
  }));
}

/** The ways in which an answer can be given again, for as long as that is free. */
export function otherLevels(question, answer) {
  // A quiz, the brief or an alert is the same card at every level.
  const isOnlyACard = answer.cards?.some(({ currency }) => !currency);
  if (!isDelivered(answer) || isOnlyACard || question.sends > FREE_REPEATS) return {};
  const [lower, higher] = [-1, 1].map((step) => stepLevel(answer.level, step));
  // A sum has no plainer words to give.
  const plainest = !answer.simpler &&
    !answer.cards?.length && { level: answer.level, simpler: true };
  return { simpler: lower ? { level: lower } : plainest, deeper: higher && { level: higher } };
}
