import { SENTENCE_GAP } from '../../content/prose.js';

const BOUNDARY = new RegExp(`${SENTENCE_GAP.source}|\\n+`, 'g');
const OPEN_LINK = /\[[^\]]{0,300}$|\]\([^)]{0,300}$/;

/** Regroups streamed text into whole sentences, each with the space after it. Links stay whole. */
export async function* wholeSentences(chunks) {
  let pending = '';
  for await (const chunk of chunks) {
    pending += chunk;
    let start = 0;
    for (const { 0: gap, index } of pending.matchAll(BOUNDARY)) {
      if (OPEN_LINK.test(pending.slice(start, index))) continue;
      yield pending.slice(start, index + gap.length);
      start = index + gap.length;
    }
    pending = pending.slice(start);
  }
  if (pending) yield pending;
}
