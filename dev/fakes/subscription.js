import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readJson } from '../setup/readJson.js';

/** The fake store's one customer's subscription. With a `savedFile` it outlives a restart. */
export function createSubscription({ clock, savedFile }) {
  let purchase = savedFile && existsSync(savedFile) ? readJson(savedFile) : null;

  function save(next) {
    purchase = next;
    if (!savedFile) return;
    mkdirSync(path.dirname(savedFile), { recursive: true });
    writeFileSync(savedFile, JSON.stringify(purchase));
  }

  function change(changesTo) {
    if (!purchase) throw new Error('Nothing has been bought yet.');
    save({ ...purchase, ...changesTo(purchase) });
  }

  const renew = () =>
    change(({ endsAt, months }) => ({ endsAt: addMonths(endsAt, months).getTime(), renews: true }));

  return {
    renew,
    expire: () => change(() => ({ endsAt: clock.now(), renews: false })),
    forget: () => save(null),

    start({ months }) {
      const id = randomUUID();
      save({ id, receipt: `fake-receipt-${id}`, months, endsAt: clock.now(), renews: true });
    },

    /** The purchase, paid up to the present if it still renews. */
    current() {
      while (purchase?.renews && purchase.endsAt <= clock.now()) renew();
      return purchase;
    },
  };
}
