import { createRandom, pickNumber } from '../../src/content/random';
import { MAX_LICENCE_POINTS } from '../../src/content/types';
import { toMps } from '../../src/road/units';
import type { Simulation } from '../../src/simulation/types';
import { createLawfulDriver, createRandomDriver } from './drivers';
import { runDriver } from './runDriver';
import { createTrafficMonitor } from './trafficMonitor';
import type { Driver } from './types';

const MIN_MEAN_SPEED_KMH = 5;

function describePosition({ stepCount, situation }: Simulation): string {
  const { scenario, signId } = situation.spec.request;
  return `step ${stepCount}, ${scenario} ${signId}`;
}

/** Only a deadlock keeps the mean speed this low. */
function getTimeout({ road }: Simulation, endM: number): number {
  return Math.min(road.finishM ?? Infinity, endM) / toMps(MIN_MEAN_SPEED_KMH);
}

function findEndingFaults(simulation: Simulation, endM: number): string[] {
  const { outcome, car } = simulation;
  const hasArrived = outcome === 'finished' || car.distanceM >= endM;
  return hasArrived ? [] : [`did not finish: ${outcome} (${describePosition(simulation)})`];
}

/** Lets the lawful driver drive to the finish or to `endM`, and describes everything that went wrong. */
export function auditLawfulRun(simulation: Simulation, endM = Infinity): string[] {
  const { faults, onStep: monitorTraffic } = createTrafficMonitor(simulation);
  const reportFault = (description: string) =>
    faults.push(`${description} (${describePosition(simulation)})`);
  runDriver(simulation, createLawfulDriver(), {
    timeoutSec: getTimeout(simulation, endM),
    until: ({ car }) => car.distanceM >= endM,
    onStep: () => {
      monitorTraffic(simulation);
      for (const event of simulation.events) {
        if (event.type === 'violationRecorded') reportFault(`fined: ${event.violation.fineRuleId}`);
        if (event.type === 'directionMissed') reportFault(`missed a direction: ${event.direction.maneuver}`);
        if (event.type === 'quizAnswered' && !event.answer.isCorrect) {
          reportFault(`wrong answer: ${event.answer.chosenSignId} for ${event.answer.signId}`);
        }
      }
    },
  });
  return [...faults, ...findEndingFaults(simulation, endM)];
}

/**
 * Presses buttons at random up to a random point, then lets the lawful driver finish, and describes every fault
 * of traffic. The clock is off and violations are forgotten, so that only a deadlock prevents a finish.
 */
export function auditRandomRun(simulation: Simulation, endM = Infinity): string[] {
  const { road, seed } = simulation;
  const takeoverM = pickNumber(createRandom(seed), 0.3, 1) * (road.finishM ?? endM);
  const [randomDriver, lawfulDriver] = [createRandomDriver(seed), createLawfulDriver()];
  // The lawful driver watches from the start, so that it knows the signs in force.
  const driver: Driver = (view) => {
    const lawfulControls = lawfulDriver(view);
    return view.car.frontM < takeoverM ? randomDriver(view) : lawfulControls;
  };
  const { faults, onStep: monitorTraffic } = createTrafficMonitor(simulation);
  simulation.timeLimitSec = null;
  runDriver(simulation, driver, {
    timeoutSec: getTimeout(simulation, endM),
    until: ({ car }) => car.distanceM >= endM,
    onStep: () => {
      monitorTraffic(simulation);
      if (simulation.outcome !== 'pointsLost') return;
      Object.assign(simulation, { outcome: null, points: MAX_LICENCE_POINTS, violations: [] });
    },
  });
  return [...faults, ...findEndingFaults(simulation, endM)];
}
