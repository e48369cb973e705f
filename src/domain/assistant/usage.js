const usageOn = (usage, today) => (usage?.date === today ? usage : { chatCount: 0 });

/**
 * The server may end premium before the app hears of it, and then `chatCount` was worked out from
 * the wrong limit. So the server's own `remaining` stands whenever it fits today's limit.
 */
export function messagesLeft(usage, today, limit) {
  const { chatCount, remaining } = usageOn(usage, today);
  return Math.max(0, limit - chatCount, remaining < limit ? remaining : 0);
}

export function withOneMore(usage, today) {
  const { chatCount, remaining } = usageOn(usage, today);
  return { date: today, chatCount: chatCount + 1, ...(remaining && { remaining: remaining - 1 }) };
}

/** The counter as the server has it. */
export const withRemaining = (remaining, today, limit) => ({
  date: today,
  chatCount: Math.max(0, limit - remaining),
  remaining,
});
