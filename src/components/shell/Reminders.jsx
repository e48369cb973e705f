import { useBuyDayReminders } from '@/hooks/portfolio/usePlans';
import { useStudyReminders } from '@/hooks/learn/useActivity';
import { useOpenedReminders } from '@/hooks/useReminders';

/** Mounted once, above every screen. It keeps each feature's reminders scheduled, and draws nothing. */
export function Reminders() {
  useOpenedReminders();
  useBuyDayReminders();
  useStudyReminders();
  return null;
}
