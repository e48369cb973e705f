import { addressesOf } from './addresses.js';
import { connectFirestore } from './firestore.js';

/** The saved feeds of the backend at `location`, as the controls change them from outside. */
export function createFeedCache(location) {
  const db = connectFirestore(location);

  async function changeAll(collection, change) {
    const { docs } = await db.collection(collection).select().get();
    await Promise.all(docs.map(({ ref }) => change(ref)));
  }
  const deleteAll = (collection) => changeAll(collection, (ref) => ref.delete());

  return {
    /** Makes every feed due for a refresh and ends any rest. The last good values stay. */
    async expire() {
      await changeAll('feedHealth', (ref) => ref.update({ rests: {} }));
      await changeAll('feeds', (ref) => ref.update({ refreshAt: 0 }));
    },
    async forget() {
      await Promise.all(['feeds', 'feedHealth'].map(deleteAll));
    },
    async refreshQuote() {
      await (await fetch(`${addressesOf(location).apiUrl}/quote`)).arrayBuffer();
    },
  };
}
