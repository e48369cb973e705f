import { useEffect, useState } from 'react';

import { haptics } from '@/utils/haptics';
import { goBack } from '@/utils/navigation';

// Leaving sooner would let a second tap land on the tab bar beneath.
const DOUBLE_TAP_MS = 300;

/** `finish()` leaves a screen whose work is saved: once, even after a double tap. */
export function useFinish() {
  const [finished, setFinished] = useState(false);

  useEffect(() => {
    if (!finished) return undefined;
    haptics.success();
    const timer = setTimeout(() => goBack('/portfolio'), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [finished]);

  return { finished, finish: () => setFinished(true) };
}
