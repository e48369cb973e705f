import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';

// The phone schedules these itself. No push token is asked for, and nothing goes to a server.

const CHANNEL = 'reminders';
const inTurn = pLimit(1);

export const CAN_REMIND = true;

/** Resolves to whether the user allows notifications. */
export async function allowReminders() {
  // Android asks only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Replaces a group's reminders, each `{ at, title, body, screen }` with `at` in milliseconds. */
export const setReminders = (group, reminders) =>
  inTurn(async () => {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(`${group}:`)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
    // A backup can bring reminders to a phone that has not been asked yet.
    if (reminders.length === 0 || !(await allowReminders())) return;
    for (const { at, title, body, screen } of reminders) {
      if (at <= Date.now()) continue;
      await Notifications.scheduleNotificationAsync({
        identifier: `${group}:${at}`,
        content: { title, body, data: { screen } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      });
    }
  });

/** Passes on the `screen` of each tapped reminder, starting with one that launched the app. */
export function onReminderOpened(listener) {
  function pass(response) {
    const screen = response?.notification.request.content.data?.screen;
    if (!screen || response.notification.request.trigger?.type === 'push') return;
    Notifications.clearLastNotificationResponse();
    listener(screen);
  }
  pass(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(pass);
  return () => subscription.remove();
}
