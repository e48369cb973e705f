import { router } from 'expo-router';

/** Goes back, or to `fallback` when a deep link left nothing to go back to. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Opens a tab from anywhere, without stacking a second set of tabs over the first. */
export function openTab(href) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

let errand;

/**
 * `reason` is the name of the limit that was met, a key of the tiers table. `onUnlocked` finishes
 * what the user was doing, if the Paywall closes with premium.
 */
export function openPaywall(reason, onUnlocked) {
  errand = { onUnlocked };
  router.navigate({ pathname: '/paywall', params: { reason } });
}

/** The Paywall takes its errand once, as it opens, so that a later link to it brings none. */
export function takeErrand() {
  const taken = errand ?? {};
  errand = undefined;
  return taken;
}

export const openRoute = ({ href, isTab }) => (isTab ? openTab(href) : router.navigate(href));
