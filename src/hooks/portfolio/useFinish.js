import { useEffect, useState } from 'react';

import { haptics } from '@/utils/haptics';
import { goBack } from '@/utils/navigation';

/** `finish()` leaves a screen whose work is saved, once its guard against leaving has seen that. */
export function useFinish() {
  const [finished, setFinished] = useState(false);

  useEffect(() => {
    if (!finished) return;
    haptics.success();
    goBack('/portfolio');
  }, [finished]);

  return { finished, finish: () => setFinished(true) };
}
