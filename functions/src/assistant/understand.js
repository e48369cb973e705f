import { topicsFor } from './followUp.js';
import { again } from './kinds/again.js';
import { KINDS, SAFETY_KINDS } from './kinds/index.js';
import { cautionFor } from './kinds/safetyTurns.js';
import { partsOf } from './language/parts.js';
import { oneDay } from './language/periods.js';
import { parseQuestion } from './language/question.js';
import { likelyKinds } from './likelyKinds.js';
import { isWordForWord } from './search/rankTopics.js';
import { topicsNamedIn } from './search/topicIndex.js';
import { asVariation } from './variation.js';

/** How much of the earlier questions is read again to learn what the thread is about. */
const REMEMBERED_QUESTIONS = 4;
const REMEMBERED_CHARACTERS = 300;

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

function readMessage(text, previous, setting) {
  const whole = readQuestion(text, previous, setting);
  const parts = partsOf(text);
  if (parts.length === 1 || whole.kind.needsWholeMessage) return [whole];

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
  const previous = questions
    .slice(-1 - REMEMBERED_QUESTIONS, -1)
    .reduce(
      (before, earlier) =>
        readMessage(earlier.slice(-REMEMBERED_CHARACTERS), before, setting).at(-1),
      undefined,
    );
  return readMessage(text, previous, setting);
}
