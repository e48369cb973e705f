import { sliceKey } from './savedState.js';

/** The Assistant screen's parts, and the ways a user works it. */
export function assistantOn(page) {
  const field = page.getByRole('textbox', { name: 'Ask about Bitcoin' });
  const button = (name) => page.getByRole('button', { name, exact: true });

  return {
    field,
    button,
    answers: page.getByRole('article', { name: 'Answer' }),
    retry: page.getByRole('button', { name: 'failed – retry' }),
    seesLeft: (count) =>
      page.getByText(new RegExp(`^${count} of 10 messages left today`)).waitFor(),
    hasSaved: (status) =>
      page.waitForFunction(
        ([key, wanted]) => JSON.parse(localStorage.getItem(key)).messages.at(-1).status === wanted,
        [sliceKey('chat'), status],
      ),
    async ask(question) {
      await field.fill(question);
      await button('Send').click();
    },
  };
}

/** A saved chat slice of `count` finished exchanges. */
export function savedThread(
  count,
  answerText = 'A **block** holds [transactions](topic:transaction).',
) {
  const common = { level: 'beginner', dataAsOf: null, createdAt: new Date().toISOString() };
  const answer = { role: 'assistant', text: answerText, status: 'done', engine: 'builtin' };
  const messages = Array.from({ length: count }, (_, n) => [
    { ...common, id: `q${n}`, role: 'user', text: `Question ${n + 1}`, sends: 1 },
    { ...common, ...answer, id: `a${n}`, questionId: `q${n}` },
  ]);
  return { messages: messages.flat() };
}
