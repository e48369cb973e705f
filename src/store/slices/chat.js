import { LEVELS } from '@satlight/core/levels';
import { figureSchema, sourceSchema } from '@satlight/core/schemas/assistant';
import { z } from 'zod';

import { questionOf, trimThread } from '@/domain/assistant/thread';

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
  problem: z.string().optional(),
  reported: z.boolean().optional(),
});

const indexOf = (state, id) => state.messages.findIndex((message) => message.id === id);

export const chatSlice = createSavedSlice({
  name: 'chat',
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
  }),
  initialState: { messages: [], usage: null, reportCount: 0 },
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
      // Counted now, as the app may close before the answer ends.
      questionOf(state.messages, answer).sends += 1;
    },
    answerEnded(state, { payload: { answer, counted } }) {
      const index = indexOf(state, answer.id);
      if (index < 0) return;
      state.messages[index] = answer;
      if (!counted) questionOf(state.messages, answer).sends -= 1;
      state.messages = trimThread(state.messages);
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
    selectUsage: (state) => state.usage,
    selectReportCount: (state) => state.reportCount,
  },
});

export const {
  questionAsked,
  questionWithdrawn,
  answerBegan,
  answerEnded,
  answerReported,
  usageChanged,
  threadReplaced,
} = chatSlice.actions;
export const { selectMessages, selectUsage, selectReportCount } = chatSlice.selectors;
