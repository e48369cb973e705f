import { utcDate } from '@satlight/core/time';
import * as logger from 'firebase-functions/logger';
import { setTimeout as delay } from 'node:timers/promises';

import { now } from '../clock.js';
import { createAsker } from '../feeds/ask.js';
import { ApiError } from '../http/errors.js';
import { derive } from './derive.js';
import { createFeedStore } from './feedStore.js';
import { currentEntry, limitWait, trust } from './memory.js';
import { fromPages } from './pages.js';
import { trackSources } from './sourceHealth.js';

const LEASE_POLL_MS = 200;
// How long a request waits for a refresh. The app gives up after 10 seconds.
const LONGEST_WAIT_MS = 8500;
const FIRST_FETCH = { withNoneMs: 20_000 };
const REFRESH_WAIT = { ...FIRST_FETCH, withCopyMs: LONGEST_WAIT_MS };

/**
 * What a refresh knows of the last one: the `saved` value and its `ageMs`. Once a day `recheck` asks
 * for the whole history, so that a wrong row heals; if that fails, the next try asks for less.
 */
function lastOf({ saved, record: { failures = 0 } }) {
  if (!saved) return {};
  const recheck = utcDate(saved.at) !== utcDate(now()) && failures % 2 === 0;
  return { saved: saved.value, ageMs: now() - Date.parse(saved.at), recheck };
}

/**
 * Declares a feed, kept in memory over Firestore and refreshed on read, and returns its reader.
 * That resolves to `{ value, at }`, the last good value and when it was fetched, with
 * `refreshFailed` if it should have been renewed since; or to null if there has never been one.
 * One request refreshes a feed that is due. The others get the saved value at once, or wait if
 * there is none or it is long overdue.
 *
 * `refresh(ask, last)` resolves to the new value or rejects. A list that could outgrow one document
 * gives `pageOf(item)`, which must keep neighbours together.
 */
export function defineFeed({ key, periodMs, pageOf, refresh }) {
  const store = createFeedStore({ key, periodMs, pageOf });
  const asFailed = derive((saved) => ({ ...saved, refreshFailed: true }));

  function remember(entry, record) {
    const { at, pages, refreshAt, leased } = record;
    if (at !== entry.saved?.at) entry.saved = at && { value: fromPages(pages, pageOf), at };
    entry.record = record;
    trust(entry, leased ? now() + LEASE_POLL_MS : refreshAt);
  }

  /** Catches up with Firestore, once for all who ask together. True for the one that must refresh. */
  function catchUp(entry) {
    if (entry.opening) return entry.opening.then(() => false);
    entry.opening = limitWait(entry, store.open(entry.record?.pages), FIRST_FETCH)
      .then(({ won, record }) => {
        remember(entry, record);
        return won;
      })
      .finally(() => (entry.opening = null));
    return entry.opening;
  }

  async function renew(entry) {
    const { record } = entry;
    const sources = await trackSources();
    const renewed = await refresh(createAsker(sources), lastOf(entry)).then(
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

  /** A request gives up on a slow Firestore, but a lease that comes late is still put to use. */
  function update(entry) {
    const caughtUp = catchUp(entry);
    const renewed = caughtUp.then((won) => won && limitWait(entry, renew(entry), REFRESH_WAIT));
    return Promise.all([limitWait(entry, caughtUp), renewed]);
  }

  return async function read(waitedMs = 0) {
    const time = now();
    const { saved, record } = await currentEntry(key, update);
    if (saved && record.failures) return asFailed(saved);
    if (saved && time - Date.parse(saved.at) <= 2 * periodMs) return saved;

    const spentMs = waitedMs + now() - time;
    if (!record.leased || spentMs >= LONGEST_WAIT_MS) return saved ? asFailed(saved) : null;
    await delay(LEASE_POLL_MS);
    return read(spentMs + LEASE_POLL_MS);
  };
}

/** Passes on what a feed has saved, or refuses the request if it has never had anything. */
export function required(saved, what) {
  if (saved) return saved;
  throw new ApiError(503, 'unavailable', `Satlight could not get ${what} yet. Try again shortly.`);
}
