import { factorBetween } from '@satlight/core/quote';
import { HOUR_MS } from '@satlight/core/time';
import { stemmer } from 'stemmer';

const SAME_STORY_MS = 36 * HOUR_MS;
const LEAST_SHARED = 3;
const LEAST_LIKENESS = 0.42;
const FIGURE_WEIGHT = 2;
// Outlets round: one's $1.34 billion is another's $1.3B.
const SAME_FIGURE_FACTOR = 1.04;

const stemsOf = (words) => words.trim().split(/\s+/).map(stemmer);

const EMPTY_WORDS = new Set(
  stemsOf(`a an the and or but of in on at to for from by with as after amid against despite into over is are was be
    has have it its their this that than more new says say see hit will could may now just about how
    why what who worth another nearly reach post report us bitcoin btc crypto price`),
);

/** Headline words for one idea, which goes by the first of them. */
const IDEAS = new Map(
  [
    'rise climb jump surge soar rally gain top above up higher rebound reclaim increase raise hike',
    'fall fell drop slide slip sink plunge tumble dip below under down lower cut slash trim decline',
    'buy bought acquire acquisition purchase add scoop snap',
    'sell sold sale dump offload',
    'approve approval pass clear greenlight okay advance sign grant win secure',
    'reject deny veto fail kill refuse',
    'delay postpone stall defer',
    'inflow attract draw',
    'outflow shed bleed',
    'launch unveil debut introduce release roll open start offer',
    'hack hacker exploit breach theft steal stolen drain',
    'sue lawsuit charge accuse',
    'move transfer shift send',
    'halt pause suspend freeze',
    'resume restart reopen',
    'allow let permit',
    'plan propose consider weigh eye mull',
    'disclose reveal',
    'ban prohibit outlaw',
    'record ath high peak',
    'bill law legislation',
    'firm company',
    'etf fund',
    'adviser advisor',
  ].flatMap((words) => stemsOf(words).map((stem) => [stem, words.split(' ')[0]])),
);

/** Two headlines that each take another of a set's outcomes cannot tell the same story. */
const OUTCOMES = [
  ['rise', 'fall'],
  ['buy', 'sell'],
  ['approve', 'reject', 'delay'],
  ['inflow', 'outflow'],
  ['halt', 'resume'],
];

/** A name and its other spellings, which would pass for someone else's. */
const SPELLINGS = Object.entries({
  Brazil: 'Brazilian',
  Canada: 'Canadian',
  China: 'Chinese',
  Fed: 'Federal Reserve',
  France: 'French',
  Germany: 'German',
  India: 'Indian',
  Japan: 'Japanese',
  Korea: 'Korean',
  Russia: 'Russian',
  Swiss: 'Switzerland',
  UK: 'Britain|British|United Kingdom',
  Ukraine: 'Ukrainian',
  hashrate: 'hash rate',
}).map(([name, others]) => [new RegExp(`\\b(?:${others})\\b`, 'gi'), name]);

const FIGURE = /([$€£])?\b(\d[\d,]*(?:\.\d+)?)(?:\s?(k|m|b|t)(?:n|r?illion)?\b)?(%)?/gi;
const MAGNITUDES = { k: 1e3, m: 1e6, b: 1e9, t: 1e12 };

const figuresIn = (title) =>
  [...title.matchAll(FIGURE)].map(([, currency, digits, magnitude, percent]) => ({
    unit: currency ?? percent,
    value: Number(digits.replaceAll(',', '')) * (MAGNITUDES[magnitude?.toLowerCase()] ?? 1),
  }));

function wordsIn(title) {
  const text = SPELLINGS.reduce((words, [others, name]) => words.replace(others, name), title)
    .replace(FIGURE, ' ')
    .replace(/['’]s\b|\.|all-time/gi, '');
  return (text.match(/\p{L}{2,}/gu) ?? [])
    .map((word) => ({ stem: stemmer(word), capital: /^\p{Lu}/u.test(word) }))
    .filter(({ stem }) => !EMPTY_WORDS.has(stem));
}

/**
 * The words that can be names: those with a capital in mid-sentence, and first words that no outlet
 * writes in lower case. Where Every Word Has A Capital, the rest prove nothing.
 */
function namesAmong(headlines) {
  const common = new Set(headlines.flat().flatMap(({ stem, capital }) => (capital ? [] : stem)));
  const names = headlines.flatMap((words) =>
    (words.every(({ capital }) => capital) ? words.slice(0, 1) : words).filter(
      ({ stem, capital }, at) => capital && !IDEAS.has(stem) && (at > 0 || !common.has(stem)),
    ),
  );
  return new Set(names.map(({ stem }) => stem));
}

function readReports(stories) {
  const headlines = stories.map(({ title }) => wordsIn(title));
  const names = namesAmong(headlines);
  return stories.map((story, at) => {
    const ideas = [...new Set(headlines[at].map(({ stem }) => IDEAS.get(stem) ?? stem))];
    const figures = figuresIn(story.title);
    return {
      story,
      ideas,
      figures,
      names: headlines[at].flatMap(({ stem, capital }) => (capital && names.has(stem) ? stem : [])),
      size: ideas.length + FIGURE_WEIGHT * figures.length,
      time: Date.parse(story.publishedAt),
    };
  });
}

const sharedFigures = (a, b) =>
  a.figures.filter(({ unit, value }) =>
    b.figures.some(
      (other) => other.unit === unit && factorBetween(value, other.value) < SAME_FIGURE_FACTOR,
    ),
  ).length;

function likeness(a, b) {
  const sharedIdeas = a.ideas.filter((idea) => b.ideas.includes(idea)).length;
  const shared = sharedIdeas + FIGURE_WEIGHT * sharedFigures(a, b);
  return shared < LEAST_SHARED ? 0 : shared / Math.sqrt(a.size * b.size);
}

/** Whether two headlines differ on who, on which way it went, or on how much. */
function disagree(a, b) {
  const hasOwn = (one, other, words) =>
    words.some((word) => one.ideas.includes(word) && !other.ideas.includes(word));
  const comparable = a.figures.some(({ unit }) => b.figures.some((other) => other.unit === unit));
  return (
    (hasOwn(a, b, a.names) && hasOwn(b, a, b.names)) ||
    OUTCOMES.some((outcomes) => hasOwn(a, b, outcomes) && hasOwn(b, a, outcomes)) ||
    (comparable && sharedFigures(a, b) === 0)
  );
}

/**
 * Sorts stories into groups that tell of one event, each oldest first and with one story at most
 * from an outlet. In doubt they stay apart, since a wrong match would hide a story.
 */
export function groupByEvent(stories) {
  const groups = [];
  let open = [];
  for (const report of readReports(stories).sort((a, b) => a.time - b.time)) {
    open = open.filter(([first]) => report.time - first.time < SAME_STORY_MS);
    const bars = (other) => other.story.source === report.story.source || disagree(report, other);
    let best = { score: LEAST_LIKENESS };
    for (const group of open) {
      const score = Math.max(...group.map((other) => likeness(report, other)));
      if (score >= best.score && !group.some(bars)) best = { group, score };
    }
    if (best.group) {
      best.group.push(report);
    } else {
      groups.push([report]);
      open.push(groups.at(-1));
    }
  }
  return groups.map((group) => group.map(({ story }) => story));
}
