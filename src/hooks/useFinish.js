import { useEffect, useState } from 'react';

import { haptics } from '@/utils/haptics';
import { goBack } from '@/utils/navigation';

/**
 * `finish()` leaves a screen whose work is saved, once its guard against leaving has seen that. A
 * screen that was opened by a link goes to `parent`.
 */
export function useFinish(parent) {
  const [finished, setFinished] = useState(false);

  useEffect(() => {
    if (!finished) return;
    haptics.success();
    goBack(parent);
  }, [finished, parent]);

  return { finished, finish: () => setFinished(true) };
}
