import { DAY_MS } from './time.js';

export const TIERS = {
  free: {
    messagesPerDay: 10,
    dashboards: 1,
    widgetsPerDashboard: 6,
    comparisonAssets: 1,
    alerts: 3,
    comparisonWidget: false,
    advancedCourses: false,
    holderHistory: false,
    cycleHistory: false,
    gainsReport: false,
  },
  premium: {
    messagesPerDay: 100,
    dashboards: Infinity,
    widgetsPerDashboard: 20,
    comparisonAssets: 3,
    alerts: 50,
    comparisonWidget: true,
    advancedCourses: true,
    holderHistory: true,
    cycleHistory: true,
    gainsReport: true,
  },
};

export const ACCOUNTS_PER_RECEIPT = 5;
export const OFFLINE_TRUST_DAYS = 7;

export function tierOf({ premium, expiresAt }, nowMs) {
  return premium && (expiresAt === null || nowMs < Date.parse(expiresAt)) ? 'premium' : 'free';
}

/** The tier that a phone may assume from an entitlement it last confirmed at `lastChecked`. */
export function cachedTierOf(entitlement, nowMs) {
  // Either way, since a check made with the clock set years ahead would otherwise never grow old.
  const age = Math.abs(nowMs - Date.parse(entitlement.lastChecked));
  return age <= OFFLINE_TRUST_DAYS * DAY_MS ? tierOf(entitlement, nowMs) : 'free';
}
