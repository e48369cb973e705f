import { isoTime } from '@satlight/core/time';

import { derive } from '../cache/derive.js';
import { now } from '../clock.js';
import { readEventsFile } from './content.js';

const listEvents = derive(() => ({
  items: [...readEventsFile()].sort((a, b) => a.date.localeCompare(b.date)),
  at: isoTime(now()),
}));

export const getEvents = async () => listEvents();
