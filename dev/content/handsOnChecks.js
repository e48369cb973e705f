import { blocksOf, questionsOf } from '@satlight/core/lessons';
import { EXERCISE_KINDS } from '@satlight/core/schemas/exercises';
import { SANDBOX_KINDS } from '@satlight/core/schemas/figures';

import { countWords } from '../../functions/src/content/prose.js';
import { guessFault, guessScore, LENGTH_GUESSES, repeatsIn } from './quizChecks.js';

// What Satlight's own content amounts to. Anything added on top may be plainer.
const SHIPPED = { courses: 16, lessons: 96, topics: 238 };

const FEWEST_EXERCISES = 2;
const FEWEST_QUESTIONS = 10;
const MOST_WORDS_UNBROKEN = 160;
const LONGEST_WHY = 140;
const HIGHEST_GUESS_SCORE = 40;
// Whatever has an address's prefix, alphabet and length. A practice one holds a letter that none can.
const FUNDABLE = /\b(bc1[02-9ac-hj-np-z]{39,59}|[13][1-9A-HJ-NP-Za-km-z]{25,34})\b/g;

/** A lesson of text and five questions is whole as it is. One with more is held to all the counts. */
export const isHandsOn = ({ exercises, bank }) => exercises.length + bank.length > 0;

function whyFault({ id, answer, whys }) {
  const wrong = whys.filter((_, index) => index !== answer);
  if (wrong.includes(null) || repeatsIn(wrong).length > 0) {
    return `the question ${id} needs its own explanation for each wrong option`;
  }
  if (wrong.some(({ length }) => length > LONGEST_WHY)) {
    return `the question ${id} explains a wrong option in over ${LONGEST_WHY} characters`;
  }
}

function stretchFault({ text = '' }) {
  const words = countWords(text);
  return (
    words > MOST_WORDS_UNBROKEN &&
    `${words} words pass with nothing to do or look at, from “${text.match(/.{0,40}/)}”; the most is ${MOST_WORDS_UNBROKEN}`
  );
}

export function handsOnFaults(lesson) {
  const questions = questionsOf(lesson);
  const exerciseIds = lesson.figures.flatMap(({ exercise }) => exercise?.id ?? []);

  return [
    new Set(lesson.exercises).size < FEWEST_EXERCISES &&
      `it needs ${FEWEST_EXERCISES} exercises, of different kinds`,
    ...repeatsIn(exerciseIds).map((id) => `the exercise id ${id} is repeated`),
    ...blocksOf(lesson).map(stretchFault),
    questions.length < FEWEST_QUESTIONS && `the quiz needs ${FEWEST_QUESTIONS} questions`,
    ...questions.map(whyFault),
    ...LENGTH_GUESSES.filter((guess) => guessScore(questions, guess) > HIGHEST_GUESS_SCORE).map(
      (guess) => `the quiz can be guessed: ${guessFault(questions, guess)}`,
    ),
    ...(JSON.stringify(lesson).match(FUNDABLE) ?? []).map(
      (address) => `${address} could be a real address; shorten it with …`,
    ),
  ];
}

/** Where the courses as a whole fall short of what ships. Each lesson comes with its `courseId`. */
export function shippedFaults(lessons, topicIds) {
  const handsOn = lessons.filter(isHandsOn);
  const courseCount = new Set(handsOn.map(({ courseId }) => courseId)).size;
  const untaught = topicIds.filter((id) => !lessons.some(({ topics }) => topics.includes(id)));
  const kinds = lessons.flatMap(({ figures }) =>
    figures.map(({ exercise, sandbox }) => (exercise ?? sandbox)?.kind),
  );

  return [
    (handsOn.length < SHIPPED.lessons || courseCount < SHIPPED.courses) &&
      `${handsOn.length} lessons in ${courseCount} courses have exercises and a bank; the least is ${SHIPPED.lessons} in ${SHIPPED.courses}`,
    topicIds.length - untaught.length < Math.min(SHIPPED.topics, topicIds.length) &&
      `no lesson teaches ${untaught.join(', ')}`,
    ...[...EXERCISE_KINDS, ...SANDBOX_KINDS].map(
      (kind) => !kinds.includes(kind) && `no lesson uses ${kind}`,
    ),
  ].filter(Boolean);
}
