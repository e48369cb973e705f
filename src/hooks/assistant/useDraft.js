import { MAX_QUESTION_CHARACTERS } from '@satlight/core/schemas/assistant';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { findSecret } from '@/domain/assistant/secrets/findSecret';
import { countOf, format } from '@/utils/format';
import { withdrawSecrets } from '@/workflows/conversation';

import { useAsk } from './useAsk';

const tooLong = (excess) =>
  `A question can be at most ${format.number(MAX_QUESTION_CHARACTERS)} characters. Cut ${countOf(excess, 'character')} to send it.`;

/**
 * The question being typed. It is held only in memory, as it may hold a secret; `submit()` then
 * sets `secret` and sends nothing.
 */
export function useDraft(messages) {
  const [text, setText] = useState('');
  const { ask } = useAsk(() => setText(''));
  const [secret, setSecret] = useState(null);
  const dispatch = useDispatch();
  // Parts of a phrase that have left the thread, and still make the rest of it a secret.
  const withdrawn = useRef([]);
  const question = text.trim();
  const excess = question.length - MAX_QUESTION_CHARACTERS;

  function clear() {
    setSecret(null);
    setText('');
  }

  // It goes out even with no messages left, since the server always answers about a scam.
  async function send() {
    clear();
    const { overLimit } = await ask(question);
    if (overLimit) setText((typedSince) => typedSince || question);
  }

  function submit() {
    const asked = messages.filter(({ role }) => role === 'user').map((earlier) => earlier.text);
    const found = findSecret(question, asked) ?? findSecret(question, withdrawn.current);
    if (!found) return send();
    setSecret(found);
    withdrawn.current.push(...dispatch(withdrawSecrets({ draft: question })));
  }

  return {
    text,
    setText,
    error: excess > 0 ? tooLong(excess) : null,
    canSend: question !== '' && excess <= 0,
    submit,
    secret: secret && { kind: secret, clear, edit: () => setSecret(null), sendAnyway: send },
  };
}
