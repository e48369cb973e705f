import { CODE_LENGTH, CODE_MINUTES } from '@satlight/core/schemas/account';
import { MINUTE_MS } from '@satlight/core/time';
import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { changeDocument } from '../changeDocument.js';
import { now } from '../clock.js';
import { ApiError } from '../http/errors.js';
import { codeRef } from './documents.js';

const MAX_TRIES = 5;

// There are only a million codes, so a quick hash would hide nothing.
const digestOf = (code, salt) => promisify(scrypt)(code, salt, 32);

const wrongCode = () =>
  new ApiError(400, 'wrong_code', 'That code isn’t right. Check it and try again.');
const spentCode = () =>
  new ApiError(400, 'spent_code', 'That code no longer works. Ask for a new one.');

/**
 * Makes a code and calls `send(code)`. It replaces the earlier one only if it went out and was saved
 * before the `deadline` signal, when the caller is told that the send failed.
 */
export async function issueCode(to, send, deadline) {
  const ref = codeRef(to);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(16);
  const digest = await digestOf(code, salt);
  deadline.throwIfAborted();
  await send(code);
  const expireAt = new Date(now() + CODE_MINUTES * MINUTE_MS);
  const earlier = await changeDocument(ref, (saved) =>
    deadline.aborted
      ? {}
      : { write: { salt, digest, tries: 0, used: false, expireAt }, result: saved },
  );
  // A write that is under way cannot be called back, only undone.
  if (earlier && deadline.aborted) {
    await changeDocument(ref, (saved) => ({ write: saved?.digest.equals(digest) && earlier }));
  }
}

/**
 * Spends the recipient's code on `use()`, or throws. A try is counted before the code is compared.
 * If `use` fails, that is no fault of the user's, and the code still works.
 */
export async function redeemCode(to, code, use) {
  const ref = codeRef(to);
  const { salt, digest } = await changeDocument(ref, (saved) => {
    if (!saved || saved.used || saved.tries >= MAX_TRIES || now() >= saved.expireAt.toMillis()) {
      throw spentCode();
    }
    return { write: { tries: saved.tries + 1 }, result: saved };
  });
  if (!timingSafeEqual(await digestOf(code, salt), digest)) throw wrongCode();

  await changeDocument(ref, (saved) => {
    if (!saved?.digest.equals(digest) || saved.used) throw spentCode();
    return { write: { used: true } };
  });
  try {
    return await use();
  } catch (error) {
    await changeDocument(ref, (saved) =>
      saved?.digest.equals(digest) ? { write: { used: false, tries: saved.tries - 1 } } : {},
    );
    throw error;
  }
}
