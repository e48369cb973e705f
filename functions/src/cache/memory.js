import { z } from 'zod';

import { now } from '../clock.js';
import { defineSettings } from '../settings.js';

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
