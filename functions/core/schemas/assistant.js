import { z } from 'zod';

import { INTERVALS, RANGES } from '../candles.js';
import { LEVELS } from '../levels.js';

export const MAX_QUESTION_CHARACTERS = 2000;
export const MAX_ANSWER_CHARACTERS = 6000;
export const MAX_THREAD_MESSAGES = 20;

/** How often a charged question may come again free: a retry, Simpler or Go deeper. */
export const FREE_REPEATS = 3;

/** What `screen:<name>` links and figure cards may open. */
export const SCREENS = [
  'markets',
  'compare',
  'sentiment',
  'onchain',
  'cycles',
  'fees',
  'etf',
  'news',
  'holdings',
  'portfolio',
  'plan',
  'learn',
];

export const TOPIC_CATEGORIES = {
  protocol: 'How Bitcoin works',
  mining: 'Mining',
  wallets: 'Wallets',
  privacy: 'Privacy',
  lightning: 'Lightning',
  scams: 'Scams',
  buying: 'Buying and selling',
  markets: 'Markets',
  indicators: 'Charts and indicators',
  onchain: 'On-chain metrics',
  etfs: 'ETFs',
  history: 'History and people',
  policy: 'Policy and tax',
  slang: 'Slang',
  objections: 'Common objections',
  satlight: 'Satlight',
};

const levelSchema = z.enum(LEVELS);
const shortId = z.string().min(1).max(200);

const questionSchema = z.object({
  id: shortId,
  role: z.literal('user'),
  text: z
    .string()
    .trim()
    .min(1, 'Type a question first.')
    .max(MAX_QUESTION_CHARACTERS, 'A question can be at most 2,000 characters.'),
});

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Use a three-letter currency code.');

/** A skill's name and arguments. The phone draws it, and fills in whatever is private. */
export const cardSchema = z.object({
  skill: shortId,
  args: z.looseObject({}),
  currency: currencySchema.optional(),
});

/** How the server read a question. The phone sends it back, so that a follow-up has its thread. */
export const readingSchema = cardSchema.extend({
  level: levelSchema.optional(),
  topicId: shortId.optional(),
  subject: shortId.optional(),
  date: z.iso.date().optional(),
  others: z.array(cardSchema).max(3).optional(),
});

const answerSchema = z.object({
  id: shortId,
  role: z.literal('assistant'),
  text: z.string().max(MAX_ANSWER_CHARACTERS),
  reading: readingSchema.optional().catch(undefined),
});

/** What the screen that opened the assistant was showing: ids only, never free text. */
const aboutSchema = z.object({
  kind: z.enum([
    'topic',
    'lesson',
    'course',
    'chart',
    'compare',
    'event',
    'story',
    'holder',
    'cycle',
    'fees',
  ]),
  id: shortId.regex(/^\S+$/, 'An id has no spaces.').optional(),
  interval: z.enum(INTERVALS).optional(),
  range: z.enum(RANGES).optional(),
});

export const assistantRequestSchema = z.object({
  level: levelSchema,
  messages: z
    .array(z.discriminatedUnion('role', [questionSchema, answerSchema]))
    .max(MAX_THREAD_MESSAGES, `A thread can hold at most ${MAX_THREAD_MESSAGES} messages.`)
    .refine((messages) => messages.at(-1)?.role === 'user', 'A thread must end with a question.'),
  context: z
    .object({
      currency: currencySchema.default('USD'),
      locale: z
        .string()
        .regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2}|-\d{3})?$/)
        .catch('en-US'),
      timeZone: z.string().max(64).default('UTC'),
      about: aboutSchema.optional(),
    })
    .prefault({}),
  /** Asks for plainer words than the Beginner level's. */
  simpler: z.boolean().default(false),
  /** The ids of earlier questions whose answers never reached the user. */
  lost: z.array(shortId).max(MAX_THREAD_MESSAGES).default([]),
});

const lessonLinkSchema = z.object({
  courseId: z.string(),
  lessonId: z.string(),
  title: z.string(),
});

/** An answer's text links to a cited story as `story:<id>`; its address is here. */
export const sourceSchema = z.discriminatedUnion('kind', [
  lessonLinkSchema.extend({ kind: z.literal('lesson') }),
  z.object({
    kind: z.literal('story'),
    id: z.string(),
    title: z.string(),
    source: z.string(),
    url: z.url(),
  }),
]);

/** A figure card. `value` is ready to print; `series` is its sparkline, and may be empty. */
export const figureSchema = z.object({
  kind: z.string(),
  label: z.string(),
  value: z.string(),
  series: z.array(z.number()),
  // Release 1.0's app fails an answer whose card names a screen that it lacks, such as `fees`.
  screen: z.enum(SCREENS),
  chart: z.object({ interval: z.enum(INTERVALS), range: z.enum(RANGES) }).optional(),
});

/** One line of the reply to `POST assistant`. */
export const streamLineSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('start'),
    dataAsOf: z.iso.datetime().nullable(),
    engine: z.enum(['builtin', 'model']),
    /** Set once the day's refunds for lost answers are used up, when the message counts from here. */
    remaining: z.int().nonnegative().optional(),
  }),
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({ type: z.literal('ping') }),
  z.object({
    type: z.literal('done'),
    remaining: z.int().nonnegative(),
    resetAt: z.iso.datetime(),
    sources: z.array(sourceSchema),
    figures: z.array(figureSchema),
    followUps: z.array(z.string()),
    // The portfolio never leaves the phone, so the phone draws this card from its own ledger.
    portfolioCard: z.boolean(),
    cards: z.array(cardSchema).default([]),
    reading: readingSchema.optional(),
    /** The question that was answered, and the next likeliest: as `choices` if it was in doubt. */
    understood: z.string().optional(),
    alternatives: z.array(z.string()).optional(),
    choices: z.array(z.string()).optional(),
    /** Set when the built-in engine stood in for a model that failed. */
    engine: z.literal('builtin').optional(),
  }),
  z.object({
    type: z.literal('error'),
    code: z.string(),
    message: z.string(),
    remaining: z.int().nonnegative().optional(),
  }),
]);

export const glossaryQuerySchema = z.object({ level: levelSchema.default('beginner') });

export const glossarySchema = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      category: z.enum(Object.keys(TOPIC_CATEGORIES)),
      definition: z.string(),
      aliases: z.array(z.string()),
      related: z.array(z.string()),
      scam: z.boolean(),
      lesson: lessonLinkSchema.nullable(),
      // A well-formed way to ask the assistant about this topic.
      question: z.string(),
      // The topic's Markdown at the level that was asked for.
      passage: z.string(),
    }),
  ),
  at: z.iso.datetime(),
});
