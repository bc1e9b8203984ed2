import { createRandom, pickItem } from '../../src/content/random';
import { chooseLane, chooseLanePress, chooseTurnPress } from './lanePlan';
import { createPerceiver } from './perception';
import { chooseKerbStop, planRoute } from './routePlan';
import { choosePedal, getTargetSpeed } from './speedPlan';
import { createStopPlanner } from './stopPlan';
import type { Controls, Driver, DriverView } from './types';

const PARKING_RANGE_M = 10;
// A sign that is this close can leave the view before the next decision.
const PASSING_RANGE_M = 5;
const RANDOM_PEDALS: Controls['pedal'][] = [
  'accelerator',
  'accelerator',
  'accelerator',
  'accelerator',
  null,
  'decelerator',
  'brake',
];
const RANDOM_PRESSES: Controls['press'][] = ['left', 'left', 'right', 'right', 'park'];
const RANDOM_PROBABILITY = { pedalChange: 0.06, press: 0.12, answer: 0.1 };

/** Returns a function that picks the option that the driver passed last. */
function createQuizSolver(): (view: DriverView) => string | null {
  const passedAtM = new Map<string, number>();
  return ({ car, world, quizOptionSignIds }) => {
    for (const { atM, faces } of world.signs) {
      if (atM < car.frontM + PASSING_RANGE_M) for (const { signId } of faces) passedAtM.set(signId, atM);
    }
    const getPassedAt = (signId: string) => passedAtM.get(signId) ?? -Infinity;
    return quizOptionSignIds?.reduce((best, id) => (getPassedAt(id) > getPassedAt(best) ? id : best)) ?? null;
  };
}

/** Drives at the limit, obeys everything that it sees, follows directions, and reacts 1 s late. */
export function createLawfulDriver(): Driver {
  const perceive = createPerceiver();
  const planStop = createStopPlanner();
  const solveQuiz = createQuizSolver();
  return (view) => {
    const { car } = view;
    const answerSignId = solveQuiz(view);
    const perception = perceive(view);
    if (!perception) return { pedal: null, press: null, answerSignId };
    const route = planRoute(perception);
    const lane = chooseLane(perception, route);
    const shouldPark = car.canPark && chooseKerbStop(perception) - car.frontM < PARKING_RANGE_M;
    return {
      pedal: choosePedal(car.speedKmh, getTargetSpeed(perception, lane, planStop(perception, route))),
      press: shouldPark ? 'park' : (chooseTurnPress(car, route) ?? chooseLanePress(perception, lane)),
      answerSignId,
    };
  };
}

/** Follows lights, traffic, markings and directions as the lawful driver does, but reads no sign. */
export function createSignIgnoringDriver(): Driver {
  const driver = createLawfulDriver();
  return (view) => driver({ ...view, world: { ...view.world, signs: [] } });
}

/** Holds `speedKmh` and never steers. It answers every question correctly. */
export function createConstantSpeedDriver(speedKmh: number): Driver {
  const solveQuiz = createQuizSolver();
  return (view) => ({
    pedal: choosePedal(view.car.speedKmh, speedKmh),
    press: null,
    answerSignId: solveQuiz(view),
  });
}

/** Presses buttons at random. It holds a pedal for 1.7 s on average. */
export function createRandomDriver(seed: number): Driver {
  const random = createRandom(seed);
  let pedal: Controls['pedal'] = 'accelerator';
  return ({ quizOptionSignIds }) => {
    if (random() < RANDOM_PROBABILITY.pedalChange) pedal = pickItem(random, RANDOM_PEDALS);
    const isAnswering = quizOptionSignIds && random() < RANDOM_PROBABILITY.answer;
    return {
      pedal,
      press: random() < RANDOM_PROBABILITY.press ? pickItem(random, RANDOM_PRESSES) : null,
      answerSignId: isAnswering ? pickItem(random, quizOptionSignIds) : null,
    };
  };
}
