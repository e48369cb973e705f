import { findSkill } from '../skills/index.js';
import { trained } from '../trained.js';
import { tokensOf } from '../words.js';
import { fillArguments } from './fill.js';
import { focusOf } from './focus.js';
import { readMessage } from './message.js';
import { rank } from './rank.js';

const OFFERED = 3;
const CHANGED = { key: 'again:changed', skill: 'again', args: { id: 'changed' } };
const PAST_PRICE = { key: 'pastPrice', skill: 'pastPrice', args: {} };
const UNCLEAR = { key: 'reply:explain-what', skill: 'reply', args: { id: 'explain-what' } };
/** A scam that is this likely is always among the choices. */
const POSSIBLE_SCAM = 0.01;
/** A sum that lacks an amount is a poor choice below this chance. */
const WORTH_ASKING = 0.05;
/** A message this short is first tried as the amount that the last answer asked for. */
const AMOUNT_WORDS = 6;
/** Below this chance of being right, an answer shows its doubt. */
const SURE = 0.88;

/** A label as a reading that can be run, or undefined if the message gives it nothing to work on. */
async function complete(label, message, previous, setting) {
  const isAgain = label.skill === 'again';
  if (isAgain && !previous) return label.args.id === 'simpler' && { ...label, ...UNCLEAR };
  if (isAgain && label.args.id === 'wrong')
    return previous.others?.[0] && { ...label, ...previous.others[0] };
  // The brief is drawn by the phone, so all that the server can add to it is the news.
  if (label.key === 'again:deeper' && previous.skill === 'brief')
    return { ...label, skill: 'news', args: { keywords: [] } };
  if (isAgain && label.args.id !== 'changed')
    return { ...label, ...previous, question: undefined, again: label.args.id };

  // "And yesterday?" after the price asks for a past one.
  const past =
    isAgain &&
    previous.args.id === 'price' &&
    (await complete({ ...label, ...PAST_PRICE }, message, undefined, setting));
  if (past && !past.missing) return past;

  const { skill: name, args: given } = isAgain ? previous : label;
  const skill = findSkill(name);
  if (label.isFilled) return { ...label, missing: skill.missing?.(given) };
  const changing = isAgain ? previous : undefined;
  const filled = await fillArguments(skill, given, message, setting, changing);
  // "What did it cost then?" and "How is it different from gold?" take the rest from the thread.
  if (skill.args.shape.from && previous && !filled.args.extreme && !filled.args.from)
    Object.assign(filled.args, { from: previous.date, to: previous.args.to });
  if (message.leans && name === previous?.skill) filled.args.kind ??= previous.args.kind;
  if (filled.args.topics?.length === 1 && previous?.subject)
    filled.args.topics = [...new Set([...filled.args.topics, previous.subject])];

  const { data: args } = skill.args.safeParse(filled.args);
  const isUnchanged =
    isAgain &&
    JSON.stringify([args, filled.currency]) === JSON.stringify([given, previous.currency]);
  if (!args || isUnchanged) return undefined;

  // "What if I sold at 60k?" is read as the same sum, and keeps the rest of its figures.
  const missing = skill.missing?.(args);
  const isSameSum = label.key === previous?.skill && (message.leans || missing);
  const changed =
    isSameSum && (await complete({ ...label, ...CHANGED }, message, previous, setting));
  if (changed) return { ...changed, key: label.key };
  // "Put that in sats" and "what is my break-even?" work on the figures of the last sum.
  const { data: kept } =
    missing && message.amounts.length === 0 ? skill.args.safeParse(previous?.args) : {};
  if (kept && !skill.missing(kept)) return { ...label, args: kept, currency: previous.currency };
  return { ...label, ...filled, skill: name, args, missing, topicId: (changing ?? label).topicId };
}

/**
 * The likeliest readings that can be run. A sum that lacks an amount gives way to a likely one that
 * has all, and an unlikely one is offered only if nothing else is left.
 */
async function firstReadings(ranked, message, previous, setting) {
  const [found, spare] = [[], []];
  for (const label of ranked) {
    const reading =
      (found.length === 0 || label.question) && (await complete(label, message, previous, setting));
    if (reading?.missing && found.length > 0 && reading.chance < WORTH_ASKING) spare.push(reading);
    else if (reading && found.push(reading) > OFFERED) break;
    if (spare.length > OFFERED) break;
  }
  found.push(...spare.slice(0, OFFERED + 1 - found.length));
  const scam = ranked.find(({ kind, chance }) => kind === 'scam' && chance >= POSSIBLE_SCAM);
  if (scam && !found.some(({ kind }) => kind === 'scam')) found.splice(OFFERED, 1, scam);
  const isWhole = ({ skill, missing, chance }) =>
    findSkill(skill).inputs && !missing && chance > found[0].chance / 20;
  const whole = found[0].missing && message.amounts.length > 0 && found.find(isWhole);
  return whole ? [...new Set([whole, ...found])] : found;
}

/**
 * Decides what a message asks for. Resolves to a reading, with the next three as `others` and all
 * that were `ranked`. A question that the assistant itself offers always gets its own answer.
 */
export async function understand(typed, previous, setting) {
  const focus = focusOf(typed);
  const read = readMessage(focus, setting);
  const { readings, leans } = rank(read, previous);
  const listed = trained().questions.get(tokensOf(focus).join(' '));
  const message = { ...read, leans: !listed && leans > 0.5 };
  const isAwaited =
    message.stems.length <= AMOUNT_WORDS &&
    previous &&
    findSkill(previous.skill).missing?.(previous.args);
  // A sum that was offered as a choice keeps the amounts of the message that it was offered for.
  const offered = previous?.others?.find(
    ({ skill, args }) =>
      skill === listed?.skill && args.id === listed.args.id && !findSkill(skill).isWritten,
  );
  const certain = listed
    ? { ...listed, ...offered, isFilled: Boolean(offered) }
    : isAwaited && CHANGED;
  const ranked = certain
    ? [{ ...certain, sureness: 1 }, ...readings.filter(({ key }) => key !== certain.key)]
    : readings;

  const [best, ...others] = await firstReadings(ranked, message, previous, setting);
  const hasUnsureAmount =
    best.hasUnsureAmount || (focus !== typed && Boolean(findSkill(best.skill).inputs));
  return {
    ...best,
    others,
    ranked,
    hasUnsureAmount,
    subject: best.again || !best.topicId || message.leans ? previous?.subject : best.topicId,
    isInDoubt: (best.sureness ?? best.chance) < SURE || hasUnsureAmount,
  };
}

/** The readings of a text by itself, for a model's search. */
export const search = (typed) => rank(readMessage(typed)).readings;
