import {
  planDiscardTimer,
  planPauseTimer,
  planResumeTimer,
  planSaveReviewedTimer,
  planStartTimer,
  planStopTimer,
} from '../../domain/timer/timerActions';
import { createWriteThunk } from '../writePath';

export const startTimer = createWriteThunk(planStartTimer);
export const pauseTimer = createWriteThunk(planPauseTimer);
export const resumeTimer = createWriteThunk(planResumeTimer);
export const stopTimer = createWriteThunk(planStopTimer);
export const saveReviewedTimer = createWriteThunk(planSaveReviewedTimer);
export const discardTimer = createWriteThunk(planDiscardTimer);
