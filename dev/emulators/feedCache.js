import { setTimeout as delay } from 'node:timers/promises';

import { addressesOf } from './addresses.js';
import { connectFirestore } from './firestore.js';

/**
 * A backend's saved feeds, as the controls change them from outside. The workers' memory is out of
 * reach, so it is set to last only `memorySeconds`, and each change waits that out.
 */
export function createFeedCache({ memorySeconds = 0, ...location }) {
  const db = connectFirestore(location);
  const outlastMemory = () => delay(memorySeconds * 1000);

  async function changeAll(collection, change) {
    const { docs } = await db.collection(collection).select().get();
    await Promise.all(docs.map(({ ref }) => change(ref)));
  }
  const deleteAll = (collection) => changeAll(collection, (ref) => ref.delete());

  return {
    env: { FEED_MEMORY_SECONDS: `${memorySeconds}` },
    /** Makes every feed due for a refresh and ends any rest. The last good values stay. */
    async expire() {
      await changeAll('feedHealth', (ref) => ref.update({ rests: {} }));
      await deleteAll('feedTurns');
      await changeAll('feeds', (ref) => ref.update({ refreshAt: 0 }));
      await outlastMemory();
    },
    async forget() {
      await Promise.all(['feeds', 'feedHealth', 'feedTurns'].map(deleteAll));
      await outlastMemory();
    },
    forgetFeed: (prefix) => changeAll('feeds', (ref) => ref.id.startsWith(prefix) && ref.delete()),
    async refreshQuote() {
      await (await fetch(`${addressesOf(location).apiUrl}/quote`)).arrayBuffer();
    },
  };
}
