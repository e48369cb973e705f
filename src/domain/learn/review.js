import { utcDate } from '@satlight/core/time';
import { ascending, groups } from 'd3-array';
import { createEmptyCard, fsrs, Rating, State } from 'ts-fsrs';

import { dayOf } from './activity.js';

export const SITTING_SIZE = 10;

// Short-term steps would bring a question back within minutes. A review here is a daily habit.
const scheduler = fsrs({ enable_short_term: false, maximum_interval: 365 });

function ratingOf(card, right) {
  if (!right) return Rating.Again;
  return card?.missed ? Rating.Hard : Rating.Good;
}

/** A question's review card after an answer. `card` is undefined the first time. */
export function reschedule(card, right, now) {
  const today = dayOf(now);
  const memory = card && {
    state: State.Review,
    stability: card.stability,
    difficulty: card.difficulty,
    // The scheduler refuses an answer from before the last one, which a clock set back gives it.
    last_review: card.seen < today ? card.seen : today,
  };
  const next = scheduler.next(
    { ...createEmptyCard(today), ...memory },
    today,
    ratingOf(card, right),
  );
  const { stability, difficulty, due } = next.card;
  return { stability, difficulty, seen: today, due: utcDate(due), missed: !right };
}

/** The review cards of the questions that a lesson has today. It comes with its `record`. */
function cardsOf(lesson) {
  const cards = lesson.record?.cards ?? {};
  return lesson.questionIds
    .filter((questionId) => Object.hasOwn(cards, questionId))
    .map((questionId) => ({ lesson, questionId, card: cards[questionId] }));
}

/** What is waiting for review: missed questions first, then the longest overdue. */
export const dueQuestions = (lessons, today) =>
  lessons
    .flatMap(cardsOf)
    .filter(({ card }) => card.missed || card.due <= today)
    .sort(({ card: a }, { card: b }) => b.missed - a.missed || ascending(a.due, b.due));

/** The lessons behind the missed ones of those questions, the one with the most first. */
export const lessonsToRevisit = (due) =>
  groups(
    due.filter(({ card }) => card.missed),
    ({ lesson }) => lesson,
  )
    .map(([lesson, questions]) => ({ lesson, missed: questions.length }))
    .sort((a, b) => b.missed - a.missed);
