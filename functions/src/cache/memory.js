import { MINUTE_MS } from '@satlight/core/time';

/** How long an instance trusts its copy of something in Firestore, unless that falls due sooner. */
export const MEMORY_MS = MINUTE_MS;

/** This instance's copies of what the feeds saved in Firestore, by key. */
export const memory = new Map();

export function memoryEntry(key) {
  if (!memory.has(key)) memory.set(key, { trustedUntil: 0 });
  return memory.get(key);
}
