import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import { now } from '../clock.js';
import { outage } from '../http/errors.js';
import { defineSettings } from '../settings.js';

const OUTAGE_RETRY_MS = 10_000;

const settings = defineSettings({ FEED_MEMORY_SECONDS: z.coerce.number().min(0).default(60) });

/** This instance's copies of what the feeds saved in Firestore, by key. */
export const memory = new Map();

export function memoryEntry(key) {
  if (!memory.has(key)) memory.set(key, {});
  return memory.get(key);
}

/** Marks an entry as equal to Firestore's, for the usual time or until `dueAt` if that is sooner. */
export function trust(entry, dueAt = Infinity) {
  entry.trustedFrom = now();
  entry.trustedUntil = Math.min(entry.trustedFrom + settings().FEED_MEMORY_SECONDS * 1000, dueAt);
}

export const isTrusted = (entry, time) => time >= entry.trustedFrom && time < entry.trustedUntil;

/** Firestore's client waits minutes for an answer. With a copy to serve, it gets the least time. */
export const limitWait = (entry, work, { withCopyMs = 4000, withNoneMs = 8000 } = {}) =>
  pTimeout(work, { milliseconds: entry.saved ? withCopyMs : withNoneMs });

/** The entry for a key, after `update(entry)` if it is due. If that fails, the last copy stands. */
export async function currentEntry(key, update) {
  const entry = memoryEntry(key);
  if (isTrusted(entry, now())) return entry;
  try {
    await update(entry);
  } catch (error) {
    logger.error('Memory not brought up to date', { key, stack: error.stack });
    if (!entry.saved) throw outage();
    trust(entry, now() + OUTAGE_RETRY_MS);
  }
  return entry;
}
