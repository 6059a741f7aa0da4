export const QUIZ_RETAKE_DAY_COUNT = 182;
export const QUIZ_MIN_ANSWER = 1;
export const QUIZ_MAX_ANSWER = 5;
export const QUIZ_MAX_SCORE = 100;
