// A reading is a skill's name and arguments, with what a follow-up needs to know of them.
import { findSkill } from './skills/index.js';

const byId =
  (skill) =>
  ({ id }) => ({ skill, args: { id } });

/** The reading behind each kind of "Ask about this". */
const SHOWN = {
  ...Object.fromEntries(
    ['topic', 'lesson', 'course', 'event', 'story'].map((kind) => [kind, byId(kind)]),
  ),
  chart: ({ id, interval, range }) =>
    id === 'price' && range
      ? { skill: 'chart', args: { range } }
      : { skill: 'figure', args: { id, interval } },
  compare: ({ id, range }) => ({ skill: 'returns', args: { assets: [id], range } }),
  holder: ({ id }) => ({ skill: 'holders', args: { holder: id } }),
  cycle: ({ id }) => ({ skill: 'cycle', args: { measure: id } }),
  fees: () => ({ skill: 'fees', args: {} }),
};

/** A reading that came from a phone, with its arguments checked, or undefined if it cannot be run. */
export function checkReading(reading) {
  const { data: args } = findSkill(reading?.skill)?.args.safeParse(reading.args) ?? {};
  return args && { ...reading, args, others: reading.others?.map(checkReading).filter(Boolean) };
}

export function readingOfShown(about) {
  const reading = about && checkReading(SHOWN[about.kind](about));
  return reading && findSkill(reading.skill).knows?.(reading.args) !== false ? reading : undefined;
}

/** What the phone keeps of an answer, and sends back with the next question. */
export function toKeep({ skill, args, currency, subject, others }, { topicId, date }, level) {
  return {
    skill,
    args,
    currency,
    level,
    topicId,
    subject: subject ?? topicId,
    date: date ?? args.from,
    others: others?.map(({ skill, args, currency }) => ({ skill, args, currency })),
  };
}
