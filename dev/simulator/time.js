import { DAY_MS } from '@satlight/core/time';

export const floorTo = (time, stepMs) => Math.floor(time / stepMs) * stepMs;
export const toSeconds = (time) => Math.floor(time / 1000);
export const isWeekday = (time) => new Date(time).getUTCDay() % 6 !== 0;

/** The start of the last whole UTC day, which is as far as daily sources reach. */
export const yesterday = (now) => floorTo(now, DAY_MS) - DAY_MS;

export const parseOptionalDate = (text) => (text ? Date.parse(text) : undefined);
