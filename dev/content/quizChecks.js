import { mean } from 'd3-array';

import { PASS_MARK } from '../../src/domain/learn/quiz.js';

const CHANCE = 25;
const TOLERANCE = 10;
const QUESTIONS_PER_QUIZ = 5;
const STANDS_OUT_BY_CHARACTERS = 15;
const NAMES_A_POSITION = /\b[Oo]ption [A-D1-4]\b|\bof the above\b/;

// Ways to answer without reading that a shuffle does not stop. Each picks the option that it rates highest.
const GUESSES = {
  longest: (option) => option.length,
  shortest: (option) => -option.length,
};

export const repeatsIn = (items) => [
  ...new Set(items.filter((item, at) => items.indexOf(item) < at)),
];

/** The percentage that a way of guessing can expect. Between options that tie, it picks at random. */
export const guessScore = (questions, guess) =>
  mean(questions, ({ options, answer }) => {
    const ratings = options.map(GUESSES[guess]);
    const top = Math.max(...ratings);
    return ratings[answer] === top ? 100 / ratings.filter((rating) => rating === top).length : 0;
  });

const guessFault = (questions, guess) =>
  `always choosing the ${guess} option scores ${Math.round(guessScore(questions, guess))}%`;

function questionFaults({ id, options, answer, explanation }) {
  const wrongLengths = options.filter((_, index) => index !== answer).map(({ length }) => length);
  return [
    repeatsIn(options).length > 0 && 'has the same option twice',
    options[answer].length > Math.max(...wrongLengths) + STANDS_OUT_BY_CHARACTERS &&
      'can be guessed: its right option is far longer than the others',
    [...options, explanation].some((text) => NAMES_A_POSITION.test(text)) &&
      'refers to an option’s position, but options are shuffled',
  ]
    .filter(Boolean)
    .map((fault) => `the question ${id} ${fault}`);
}

export const quizFaults = (quiz) => [
  ...(quiz.length === QUESTIONS_PER_QUIZ ? [] : [`the quiz needs ${QUESTIONS_PER_QUIZ} questions`]),
  ...repeatsIn(quiz.map(({ id }) => id)).map((id) => `the question id ${id} is repeated`),
  ...quiz.flatMap(questionFaults),
  ...Object.keys(GUESSES)
    .filter((guess) => guessScore(quiz, guess) >= PASS_MARK)
    .map((guess) => `the quiz can be guessed: ${guessFault(quiz, guess)}`),
];

/** Habits that show only over all the courses' questions. */
export const guessingFaults = (questions) =>
  Object.keys(GUESSES)
    .filter((guess) => Math.abs(guessScore(questions, guess) - CHANCE) > TOLERANCE)
    .map((guess) => `over all quizzes, ${guessFault(questions, guess)}; chance is ${CHANCE}%`);
