import { isoTime, MINUTE_MS } from '@satlight/core/time';

import { changeDocument, isLostRace } from '../changeDocument.js';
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

  /** Ends a lease with the changes that `write(batch)` returns. Null if the lease was lost. */
  async function release(record, write) {
    const current = await ref().get();
    // A holder that overran must not overwrite what the next one saved.
    if (current.get('refreshAt') !== record.refreshAt) return null;
    const batch = db().batch();
    const next = { ...record, ...write(batch), leased: false };
    const pages = next.pages.map(({ id, hash }) => ({ id, hash }));
    batch.update(ref(), { ...next, pages }, { lastUpdateTime: current.updateTime });
    try {
      await batch.commit();
      return next;
    } catch (error) {
      if (isLostRace(error)) return null;
      throw error;
    }
  }

  const saveValue = (record, value, sources) =>
    release(record, (batch) => {
      const pages = toPages(value, pageOf);
      writePages(batch, key, pages, record.pages);
      sources.save(batch);
      return { at: isoTime(now()), pages, refreshAt: now() + periodMs, failures: 0 };
    });

  /** The value and its time stay. A slow feed is tried again before its period is over. */
  const saveFailure = (record, sources) =>
    release(record, (batch) => {
      const { failures = 0 } = record;
      const waitMs = Math.min(periodMs, FIRST_RETRY_MS * 2 ** failures);
      sources.save(batch);
      return { refreshAt: now() + waitMs, failures: failures + 1 };
    });

  return { open, saveValue, saveFailure };
}
