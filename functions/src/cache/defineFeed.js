import * as logger from 'firebase-functions/logger';
import { setTimeout as delay } from 'node:timers/promises';

import { now } from '../clock.js';
import { createAsker } from '../feeds/ask.js';
import { createFeedStore } from './feedStore.js';
import { currentEntry, limitWait, trust } from './memory.js';
import { fromPages } from './pages.js';
import { trackSources } from './sourceHealth.js';

const LEASE_POLL_MS = 200;
// How long a request waits for a refresh. The app gives up after 10 seconds.
const LONGEST_WAIT_MS = 8500;

/**
 * Declares a feed, kept in memory over Firestore and refreshed on read, and returns its reader.
 * That resolves to `{ value, at }`, the last good value and when it was fetched, or to null if
 * there has never been one. One request refreshes a feed that is due. The others get the saved
 * value at once, or wait if there is none.
 *
 * `refresh(ask, saved)` resolves to the new value or rejects. A list that could outgrow one document
 * gives `pageOf(item)`, which must keep neighbours together.
 */
export function defineFeed({ key, periodMs, pageOf, refresh }) {
  const store = createFeedStore({ key, periodMs, pageOf });

  function remember(entry, record) {
    const { at, pages, refreshAt, leased } = record;
    if (at !== entry.saved?.at) entry.saved = at && { value: fromPages(pages, pageOf), at };
    entry.record = record;
    trust(entry, leased ? now() + LEASE_POLL_MS : refreshAt);
  }

  /** Catches up with Firestore, once for all who ask together. True for the one that must refresh. */
  function catchUp(entry) {
    if (entry.opening) return entry.opening.then(() => false);
    entry.opening = limitWait(entry, store.open(entry.record?.pages))
      .then(({ won, record }) => {
        remember(entry, record);
        return won;
      })
      .finally(() => (entry.opening = null));
    return entry.opening;
  }

  async function renew(entry) {
    const { record, saved } = entry;
    const sources = await trackSources();
    const renewed = await refresh(createAsker(sources), saved?.value).then(
      (value) => store.saveValue(record, value, sources),
      (error) => {
        logger.warn('Feed not refreshed', { feed: key, reason: error.message });
        return store.saveFailure(record, sources);
      },
    );
    // A look at Firestore that began before the save must not land after it.
    await entry.opening;
    if (renewed) remember(entry, renewed);
  }

  async function update(entry) {
    if (await catchUp(entry)) await limitWait(entry, renew(entry), LONGEST_WAIT_MS);
  }

  return async function read(waitedMs = 0) {
    const time = now();
    const entry = await currentEntry(key, update);
    if (entry.saved) return entry.saved;
    if (!entry.record.leased || waitedMs >= LONGEST_WAIT_MS) return null;
    await delay(LEASE_POLL_MS);
    return read(waitedMs + Math.max(LEASE_POLL_MS, now() - time));
  };
}
