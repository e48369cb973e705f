import { startsAfresh, topicsFor } from './followUp.js';
import { again } from './kinds/again.js';
import { KINDS, SAFETY_KINDS } from './kinds/index.js';
import { cautionFor } from './kinds/safetyTurns.js';
import { says } from './language/cues.js';
import { clausesOf, partsOf } from './language/parts.js';
import { oneDay } from './language/periods.js';
import { parseQuestion } from './language/question.js';
import { likelyKinds } from './likelyKinds.js';
import { seemsElsewhere } from './search/doubt.js';
import { isWordForWord } from './search/rankTopics.js';
import { topicsNamedIn } from './search/topicIndex.js';
import { asVariation } from './variation.js';

/** How much of the earlier questions is read again to learn what the thread is about. */
const REMEMBERED_QUESTIONS = 4;
const REMEMBERED_CHARACTERS = 300;
const NEAREST_TOPICS = 2;

function firstReading(question, previous) {
  // A follow-up chip is one of a topic's own questions, and must get that topic's answer.
  const isListed = isWordForWord(question.matches[0]) && !question.variation;
  for (const kind of KINDS.filter(
    ({ takesListedQuestions }) => takesListedQuestions || !isListed,
  )) {
    const found = kind.read(question, previous);
    if (found)
      return { kind, question, caution: cautionFor(question, kind, SAFETY_KINDS), ...found };
  }
}

function readQuestion(text, previous, setting) {
  const threadPeriod = previous?.date ? oneDay(previous.date) : previous?.question.periods[0];
  const parsed = parseQuestion(text, { ...setting, threadPeriod });
  const variation = previous?.kind.hasVariations && asVariation(parsed, previous.question);
  const varied = variation && firstReading(variation, previous);
  if (varied?.kind?.hasVariations) return varied;
  const topics = topicsFor(parsed, previous);
  const named = topicsNamedIn(parsed.terms);
  return firstReading({ ...parsed, ...topics, named, likely: likelyKinds(parsed) }, previous);
}

/** Whether one clause is a clear question, on a subject that the whole message bears out. */
function speaksFor(whole, { question, doubt, levelStep, topicId, figureIds }) {
  const asks = says(question, 'opensAQuestion') || question.text.endsWith('?');
  if (doubt || levelStep || !asks) return false;
  const nearest = whole.question.matches.slice(0, NEAREST_TOPICS);
  return figureIds
    ? says(question, 'onSubject') || question.named.length > 0
    : nearest.some(({ topic }) => topic.id === topicId);
}

/** Chatter such as "my barber was asking" can hide a plain question, so doubt gets a second look. */
function readPastChatter(text, previous, setting) {
  const whole = readQuestion(text, previous, setting);
  const clauses = clausesOf(text);
  if (!whole.doubt || clauses.length === 1 || seemsElsewhere(whole.question)) return whole;
  const plain = clauses
    .map((clause) => readQuestion(clause, previous, setting))
    .find((reading) => speaksFor(whole, reading));
  return plain ? { ...plain, caution: whole.caution } : whole;
}

function readMessage(text, previous, setting) {
  const whole = readPastChatter(text, previous, setting);
  const parts = partsOf(text);
  if (parts.length === 1 || whole.kind.isASum || whole.kind.needsWholeMessage) return [whole];

  const readings = [];
  for (const part of parts) readings.push(readQuestion(part, readings.at(-1) ?? previous, setting));
  const answered = readings.filter(({ doubt, levelStep }) => !doubt && !levelStep);
  const losesRefusal = whole.kind.declines && !answered.some(({ kind }) => kind.declines);
  if (answered.length < 2 || losesRefusal) return [whole];
  // Past the first part, a bare Yes or No would not show which part it answers.
  return answered.map((reading, at) =>
    at === 0 ? reading : { ...reading, question: { ...reading.question, isYesOrNo: false } },
  );
}

/** The reading that a thread ended on. It is read again only from its last change of subject. */
function readThread(questions, setting) {
  const recent = questions
    .slice(-REMEMBERED_QUESTIONS)
    .map((text) => text.slice(-REMEMBERED_CHARACTERS));
  return recent
    .slice(Math.max(0, recent.findLastIndex(startsAfresh)))
    .reduce((previous, text) => readMessage(text, previous, setting).at(-1), undefined);
}

/**
 * What the last question of a thread asks: one reading for each of its parts, as
 * `{ kind, question, topicId, ...details }`. The server keeps no thread, so the earlier questions
 * are read again each time. `shown` is a reading of the screen that the question came from.
 */
export function understand(questions, setting, shown) {
  const text = questions.at(-1);
  if (shown) {
    const itself = again.read(parseQuestion(text, setting), shown);
    return itself ? [itself] : readMessage(text, { ...shown, titleTerms: undefined }, setting);
  }
  return readMessage(text, readThread(questions.slice(0, -1), setting), setting);
}
