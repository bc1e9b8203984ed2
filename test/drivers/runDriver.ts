import { answerQuiz } from '../../src/simulation/quiz';
import { stepSimulation } from '../../src/simulation/simulation';
import { STEPS_PER_SEC, toStepCount } from '../../src/simulation/timing';
import type { Simulation } from '../../src/simulation/types';
import { type Controls, DECISIONS_PER_SEC, type Driver } from './types';
import { createView } from './view';

const DEFAULT_TIMEOUT_SEC = 1200;

interface RunOptions {
  /** Ends the drive before the run ends. */
  until?: (simulation: Simulation) => boolean;
  /** Real time after which the drive ends in any case. */
  timeoutSec?: number;
  /** Called after each step, while `simulation.events` holds that step's events. */
  onStep?: (simulation: Simulation) => void;
}

export function applyControls(simulation: Simulation, controls: Partial<Controls>): void {
  const { pedal, press, answerSignId } = controls;
  const { input } = simulation;
  input.isAccelerating = pedal === 'accelerator';
  input.isDecelerating = pedal === 'decelerator';
  input.isBraking = pedal === 'brake';
  if (press) input.presses.push(press);
  if (answerSignId) answerQuiz(simulation, answerSignId);
}

/** Call it before each step: it lets `driver` decide on the steps on which a decision is due. */
export function pollDriver(simulation: Simulation, driver: Driver): void {
  if (simulation.stepCount % (STEPS_PER_SEC / DECISIONS_PER_SEC) !== 0) return;
  applyControls(simulation, driver(createView(simulation)));
}

export function runDriver(simulation: Simulation, driver: Driver, options: RunOptions = {}): Simulation {
  const { until, onStep, timeoutSec = DEFAULT_TIMEOUT_SEC } = options;
  const endStepCount = simulation.stepCount + toStepCount(timeoutSec);
  while (!simulation.outcome && simulation.stepCount < endStepCount && !until?.(simulation)) {
    pollDriver(simulation, driver);
    stepSimulation(simulation);
    onStep?.(simulation);
    simulation.events = [];
  }
  return simulation;
}
