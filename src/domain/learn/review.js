import { utcDate } from '@satlight/core/time';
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

/** The review cards of the questions that a lesson has today. */
export function cardsOf(progress, lesson) {
  const cards = progress.lessons[lesson.id]?.cards ?? {};
  return lesson.questionIds
    .filter((questionId) => Object.hasOwn(cards, questionId))
    .map((questionId) => ({ lesson, questionId, card: cards[questionId] }));
}

/** What is waiting for review: missed questions first, then the longest overdue. */
export const dueQuestions = (progress, lessons, today) =>
  lessons
    .flatMap((lesson) => cardsOf(progress, lesson))
    .filter(({ card }) => card.missed || card.due <= today)
    .sort(({ card: a }, { card: b }) => b.missed - a.missed || (a.due > b.due) - (a.due < b.due));

/** The lessons with questions whose latest answer was wrong, the most such first. */
export const lessonsToRevisit = (progress, lessons) =>
  lessons
    .map((lesson) => ({
      lesson,
      missed: cardsOf(progress, lesson).filter(({ card }) => card.missed).length,
    }))
    .filter(({ missed }) => missed > 0)
    .sort((a, b) => b.missed - a.missed);
