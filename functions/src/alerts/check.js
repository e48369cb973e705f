import { describeFiring } from '@satlight/core/alerts';
import { createFormat } from '@satlight/core/format';
import { TIERS } from '@satlight/core/tiers';
import pLimit from 'p-limit';

import { callAdapter } from '../accounts/callAdapter.js';
import { adapters, loadAdapters } from '../adapters.js';
import { changeDocument } from '../changeDocument.js';
import { now } from '../clock.js';
import { db } from '../firebase.js';
import { alertLimitOf, checksRef, readChecks } from './alerts.js';
import { readFigures } from './figures.js';
import { afterCheck, afterPushing, figureOf, filterFor, standing } from './watchlist.js';

const DEVICES_AT_ONCE = 50;

const format = createFormat('en-US');

/** One query for each watch, so a check in which nothing fires reads no device at all. */
async function dueDevices(watches, figures) {
  const filters = watches
    .filter((watch) => figureOf(watch) in figures)
    .map((watch) => filterFor(watch, figures[figureOf(watch)]));
  const devices = db().collection('devices').select('uid', 'alerts');
  const found = await Promise.all(
    [...filters, ['wakeAt', '<=', now()]].map((filter) => devices.where(...filter).get()),
  );
  return [...new Map(found.flatMap(({ docs }) => docs).map((doc) => [doc.id, doc])).values()];
}

/** Resolves to the ids of the entries that the push service took. */
async function push(token, entries) {
  const send = (entry) => (service) =>
    service.sendPush({ id: entry.id, token, ...describeFiring(entry, format), screen: '/alerts' });
  const results = await Promise.allSettled(
    entries.map((entry) => callAdapter('push', send(entry))),
  );
  return entries.filter((_, index) => results[index].status === 'fulfilled').map(({ id }) => id);
}

async function checkDevice(found, figures) {
  const needsPremium = standing(found.get('alerts')).length > TIERS.free.alerts;
  const tier = needsPremium && { limit: await alertLimitOf(found.get('uid')) };

  const { token, toPush } = await changeDocument(found.ref, (saved) => {
    if (!saved?.alerts) return { result: { toPush: [] } };
    const canPush = Boolean(adapters.push && saved.pushToken);
    const after = afterCheck({ ...saved, ...tier }, { figures, nowMs: now(), canPush });
    return { write: after.device, result: { token: saved.pushToken, toPush: after.toPush } };
  });

  const sent = await push(token, toPush);
  if (sent.length === 0) return;
  await changeDocument(found.ref, (saved) => ({
    write: saved?.alerts && afterPushing(saved, sent),
  }));
}

/** Fires every alert that is met. It is safe to cut off, and to run beside another check. */
export async function checkAlerts() {
  await loadAdapters();
  const { watches } = await readChecks();
  const names = new Set(watches.map(figureOf));
  // An alert for a new high watches the price, and needs the high to beat after a rest or a pause.
  if (watches.includes('priceUSD_above')) names.add('high').add('pastHigh');
  const figures = await readFigures(names);

  const inTurn = pLimit(DEVICES_AT_ONCE);
  const due = await dueDevices(watches, figures);
  const results = await Promise.allSettled(due.map((found) => inTurn(checkDevice, found, figures)));
  // One device's failure holds up no other, but the check then does not count as made.
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;

  const unread = [...names].filter((name) => !(name in figures));
  await checksRef().set({ checkedAt: now(), unread }, { merge: true });
}
