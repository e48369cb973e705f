import { REPORT_SLOTS } from '@satlight/core/schemas/account';
import { MAX_ANSWER_CHARACTERS } from '@satlight/core/schemas/assistant';
import { DAY_MS } from '@satlight/core/time';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';

import { REPORT_KEPT_DAYS } from '@/domain/assistant/reports';

import { firebase } from './firebase';
import { requireUser } from './identity';
import { withTimeout } from './requestError';

/** Saves the user's `number`th report. An account has a few slots, and the oldest is reused. */
export async function saveReport(number, { question, answer, reason }) {
  const { uid } = await withTimeout(requireUser());
  const slot = doc(firebase().db, 'users', uid, 'reports', String(number % REPORT_SLOTS));
  await withTimeout(
    setDoc(slot, {
      question: question.text,
      answer: answer.text.slice(0, MAX_ANSWER_CHARACTERS),
      level: answer.level,
      engine: answer.engine,
      reason,
      createdAt: serverTimestamp(),
      expireAt: new Date(Date.now() + REPORT_KEPT_DAYS * DAY_MS),
    }),
  );
}
