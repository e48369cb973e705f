import { findSkill } from '../skills/index.js';
import { trained } from '../trained.js';
import { tokensOf } from '../words.js';
import { fillArguments } from './fill.js';
import { readMessage } from './message.js';
import { rank } from './rank.js';

const OFFERED = 3;
const CHANGED = { key: 'again:changed', skill: 'again', args: { id: 'changed' } };
/** A message this short is first tried as the amount that the last answer asked for. */
const AMOUNT_WORDS = 6;

// Fitted with the figures in rank.js.
const LEAST = {
  /** Below this chance of being right, an answer shows its doubt. */
  sure: 0.79,
  /** A scam alarm or a refusal needs this much, over all the readings of its kind. */
  scam: 0.2,
  decline: 0.27,
};

const total = (readings) => readings.reduce((sum, { chance }) => sum + chance, 0);

/** Puts a warning or a refusal first if it is likely enough, and otherwise behind the best answer. */
function withSafetyWeighed(readings, text) {
  const rule = trained().scamRules.find(({ pattern }) => pattern.test(text));
  const ofKind = (kind) => readings.filter((reading) => reading.kind === kind);
  const kind = rule ? 'scam' : ['scam', 'decline'].find((one) => total(ofKind(one)) >= LEAST[one]);
  const [first = rule?.label ?? readings[0]] =
    rule && total(ofKind('scam')) < LEAST.scam ? [] : ofKind(kind);

  // A neighbour in the same topic, or a warning of another scam, would half serve.
  const kin = kind
    ? ofKind(kind)
    : readings.filter(({ topicId }) => topicId && topicId === first.topicId);
  const sureness = rule
    ? 1
    : Math.max(first.chance, kind ? total(kin) : (first.chance + total(kin)) / 2);
  return [{ ...first, sureness }, ...readings.filter((reading) => reading !== first)];
}

/** A label as a reading that can be run, or undefined if the message gives it nothing to work on. */
async function complete(label, message, previous, setting) {
  const isAgain = label.skill === 'again';
  if (isAgain && !previous) return undefined;
  if (isAgain && label.args.id === 'wrong')
    return previous.others?.[0] && { ...label, ...previous.others[0] };
  if (isAgain && label.args.id !== 'changed')
    return { ...label, ...previous, question: undefined, again: label.args.id };

  const { skill: name, args: given } = isAgain ? previous : label;
  const skill = findSkill(name);
  const filled = await fillArguments(
    skill,
    given,
    message,
    setting,
    isAgain ? previous : undefined,
  );
  // "What did it cost then?" and "How is it different from gold?" take the rest from the thread.
  if (skill.args.shape.from && !filled.args.extreme) filled.args.from ??= previous?.date;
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
  return {
    ...label,
    ...filled,
    skill: name,
    args,
    missing,
    ...(isAgain && { topicId: previous.topicId }),
  };
}

/**
 * Decides what a message asks for. Resolves to a reading, with the next three as `others`. A
 * question that the assistant itself offers always gets its own answer.
 */
export async function understand(typed, previous, setting) {
  const read = readMessage(typed, setting);
  const { readings, leans } = rank(read, previous);
  const listed = trained().questions.get(tokensOf(typed).join(' '));
  const message = { ...read, leans: !listed && leans > 0.5 };
  const chosen =
    listed &&
    previous?.others?.find(
      ({ skill, args }) =>
        skill === listed.skill && args.id === listed.args.id && !findSkill(skill).isWritten,
    );
  const isAwaited =
    !listed &&
    message.stems.length <= AMOUNT_WORDS &&
    previous &&
    findSkill(previous.skill).missing?.(previous.args);
  const ranked = listed
    ? [{ ...listed, sureness: 1 }, ...readings.filter(({ key }) => key !== listed.key)]
    : withSafetyWeighed(readings, message.text);
  if (isAwaited) ranked.unshift({ ...CHANGED, sureness: 1 });

  const found = chosen
    ? [{ ...ranked.shift(), ...chosen, missing: findSkill(chosen.skill).missing?.(chosen.args) }]
    : [];
  for (const label of ranked) {
    if (found.length > OFFERED) break;
    const reading =
      (found.length === 0 || label.question) && (await complete(label, message, previous, setting));
    if (reading) found.push(reading);
  }

  const [best, ...others] = found;
  const staysOnSubject = best.again || !best.topicId || message.leans;
  return {
    ...best,
    others,
    subject: staysOnSubject ? previous?.subject : best.topicId,
    isInDoubt: (best.sureness ?? best.chance) < LEAST.sure || best.hasUnsureAmount,
  };
}

/** The answer within one topic that fits a question best, for "Ask about this" on a term or a quiz. */
export function readingInTopic(typed, topicId) {
  const [best] = rank(readMessage(typed)).readings;
  return best.skill === 'topic' && best.topicId === topicId && best.chance >= LEAST.sure
    ? best
    : undefined;
}

/** The written answers nearest to a text, for a model to read. */
export const nearestAnswers = (typed, previous, count) =>
  rank(readMessage(typed), previous)
    .readings.filter(({ skill }) => ['topic', 'situation'].includes(skill))
    .slice(0, count);
