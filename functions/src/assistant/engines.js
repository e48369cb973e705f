import { tz } from '@date-fns/tz';
import { utcDate } from '@satlight/core/time';
import { lightFormat } from 'date-fns/lightFormat';

import { understand } from './builtin/understand.js';
import { write } from './builtin/write.js';
import { extrasOf } from './extras.js';
import { checkReading, readingOfShown, toKeep } from './reading.js';
import { runSkill } from './skills/index.js';

const NAMES_A_SCAM = /scam|fraud|phishing|malware|stolen|thie[fv]/i;
const REREAD_QUESTIONS = 2;

/** A phone can name a zone that this server has not heard of, and then gets the UTC day. */
function dateIn(timeZone, nowMs) {
  const local = tz(timeZone)(nowMs);
  return Number.isNaN(local.getTime()) ? utcDate(nowMs) : lightFormat(local, 'yyyy-MM-dd');
}

/** What both engines need to know of a request, besides its messages. */
export const settingOf = ({ level, context: { currency, locale, timeZone } }, snapshot, nowMs) => ({
  level,
  currency,
  locale,
  snapshot,
  nowMs,
  today: dateIn(timeZone, nowMs),
  mark: (0.5).toLocaleString(locale).includes(',') ? ',' : '.',
});

/** The reading that came back on the last answer. A caller that keeps none has its last questions read. */
async function previousReading(messages, setting) {
  const earlier = messages.slice(0, -1);
  let previous = checkReading(earlier.findLast(({ role }) => role === 'assistant')?.reading);
  if (previous) return previous;
  for (const { text } of earlier.filter(({ role }) => role === 'user').slice(-REREAD_QUESTIONS)) {
    const reading = await understand(text.slice(0, 200), previous, setting);
    previous = toKeep(reading, reading);
  }
  return previous;
}

/** Reads a request once: the `previous` reading, what was `shown`, and the question's own `reading`. */
export async function readRequest({ messages, context, simpler }, setting) {
  const { text } = messages.at(-1);
  const shown = readingOfShown(context.about);
  const previous = shown ?? (await previousReading(messages, setting));
  const own = await understand(text, previous, setting);
  // The app words these questions itself, often around a title that is about something else.
  const isInTopic = own.skill === 'topic' && own.topicId === shown?.args.id && !own.isInDoubt;
  const reading = !shown || isInTopic || own.key === 'again:changed' ? own : shown;
  return {
    previous,
    shown,
    ranked: own.ranked,
    reading: simpler ? { ...reading, again: 'simpler', level: 'beginner' } : reading,
  };
}

/** Each engine sends an answer's text, and resolves to the fields of its `done` line. */
export async function answerBuiltIn({ level, messages }, read, setting, send) {
  const { reading, mayOffer = true } = read;
  const written = await write(reading, level, setting);
  for (const paragraph of written.text.split(/(?<=\n\n)/)) send(paragraph);
  // The app calls other readings free, so they are named only when they are.
  const others = mayOffer ? reading.others : [];
  return {
    ...extrasOf([written.result], messages),
    reading: toKeep({ ...reading, others }, written.result, written.level),
    understood: reading.question,
    [reading.isInDoubt ? 'choices' : 'alternatives']: others?.map(({ question }) => question),
  };
}

export async function answerWithModel(settings, request, read, setting, send) {
  const { previous, shown, reading, ranked } = read;
  // Loaded here, so that a server with no model never spends time on the client.
  const { writeWithModel } = await import('./model/write.js');
  // Only a reading that came from a screen has no `others`. It stays in view for the whole thread.
  const looked = shown ?? (previous?.others ? undefined : previous);
  const thread = { ranked, shown: looked && (await runSkill(looked, setting)) };
  const { text, results } = await writeWithModel(settings, request, thread, setting, send);

  // The model never hears the router's view. It only adds the cards and lesson of a plain question.
  const isPlain =
    !reading.isInDoubt &&
    (['topic', 'situation', 'figure'].includes(reading.skill) || reading.kind);
  const routed = isPlain && (await write(reading, request.level, setting));
  if (routed && reading.kind === 'scam' && !NAMES_A_SCAM.test(text)) send(`\n\n${routed.text}`);
  return {
    ...extrasOf([routed?.result, ...results].filter(Boolean), request.messages),
    reading: looked
      ? toKeep(looked, thread.shown, request.level)
      : toKeep({ ...reading, others: [] }, routed?.result ?? reading, request.level),
  };
}
