import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { fromBase64, toBase64 } from './pages.js';

export const BACKUP_FORMAT = 'satlight-backup';
const LOCKED_FORMAT = `${BACKUP_FORMAT}-locked`;

export const DAMAGED = 'This file isn’t a Satlight backup, or it is damaged.';
export const TOO_NEW = 'This backup is from a newer Satlight. Update the app, then restore it.';

const MIN_PASSPHRASE_LENGTH = 10;

// scrypt's N, as a power of two. Phones run it without a compiler, so each step up costs seconds.
const COST = 15;
const MAX_COST = 18;

const formatOf = (text) => /^\s*\{\s*"format":\s*"([\w-]+)"/.exec(text)?.[1];

export const isLocked = (text) => formatOf(text) === LOCKED_FORMAT;

/** Whether a file's text is meant as a backup, with a passphrase or without. */
export const isBackup = (text) => formatOf(text) === BACKUP_FORMAT || isLocked(text);

/** The form that comes before a backup. A mistyped passphrase would lock the file for good. */
export const passphraseSchema = z
  .object({ locked: z.boolean(), passphrase: z.string().trim(), again: z.string().trim() })
  .refine(({ locked, passphrase }) => !locked || passphrase.length >= MIN_PASSPHRASE_LENGTH, {
    path: ['passphrase'],
    error: `Use at least ${MIN_PASSPHRASE_LENGTH} characters. Four unrelated words work well.`,
  })
  .refine(({ locked, passphrase, again }) => !locked || passphrase === again, {
    path: ['again'],
    error: 'The two don’t match.',
  });

const lockedSchema = z.object({
  version: z.literal(1),
  cost: z.int().min(1).max(MAX_COST),
  salt: z.string().transform(fromBase64),
  nonce: z.string().transform(fromBase64),
  sealed: z.string().transform(fromBase64),
});

async function cipherFor(passphrase, { cost, salt, nonce }, onProgress) {
  // Keyboards differ in how they compose an accent, and some add a space after a word.
  const typed = strToU8(passphrase.trim().normalize('NFKC'));
  const key = await scryptAsync(typed, salt, {
    N: 2 ** cost,
    r: 8,
    p: 1,
    asyncTick: 50,
    onProgress,
  });
  return xchacha20poly1305(key, nonce);
}

/** Locking and unlocking take seconds on a phone, and tell `onProgress` the share that is done. */
export async function lockBackup(text, passphrase, randomBytes, onProgress) {
  const [salt, nonce] = [randomBytes(16), randomBytes(24)];
  const cipher = await cipherFor(passphrase, { cost: COST, salt, nonce }, onProgress);
  return JSON.stringify({
    format: LOCKED_FORMAT,
    version: 1,
    cost: COST,
    salt: toBase64(salt),
    nonce: toBase64(nonce),
    sealed: toBase64(cipher.encrypt(strToU8(text))),
  });
}

/** Gives the backup's `{ text }`, a `{ problem }` with the file, or `{ wrongPassphrase: true }`. */
export async function unlockBackup(lockedText, passphrase, onProgress) {
  let cipher;
  try {
    const file = JSON.parse(lockedText.trim());
    if (file.version > 1) return { problem: TOO_NEW };
    const { sealed, ...lock } = lockedSchema.parse(file);
    cipher = await cipherFor(passphrase, lock, onProgress);
    return { text: strFromU8(cipher.decrypt(sealed)) };
  } catch {
    return cipher ? { wrongPassphrase: true } : { problem: DAMAGED };
  }
}
