import { MINUTE_MS } from '@satlight/core/time';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { dayOf, momentAt, reminderTimes, streakOf, weekOf } from '@/domain/learn/activity';
import { selectProgress } from '@/store/slices/progress';

import { useClock } from '../useClock';
import { useReminders } from '../useReminders';
import { useChoice } from './useProgress';

const REMINDER = {
  title: 'A few minutes for Bitcoin?',
  body: 'A lesson or a short review is ready when you are.',
  screen: '/learn',
};

/** The days studied, the streak, this `week`, and today's `steps` towards the `goal`. */
export function useActivity() {
  const activity = useSelector((state) => selectProgress(state).activity);
  const [goal] = useChoice('goal');
  const minute = useClock((now) => now - (now % MINUTE_MS));

  return useMemo(() => {
    const now = momentAt(minute);
    const today = dayOf(now);
    return {
      days: activity.days,
      today,
      goal,
      steps: activity.days[today] ?? 0,
      streak: streakOf(activity, now),
      week: weekOf(activity, today, goal),
    };
  }, [activity, goal, minute]);
}

export function useStudyReminders() {
  const activity = useActivity();
  const [time] = useChoice('reminderTime');
  const times = time ? reminderTimes(activity, activity.today, time) : [];
  useReminders(
    'study',
    times.map((at) => ({ ...REMINDER, at })),
  );
}
