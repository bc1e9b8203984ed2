// Builds the drives that the contact sheets, the benchmarks and the scene's tests look at.
import { SIGNS } from '../../src/content/signs';
import type { Setting } from '../../src/content/types';
import { createRunSimulation } from '../../src/drive/runSimulation';
import type { Landmark } from '../../src/road/landmarks';
import { addRoad } from '../../src/road/layout/carriageway';
import { appendScenario, createRoad, finishRoad } from '../../src/road/road';
import { getSignScenarioName } from '../../src/road/scenarios';
import { createRequest } from '../../src/road/scenarios/scenario';
import type { ExitDirection } from '../../src/road/sectionTypes';
import type { Road } from '../../src/road/types';
import { findJunctionAhead } from '../../src/simulation/lookahead';
import { getSpeedMax } from '../../src/simulation/rules/speeding';
import { createSimulation, stepSimulation } from '../../src/simulation/simulation';
import { getTurnSide } from '../../src/simulation/steering';
import type { Simulation } from '../../src/simulation/types';
import { createConstantSpeedDriver, createLawfulDriver } from '../../test/drivers/drivers';
import { pollDriver } from '../../test/drivers/runDriver';
import type { Driver } from '../../test/drivers/types';

const LEAD_M = 200;
const EXIT_STEERING_RANGE_M = 200;

export interface DriveSpec {
  level?: number;
  endless?: boolean;
  /** The duration in minutes of a Practice over every sign. */
  practice?: number;
  /** Defaults to the scenario of `sign`. */
  scenario?: string;
  sign?: string;
  variant?: string;
  value?: number;
  /** Puts a section with this landmark, of `length` metres and turning by `turn` degrees, at 200 m. */
  landmark?: Landmark;
  length?: number;
  turn?: number;
  setting?: Setting;
  lanes?: number;
  speed?: number;
  night?: boolean;
  /** The lane to start in. */
  lane?: number;
  /** Replaces the lawful driver by one that holds the limit and takes this exit at every junction. */
  exit?: ExitDirection;
  seed?: number;
}

interface Drive {
  simulation: Simulation;
  /** Lets the driver decide, which is not part of the app's frame. */
  poll(): void;
  /** Lets the driver decide and runs one step. */
  step(): void;
}

function appendCustomSection(road: Road, { landmark, length: lengthM = 60, turn: turnDeg }: DriveSpec): void {
  const situation = appendScenario(road, createRequest('openRoad', { value: LEAD_M }), 0);
  const layout = { ...situation, profile: situation.endProfile, isNight: road.isNight, random: () => 0 };
  addRoad(layout, { lengthM, turnDeg, landmark });
  addRoad(layout, { lengthM: LEAD_M });
  situation.endM = layout.endM;
}

function createScenarioSimulation(spec: DriveSpec, seed: number): Simulation {
  const { setting = 'city', sign, variant, value } = spec;
  const isExpressway = setting === 'expressway';
  const { lanes = isExpressway || setting === 'city' ? 3 : 1, speed = isExpressway ? 100 : 50 } = spec;
  const road = createRoad({ setting, lanes, speedMax: speed, speedMin: null }, { isNight: spec.night });
  const scenario = spec.scenario ?? (sign && getSignScenarioName(sign));
  if (scenario) appendScenario(road, createRequest(scenario, { signId: sign ?? null, variant, value }), seed);
  else appendCustomSection(road, spec);
  appendScenario(road, createRequest('openRoad', { value: LEAD_M }), seed);
  finishRoad(road);
  return createSimulation({ road, seed, initialSpeedKmh: speed, initialLane: spec.lane });
}

function createExitDriver(simulation: Simulation, exit: ExitDirection): Driver {
  return (view) => {
    const { car } = simulation;
    const driver = createConstantSpeedDriver(getSpeedMax(car));
    const isSteering = car.selectedTurn !== exit && findJunctionAhead(car, EXIT_STEERING_RANGE_M);
    return { ...driver(view), press: isSteering ? getTurnSide(exit) : null };
  };
}

function createSpecSimulation(spec: DriveSpec): Simulation {
  const { level, endless, practice, seed = 1 } = spec;
  if (level) return createRunSimulation({ mode: 'level', levelId: level }, seed);
  if (practice) {
    const signIds = SIGNS.map(({ id }) => id);
    return createRunSimulation({ mode: 'practice', signIds, durationMin: practice }, seed);
  }
  return endless ? createRunSimulation({ mode: 'endless' }, seed) : createScenarioSimulation(spec, seed);
}

export function createDrive(spec: DriveSpec): Drive {
  const simulation = createSpecSimulation(spec);
  const driver = spec.exit ? createExitDriver(simulation, spec.exit) : createLawfulDriver();
  const poll = () => pollDriver(simulation, driver);
  return {
    simulation,
    poll,
    step() {
      poll();
      stepSimulation(simulation);
      simulation.events = [];
    },
  };
}
