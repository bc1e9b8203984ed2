import * as fc from 'fast-check';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { createRunSimulation } from '../../src/drive/runSimulation';
import type { RunRequest } from '../../src/road/types';
import { advanceSimulation, getInterpolationRatio } from '../../src/simulation/simulation';
import type { Simulation, SimulationEvent } from '../../src/simulation/types';
import { applyControls } from '../drivers/runDriver';

const PARAMETERS = { seed: 2027, numRuns: 12 };
const MAX_RUN_SEC = 60;

const runArbitrary = fc.record({
  request: fc.oneof(
    {
      weight: 5,
      arbitrary: fc.integer({ min: 1, max: 20 }).map((levelId): RunRequest => ({ mode: 'level', levelId })),
    },
    { weight: 1, arbitrary: fc.constant<RunRequest>({ mode: 'endless' }) },
  ),
  seed: fc.nat(),
  /** One entry for each second. */
  inputs: fc.array(
    fc.record({
      pedal: fc.constantFrom(
        'accelerator',
        'accelerator',
        'accelerator',
        'accelerator',
        'decelerator',
        'brake',
        null,
      ),
      press: fc.constantFrom('left', 'right', 'park', null),
      answerSignId: fc.constantFrom('p127', null),
    }),
    { minLength: MAX_RUN_SEC / 2, maxLength: MAX_RUN_SEC },
  ),
});

type Run = typeof runArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Plays `run`, with `frameDeltasMs` as the frames of each input, and returns its events. */
function playRun(
  { request, seed, inputs }: Run,
  frameDeltasMs: number[],
  onFrame?: (simulation: Simulation) => void,
) {
  const simulation = createRunSimulation(request, seed);
  const events: SimulationEvent[] = [];
  for (const controls of inputs) {
    applyControls(simulation, controls);
    for (const deltaMs of frameDeltasMs) {
      events.push(...advanceSimulation(simulation, deltaMs));
      onFrame?.(simulation);
    }
  }
  const { stepCount, points, car, vehicles } = simulation;
  return { events, stepCount, points, poses: [car, ...vehicles].map(({ pose }) => pose) };
}

function createFrames(rateHz: number): number[] {
  return times(rateHz, () => 1000 / rateHz);
}

function isAlwaysTrue(
  run: Run,
  frameDeltasMs: number[],
  predicate: (simulation: Simulation) => boolean,
): boolean {
  let isTrue = true;
  playRun(run, frameDeltasMs, (simulation) => (isTrue &&= predicate(simulation)));
  return isTrue;
}

test('points stay in 0..12 and speed in 0..140', () => {
  const isInRange = ({ points, car }: Simulation) =>
    points >= 0 && points <= 12 && car.speedKmh >= 0 && car.speedKmh <= 140;

  fc.assert(
    fc.property(runArbitrary, (run) => isAlwaysTrue(run, createFrames(60), isInRange)),
    PARAMETERS,
  );
});

test('an event records at most one violation', () => {
  const property = fc.property(runArbitrary, (run) => {
    const { events } = playRun(run, createFrames(60));
    const eventKeys = events.flatMap((event) =>
      event.type === 'violationRecorded' ? event.violation.eventKey : [],
    );

    expect(eventKeys).toEqual(uniq(eventKeys));
  });

  fc.assert(property, PARAMETERS);
});

test('a run is the same at 30, 60 and 120 Hz', () => {
  const property = fc.property(runArbitrary, (run) => {
    const expected = playRun(run, createFrames(60));

    expect([playRun(run, createFrames(30)), playRun(run, createFrames(120))]).toEqual([expected, expected]);
  });

  fc.assert(property, PARAMETERS);
});

test('frame deltas of 0, -4 and 5000 ms play like one frame of 100 ms', () => {
  const property = fc.property(runArbitrary, (run) => {
    expect(playRun(run, times(10, () => [0, -4, 5000]).flat())).toEqual(playRun(run, createFrames(10)));
  });

  fc.assert(property, PARAMETERS);
});

test('the interpolation ratio stays in 0..1 for any frame deltas', () => {
  const framesArbitrary = fc.array(fc.double({ min: -4, max: 120, noNaN: true }), { maxLength: 5 });
  const isInRange = (simulation: Simulation) =>
    getInterpolationRatio(simulation) >= 0 && getInterpolationRatio(simulation) <= 1;

  fc.assert(
    fc.property(runArbitrary, framesArbitrary, (run, frames) => isAlwaysTrue(run, frames, isInRange)),
    PARAMETERS,
  );
});
