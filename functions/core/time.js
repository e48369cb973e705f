export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Replies carry the server's clock, in milliseconds, since a phone's may be wrong. */
export const SERVER_TIME_HEADER = 'satlight-time';

export const isoTime = (timeMs) => new Date(timeMs).toISOString();

/** The UTC day of a time, as YYYY-MM-DD. `Date.parse` turns it back into that day's midnight. */
export const utcDate = (timeMs) => isoTime(timeMs).slice(0, 10);

export const shiftDate = (date, days) => utcDate(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;
