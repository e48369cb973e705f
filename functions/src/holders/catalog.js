import { holderOutlineSchema } from '@satlight/core/schemas/holders';
import { isoTime } from '@satlight/core/time';

import { oncePerKey } from '../cache/derive.js';
import { now } from '../clock.js';
import { CONTENT_DIR } from '../content/files.js';
import { drawLogo } from './logos.js';
import { readHolders } from './readHolders.js';

const catalog = oncePerKey(() => {
  const whole = readHolders(CONTENT_DIR);
  return {
    list: { items: whole.map((holder) => holderOutlineSchema.parse(holder)), at: isoTime(now()) },
    whole: new Map(whole.map((holder) => [holder.id, holder])),
  };
});

/** Every holder without its history, largest first. */
export const getHolders = () => catalog().list;

export const findHolder = (id) => getHolders().items.find((holder) => holder.id === id);

/** The only way to a holder's history. `limits` are those of the caller's tier. */
export function withHistory(holder, limits) {
  if (!limits.holderHistory) return { ...holder, locked: holder.hasHistory };
  return { ...holder, locked: false, history: catalog().whole.get(holder.id).history };
}

export function findLogo(id) {
  const holder = catalog().whole.get(id);
  return holder?.logo && drawLogo(holder.kind, holder.logo);
}
