// A closed page cannot show a notification, so a browser offers no reminders.

export const CAN_REMIND = false;

export const allowReminders = async () => false;

export const setReminders = async () => {};

export const onReminderOpened = () => {};
