import { isoTime, MINUTE_MS } from '@satlight/core/time';

import { changeDocument } from '../changeDocument.js';
import { now } from '../clock.js';
import { db } from '../firebase.js';
import { readPages, toPages, writePages } from './pages.js';

const LEASE_MS = 20_000;
const FIRST_RETRY_MS = MINUTE_MS / 2;

/**
 * A feed in Firestore. Its record is `{ at, pages, refreshAt, leased, failures }`. A lease is a
 * `refreshAt` moved a little ahead, so one whose holder died simply falls due again.
 */
export function createFeedStore({ key, periodMs, pageOf }) {
  const ref = () => db().collection('feeds').doc(key);

  /** Reads the record, and takes its lease if it is due. */
  async function open(heldPages = []) {
    const { won, ...record } = await changeDocument(ref(), (saved = { refreshAt: 0 }) => {
      if (now() < saved.refreshAt) return { result: saved };
      const lease = { refreshAt: now() + LEASE_MS, leased: true };
      return { write: lease, result: { ...saved, ...lease, won: true } };
    });
    return {
      won,
      record: { ...record, pages: await readPages(key, record.pages ?? [], heldPages) },
    };
  }

  function release(batch, record, changes) {
    batch.set(ref(), { ...changes, leased: false }, { merge: true });
    return { ...record, ...changes, leased: false };
  }

  function saveValue(batch, record, value) {
    const pages = toPages(value, pageOf);
    const changes = {
      at: isoTime(now()),
      pages: writePages(batch, key, pages, record.pages),
      refreshAt: now() + periodMs,
      failures: 0,
    };
    return { ...release(batch, record, changes), pages };
  }

  /** The value and its time stay. A slow feed is tried again before its period is over. */
  function saveFailure(batch, record) {
    const { failures = 0 } = record;
    const waitMs = Math.min(periodMs, FIRST_RETRY_MS * 2 ** failures);
    return release(batch, record, { refreshAt: now() + waitMs, failures: failures + 1 });
  }

  return { open, saveValue, saveFailure };
}
