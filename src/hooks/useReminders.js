import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { allowReminders, onReminderOpened, setReminders } from '@/services/reminders';

export { CAN_REMIND } from '@/services/reminders';

/** Keeps the phone's schedule for a group equal to `reminders`. An empty list cancels them. */
export function useReminders(group, reminders) {
  const wanted = JSON.stringify(reminders);
  useEffect(() => {
    setReminders(group, JSON.parse(wanted));
  }, [group, wanted]);
}

/** `ask()` resolves to whether reminders can be shown, and `refused` says that they could not. */
export function useReminderPermission() {
  const [refused, setRefused] = useState(false);

  async function ask() {
    const allowed = await allowReminders();
    setRefused(!allowed);
    return allowed;
  }
  return { ask, refused };
}

export function useOpenedReminders() {
  useEffect(() => onReminderOpened((screen) => router.navigate(screen)), []);
}
