import { streamAnswer } from '@/services/answerStream';
import { RequestError } from '@/services/requestError';

import { liveText } from './liveText';

const EMPTY = { code: 'empty_answer', message: 'The answer came back empty.' };

let stream;

export const stopAnswer = () => stream?.stop();

/**
 * Streams one answer into `liveText`, stopping any other. Resolves to the finished `answer`,
 * whether the server `counted` the request, and the messages `remaining` if it said.
 */
export async function receiveAnswer(blank, request) {
  let opening;
  const answerSoFar = () => ({ ...blank, ...opening, text: liveText.read(blank.id).trim() });

  stopAnswer();
  stream = streamAnswer(request, ({ type, ...line }) => {
    if (type === 'start') opening = line;
    if (type === 'text') liveText.append(blank.id, line.text);
  });

  try {
    const done = await stream.ending;
    const answer = answerSoFar();
    if (!done) return { answer: { ...answer, status: 'stopped' }, counted: Boolean(opening) };
    if (!answer.text) throw new RequestError(EMPTY);
    const { type, resetAt, remaining, ...extras } = done;
    return { answer: { ...answer, ...extras, status: 'done' }, counted: true, remaining };
  } catch ({ code, message }) {
    return {
      answer: { ...answerSoFar(), status: 'failed', problem: message },
      // The server refunds its own failures, but cannot tell a dropped connection from Stop.
      counted: Boolean(opening) && code === 'unreachable',
      ...(code === 'daily_limit' && { overLimit: true, remaining: 0 }),
    };
  }
}
