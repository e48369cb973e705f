import { router } from 'expo-router';
import { useEffect } from 'react';

import { allowReminders, onReminderOpened, setReminders } from '@/services/reminders';

import { useToast } from './useToast';

export { CAN_REMIND } from '@/services/reminders';

/** Keeps the phone's schedule for a group equal to `reminders`. An empty list cancels them. */
export function useReminders(group, reminders) {
  const wanted = JSON.stringify(reminders);
  useEffect(() => {
    setReminders(group, JSON.parse(wanted));
  }, [group, wanted]);
}

/** Returns `ask()`, which resolves to whether reminders can be shown, and explains a refusal. */
export function useReminderPermission() {
  const showToast = useToast();

  return async () => {
    const allowed = await allowReminders();
    if (!allowed) {
      showToast({ message: 'Reminders need notifications. Allow them in your device’s settings.' });
    }
    return allowed;
  };
}

export function useOpenedReminders() {
  useEffect(() => onReminderOpened((screen) => router.navigate(screen)), []);
}
