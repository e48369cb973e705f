import { daysBetween } from '@satlight/core/time';
import { greatest, sum } from 'd3-array';

import { cardsOf } from './review.js';

export const MASTERY_STATES = ['new', 'learning', 'solid', 'fading'];

// No question gets this stability without a right answer on a later day than its first.
const SOLID_FROM_DAYS = 7;
const SOLID_SHARE = 0.8;
const FADING_SHARE = 0.5;

const shareOf = (items, test) => items.filter(test).length / items.length;

const isHeld = ({ missed, stability }) => !missed && stability >= SOLID_FROM_DAYS;

const hasFaded = ({ missed, seen, due }, today) =>
  !missed && due < today && daysBetween(due, today) > daysBetween(seen, due);

/** How well a lesson is remembered, from the review cards in its `record`. */
export function lessonMastery(lesson, today) {
  const cards = cardsOf(lesson).map(({ card }) => card);
  const passed = Boolean(lesson.record?.completedAt);
  if (cards.length === 0) return passed ? 'learning' : 'new';
  if (shareOf(cards, (card) => hasFaded(card, today)) >= FADING_SHARE) return 'fading';
  return passed && shareOf(cards, isHeld) >= SOLID_SHARE ? 'solid' : 'learning';
}

function subjectMastery(lessons) {
  const is = (state) => (lesson) => lesson.mastery === state;
  const begun = lessons.filter(({ mastery }) => mastery !== 'new');
  if (begun.length === 0) return 'new';
  if (shareOf(begun, is('fading')) >= FADING_SHARE) return 'fading';
  return shareOf(lessons, is('solid')) >= SOLID_SHARE ? 'solid' : 'learning';
}

/** A course as a subject: its `mastery`, each lesson's, and how many questions are missed or faded. */
export function subjectOf(course, today) {
  const lessons = course.lessons.map((lesson) => ({
    ...lesson,
    mastery: lessonMastery(lesson, today),
  }));
  const weak = sum(lessons.flatMap(cardsOf), ({ card }) => card.missed || hasFaded(card, today));
  return { ...course, lessons, weak, mastery: subjectMastery(lessons) };
}

export const weakestOf = (subjects) =>
  greatest(
    subjects.filter(({ locked, weak }) => !locked && weak > 0),
    ({ weak }) => weak,
  );
