import { original } from '@reduxjs/toolkit';

import {
  answerQuiz,
  answerReview,
  finishExercise,
  finishTask,
  finishTest,
  leaveQuestion,
  NO_PROGRESS,
  openQuiz,
  readTo,
  resetCourse,
  study,
} from '@/domain/learn/progress';
import { progressSchema } from '@/domain/learn/progressSchema';

import { createSavedSlice } from '../savedSlice';

// The steps return new objects, and copying through Immer's draft would wrap every record.
const reducerFor = (step) => (state, action) => step(original(state), action.payload);

export const progressSlice = createSavedSlice({
  name: 'progress',
  holds: 'course progress',
  schema: progressSchema,
  initialState: NO_PROGRESS,
  reducers: {
    studied: reducerFor(study),
    lessonRead: reducerFor(readTo),
    exerciseFinished: reducerFor(finishExercise),
    taskFinished: reducerFor(finishTask),
    quizOpened: reducerFor(openQuiz),
    quizAnswered: reducerFor(answerQuiz),
    questionLeft: reducerFor(leaveQuestion),
    reviewAnswered: reducerFor(answerReview),
    testFinished: reducerFor(finishTest),
    courseReset: reducerFor(resetCourse),
    choiceMade: reducerFor((progress, choices) => ({ ...progress, ...choices })),
  },
});

export const {
  studied,
  lessonRead,
  exerciseFinished,
  taskFinished,
  quizOpened,
  quizAnswered,
  questionLeft,
  reviewAnswered,
  testFinished,
  courseReset,
  choiceMade,
} = progressSlice.actions;

export const selectProgress = (state) => state.progress;
