import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

const APP_NAME = 'Satlight';

/** Names the browser's tab after the screen that is showing. */
export function usePageTitle(title) {
  const shown = useIsFocused() && title;

  useEffect(() => {
    if (!shown) return undefined;
    document.title = `${shown} · ${APP_NAME}`;
    return () => (document.title = APP_NAME);
  }, [shown]);
}
