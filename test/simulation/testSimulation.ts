import { createRandom } from '../../src/content/random';
import { addRoad } from '../../src/road/layout/carriageway';
import { addJunction, type JunctionOptions, START_TO_LINE_M } from '../../src/road/layout/junction';
import type { Layout } from '../../src/road/layout/layout';
import { createRoad, getLastSituation } from '../../src/road/road';
import type { Offence, Road, RoadConditions, ScriptedVehicle, Situation } from '../../src/road/types';
import { createSimulation, type SimulationOptions, stepSimulation } from '../../src/simulation/simulation';
import { toStepCount } from '../../src/simulation/timing';
import type { Simulation, SimulationEvent } from '../../src/simulation/types';
import { getFront } from '../../src/simulation/vehicle';
import { applyControls } from '../drivers/runDriver';
import type { Controls } from '../drivers/types';

/** The line of the junction that `addTestJunction` adds. */
export const LINE_M = 200;
export const OFFENCE: Offence = { fineRuleId: 'disobeyingSignOrMarking', sign: null };

const RUN_OFF_M = 3000;
const TIMEOUT_SEC = 120;

export interface TestOptions extends Partial<RoadConditions>, Partial<Omit<SimulationOptions, 'road'>> {
  /** Lays out the road from route distance 0. A long straight follows it. */
  build?: (layout: Layout) => unknown;
  situation?: Partial<Situation>;
  finishM?: number;
}

function createTestRoad(options: TestOptions): Road {
  const { setting = 'city', lanes = 1, speedMax = 50, speedMin = null, finishM = null } = options;
  const road = createRoad({ setting, lanes, speedMax, speedMin });
  const start = getLastSituation(road);
  const layout: Layout = {
    startM: 0,
    endM: 0,
    profile: start.endProfile,
    isNight: false,
    random: createRandom(1),
    sections: [],
    checks: [],
    crossings: [],
    vehicles: [],
    directions: [],
    hasTraffic: false,
  };
  options.build?.(layout);
  addRoad(layout, { lengthM: RUN_OFF_M });
  start.sections[start.sections.length - 1].next = layout.sections[0];
  return { ...road, finishM, situations: [start, { ...start, ...layout, ...options.situation }] };
}

/** By default the car stands on an empty city street with one lane each way, limited to 50 km/h. */
export function createTestSimulation(options: TestOptions = {}): Simulation {
  return createSimulation({ seed: 1, ...options, road: createTestRoad(options) });
}

export function addTestJunction(layout: Layout, options: JunctionOptions = {}) {
  addRoad(layout, { lengthM: LINE_M - START_TO_LINE_M[options.kind ?? 'crossroads'] });
  return addJunction(layout, options);
}

/** Adds a vehicle that has its speed from the first step. Its middle is at `atM`. */
export function addTestVehicle(
  layout: Layout,
  vehicle: Pick<ScriptedVehicle, 'atM'> & Partial<ScriptedVehicle>,
) {
  layout.vehicles.push({ kind: 'car', lane: 0, speedKmh: 0, triggerGapM: Infinity, ...vehicle });
}

export function driveFor(simulation: Simulation, durationSec: number, pedal: Controls['pedal'] = null): void {
  applyControls(simulation, { pedal });
  for (let step = 0; step < toStepCount(durationSec); step++) stepSimulation(simulation);
}

export function driveUntil(
  simulation: Simulation,
  predicate: () => boolean,
  pedal: Controls['pedal'] = null,
): void {
  applyControls(simulation, { pedal });
  for (let step = 0; !predicate(); step++) {
    if (step > toStepCount(TIMEOUT_SEC)) throw new Error(`predicate is still false after ${TIMEOUT_SEC} s`);
    stepSimulation(simulation);
  }
}

/** Drives until the front bumper has passed `atM`. */
export function drivePast(simulation: Simulation, atM: number, pedal: Controls['pedal'] = null): void {
  driveUntil(simulation, () => getFront(simulation.car) > atM, pedal);
}

/** Sets the speed at once, so that a test states exact speeds and durations, and holds it. */
export function holdSpeed(simulation: Simulation, speedKmh: number, durationSec = 0): void {
  simulation.car.speedKmh = speedKmh;
  driveFor(simulation, durationSec);
}

/** Stops instantly with the front bumper just past `atM`, and stands there. */
export function stopAt(simulation: Simulation, atM: number, durationSec = 0.1): void {
  drivePast(simulation, atM);
  holdSpeed(simulation, 0, durationSec);
}

export function pressButton(simulation: Simulation, ...presses: Simulation['input']['presses']): void {
  simulation.input.presses.push(...presses);
  stepSimulation(simulation);
}

export function getFineRuleIds({ violations }: Simulation): string[] {
  return violations.map((violation) => violation.fineRuleId);
}

export function getEvents({ events }: Simulation, type: SimulationEvent['type']): SimulationEvent[] {
  return events.filter((event) => event.type === type);
}
