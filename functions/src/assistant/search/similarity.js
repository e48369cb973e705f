import { weightOf } from './topicIndex.js';

const totalWeight = (terms) => terms.reduce((sum, term) => sum + weightOf(term), 0);

/** The share of the terms, by weight, that a set holds: from 0 to 1. */
export const coverage = (terms, set) =>
  terms.length ? totalWeight(terms.filter((term) => set.has(term))) / totalWeight(terms) : 0;

const similarity = (a, b) => Math.sqrt(coverage(a, new Set(b)) * coverage(b, new Set(a)));

/** How alike the terms are to the nearest of some phrasings: 1 when they are the same. */
export const closeness = (terms, phrasings) =>
  Math.max(0, ...phrasings.map((phrasing) => similarity(terms, phrasing)));
