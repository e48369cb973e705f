import { z } from 'zod';

import { commaList, defineSettings } from '../settings.js';

export const feedSettings = defineSettings({
  FEEDS_URL: z.url().optional(),
  FEED_SOURCES: commaList.optional(),
  FUNCTIONS_EMULATOR: z.stringbool().default(false),
});

/** A local run is personal use and may read every source. A deployed server reads those listed. */
export function isEnabled({ id }) {
  const { FEED_SOURCES, FEEDS_URL, FUNCTIONS_EMULATOR } = feedSettings();
  return FEED_SOURCES?.includes(id) ?? (FUNCTIONS_EMULATOR || FEEDS_URL !== undefined);
}

/** The reader of one source's address and User-Agent, which an operator can change. */
export function defineSourceSettings({ id, origin, userAgent = 'Satlight/1.0' }) {
  const urlName = `FEED_${id.toUpperCase()}_URL`;
  const agentName = `FEED_${id.toUpperCase()}_USER_AGENT`;
  const settings = defineSettings({
    [urlName]: z.url().default(origin),
    [agentName]: z.string().default(userAgent),
  });

  return () => {
    const { FEEDS_URL } = feedSettings();
    const base = (FEEDS_URL ?? settings()[urlName]).replace(/\/$/, '');
    return {
      baseUrl: FEEDS_URL ? `${base}/${new URL(origin).host}` : base,
      userAgent: settings()[agentName],
    };
  };
}
