import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

// The router follows the browser's Back without asking the screen. Added as the app loads, this
// listener hears it first.
const holders = new Set();
window.addEventListener('popstate', (event) => [...holders].at(-1)?.(event));

/** While there is an `onBack`, the browser's Back calls it and the page stays. The latest wins. */
export function useBrowserBack(onBack) {
  const pathname = usePathname();
  const holding = Boolean(onBack);
  const goBack = useEffectEvent(() => onBack());

  useEffect(() => {
    if (!holding) return undefined;
    const currentEntry = () => [window.history.state, '', window.location.href];
    let entry = currentEntry();

    function hold(event) {
      // The address catches up late after a step back within the app.
      if (window.location.pathname === pathname) {
        entry = currentEntry();
        return;
      }
      event.stopImmediatePropagation();
      window.history.pushState(...entry);
      goBack();
    }
    holders.add(hold);
    return () => holders.delete(hold);
  }, [holding, pathname]);
}

/** While `atRisk`, the browser asks before it closes, reloads or leaves the app. */
export function useCloseWarning(atRisk) {
  useEffect(() => {
    if (!atRisk) return undefined;
    const warn = (event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [atRisk]);
}
