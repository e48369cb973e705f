import { figureMark, QUIZ_SIZE } from '@satlight/core/lessons';
import { lexer } from 'marked';
import path from 'node:path';
import { z } from 'zod';

import { countWords } from '../content/prose.js';
import { ContentError, readMarkdown } from '../content/files.js';
import { readFigure } from './readFigure.js';
import { idSchema, readQuiz } from './readQuiz.js';

const WORDS_PER_MINUTE = 180;
const MINUTES_PER_FIGURE = 0.3;
const MINUTES_PER_EXERCISE = 0.3;
const MINUTES_PER_QUESTION = 0.25;

const lessonFileSchema = z.strictObject({
  title: z.string().min(1).max(34),
  summary: z.string().min(1),
  topics: z.array(idSchema).min(1),
});

const readLessonFile = (file) => ({
  id: path.basename(file, '.md'),
  ...readMarkdown(file, lessonFileSchema),
});

/** A lesson's id and front matter, which are public and far quicker to read than the rest. */
export function readLessonHead(file) {
  const { body, ...head } = readLessonFile(file);
  return head;
}

export function readLesson(file) {
  const { body: markdown, ...head } = readLessonFile(file);
  const tokens = lexer(markdown);
  const last = tokens.pop();
  if (last?.lang !== 'quiz') throw new ContentError(file, 'it must end with its ```quiz block');
  const questions = readQuiz(file, last.text);
  const [quiz, bank] = [questions.slice(0, QUIZ_SIZE), questions.slice(QUIZ_SIZE)];

  const figures = [];
  const pieces = tokens.map((token) => {
    const figure = readFigure(file, token);
    return figure ? `${figureMark(figures.push(figure) - 1)}\n` : token.raw;
  });
  const body = pieces.join('').trim();
  const exercises = figures.flatMap(({ exercise }) => exercise?.kind ?? []);
  const minutes =
    countWords(body) / WORDS_PER_MINUTE +
    figures.length * MINUTES_PER_FIGURE +
    exercises.length * MINUTES_PER_EXERCISE +
    quiz.length * MINUTES_PER_QUESTION;

  return {
    ...head,
    minutes: Math.max(1, Math.round(minutes)),
    questionIds: quiz.map(({ id }) => id),
    bankIds: bank.map(({ id }) => id),
    body,
    figures,
    exercises,
    quiz,
    bank,
  };
}
