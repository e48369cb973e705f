import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

// NetInfo would otherwise poll an outside address to learn whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

// In a browser NetInfo can miss the online and offline events, which React Query hears by itself.
if (Platform.OS === 'web') {
  onlineManager.setOnline(navigator.onLine);
} else {
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
}

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export const queryClient = new QueryClient({
  defaultOptions: {
    // Retries and the offline pause would hold back the saved value or the retry card.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});
