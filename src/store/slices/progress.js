import { original } from '@reduxjs/toolkit';

import {
  answerQuiz,
  answerReview,
  leaveQuestion,
  NO_PROGRESS,
  openQuiz,
  readTo,
  resetLessons,
} from '@/domain/learn/progress';
import { progressSchema } from '@/domain/learn/progressSchema';

import { createSavedSlice } from '../savedSlice';

// The steps return new objects, and copying through Immer's draft would wrap every record.
const reducerFor = (step) => (state, action) => step(original(state), action.payload);

export const progressSlice = createSavedSlice({
  name: 'progress',
  schema: progressSchema,
  initialState: NO_PROGRESS,
  reducers: {
    lessonRead: reducerFor(readTo),
    quizOpened: reducerFor(openQuiz),
    quizAnswered: reducerFor(answerQuiz),
    questionLeft: reducerFor(leaveQuestion),
    reviewAnswered: reducerFor(answerReview),
    lessonsReset: reducerFor(resetLessons),
    levelOfferAnswered(state, { payload: level }) {
      state.levelOffered = level;
    },
  },
});

export const {
  lessonRead,
  quizOpened,
  quizAnswered,
  questionLeft,
  reviewAnswered,
  lessonsReset,
  levelOfferAnswered,
} = progressSlice.actions;

export const selectProgress = (state) => state.progress;
