import { lessonsTeaching, questionsOf } from '@satlight/core/lessons';
import { utcDate } from '@satlight/core/time';
import { ascending, groups } from 'd3-array';
import { createEmptyCard, fsrs, Rating, State } from 'ts-fsrs';

import { dayOf } from './activity.js';
import { idsInBank } from './quiz.js';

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
export function cardsOf(lesson) {
  if (!lesson.record) return [];
  const { cards } = lesson.record;
  return idsInBank(lesson)
    .filter((questionId) => Object.hasOwn(cards, questionId))
    .map((questionId) => ({ lesson, questionId, card: cards[questionId] }));
}

const byWeakness = ({ card: a }, { card: b }) => b.missed - a.missed || ascending(a.due, b.due);

/** What is waiting for review: missed questions first, then the longest overdue. */
export const dueQuestions = (lessons, today) =>
  lessons
    .flatMap(cardsOf)
    .filter(({ card }) => card.missed || card.due <= today)
    .sort(byWeakness);

/** Practice on request: what is due, then what was never asked, then what falls due soonest. */
export function practiceQuestions(lessons, today) {
  const carded = lessons.flatMap(cardsOf).sort(byWeakness);
  const dueCount = dueQuestions(lessons, today).length;
  const unasked = lessons.flatMap((lesson) =>
    idsInBank(lesson)
      .filter((questionId) => !Object.hasOwn(lesson.record?.cards ?? {}, questionId))
      .map((questionId, turn) => ({ lesson, questionId, turn })),
  );
  return [
    ...carded.slice(0, dueCount),
    ...unasked.sort((a, b) => a.turn - b.turn),
    ...carded.slice(dueCount),
  ];
}

/**
 * The open lessons that teach a topic, or a term that contains its name: "wallet" brings in hardware
 * wallets too. It is empty if only locked ones do, and undefined if none does.
 */
export function lessonsOnTopic({ lessons, openLessons }, topicId) {
  if (lessonsTeaching(lessons, topicId).length === 0) return undefined;
  const isKin = (id) => `-${id}-`.includes(`-${topicId}-`);
  const kin = openLessons.filter(({ topics }) => topics.some(isKin));
  return [...new Set([...lessonsTeaching(openLessons, topicId), ...kin])];
}

/** A course's open lessons, or undefined if there is no such course. */
export const lessonsOfCourse = ({ courses, openLessons }, courseId) =>
  courses.some(({ id }) => id === courseId)
    ? openLessons.filter((lesson) => lesson.courseId === courseId)
    : undefined;

/**
 * The words for those questions, from the `wholeLessons` that have loaded. A missed one comes back
 * as it was. One that was right gives way to another from its lesson, on the same topic if there is
 * one, so that the idea is tested and not the wording.
 */
export function wordQuestions(wanted, wholeLessons) {
  const taken = new Set(wanted.map(({ lesson, questionId }) => `${lesson.id}/${questionId}`));

  return wanted.flatMap(({ lesson, questionId, card }) => {
    const whole = wholeLessons.find(({ id }) => id === lesson.id);
    const questions = whole?.quiz ? questionsOf(whole) : [];
    const own = questions.find(({ id }) => id === questionId);
    if (!own) return [];

    const isSpare = ({ id }) =>
      !Object.hasOwn(lesson.record.cards, id) && !taken.has(`${lesson.id}/${id}`);
    const spare = card && !card.missed ? questions.filter(isSpare) : [];
    const question = spare.find(({ topic }) => topic === own.topic) ?? spare[0] ?? own;
    taken.add(`${lesson.id}/${question.id}`);
    return { ...question, lesson, inPlaceOf: questionId, lastChoice: card?.choice };
  });
}

/** The lessons behind the missed ones of those questions, the one with the most first. */
export const lessonsToRevisit = (due) =>
  groups(
    due.filter(({ card }) => card.missed),
    ({ lesson }) => lesson,
  )
    .map(([lesson, questions]) => ({ lesson, missed: questions.length }))
    .sort((a, b) => b.missed - a.missed);
