export const TIERS = {
  free: {
    messagesPerDay: 10,
    dashboards: 1,
    widgetsPerDashboard: 6,
    comparisonAssets: 1,
    comparisonWidget: false,
    advancedCourses: false,
    holderHistory: false,
  },
  premium: {
    messagesPerDay: 100,
    dashboards: Infinity,
    widgetsPerDashboard: 20,
    comparisonAssets: 3,
    comparisonWidget: true,
    advancedCourses: true,
    holderHistory: true,
  },
};

export const OFFLINE_TRUST_MS = 7 * 24 * 60 * 60 * 1000;

export function tierOf({ premium, expiresAt }, nowMs) {
  return premium && (expiresAt === null || nowMs < Date.parse(expiresAt)) ? 'premium' : 'free';
}

/** The tier that a phone may assume from an entitlement it last confirmed at `lastChecked`. */
export function cachedTierOf(entitlement, nowMs) {
  const trusted = nowMs - Date.parse(entitlement.lastChecked) <= OFFLINE_TRUST_MS;
  return trusted ? tierOf(entitlement, nowMs) : 'free';
}
