import { MINUTE_MS } from '@satlight/core/time';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { dayOf, momentAt, streakOf } from '@/domain/learn/activity';
import { selectProgress } from '@/store/slices/progress';

import { useClock } from '../useClock';

export function useActivity() {
  const activity = useSelector((state) => selectProgress(state).activity);
  const minute = useClock((now) => now - (now % MINUTE_MS));

  return useMemo(() => {
    const now = momentAt(minute);
    return { days: activity.days, today: dayOf(now), streak: streakOf(activity, now) };
  }, [activity, minute]);
}
