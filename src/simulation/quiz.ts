import { createQuizOptions } from '../learning/quizOptions';
import { STEPS_PER_SEC, toStepCount } from './timing';
import type { Quiz, Simulation } from './types';
import { getFront } from './vehicle';

export const QUIZ_DURATION_SEC = 8;
const QUIZ_TIME_SCALE = 0.3;

const CORRECT_FEEDBACK_SEC = 0.8;
const WRONG_FEEDBACK_SEC = 4;
const SITUATION_END_MARGIN_M = 2;

export function getQuizRemainingSec(quiz: Quiz): number {
  return quiz.remainingStepCount / STEPS_PER_SEC;
}

/** Returns game seconds per real second. The road waits for a question that outlasts its clear stretch. */
export function getTimeScale({ quiz, car, situation }: Simulation): number {
  if (!quiz) return 1;
  return getFront(car) < situation.endM - SITUATION_END_MARGIN_M ? QUIZ_TIME_SCALE : 0;
}

/** Only the first answer to a question counts. `chosenSignId` is null for a timeout. */
export function answerQuiz(simulation: Simulation, chosenSignId: string | null): void {
  const { quiz } = simulation;
  if (!quiz || quiz.answer || simulation.outcome) return;
  const answer = { signId: quiz.signId, chosenSignId, isCorrect: chosenSignId === quiz.signId };
  quiz.answer = answer;
  quiz.remainingStepCount = toStepCount(answer.isCorrect ? CORRECT_FEEDBACK_SEC : WRONG_FEEDBACK_SEC);
  simulation.answers.push(answer);
  simulation.events.push({ type: 'quizAnswered', answer });
}

/** Includes the signs on the arms that the car did not take, which were in view from the junction. */
function getSeenSignIds({ recentSignIds, situation }: Simulation): string[] {
  const faces = situation.sections.flatMap(({ signs }) => signs).flatMap((mount) => mount.faces);
  return [...recentSignIds, ...faces.map(({ signId }) => signId)];
}

function openNextQuiz(simulation: Simulation): void {
  const { car, situation, quizHistory: history, random } = simulation;
  const signId = getFront(car) >= situation.questionM && simulation.pendingQuizSignIds.shift();
  if (!signId) return;
  const excludedSignIds = getSeenSignIds(simulation);
  const optionSignIds = createQuizOptions({ signId, history, excludedSignIds, random });
  simulation.quiz = {
    signId,
    optionSignIds,
    remainingStepCount: toStepCount(QUIZ_DURATION_SEC),
    answer: null,
  };
  simulation.events.push({ type: 'quizOpened', quiz: simulation.quiz });
}

function closeQuiz(simulation: Simulation): void {
  simulation.quiz = null;
  simulation.events.push({ type: 'quizClosed' });
}

export function updateQuiz(simulation: Simulation): void {
  const { quiz } = simulation;
  if (quiz) {
    quiz.remainingStepCount--;
    if (quiz.remainingStepCount > 0) return;
    if (quiz.answer) closeQuiz(simulation);
    else answerQuiz(simulation, null);
  }
  if (!simulation.quiz) openNextQuiz(simulation);
}
