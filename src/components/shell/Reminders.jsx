import { useVisits } from '@/hooks/brief/useVisits';
import { useBuyDayReminders } from '@/hooks/portfolio/usePlans';
import { useStudyReminders } from '@/hooks/learn/useActivity';
import { useOpenedReminders } from '@/hooks/useReminders';

/** Mounted once, above every screen. It keeps reminders scheduled, notes each visit, and draws nothing. */
export function Reminders() {
  useOpenedReminders();
  useBuyDayReminders();
  useStudyReminders();
  useVisits();
  return null;
}
