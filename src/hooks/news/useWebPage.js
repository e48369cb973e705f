import { useRef, useState } from 'react';

import { isWebLink } from '@/domain/news/webLinks';
import { useBackButton } from '@/hooks/useBackButton';

// The web view hands any link outside this list to another app, so the list takes them all and
// `mayLoad` does the refusing.
const EVERY_ORIGIN = ['*'];

const mayLoad = ({ url, isTopFrame }) =>
  isWebLink(url) || (isTopFrame === false && url.startsWith('about:'));

/** Follows a web view that stays on http(s) pages. Spread `webView` on it. */
export function useWebPage(firstUrl) {
  const ref = useRef(null);
  const [{ url, canGoBack }, setPage] = useState({ url: firstUrl, canGoBack: false });
  const [progress, setProgress] = useState(0);

  const goBack = () => ref.current.goBack();
  useBackButton(canGoBack && goBack);

  return {
    url,
    progress,
    canGoBack,
    goBack,
    reload: () => ref.current.reload(),
    webView: {
      ref,
      source: { uri: firstUrl },
      originWhitelist: EVERY_ORIGIN,
      onShouldStartLoadWithRequest: mayLoad,
      onNavigationStateChange: (page) => isWebLink(page.url) && setPage(page),
      onLoadProgress: ({ nativeEvent }) => setProgress(nativeEvent.progress),
      // Android would pass a link that asks for a new window to another app, unchecked.
      onOpenWindow({ nativeEvent: { targetUrl } }) {
        if (isWebLink(targetUrl))
          ref.current.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)});`);
      },
    },
  };
}
