import { z } from 'zod';

import { commaList, defineSettings } from '../settings.js';
import { SOURCES } from './sources/index.js';

const settingOf = ({ id }, name) => `FEED_${id.toUpperCase()}_${name}`;

const sourceSettings = SOURCES.flatMap((source) => [
  [settingOf(source, 'URL'), z.url().default(source.origin)],
  [settingOf(source, 'USER_AGENT'), z.string().default(source.userAgent ?? 'Satlight/1.0')],
]);

export const feedSettings = defineSettings({
  FEEDS_URL: z.url().optional(),
  FEED_SOURCES: commaList.pipe(z.array(z.enum(SOURCES.map(({ id }) => id)))).optional(),
  FEED_CALL_SECONDS: z.coerce.number().positive().max(8).default(4),
  FUNCTIONS_EMULATOR: z.stringbool().default(false),
  ...Object.fromEntries(sourceSettings),
});

/** A local run is personal use and may read every source. A deployed server reads those listed. */
export function isEnabled({ id }) {
  const { FEED_SOURCES, FEEDS_URL, FUNCTIONS_EMULATOR } = feedSettings();
  return FEED_SOURCES?.includes(id) ?? (FUNCTIONS_EMULATOR || FEEDS_URL !== undefined);
}

export function baseUrlOf(source) {
  const { FEEDS_URL, [settingOf(source, 'URL')]: ownUrl } = feedSettings();
  const base = (FEEDS_URL ?? ownUrl).replace(/\/$/, '');
  return FEEDS_URL ? `${base}/${new URL(source.origin).host}` : base;
}

export const userAgentOf = (source) => feedSettings()[settingOf(source, 'USER_AGENT')];
