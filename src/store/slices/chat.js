import { LEVELS } from '@satlight/core/levels';
import {
  cardSchema,
  figureSchema,
  MAX_THREAD_MESSAGES,
  readingSchema,
  sourceSchema,
} from '@satlight/core/schemas/assistant';
import { z } from 'zod';

import { isDelivered, questionOf, trimThread } from '@/domain/assistant/thread';

import { createSavedSlice } from '../savedSlice';

const messageSchema = z.object({
  id: z.string(),
  text: z.string(),
  level: z.enum(LEVELS),
  dataAsOf: z.string().nullable(),
  createdAt: z.string(),
});

const questionSchema = messageSchema.extend({
  role: z.literal('user'),
  about: z.looseObject({}).optional(),
  // How often the server has counted it, which tells whether a repeat is still free.
  sends: z.number().default(0),
});

const answerSchema = messageSchema.extend({
  role: z.literal('assistant'),
  questionId: z.string(),
  // An answer that was saved on its way was cut off when the app closed.
  status: z
    .enum(['streaming', 'done', 'stopped', 'failed'])
    .transform((status) => (status === 'streaming' ? 'failed' : status)),
  engine: z.string().optional(),
  sources: z.array(sourceSchema).optional(),
  figures: z.array(figureSchema).optional(),
  followUps: z.array(z.string()).optional(),
  portfolioCard: z.boolean().optional(),
  cards: z.array(cardSchema.extend({ corrected: z.boolean().optional() })).optional(),
  reading: readingSchema.optional(),
  understood: z.string().optional(),
  alternatives: z.array(z.string()).optional(),
  choices: z.array(z.string()).optional(),
  simpler: z.boolean().optional(),
  problem: z.string().optional(),
  reported: z.boolean().optional(),
});

const indexOf = (state, id) => state.messages.findIndex((message) => message.id === id);

export const chatSlice = createSavedSlice({
  name: 'chat',
  holds: 'chats',
  schema: z.object({
    messages: z
      .array(z.discriminatedUnion('role', [questionSchema, answerSchema]))
      .transform(trimThread)
      .default([]),
    usage: z
      .object({ date: z.string(), chatCount: z.number(), remaining: z.number().optional() })
      .nullable()
      .default(null),
    reportCount: z.number().default(0),
    // The questions whose answers never arrived, which the next request asks the server to give back.
    lost: z.array(z.string()).default([]),
  }),
  initialState: { messages: [], usage: null, reportCount: 0, lost: [] },
  reducers: {
    questionAsked(state, { payload: question }) {
      state.messages.push(question);
    },
    questionWithdrawn(state, { payload: id }) {
      state.messages = state.messages.filter(
        (message) => (message.questionId ?? message.id) !== id,
      );
    },
    /** A retry has the id of the answer that it replaces. */
    answerBegan(state, { payload: answer }) {
      const index = indexOf(state, answer.id);
      if (index < 0) state.messages.push(answer);
      else state.messages[index] = answer;
      // Lost until it ends, as the app may close before then.
      state.lost = [...new Set([...state.lost, answer.questionId])].slice(-MAX_THREAD_MESSAGES);
    },
    answerEnded(state, { payload: { answer, settled } }) {
      const index = indexOf(state, answer.id);
      if (index < 0) return;
      state.messages[index] = answer;
      if (isDelivered(answer)) questionOf(state.messages, answer).sends += 1;
      state.lost = state.lost.filter((id) =>
        id === answer.questionId ? !isDelivered(answer) : !settled.includes(id),
      );
      state.messages = trimThread(state.messages);
    },
    /** A follow-up then starts from the corrected figures too. */
    cardCorrected(state, { payload: { answerId, index, args } }) {
      const { cards, reading } = state.messages[indexOf(state, answerId)];
      Object.assign(cards[index], { args, corrected: true });
      if (reading?.skill === cards[index].skill) reading.args = args;
    },
    answerReported(state, { payload: id }) {
      const answer = state.messages[indexOf(state, id)];
      if (answer) answer.reported = true;
      state.reportCount += 1;
    },
    usageChanged(state, { payload: usage }) {
      state.usage = usage;
    },
    threadReplaced(state, { payload: messages }) {
      state.messages = messages;
    },
  },
  selectors: {
    selectMessages: (state) => state.messages,
    selectLost: (state) => state.lost,
    selectUsage: (state) => state.usage,
    selectReportCount: (state) => state.reportCount,
  },
});

export const {
  questionAsked,
  questionWithdrawn,
  answerBegan,
  answerEnded,
  cardCorrected,
  answerReported,
  usageChanged,
  threadReplaced,
} = chatSlice.actions;
export const { selectMessages, selectLost, selectUsage, selectReportCount } = chatSlice.selectors;
