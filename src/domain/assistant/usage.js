const countOn = (usage, today) => (usage?.date === today ? usage.chatCount : 0);

export const messagesLeft = (usage, today, limit) => Math.max(0, limit - countOn(usage, today));

export const withOneMore = (usage, today) => ({
  date: today,
  chatCount: countOn(usage, today) + 1,
});

/** The counter as the server has it. */
export const withRemaining = (remaining, today, limit) => ({
  date: today,
  chatCount: Math.max(0, limit - remaining),
});
