// A device's document holds its `alerts`, oldest first, its `inbox` and the `limit` of its tier.
// They change in one write, which is what makes a limit exact and has an alert arrive only once.
import { isMet, triggerOf } from '@satlight/core/alerts';
import { bandOf } from '@satlight/core/sentiment';
import { HOUR_MS, isoTime } from '@satlight/core/time';
import { randomUUID } from 'node:crypto';

const INBOX_SIZE = 100;
const DONE_KEPT = 50;
const PUSH_RETRY_MS = 50_000;
const PUSH_WORTH_MS = HOUR_MS;

/** For each side of a trigger: how a device's levels `merge`, and the query that finds one met. */
const SIDES = {
  above: { merge: (levels) => Math.min(...levels), metBy: (value) => ['<=', value] },
  below: { merge: (levels) => Math.max(...levels), metBy: (value) => ['>=', value] },
  band: { merge: (bands) => bands, metBy: (score) => ['array-contains', bandOf(score)] },
};

// A watch is one side of one figure, and is named as in "priceEUR_above".

export const figureOf = (watch) => watch.split('_')[0];

/** The Firestore filter for the devices in which this value meets the watch. */
export const filterFor = (watch, value) => [
  `watch.${watch}`,
  ...SIDES[watch.split('_')[1]].metBy(value),
];

export function levelsOf(alert) {
  const { figure, ...sides } = triggerOf(alert);
  return Object.entries(sides).map(([side, level]) => ({
    watch: `${figure}_${side}`,
    side,
    level,
  }));
}

const isDone = ({ firedAt, restHours }) => Boolean(firedAt) && !restHours;

/** The alerts that count towards the limit. */
export const standing = (alerts = []) => alerts.filter((alert) => !isDone(alert));

/** When premium lapses, only the oldest go on. */
const running = ({ alerts, limit }) => standing(alerts).slice(0, limit);

export function statusOf(alert, device, canRead) {
  if (isDone(alert)) return 'done';
  if (!running(device).includes(alert)) return 'paused';
  if (!canRead(triggerOf(alert).figure)) return 'unchecked';
  return alert.restsUntil ? 'resting' : 'watching';
}

/**
 * The fields to save. `watch` has the nearest level of each watch, and `wakeAt` the next time that
 * a rest ends or a push is due, so that a check finds only the devices that have something to do.
 */
export function indexed({ alerts, inbox = [], limit }) {
  const active = running({ alerts, limit });
  const levels = active.filter(({ restsUntil }) => !restsUntil).flatMap(levelsOf);
  const nearest = ({ watch, side }) =>
    SIDES[side].merge(levels.filter((other) => other.watch === watch).map(({ level }) => level));
  const times = [
    ...active.map(({ restsUntil }) => restsUntil),
    ...inbox.map(({ pushAt }) => pushAt),
  ].filter(Boolean);
  const forgotten = alerts.filter(isDone).slice(0, -DONE_KEPT);

  return {
    alerts: alerts.filter((alert) => !forgotten.includes(alert)),
    inbox: inbox.slice(0, INBOX_SIZE),
    limit,
    watch: Object.fromEntries(levels.map((level) => [level.watch, nearest(level)])),
    wakeAt: times.length > 0 ? Math.min(...times) : null,
  };
}

/** A record may have been set while the alert was paused, or no check ran. */
const withLatestRecord = (alert, { pastHigh }) =>
  pastHigh > alert.highUsd ? { ...alert, highUsd: pastHigh } : alert;

function woken(alert, { high }, nowMs) {
  if (!alert.restsUntil || nowMs < alert.restsUntil) return alert;
  if (alert.kind !== 'high') return { ...alert, restsUntil: null };
  // Highs that were set during the rest are old news.
  return high ? { ...alert, restsUntil: null, highUsd: high } : alert;
}

/**
 * A device after a check with these `figures`, and the inbox entries `toPush` now. Such an entry
 * keeps a `pushAt` until it has gone out, so a later check sends what this one fails to.
 */
export function afterCheck(device, { figures, nowMs, canPush }) {
  const active = running(device);
  const firedAt = isoTime(nowMs);
  const arrivals = [];

  const alerts = device.alerts.map((saved) => {
    if (!active.includes(saved)) return saved;
    const alert = woken(withLatestRecord(saved, figures), figures, nowMs);
    const value = figures[triggerOf(alert).figure];
    if (alert.restsUntil || !isMet(alert, value)) return alert;
    arrivals.push({ id: randomUUID(), alert, value, firedAt, pushAt: nowMs });
    return { ...alert, firedAt, restsUntil: alert.restHours && nowMs + alert.restHours * HOUR_MS };
  });

  const toPush = [];
  const inbox = [...arrivals, ...device.inbox].map((entry) => {
    if (!entry.pushAt || nowMs < entry.pushAt) return entry;
    const isWanted = canPush && nowMs - Date.parse(entry.firedAt) < PUSH_WORTH_MS;
    if (isWanted) toPush.push(entry);
    return { ...entry, pushAt: isWanted ? nowMs + PUSH_RETRY_MS : null };
  });

  return { device: indexed({ alerts, inbox, limit: device.limit }), toPush };
}

export const afterPushing = (device, ids) =>
  indexed({
    ...device,
    inbox: device.inbox.map((entry) =>
      ids.includes(entry.id) ? { ...entry, pushAt: null } : entry,
    ),
  });
