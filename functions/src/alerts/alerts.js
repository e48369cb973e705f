import { alertSchema } from '@satlight/core/schemas/alerts';
import { TIERS } from '@satlight/core/tiers';
import { DAY_MS, isoTime, MINUTE_MS } from '@satlight/core/time';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { knowsKey, usedBy } from '../accounts/devices.js';
import { changeForAccount, deviceRef } from '../accounts/documents.js';
import { confirmedStanding } from '../accounts/entitlements.js';
import { adapters } from '../adapters.js';
import { now } from '../clock.js';
import { db } from '../firebase.js';
import { ApiError, notFound } from '../http/errors.js';
import { getRates } from '../market/index.js';
import { readFigure } from './figures.js';
import { indexed, levelsOf, standing, statusOf } from './watchlist.js';

const CHECKS_STOPPED_MS = 3 * MINUTE_MS;

/** Holds the `watches` in use, the time of the last check, and the figures that it left `unread`. */
export const checksRef = () => db().doc('alertChecks/latest');

export const readChecks = async () => ({
  watches: [],
  unread: [],
  ...(await checksRef().get()).data(),
});

/** A device has no account for a while, if another device has deleted the one that they shared. */
export const alertLimitOf = async (uid) =>
  (uid ? (await confirmedStanding(uid)).limits : TIERS.free).alerts;

function shown(alert, device, { checkedAt, unread }) {
  const canRead = (figure) => now() - checkedAt < CHECKS_STOPPED_MS && !unread.includes(figure);
  const { id, createdAt, firedAt } = alert;
  const status = statusOf(alert, device, canRead);
  return { id, ...alertSchema.parse(alert), createdAt, firedAt, status };
}

export async function listAlerts(owner) {
  const { uid, device, deviceKey } = owner;
  const [limit, checks] = await Promise.all([alertLimitOf(uid), readChecks()]);
  const held = await changeForAccount(uid, deviceRef(device), (saved) => {
    if (!saved?.alerts) return { result: { alerts: [], inbox: [] } };
    const next = { ...indexed({ ...saved, limit }), ...usedBy(owner) };
    const isCurrent =
      saved.uid === uid &&
      knowsKey(saved, deviceKey) &&
      saved.limit === limit &&
      next.expireAt - saved.expireAt.toDate() < DAY_MS;
    return { write: !isCurrent && next, result: next };
  });

  return {
    items: held.alerts.map((alert) => shown(alert, held, checks)),
    inbox: held.inbox.map(({ pushAt, ...entry }) => ({
      ...entry,
      alert: alertSchema.parse(entry.alert),
    })),
    sendsPush: Boolean(adapters.push),
    at: isoTime(now()),
  };
}

async function newAlert(rule, id) {
  if (
    rule.kind === 'price' &&
    rule.currency !== 'USD' &&
    !(await getRates()).rates[rule.currency]
  ) {
    throw new ApiError(400, 'bad_request', `Satlight has no rate for ${rule.currency}.`);
  }
  const toBeat = rule.kind === 'high' && { highUsd: await readFigure('high') };
  return { id, ...rule, ...toBeat, createdAt: isoTime(now()), firedAt: null };
}

/** Adds an alert, or changes the one with this id. The same one sent again changes nothing. */
export async function saveAlert(owner, rule, id = randomUUID()) {
  const { uid, device } = owner;
  const [alert, limit, checks] = await Promise.all([
    newAlert(rule, id),
    alertLimitOf(uid),
    readChecks(),
  ]);
  // First, so that no alert is ever saved that the checks would not look for.
  const watches = levelsOf(alert).map(({ watch }) => watch);
  if (!watches.every((watch) => checks.watches.includes(watch))) {
    await checksRef().set({ watches: FieldValue.arrayUnion(...watches) }, { merge: true });
  }

  return changeForAccount(uid, deviceRef(device), ({ alerts = [], inbox } = {}) => {
    const earlier = alerts.find((other) => other.id === id);
    if (earlier && isDeepStrictEqual(alertSchema.parse(earlier), rule)) {
      return { result: shown(earlier, { alerts, limit }, checks) };
    }
    const next = earlier ? alerts.with(alerts.indexOf(earlier), alert) : [...alerts, alert];
    if (standing(next).length > Math.max(limit, standing(alerts).length)) {
      throw new ApiError(403, 'alert_limit', `Your plan has ${limit} alerts. Remove one first.`);
    }
    const write = { ...indexed({ alerts: next, inbox, limit }), ...usedBy(owner) };
    return { write, result: shown(alert, write, checks) };
  });
}

export const removeAlert = ({ uid, device }, id) =>
  changeForAccount(uid, deviceRef(device), (saved) => {
    if (!saved?.alerts?.some((alert) => alert.id === id)) throw notFound('alert');
    return {
      write: indexed({ ...saved, alerts: saved.alerts.filter((alert) => alert.id !== id) }),
    };
  });
