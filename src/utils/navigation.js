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

/** `reason` is the name of the limit that was met, a key of the tiers table. */
export const openPaywall = (reason) =>
  router.navigate({ pathname: '/paywall', params: { reason } });
