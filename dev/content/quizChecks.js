import { QUIZ_SIZE } from '@satlight/core/lessons';
import { mean } from 'd3-array';

import { PASS_MARK } from '../../src/domain/learn/quiz.js';

const CHANCE = 25;
const TOLERANCE = 10;
const STANDS_OUT_BY_CHARACTERS = 15;
const NAMES_A_POSITION = /\b[Oo]ption [A-D1-4]\b|\bof the above\b/;
const SWEEPING = /\b(always|never|only|all|every|any|guarantee[sd]?|must|cannot|impossible)\b/i;

const longWordsOf = (text) => text.toLowerCase().match(/[a-z]{5,}/g) ?? [];

// Ways to answer without reading that a shuffle does not stop. Each picks the option that it rates highest.
const GUESSES = {
  longest: (option) => option.length,
  shortest: (option) => -option.length,
  mildest: (option) => -SWEEPING.test(option),
  'most question-like': (option, question) =>
    longWordsOf(option).filter((word) => longWordsOf(question).includes(word)).length,
};
export const LENGTH_GUESSES = ['longest', 'shortest'];

export const repeatsIn = (items) => [
  ...new Set(items.filter((item, at) => items.indexOf(item) < at)),
];

/** The percentage that a way of guessing can expect. Between options that tie, it picks at random. */
export const guessScore = (questions, guess) =>
  mean(questions, ({ question, options, answer }) => {
    const ratings = options.map((option) => GUESSES[guess](option, question));
    const top = Math.max(...ratings);
    return ratings[answer] === top ? 100 / ratings.filter((rating) => rating === top).length : 0;
  });

export const guessFault = (questions, guess) =>
  `always choosing the ${guess} option scores ${Math.round(guessScore(questions, guess))}%`;

function questionFaults({ id, options, answer, explanation, whys }) {
  const wrongLengths = options.filter((_, index) => index !== answer).map(({ length }) => length);
  return [
    repeatsIn(options).length > 0 && 'has the same option twice',
    options[answer].length > Math.max(...wrongLengths) + STANDS_OUT_BY_CHARACTERS &&
      'can be guessed: its right option is far longer than the others',
    [...options, explanation, ...whys].some((text) => NAMES_A_POSITION.test(text)) &&
      'refers to an option’s position, but options are shuffled',
  ]
    .filter(Boolean)
    .map((fault) => `the question ${id} ${fault}`);
}

export const quizFaults = (quiz) => [
  ...(quiz.length >= QUIZ_SIZE ? [] : [`the quiz needs ${QUIZ_SIZE} questions`]),
  ...repeatsIn(quiz.map(({ id }) => id)).map((id) => `the question id ${id} is repeated`),
  ...quiz.flatMap(questionFaults),
  ...LENGTH_GUESSES.filter((guess) => guessScore(quiz, guess) >= PASS_MARK).map(
    (guess) => `the quiz can be guessed: ${guessFault(quiz, guess)}`,
  ),
];

/** Habits that show only over many questions. */
export const guessingFaults = (questions) =>
  Object.keys(GUESSES)
    .filter((guess) => Math.abs(guessScore(questions, guess) - CHANCE) > TOLERANCE)
    .map((guess) => `over all quizzes, ${guessFault(questions, guess)}; chance is ${CHANCE}%`);
