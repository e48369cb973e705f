import { useSyncExternalStore } from 'react';

import { liveText } from '@/store/liveText';

export const useLiveText = (answerId) =>
  useSyncExternalStore(liveText.subscribe, () => liveText.read(answerId));
